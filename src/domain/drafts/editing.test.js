import {
  buildCapture,
  buildDraft,
  buildEvent,
  buildPendingCapture,
  buildTerm,
  buildUntimedEvent,
  buildWeeklyEvent,
  editFirstDraft,
  overrideDrafts,
} from '../../testing/domainFixtures';
import { setSlotTimes } from '../schedule/slots';
import { setTerm } from '../schedule/term';
import {
  addManualDraft,
  canAddDraft,
  deleteDraft,
  listSeriesDates,
  markDraftsExported,
} from './editing';
import { getFormValues, setFormRepeat } from './form';

const VALUES = getFormValues(buildDraft());

describe('editDraft', () => {
  it('keeps the identity of a draft whose values are unchanged', () => {
    const capture = buildCapture([buildWeeklyEvent()], { term: buildTerm() });

    expect(editFirstDraft(capture, {}).drafts[0]).toBe(capture.drafts[0]);
  });

  it('marks a saved draft as changed and raises its sequence', () => {
    const capture = overrideDrafts(buildCapture([buildEvent()]), { state: 'saved' });

    expect(editFirstDraft(capture, { location: ' B2 ' }).drafts[0]).toMatchObject({
      location: 'B2',
      editedFields: ['location'],
      sequence: 1,
      isChangedSinceSave: true,
    });
  });

  it.each([
    [{ title: 'Art' }, 'FREQ=WEEKLY;INTERVAL=3;UNTIL=20270430'],
    [{ untilDate: null }, 'FREQ=WEEKLY;INTERVAL=3'],
    [{ repeat: 'biweekly' }, 'FREQ=WEEKLY;INTERVAL=2;UNTIL=20270430'],
    [{ repeat: 'daily', untilDate: '2027-01-15' }, 'FREQ=DAILY;UNTIL=20270115'],
    [{ repeat: 'none' }, null],
  ])('given %j, sets repeatRule=%s', (changedValues, expected) => {
    const capture = buildCapture([
      buildEvent({ recurrence: 'FREQ=WEEKLY;INTERVAL=3;UNTIL=20270430' }),
    ]);

    expect(editFirstDraft(capture, changedValues).drafts[0].repeatRule).toBe(expected);
  });

  it.each([
    [{ notes: 'Bring pens' }, ['year_inferred', 'ambiguous_time']],
    [{ startTime: '08:00' }, ['year_inferred']],
    [{ startDate: '2027-01-12', endDate: '2027-01-12' }, ['ambiguous_time']],
  ])('given %j, keeps the warnings %j', (changedValues, expected) => {
    const capture = buildCapture([buildEvent({ warnings: ['year_inferred', 'ambiguous_time'] })]);

    expect(editFirstDraft(capture, changedValues).drafts[0].warnings).toEqual(expected);
  });

  it.each([
    [{ startDate: '2027-01-12', endDate: '2027-01-12' }, { start: '2027-01-05T09:00' }],
    [{ startDate: '2027-01-25', endDate: '2027-01-25' }, { start: '2027-01-25T09:00' }],
    [{ untilDate: '2027-01-25' }, { repeatRule: 'FREQ=WEEKLY;UNTIL=20270125' }],
    [{ untilDate: null }, { repeatRule: 'FREQ=WEEKLY' }],
    [{ repeat: 'biweekly' }, { repeatRule: 'FREQ=WEEKLY;INTERVAL=2;UNTIL=20270326' }],
    [{ skippedDates: ['2027-01-18'] }, { excludedDates: ['2027-01-18'] }],
  ])('given %j and then a new term, yields %j', (changedValues, expected) => {
    const capture = editFirstDraft(
      buildCapture([buildWeeklyEvent()], { term: buildTerm() }),
      changedValues,
    );

    const { drafts } = setTerm(
      capture,
      buildTerm({ startDate: '2027-01-04', endDate: '2027-03-26' }),
    );

    expect(drafts[0]).toMatchObject(expected);
  });

  it.each([
    [{ title: 'Day shift' }, '2027-01-11T07:00'],
    [{ allDay: false }, '2027-01-11T09:00'],
    [{ hasUntimedSlots: false }, '2027-01-11'],
  ])('given %j and then slot times, starts at %s', (changedValues, expected) => {
    const capture = editFirstDraft(
      buildCapture([buildUntimedEvent({ slotCodes: ['D'] })]),
      changedValues,
    );

    const { drafts } = setSlotTimes(capture, { D: { startTime: '07:00', endTime: '19:00' } });

    expect(drafts[0].start).toBe(expected);
  });

  it('selects a not-working draft that is given its own times', () => {
    const capture = buildCapture([buildUntimedEvent({ slotCodes: ['OFF'] })], {
      slotTimes: { OFF: null },
    });

    expect(editFirstDraft(capture, { allDay: false }).drafts[0].selected).toBe(true);
  });
});

describe('addManualDraft', () => {
  const fullCapture = buildCapture(Array.from({ length: 100 }, () => buildEvent()));

  it('makes a failed capture ready', () => {
    const values = { ...VALUES, timeZone: 'Asia/Tokyo' };

    expect(addManualDraft(buildPendingCapture({ status: 'failed' }), 'new', values)).toMatchObject({
      status: 'ready',
      drafts: [{ uid: 'new', start: '2027-01-11T09:00', isManual: true, hasOwnTimeZone: true }],
    });
  });

  it.each([
    ['2027-02-05', 'FREQ=WEEKLY;UNTIL=20270326'],
    ['2027-01-25', 'FREQ=WEEKLY;UNTIL=20270125'],
    [null, 'FREQ=WEEKLY'],
  ])('given untilDate=%s and then a longer term, yields %s', (untilDate, expected) => {
    const values = { ...VALUES, repeat: 'weekly', untilDate };
    const capture = addManualDraft(buildCapture([], { term: buildTerm() }), 'new', values);

    const { drafts } = setTerm(capture, buildTerm({ endDate: '2027-03-26' }));

    expect(drafts[0].repeatRule).toBe(expected);
  });

  it('is unavailable at MAX_EVENT_COUNT', () => {
    expect(canAddDraft(fullCapture)).toBe(false);
  });

  it('throws beyond MAX_EVENT_COUNT', () => {
    expect(() => addManualDraft(fullCapture, 'new', VALUES)).toThrow('draftCount=101');
  });
});

describe('deleteDraft', () => {
  it('removes only the given draft', () => {
    const capture = buildCapture([buildEvent(), buildEvent({ title: 'Art' })]);

    expect(deleteDraft(capture, capture.drafts[0].id).drafts).toMatchObject([{ title: 'Art' }]);
  });
});

describe('markDraftsExported', () => {
  it.each([
    ['draft', 'exported'],
    ['saved', 'saved'],
  ])('changes state=%s to %s', (state, expected) => {
    const capture = overrideDrafts(buildCapture([buildEvent()]), { state });

    expect(markDraftsExported(capture, [capture.drafts[0].id]).drafts[0].state).toBe(expected);
  });
});

describe('listSeriesDates', () => {
  it('distinguishes skipped dates from breaks', () => {
    const term = buildTerm({ breaks: [{ startDate: '2027-01-25', endDate: '2027-01-29' }] });
    const values = { ...setFormRepeat(VALUES, 'weekly', term), skippedDates: ['2027-01-18'] };

    expect(listSeriesDates(buildCapture([], { term }), 'new', values)).toEqual([
      { date: '2027-01-11', status: 'included' },
      { date: '2027-01-18', status: 'skipped' },
      { date: '2027-01-25', status: 'excluded_by_term' },
      { date: '2027-02-01', status: 'included' },
    ]);
  });
});
