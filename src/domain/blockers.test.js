import {
  buildCapture,
  buildEvent,
  buildPendingCapture,
  buildUntimedEvent,
  buildWeeklyEvent,
  editFirstDraft,
  extractEvents,
  overrideDrafts,
} from '../testing/domainFixtures';
import {
  isParticipantRequired,
  listExportBlockers,
  listSaveBlockers,
  listUnboundedDrafts,
} from './blockers';

describe('listExportBlockers', () => {
  it.each([
    [{ title: '' }, 'title_required'],
    [{ slotCodes: ['N'] }, 'slot_times_required'],
    [{ weekNumbers: [1, 2] }, 'term_start_required'],
  ])('blocks an event with %j as %s', (eventFields, code) => {
    const capture = buildCapture([buildUntimedEvent(eventFields), buildEvent()]);

    expect(listExportBlockers(capture)).toEqual([{ code, drafts: [capture.drafts[0]] }]);
  });

  it('blocks a series whose every date is skipped', () => {
    const capture = buildCapture([buildEvent({ recurrence: 'FREQ=DAILY;UNTIL=20270112' })]);
    const skippedCapture = editFirstDraft(capture, { skippedDates: ['2027-01-11', '2027-01-12'] });

    expect(listExportBlockers(skippedCapture)).toMatchObject([{ code: 'no_occurrences' }]);
  });

  it('ignores unselected drafts', () => {
    const capture = overrideDrafts(buildCapture([buildEvent({ title: '' })]), { selected: false });

    expect(listExportBlockers(capture)).toEqual([]);
  });
});

describe('listSaveBlockers', () => {
  it.each([
    ['FREQ=DAILY', false, ['series_end_required']],
    ['FREQ=DAILY;UNTIL=20300101', false, ['series_too_long']],
    ['FREQ=DAILY;UNTIL=20300101', true, []],
  ])('given %s and canStoreSeries=%s, returns %j', (recurrence, canStore, expected) => {
    const capture = buildCapture([buildUntimedEvent({ recurrence })]);

    const blockers = listSaveBlockers(capture, { canStoreSeries: () => canStore });

    expect(blockers.map(({ code }) => code)).toEqual(expected);
  });
});

describe('listUnboundedDrafts', () => {
  it('lists only series without a last day', () => {
    const capture = buildCapture([buildEvent(), buildWeeklyEvent({ title: 'Art' })]);

    expect(listUnboundedDrafts(capture)).toMatchObject([{ title: 'Art' }]);
  });
});

describe('isParticipantRequired', () => {
  it.each([
    [null, true],
    ['Zoe', true],
    ['Ana', false],
  ])('given participantName=%s and no events, returns %s', (participantName, expected) => {
    const pendingCapture = buildPendingCapture({ participantName });
    const capture = extractEvents(pendingCapture, [], { participantNames: ['Ana', 'Ben'] });

    expect(isParticipantRequired(capture)).toBe(expected);
  });
});
