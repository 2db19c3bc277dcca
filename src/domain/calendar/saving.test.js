import { createCalendarHarness } from '../../testing/calendarHarness';
import {
  buildCapture,
  buildEvent,
  buildTerm,
  buildWeeklyEvent,
  editFirstDraft,
} from '../../testing/domainFixtures';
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

// Simulates a killed process: after `callCount` effects, no further effect takes place.
async function saveUntilKilled(harness, callCount, options) {
  let remainingCallCount = callCount;
  const effects = [
    [harness, 'updateCapture'],
    [harness.calendar, 'createEvent'],
    [harness.calendar, 'deleteEvent'],
  ];
  const spies = effects.map(([object, name]) => {
    const runEffect = object[name];
    return jest.spyOn(object, name).mockImplementation((...parameters) => {
      remainingCallCount -= 1;
      return remainingCallCount < 0
        ? Promise.reject(new Error('killed'))
        : runEffect(...parameters);
    });
  });
  await Promise.allSettled([harness.saveSelection(options)]);
  spies.forEach((spy) => spy.mockRestore());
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

  it.each([...Array(19).keys()])(
    'resumes a replacement killed after %i effects',
    async (callCount) => {
      const harness = await createChangedHarness();
      await saveUntilKilled(harness, callCount);

      await harness.saveSelection();

      expect(listLocations(harness)).toEqual(['C14', 'C14', 'C14']);
      expect(harness.capture.drafts[0]).toMatchObject({
        isChangedSinceSave: false,
        deviceEvents: harness.calendar.getEvents().map(({ deviceEventId }) => ({ deviceEventId })),
      });
    },
  );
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

describe('removeFromCalendar', () => {
  it.each([...Array(12).keys()])(
    'leaves only a foreign duplicate when killed after %i effects',
    async (callCount) => {
      const harness = createHarness();
      await addForeignEvent(harness, { location: 'Foreign' });
      await saveUntilKilled(harness, callCount, { acceptedDraftIds: listDraftIds(harness) });

      await removeFromCalendar(listDraftIds(harness), harness);

      expect(listLocations(harness)).toEqual(['Foreign']);
    },
  );
});
