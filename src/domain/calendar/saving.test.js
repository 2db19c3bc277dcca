import { createCalendarHarness } from '../../testing/calendarHarness';
import {
  buildCapture,
  buildEvent,
  buildTerm,
  buildWeeklyEvent,
  editFirstDraft,
} from '../../testing/domainFixtures';
import { setCaptureTimeZone } from '../captures';
import { findSaveConflicts, removeFromCalendar, undoSave } from './saving';

// The break makes a series three device events on both platforms.
const TERM = buildTerm({ breaks: [{ startDate: '2027-01-18', endDate: '2027-01-22' }] });

function createHarness(events = [buildWeeklyEvent()], calendar) {
  return createCalendarHarness(buildCapture(events, { term: TERM }), calendar);
}

async function addForeignEvent(harness, eventFields) {
  await createHarness([buildEvent(eventFields)], harness.calendar).saveSelection();
}

async function createChangedHarness() {
  const harness = createHarness([buildWeeklyEvent({ location: 'B2' })]);
  await harness.saveSelection();
  harness.capture = editFirstDraft(harness.capture, { location: 'C14' });
  return harness;
}

function listLocations({ calendar }) {
  return calendar.getEvents().map((event) => event.location);
}

function listDraftIds({ capture }) {
  return capture.drafts.map((draft) => draft.id);
}

describe('findSaveConflicts', () => {
  it.each([
    [{ title: ' MATHS', date: '2027-01-25' }, [['2027-01-25']]],
    [{ startTime: '10:00', timeZone: 'Europe/Paris' }, [['2027-01-11']]],
    [{ date: '2027-01-18' }, []],
    [{ startTime: '09:30' }, []],
    [{ title: 'Art' }, []],
  ])('given a calendar event with %j, reports the dates %j', async (eventFields, expected) => {
    const harness = createHarness();
    await addForeignEvent(harness, eventFields);

    const conflicts = await findSaveConflicts('work', harness);

    expect(conflicts.map((conflict) => conflict.dates)).toEqual(expected);
  });

  it('includes the last day of a multi-day event in its query', async () => {
    const harness = createHarness([buildEvent({ endDate: '2027-01-25' })]);
    const listEvents = jest.spyOn(harness.calendar, 'listEvents');

    await findSaveConflicts('work', harness);

    expect(listEvents.mock.calls).toMatchObject([['work', { endDate: '2027-01-27' }]]);
  });

  it('reports no duplicate of an event that the same save moves away', async () => {
    const harness = createHarness([
      buildEvent(),
      buildEvent({ startTime: '10:00', endTime: '11:00' }),
    ]);
    await harness.saveSelection();
    harness.capture = setCaptureTimeZone(harness.capture, 'Europe/Paris');

    expect(await findSaveConflicts('work', harness)).toEqual([]);
  });

  it('queries the calendar once', async () => {
    const harness = createHarness([buildWeeklyEvent(), buildEvent({ date: '2027-06-01' })]);
    const listEvents = jest.spyOn(harness.calendar, 'listEvents');

    await findSaveConflicts('work', harness);

    expect(listEvents.mock.calls).toEqual([
      ['work', { startDate: '2027-01-09', endDate: '2027-06-03' }],
    ]);
  });
});

