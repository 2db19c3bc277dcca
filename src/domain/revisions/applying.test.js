import { createCalendarHarness, formatOccurrences } from '../../testing/calendarHarness';
import {
  buildCapture,
  buildEvent,
  buildPendingCapture,
  buildTerm,
  buildWeeklyEvent,
  createUuid,
  extractEvents,
} from '../../testing/domainFixtures';
import { applyRevision, replaceSource } from './applying';
import { listRevisionChanges } from './changes';

const TODAY = '2027-01-20';
const PAST_OCCURRENCES = ['2027-01-11T09:00Z Maths', '2027-01-18T09:00Z Maths'];
const ART = buildWeeklyEvent({ title: 'Art', date: '2027-01-26' });

async function createSavedHarness(events = [buildWeeklyEvent()]) {
  const harness = createCalendarHarness(buildCapture(events, { term: buildTerm() }));
  await harness.saveSelection();
  return harness;
}

function applyAllChanges(harness, revised) {
  const changes = listRevisionChanges(harness.capture, revised, TODAY);
  return applyRevision(harness.capture, { revised, changes, today: TODAY, createUuid }, harness);
}

describe('applyRevision', () => {
  it.each([buildWeeklyEvent(), buildEvent({ weekNumbers: [1, 2, 3, 4] })])(
    'changes only the upcoming occurrences of series %#',
    async (event) => {
      const harness = await createSavedHarness([event]);

      await applyAllChanges(harness, buildCapture([{ ...event, startTime: '08:00' }]));

      expect(formatOccurrences(await harness.listOccurrences())).toEqual([
        ...PAST_OCCURRENCES,
        '2027-01-25T08:00Z Maths',
        '2027-02-01T08:00Z Maths',
      ]);
    },
  );

  it('changes a series a second time', async () => {
    const harness = await createSavedHarness();
    await applyAllChanges(harness, buildCapture([buildWeeklyEvent({ startTime: '08:00' })]));

    await applyAllChanges(harness, buildCapture([buildWeeklyEvent({ startTime: '07:00' })]));

    expect(formatOccurrences(await harness.listOccurrences())).toEqual([
      ...PAST_OCCURRENCES,
      '2027-01-25T07:00Z Maths',
      '2027-02-01T07:00Z Maths',
    ]);
  });

  it('ends a removed series and starts an added one today', async () => {
    const harness = await createSavedHarness();

    await applyAllChanges(harness, buildCapture([ART]));

    expect(formatOccurrences(await harness.listOccurrences())).toEqual([
      ...PAST_OCCURRENCES,
      '2027-01-26T09:00Z Art',
      '2027-02-02T09:00Z Art',
    ]);
  });

  it('leaves no change to apply again', async () => {
    const harness = await createSavedHarness();
    const revised = buildCapture([buildWeeklyEvent({ location: 'B2' }), ART]);

    await applyAllChanges(harness, revised);

    expect(listRevisionChanges(harness.capture, revised, TODAY)).toEqual([]);
  });

  it('writes no device event for a capture that has none', async () => {
    const harness = createCalendarHarness(buildCapture([buildWeeklyEvent()]));

    await applyAllChanges(harness, buildCapture([ART]));

    expect(harness.calendar.getEvents()).toEqual([]);
  });

  it('writes no part of a changed series that was never saved', async () => {
    const harness = await createSavedHarness([ART]);
    harness.capture = extractEvents(harness.capture, [ART, buildWeeklyEvent()]);

    await applyAllChanges(harness, buildCapture([ART, buildWeeklyEvent({ location: 'B2' })]));

    expect(harness.calendar.getEvents().filter(({ title }) => title === 'Maths')).toEqual([]);
  });

  it('keeps a draft whose device event cannot be deleted', async () => {
    const events = ['2027-01-21', '2027-01-22', '2027-01-23'].map((date) => buildEvent({ date }));
    const harness = await createSavedHarness(events);
    harness.calendar.failNthWrite(1);

    const result = applyAllChanges(harness, buildCapture([events[0], events[2]]));

    await expect(result).rejects.toMatchObject({ code: 'calendar_removal_failed' });
    expect(harness.capture.drafts).toHaveLength(3);
  });
});

describe('replaceSource', () => {
  it('replaces every source field', () => {
    const capture = buildPendingCapture({ id: 'earlier', sourceText: 'Maths Monday' });
    const sourceCapture = buildPendingCapture({ sourceKind: 'image', sourceUri: 'roster.jpg' });

    expect(replaceSource(capture, sourceCapture)).toMatchObject({
      id: 'earlier',
      sourceKind: 'image',
      sourceUri: 'roster.jpg',
      sourceText: null,
    });
  });
});
