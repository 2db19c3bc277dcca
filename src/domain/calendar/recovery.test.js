import { createCalendarHarness } from '../../testing/calendarHarness';
import {
  buildCapture,
  buildDraft,
  buildEvent,
  buildTerm,
  buildWeeklyEvent,
  editFirstDraft,
} from '../../testing/domainFixtures';
import { isSavedAndUnchanged } from './planning';
import { removeFromCalendar, undoSave } from './saving';

// The break makes the series three device events on both platforms.
const TERM = buildTerm({ breaks: [{ startDate: '2027-01-18', endDate: '2027-01-22' }] });
const FOREIGN = ['2027-01-11T09:00 Foreign'];
const SAVED = listExpectedEvents('B2');
const EDITED = listExpectedEvents('C14');

// A fault rejects one call of its `methods` and, if it `persists`, every later one.
const CALENDAR_METHODS = ['listEvents', 'createEvent', 'deleteEvent'];
const KILL = { methods: ['updateCapture', ...CALENDAR_METHODS], persists: true };
const FULL_DISK = { methods: ['updateCapture'], persists: true };
const FAULTS = [
  ['a kill', KILL],
  ['a full disk', FULL_DISK],
  ['one failed storage write', { methods: ['updateCapture'], persists: false }],
  ['an unavailable calendar', { methods: CALENDAR_METHODS, persists: true }],
  ['one failed calendar call', { methods: CALENDAR_METHODS, persists: false }],
];

function listExpectedEvents(seriesLocation) {
  return [
    `2027-01-11T09:00 ${seriesLocation}`,
    '2027-01-11T09:00 Foreign',
    '2027-01-11T09:00 Lab',
    `2027-01-25T09:00 ${seriesLocation}`,
    `2027-02-01T09:00 ${seriesLocation}`,
  ];
}

// Both drafts and a foreign event share a title and a start, so only their ids tell them apart.
function createHarness() {
  const events = [buildWeeklyEvent({ location: 'B2' }), buildEvent({ location: 'Lab' })];
  const harness = createCalendarHarness(buildCapture(events, { term: TERM }));
  harness.calendar.addEvent('work', buildDraft({ location: 'Foreign' }));
  return harness;
}

async function saveDrafts(harness, drafts) {
  const result = await harness.saveSelection({ acceptedDraftIds: drafts.map(({ id }) => id) });
  harness.previousDrafts = result.previousDrafts;
}

function saveUnsaved(harness) {
  const { drafts } = harness.capture;
  return saveDrafts(
    harness,
    drafts.filter((draft) => !isSavedAndUnchanged(draft)),
  );
}

function addAgain(harness) {
  return saveDrafts(harness, harness.capture.drafts);
}

function editSeries(harness) {
  harness.capture = editFirstDraft(harness.capture, { location: 'C14' });
}

function undoLastSave(harness) {
  return undoSave(harness.previousDrafts, harness);
}

function removeAll(harness) {
  return removeFromCalendar(null, harness);
}

/** Resolves to whether `action` made enough calls to reach the fault. */
async function runWithFault(harness, action, { methods, persists, callIndex }) {
  let callCount = 0;
  const spies = methods.map((name) => {
    const owner = name in harness ? harness : harness.calendar;
    const callMethod = owner[name];
    return jest.spyOn(owner, name).mockImplementation(async (...parameters) => {
      const fails = persists ? callCount >= callIndex : callCount === callIndex;
      callCount += 1;
      if (fails) {
        throw new Error(`Injected failure of ${name}`);
      }
      return callMethod(...parameters);
    });
  });
  await Promise.allSettled([action(harness)]);
  spies.forEach((spy) => spy.mockRestore());
  return callCount > callIndex;
}

/** Returns one harness for each call of the last of `actions` at which `fault` can occur. */
async function interruptAtEveryCall(actions, fault) {
  const harnesses = [];
  let isFaultReached = true;
  while (isFaultReached) {
    const harness = createHarness();
    for (const action of actions.slice(0, -1)) {
      await action(harness);
    }
    const callIndex = harnesses.length;
    isFaultReached = await runWithFault(harness, actions.at(-1), { ...fault, callIndex });
    harnesses.push(harness);
  }
  return harnesses;
}

function listDeviceEvents({ calendar }) {
  return calendar
    .getEvents()
    .map(({ start, location }) => `${start} ${location}`)
    .sort();
}

/** Lists the distinct calendar contents that `nextAction` leads to from any interruption. */
async function listOutcomes(actions, fault, nextAction) {
  const outcomes = new Map();
  for (const harness of await interruptAtEveryCall(actions, fault)) {
    await nextAction(harness);
    const events = listDeviceEvents(harness);
    outcomes.set(events.join(), events);
  }
  return [...outcomes.values()];
}

const FIRST_SAVE = [saveUnsaved];
const UPDATE = [saveUnsaved, editSeries, saveUnsaved];

describe.each([
  ['a first save', FIRST_SAVE, SAVED, SAVED],
  ['an update', UPDATE, EDITED, EDITED],
  ['adding again', [...FIRST_SAVE, addAgain], SAVED, SAVED],
  ['a removal', [...FIRST_SAVE, removeAll], FOREIGN, SAVED],
  ['the undo of a first save', [...FIRST_SAVE, undoLastSave], FOREIGN, SAVED],
  ['the undo of an update', [...UPDATE, undoLastSave], SAVED, EDITED],
])('%s, interrupted at any call', (_name, actions, expectedAfterRetry, expectedAfterSave) => {
  it.each(FAULTS)('by %s, is completed by a retry', async (_faultName, fault) => {
    expect(await listOutcomes(actions, fault, actions.at(-1))).toEqual([expectedAfterRetry]);
  });

  it.each(FAULTS)('by %s, leaves no event that a removal misses', async (_faultName, fault) => {
    expect(await listOutcomes(actions, fault, removeAll)).toEqual([FOREIGN]);
  });

  it('by a kill, marks every incomplete draft as unsaved', async () => {
    expect(await listOutcomes(actions, KILL, saveUnsaved)).toEqual([expectedAfterSave]);
  });

  it('by a kill, can be followed by a removal on a full disk', async () => {
    const removeOnFullDisk = (harness) =>
      runWithFault(harness, removeAll, { ...FULL_DISK, callIndex: 0 });

    expect(await listOutcomes(actions, KILL, removeOnFullDisk)).toEqual([FOREIGN]);
  });
});
