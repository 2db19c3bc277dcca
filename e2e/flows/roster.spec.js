import { expect } from '@playwright/test';

import { pickSlotTimes } from '../support/pickers';
import { listCalendarOccurrences, saveEvents } from '../support/results';
import { test } from '../support/test';

const GIVEN_NAMES = ['Amara', 'Ben', 'Chloe', 'Dev', 'Elena'];
const FAMILY_NAMES = ['Adams', 'Baker', 'Chen', 'Diaz', 'Evans'];
const NAMES = FAMILY_NAMES.flatMap((family) => GIVEN_NAMES.map((given) => `${given} ${family}`));
const DAYS = Array.from({ length: 31 }, (_, index) => index + 1);
const SHIFT_CYCLE = ['D', 'N', 'OFF', 'OFF'];

/** A tab-separated roster of 25 people. `firstRowCodes` overrides days of Amara Adams. */
function buildRosterText(firstRowCodes = {}) {
  const rows = NAMES.map((name, rowIndex) => [
    name,
    ...DAYS.map((day) => SHIFT_CYCLE[(rowIndex + day - 1) % SHIFT_CYCLE.length]),
  ]);
  Object.assign(rows[0], firstRowCodes);
  const lines = [['Name', ...DAYS], ...rows].map((cells) => cells.join('\t'));
  return ['Ward 7 roster, March 2027', ...lines].join('\n');
}

test.beforeEach(async ({ app }) => {
  await app.openHome();
  await app.extractText(buildRosterText());
  await app.pressControl('radio', 'Amara Adams');
  await app.pressButton('Show my shifts');
  await app.pressButton('Set shift times');
  await pickSlotTimes(app, 'Shift D', '07:00', '19:00');
  await pickSlotTimes(app, 'Shift N', '19:00', '07:00');
  await app.pressButton('Confirm times');
  await saveEvents(app, 16);
});

test('a night shift ends the next morning', async ({ page }) => {
  const events = await page.evaluate(() => window.previewServices.calendar.getEvents());

  expect(events[1]).toMatchObject({ start: '2027-03-02T19:00', end: '2027-03-03T07:00' });
});

test('a second version changes only the moved and the cancelled shift', async ({ app, page }) => {
  const previousOccurrences = await listCalendarOccurrences(app);
  await app.pressButton('Back');

  await app.extractText(buildRosterText({ 5: 'OFF', 4: 'D', 10: 'OFF' }));
  await app.pressButton('Show my shifts');
  await app.pressButton('Update the earlier version');
  await app.pressButton('Apply 2 changes');
  await page.getByText('2 changes applied').waitFor();

  const occurrences = await listCalendarOccurrences(app);
  expect(previousOccurrences.filter((item) => !occurrences.includes(item))).toEqual([
    '2027-03-05T07:00:00.000Z D',
    '2027-03-10T19:00:00.000Z N',
  ]);
  expect(occurrences.filter((item) => !previousOccurrences.includes(item))).toEqual([
    '2027-03-04T07:00:00.000Z D',
  ]);
});
