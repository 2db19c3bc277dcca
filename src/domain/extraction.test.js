import {
  buildCapture,
  buildDraft,
  buildEvent,
  buildPendingCapture,
  extractEvents,
  overrideDrafts,
} from '../testing/domainFixtures';
import { setCaptureTimeZone } from './captures';
import { countReplaceableEdits } from './extraction';
import { captureSchema } from './records';

describe('applyExtraction', () => {
  it.each([
    [
      { startTime: null, endTime: null },
      { allDay: true, start: '2027-01-11', end: '2027-01-11' },
    ],
    [
      { startTime: null, endDate: '2027-01-13' },
      { allDay: true, end: '2027-01-13' },
    ],
    [
      { endTime: null },
      { end: '2027-01-11T10:00', warnings: ['end_time_defaulted'], confidence: 'high' },
    ],
    [{ startTime: '23:30', endTime: null }, { end: '2027-01-12T00:30' }],
    [
      { endTime: '09:00' },
      { end: '2027-01-12T09:00', warnings: ['end_date_rolled_over'], confidence: 'low' },
    ],
    [
      { endTime: '07:00', endDate: '2027-01-12' },
      { end: '2027-01-12T07:00', warnings: [] },
    ],
    [{ warnings: ['year_inferred'] }, { confidence: 'low' }],
    [{ timeZone: 'Mars/Olympus' }, { timeZone: 'Europe/London' }],
  ])('normalizes %j to %j', (eventFields, expected) => {
    expect(buildDraft(eventFields)).toMatchObject(expected);
  });

  it('returns a capture that its schema reads back unchanged', () => {
    const capture = buildCapture([buildEvent()]);

    expect(captureSchema.parse(capture)).toEqual(capture);
  });

  it.each([
    [null, 'Spring timetable'],
    ['Ward 7.pdf', 'Ward 7.pdf'],
  ])('names a capture with title=%s "%s"', (title, expected) => {
    const capture = extractEvents(buildPendingCapture({ title }), [], {
      title: 'Spring timetable',
    });

    expect(capture.title).toBe(expected);
  });

  it('presets the most common stated zone, and gives other events their own', () => {
    const timeZones = ['Asia/Tokyo', 'Europe/Paris', 'Europe/Paris', null];

    const { drafts } = buildCapture(timeZones.map((timeZone) => buildEvent({ timeZone })));

    expect(drafts.map((draft) => [draft.timeZone, draft.hasOwnTimeZone])).toEqual([
      ['Asia/Tokyo', true],
      ['Europe/Paris', false],
      ['Europe/Paris', false],
      ['Europe/Paris', false],
    ]);
  });
});

describe('applyExtraction on a capture with drafts', () => {
  it.each([
    [{ isManual: true }, ['Maths', 'Art']],
    [{ state: 'saved' }, ['Maths', 'Art']],
    [{ state: 'exported' }, ['Art']],
    [{ editedFields: ['title'] }, ['Art']],
  ])('given a draft with %j, yields %j', (fields, expected) => {
    const capture = overrideDrafts(buildCapture([buildEvent()]), fields);

    const { drafts } = extractEvents(capture, [buildEvent({ title: 'Art' })]);

    expect(drafts.map((draft) => draft.title)).toEqual(expected);
  });

  it('does not duplicate a saved draft that the user renamed', () => {
    const capture = overrideDrafts(buildCapture([buildEvent()]), { state: 'saved', title: 'M1' });

    expect(extractEvents(capture, [buildEvent()]).drafts).toEqual(capture.drafts);
  });

  it('keeps the UID of a replaced draft and raises its sequence', () => {
    const capture = overrideDrafts(buildCapture([buildEvent()]), { uid: 'first-uid' });

    const { drafts } = extractEvents(capture, [buildEvent({ location: 'B2' })]);

    expect(drafts).toMatchObject([{ uid: 'first-uid', sequence: 1, location: 'B2' }]);
  });

  it('keeps the zone that the user chose', () => {
    const events = [buildEvent({ timeZone: 'Europe/Paris' })];
    const capture = setCaptureTimeZone(buildCapture(events), 'Asia/Tokyo');

    expect(extractEvents(capture, events).drafts[0].timeZone).toBe('Asia/Tokyo');
  });

  it('drops and counts events beyond MAX_EVENT_COUNT', () => {
    const capture = overrideDrafts(buildCapture([buildEvent()]), { state: 'saved' });
    const events = Array.from({ length: 100 }, (_, index) => buildEvent({ title: `T${index}` }));

    const { drafts, droppedEventCount } = extractEvents(capture, events, { droppedEventCount: 4 });

    expect([drafts.length, droppedEventCount]).toEqual([100, 5]);
  });
});

describe('applyExtraction for another participant', () => {
  const capture = overrideDrafts(buildCapture([buildEvent()], { participantName: 'Ben' }), {
    state: 'saved',
  });

  it('adds a shift with the same day and title, and deselects the saved one', () => {
    const events = [buildEvent({ endTime: '17:00' })];

    expect(extractEvents(capture, events, { participantName: 'Ana' }).drafts).toMatchObject([
      { end: '2027-01-11T10:00', state: 'saved', selected: false },
      { end: '2027-01-11T17:00', state: 'draft', selected: true },
    ]);
  });

  it('does not duplicate an identical saved shift', () => {
    const { drafts } = extractEvents(capture, [buildEvent()], { participantName: 'Ana' });

    expect(drafts).toEqual(capture.drafts);
  });
});

describe('countReplaceableEdits', () => {
  it.each([
    [{}, 0],
    [{ editedFields: ['title'] }, 1],
    [{ skippedDates: ['2027-01-18'] }, 1],
    [{ editedFields: ['title'], state: 'saved' }, 0],
  ])('counts a draft with %j as %i', (fields, expected) => {
    const capture = overrideDrafts(buildCapture([buildEvent()]), fields);

    expect(countReplaceableEdits(capture)).toBe(expected);
  });
});
