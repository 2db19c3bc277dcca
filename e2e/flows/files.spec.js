import fs from 'node:fs/promises';

import { expect } from '@playwright/test';

import { saveEvents } from '../support/results';
import { test } from '../support/test';

test('a photo of a weekly timetable reaches the calendar in four taps', async ({ app, page }) => {
  page.on('filechooser', (fileChooser) => fileChooser.setFiles('e2e/fixtures/timetable-photo.jpg'));
  await app.openHome();

  await app.pressButton(/^Photo/);
  await saveEvents(app, 5);

  const events = await page.evaluate(() => window.previewServices.calendar.getEvents());
  expect(events.map(({ start, title, location }) => [start, title, location]).sort()).toEqual([
    ['2027-01-11T09:00', 'Biology', 'Room 12'],
    ['2027-01-11T14:00', 'Economics', 'Room 21'],
    ['2027-01-12T11:00', 'Chemistry', 'Lab 3'],
    ['2027-01-13T09:00', 'History', 'Room 7'],
    ['2027-01-13T14:00', 'Drama', 'Studio 2'],
  ]);
});

test('a shared PDF is imported from the Inbox', async ({ app, page }) => {
  const base64 = await fs.readFile('e2e/fixtures/agenda.pdf', 'base64');
  await app.openHome();
  await page.evaluate(
    (items) => window.previewServices.incomingShares.deliver(items),
    [{ kind: 'pdf', name: 'agenda.pdf', base64 }],
  );

  await app.pressButton('Import agenda.pdf');

  await expect(page.getByRole('checkbox')).toHaveCount(4);
  await expect(
    page.getByRole('button', { name: /^Typography workshop.*12 Mar.*10:30–12:00.*Studio 2/ }),
  ).toBeVisible();
});
