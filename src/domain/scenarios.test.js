import { createCalendarHarness, formatOccurrences } from '../testing/calendarHarness';
import {
  buildCapture,
  buildPendingCapture,
  buildUntimedEvent,
  buildWeeklyEvent,
  createUuid,
  extractEvents,
} from '../testing/domainFixtures';
import { exportIcs, readIcsOccurrences } from '../testing/icsReader';
import { addDays, getTimePart } from './dates';
import { applyRevision } from './revisions/applying';
import { listRevisionChanges } from './revisions/changes';
import { findEarlierCapture } from './revisions/earlierCapture';
import { setSlotTimes } from './schedule/slots';
import { setTerm } from './schedule/term';
import { toWallClock } from './timeZones';

async function saveCapture(capture) {
  const harness = createCalendarHarness(capture);
  await harness.saveSelection();
  return harness;
}

// Asserts that the device calendar and the .ics file hold the same occurrences.
async function listVerifiedOccurrences(harness) {
  const occurrences = await harness.listOccurrences();
  const icsOccurrences = readIcsOccurrences(exportIcs(harness.capture));
  expect(formatOccurrences(occurrences)).toEqual(formatOccurrences(icsOccurrences));
  return occurrences;
}

describe('a Monday, Wednesday and Friday class in a term with a break', () => {
  it('has 45 occurrences, all at 10:00 local time', async () => {
    const timeZone = 'America/New_York';
    const events = ['2027-01-11', '2027-01-13', '2027-01-15'].map((date) =>
      buildWeeklyEvent({ title: 'CS 101', date, startTime: '10:00', endTime: '10:50' }),
    );
    const breaks = [{ startDate: '2027-03-08', endDate: '2027-03-12' }];
    const term = { startDate: '2027-01-11', endDate: '2027-04-30', breaks };

    const harness = await saveCapture(setTerm(buildCapture(events, { timeZone }), term));

    const occurrences = await listVerifiedOccurrences(harness);
    const localTimes = occurrences.map(({ start }) => getTimePart(toWallClock(start, timeZone)));
    expect(localTimes).toEqual(Array(45).fill('10:00'));
  });
});

describe('a class in periods 1-2 of the odd weeks 1-7', () => {
  const event = buildUntimedEvent({
    title: '物理',
    slotCodes: ['1', '2'],
    weekNumbers: [1, 3, 5, 7],
  });
  const timedCapture = setSlotTimes(buildCapture([event], { timeZone: 'Asia/Shanghai' }), {
    1: { startTime: '08:00', endTime: '08:45' },
    2: { startTime: '08:55', endTime: '09:40' },
  });
  const capture = setTerm(timedCapture, { startDate: '2027-03-01', endDate: null, breaks: [] });

  it('becomes one series that repeats every 2 weeks', () => {
    expect(capture.drafts).toMatchObject([
      {
        start: '2027-03-01T08:00',
        end: '2027-03-01T09:40',
        repeatRule: 'FREQ=WEEKLY;INTERVAL=2;UNTIL=20270412',
      },
    ]);
  });

  it('occurs on 1, 15 and 29 March and 12 April', async () => {
    const harness = await saveCapture(capture);

    expect(formatOccurrences(await listVerifiedOccurrences(harness))).toEqual([
      '2027-03-01T00:00Z 物理',
      '2027-03-15T00:00Z 物理',
      '2027-03-29T00:00Z 物理',
      '2027-04-12T00:00Z 物理',
    ]);
  });
});

describe('one row of a roster of 25 people by 31 days', () => {
  const TODAY = '2027-02-20';
  // One character a day of March; "-" is OFF. The second version moves day 2 and cancels day 11.
  const ROWS = ['DD-NN--DD-NN--DD-NN--DD-NN--DDN', 'D-DNN--DD--N--DD-NN--DD-NN--DDN'];
  const SLOT_TIMES = {
    D: { startTime: '07:00', endTime: '19:00' },
    N: { startTime: '19:00', endTime: '07:00' },
    OFF: null,
  };

  function extractRow(row) {
    const codes = [...row].map((character) => (character === '-' ? 'OFF' : character));
    const events = codes.map((code, index) =>
      buildUntimedEvent({ title: code, date: addDays('2027-03-01', index), slotCodes: [code] }),
    );
    return extractEvents(buildPendingCapture({ participantName: 'Nurse 7' }), events, {
      participantNames: Array.from({ length: 25 }, (_, index) => `Nurse ${index}`),
      coveredDateRange: { startDate: '2027-03-01', endDate: '2027-03-31' },
    });
  }

  function saveFirstVersion() {
    return saveCapture(setSlotTimes(extractRow(ROWS[0]), SLOT_TIMES));
  }

  it('saves 19 shifts, with nights ending the next morning', async () => {
    const harness = await saveFirstVersion();

    expect(await listVerifiedOccurrences(harness)).toHaveLength(19);
    expect(harness.calendar.getEvents().at(-1)).toMatchObject({
      start: '2027-03-31T19:00',
      end: '2027-04-01T07:00',
    });
  });

  it('lists one moved and one cancelled shift in the second version', async () => {
    const { capture } = await saveFirstVersion();
    const revised = extractRow(ROWS[1]);

    const changes = listRevisionChanges(findEarlierCapture(revised, [capture]), revised, TODAY);

    expect(changes).toMatchObject([
      {
        kind: 'changed',
        previousDraft: { start: '2027-03-02T07:00', sequence: 1 },
        nextDraft: { start: '2027-03-03T07:00', sequence: 2, uid: capture.drafts[1].uid },
      },
      { kind: 'removed', previousDraft: { start: '2027-03-11T19:00' } },
    ]);
  });

  it('changes exactly those two device events', async () => {
    const harness = await saveFirstVersion();
    const previousEvents = harness.calendar.getEvents();
    const revised = extractRow(ROWS[1]);
    const changes = listRevisionChanges(harness.capture, revised, TODAY);

    await applyRevision(harness.capture, { revised, changes, today: TODAY, createUuid }, harness);

    const events = harness.calendar.getEvents();
    expect(previousEvents.filter((event) => !events.includes(event))).toMatchObject([
      { start: '2027-03-02T07:00' },
      { start: '2027-03-11T19:00' },
    ]);
    expect(events.filter((event) => !previousEvents.includes(event))).toMatchObject([
      { start: '2027-03-03T07:00' },
    ]);
    expect(await listVerifiedOccurrences(harness)).toHaveLength(18);
  });
});
