import fs from 'node:fs/promises';

import { readIcsOccurrences } from '../../src/testing/icsReader';

function formatOccurrences(occurrences) {
  return occurrences.map(({ title, start }) => `${new Date(start).toISOString()} ${title}`).sort();
}

/** Exports the selection, and returns each occurrence as `<UTC start> <title>`, ascending. */
export async function exportOccurrences(app) {
  const downloadPromise = app.page.waitForEvent('download');
  await app.pressButton('Export .ics');
  const download = await downloadPromise;
  return formatOccurrences(readIcsOccurrences(await fs.readFile(await download.path(), 'utf8')));
}

/** Returns the default calendar's occurrences in 2027, in the format of `exportOccurrences`. */
export async function listCalendarOccurrences(app) {
  const occurrences = await app.page.evaluate(() => {
    const dateRange = { startDate: '2027-01-01', endDate: '2027-12-31' };
    return window.previewServices.calendar.listEvents('university', dateRange);
  });
  return formatOccurrences(occurrences);
}

export async function saveEvents(app, eventCount) {
  await app.pressButton(`Add ${eventCount} to Calendar`);
  await app.pressButton(app.t('calendar.picker.confirm.add', { count: eventCount }));
  await app.page.getByText(app.t('calendar.result.add', { count: eventCount })).waitFor();
}