describe('saveToCalendar', () => {
  it.each([{}, { startTime: null }])(
    'deselects a skipped duplicate with %j',
    async (eventFields) => {
      const harness = createHarness([buildEvent(eventFields)]);
      await addForeignEvent(harness, eventFields);

      await harness.saveSelection();

      expect(harness.capture.drafts).toMatchObject([{ selected: false, deviceEvents: [] }]);
    },
  );

  it.each([
    [false, 3],
    [true, 4],
  ])(
    'given one duplicate occurrence and isAccepted=%s, leaves %i events',
    async (isAccepted, expected) => {
      const harness = createHarness();
      await addForeignEvent(harness, {});

      await harness.saveSelection({ acceptedDraftIds: isAccepted ? listDraftIds(harness) : [] });

      expect(await harness.listOccurrences()).toHaveLength(expected);
    },
  );

  it('does not add a saved draft again without confirmation', async () => {
    const harness = createHarness();
    await harness.saveSelection();

    expect(await harness.saveSelection()).toMatchObject({ completedDraftIds: [], failedCount: 0 });
  });

  it.each([
    ['work', ['work']],
    ['personal', ['work', 'personal']],
  ])('leaves one copy a calendar after adding again to %s', async (calendarId, expected) => {
    const harness = createHarness([buildEvent()]);
    await harness.saveSelection();

    await harness.saveSelection({ calendarId, acceptedDraftIds: listDraftIds(harness) });

    expect(harness.calendar.getEvents().map((event) => event.calendarId)).toEqual(expected);
  });

  it('saves the other drafts when one write fails', async () => {
    const harness = createHarness([buildWeeklyEvent(), buildEvent({ title: 'Art' })]);
    harness.calendar.failNthWrite(2);

    const result = await harness.saveSelection();

    expect(result).toMatchObject({
      completedDraftIds: [expect.any(String)],
      failedCount: 1,
      error: { code: 'calendar_unavailable' },
    });
    expect(harness.capture.drafts.map((draft) => draft.state)).toEqual(['draft', 'saved']);
  });

  it('writes only the missing occurrences on a retry', async () => {
    const harness = createHarness();
    harness.calendar.failNthWrite(3);
    await harness.saveSelection();
    const createEvent = jest.spyOn(harness.calendar, 'createEvent');

    await harness.saveSelection();

    expect(createEvent.mock.calls).toMatchObject([['work', { start: '2027-02-01T09:00' }]]);
  });

  it('stores the content of a series once', async () => {
    const harness = createHarness();

    await harness.saveSelection();

    expect(harness.capture.drafts[0].writtenEvents).toHaveLength(1);
  });

  it('keeps the previous events when their replacement fails', async () => {
    const harness = await createChangedHarness();
    harness.calendar.failNthWrite(1);

    await harness.saveSelection();

    expect(listLocations(harness)).toEqual(['B2', 'B2', 'B2']);
  });
});

describe('undoSave', () => {
  it('reverts a first save', async () => {
    const harness = createHarness();
    const initialCapture = harness.capture;
    const { previousDrafts } = await harness.saveSelection();

    await undoSave(previousDrafts, harness);

    expect(harness.calendar.getEvents()).toEqual([]);
    expect(harness.capture).toEqual(initialCapture);
  });

  it('recreates the events that the save replaced', async () => {
    const harness = await createChangedHarness();
    const { previousDrafts } = await harness.saveSelection();

    await undoSave(previousDrafts, harness);

    expect(listLocations(harness)).toEqual(['B2', 'B2', 'B2']);
    expect(harness.capture.drafts[0]).toMatchObject({ location: 'C14', isChangedSinceSave: true });
  });
});

describe('the number of storage writes for two series', () => {
  function createDailyHarness(untilDate) {
    const recurrence = `FREQ=DAILY;UNTIL=${untilDate}`;
    const harness = createHarness(
      ['Maths', 'Art'].map((title) => buildEvent({ title, recurrence })),
    );
    harness.calendar.canStoreSeries = () => false;
    return harness;
  }

  async function countStorageWrites(harness, runOperation) {
    const updateCapture = jest.spyOn(harness, 'updateCapture');
    await runOperation();
    return updateCapture.mock.calls.length;
  }

  describe.each(['20270112', '20270430'])('with UNTIL=%s', (untilDate) => {
    it('is 0 for the duplicate check', async () => {
      const harness = createDailyHarness(untilDate);

      expect(await countStorageWrites(harness, () => findSaveConflicts('work', harness))).toBe(0);
    });

    it('is 4 for a save', async () => {
      const harness = createDailyHarness(untilDate);

      expect(await countStorageWrites(harness, harness.saveSelection)).toBe(4);
    });

    it('is 3 for an undo', async () => {
      const harness = createDailyHarness(untilDate);
      const { previousDrafts } = await harness.saveSelection();

      expect(await countStorageWrites(harness, () => undoSave(previousDrafts, harness))).toBe(3);
    });

    it('is 3 for a removal', async () => {
      const harness = createDailyHarness(untilDate);
      await harness.saveSelection();

      expect(await countStorageWrites(harness, () => removeFromCalendar(null, harness))).toBe(3);
    });
  });
});
