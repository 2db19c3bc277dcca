import { createFakeServices } from '../../dev/fakes/services';
import { addDays, getTimePart } from '../domain/dates';
import { toWallClock } from '../domain/timeZones';
import { formatOccurrences } from '../testing/calendarHarness';
import { buildUntimedEvent, buildWeeklyEvent } from '../testing/domainFixtures';
import { pickDate, pickTime } from '../testing/formControls';
import { readIcsOccurrences } from '../testing/icsReader';
import { enterText, pressButton, pressControl, renderReview } from '../testing/renderApp';
import { extractNextVersion, listDeviceValues, saveSelection } from '../testing/savingActions';

const YEAR_2027 = { startDate: '2027-01-01', endDate: '2027-12-31' };

function renderReviewInZone(timeZone, events) {
  const services = createFakeServices();
  services.locale.setDeviceLocale({ timeZone });
  return renderReview({ events }, services);
}

/** Asserts that the device calendar and the .ics agree. Returns each local start, ascending. */
async function listVerifiedStarts(services) {
  await pressButton('Export .ics');
  const icsOccurrences = readIcsOccurrences(services.sharing.sharedFiles.at(-1).content);
  const occurrences = await services.calendar.listEvents('university', YEAR_2027);
  expect(formatOccurrences(occurrences)).toEqual(formatOccurrences(icsOccurrences));
  const { timeZone } = services.locale.getDeviceLocale();
  return occurrences.map(({ start }) => toWallClock(start, timeZone)).sort();
}

async function pickSlotTimes(slotName, startTime, endTime) {
  await pickTime(`Start of ${slotName}`, startTime);
  await pickTime(`End of ${slotName}`, endTime);
}

describe('a Monday, Wednesday and Friday class in a term with a break', () => {
  it('is saved and exported as 45 occurrences, all at 10:00 local time', async () => {
    const events = ['2027-01-11', '2027-01-13', '2027-01-15'].map((date) =>
      buildWeeklyEvent({ title: 'CS 101', date, startTime: '10:00', endTime: '10:50' }),
    );
    const services = await renderReviewInZone('America/New_York', events);

    await pressButton('Set end');
    await pickDate('First day', '2027-01-11');
    await pickDate('Last day', '2027-04-30');
    await pickDate('Add a break', '2027-03-08');
    await pickDate('End of break 1', '2027-03-12');
    await pressButton('Save');
    await saveSelection();

    const starts = await listVerifiedStarts(services);
    expect(starts.map(getTimePart)).toEqual(Array(45).fill('10:00'));
  });
});

describe('a class in periods 1-2 of the odd weeks 1-7', () => {
  it('is saved and exported on 1, 15 and 29 March and 12 April, 08:00-09:40', async () => {
    const services = await renderReviewInZone('Asia/Shanghai', [
      buildUntimedEvent({ title: '物理', slotCodes: ['1', '2'], weekNumbers: [1, 3, 5, 7] }),
    ]);

    await pressButton('Add 1 to Calendar');
    await pressButton('Set the times');
    await pickSlotTimes('Period 1', '08:00', '08:45');
    await pickSlotTimes('Period 2', '08:55', '09:40');
    await pressButton('Confirm times');
    await pressButton('Add 1 to Calendar');
    await pressButton('Set term dates');
    await pickDate('Week 1 starts', '2027-03-01');
    await pressButton('Save');
    await saveSelection();

    expect(await listVerifiedStarts(services)).toEqual([
      '2027-03-01T08:00',
      '2027-03-15T08:00',
      '2027-03-29T08:00',
      '2027-04-12T08:00',
    ]);
    expect(listDeviceValues(services, 'end')[0]).toBe('2027-03-01T09:40');
  });
});

describe('a roster of 25 people by 31 days', () => {
  // One character a day of March; "-" is OFF. The second version moves day 2 and cancels day 11.
  const ROWS = ['DD-NN--DD-NN--DD-NN--DD-NN--DDN', 'D-DNN--DD--N--DD-NN--DD-NN--DDN'];

  function createRosterResponder(row) {
    const codes = [...row].map((character) => (character === '-' ? 'OFF' : character));
    const events = codes.map((code, index) =>
      buildUntimedEvent({ title: code, date: addDays('2027-03-01', index), slotCodes: [code] }),
    );
    return ({ participantName }) => ({
      participantNames: Array.from({ length: 25 }, (_, index) => `Nurse ${index}`),
      coveredDateRange: { startDate: '2027-03-01', endDate: '2027-03-31' },
      events: participantName === 'Nurse 21' ? events : [],
    });
  }

  async function saveFirstVersion() {
    const services = await renderReview(createRosterResponder(ROWS[0]));
    await enterText('Search names', '21');
    await pressControl('radio', 'Nurse 21');
    await pressButton('Show my shifts');
    await pressButton(/^Add \d+ to Calendar/);
    await pressButton('Set the times');
    await pickSlotTimes('Shift D', '07:00', '19:00');
    await pickSlotTimes('Shift N', '19:00', '07:00');
    await pressButton('Confirm times');
    await saveSelection();
    return services;
  }

  it("gives one person's 19 shifts, with nights ending the next morning", async () => {
    const services = await saveFirstVersion();

    expect(await listVerifiedStarts(services)).toHaveLength(19);
    expect(services.calendar.getEvents().at(-1)).toMatchObject({
      start: '2027-03-31T19:00',
      end: '2027-04-01T07:00',
    });
  });

  it('changes exactly the moved and the cancelled shift for a second version', async () => {
    const services = await saveFirstVersion();
    const previousEvents = services.calendar.getEvents();

    await extractNextVersion(services, createRosterResponder(ROWS[1]));
    await pressButton('Show my shifts');
    await pressButton('Update the earlier version');
    await pressButton('Apply 2 changes');

    const events = services.calendar.getEvents();
    expect(previousEvents.filter((event) => !events.includes(event))).toMatchObject([
      { start: '2027-03-02T07:00' },
      { start: '2027-03-11T19:00' },
    ]);
    expect(events.filter((event) => !previousEvents.includes(event))).toMatchObject([
      { start: '2027-03-03T07:00' },
    ]);
    expect(await listVerifiedStarts(services)).toHaveLength(18);
  });
});
