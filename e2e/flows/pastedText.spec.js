import { expect } from '@playwright/test';

import { exportOccurrences } from '../support/results';
import { test } from '../support/test';

const SCHEDULE_TEXT = 'Math Mon 3 Mar 9:00–10:30 Room B2; Chem Tue 4 Mar 14:00 Lab 1';

test('a pasted schedule is reviewed, edited, exported and found after a restart', async ({
  app,
  page,
}) => {
  await test.step('Review lists both events', async () => {
    await app.openHome();
    await app.extractText(SCHEDULE_TEXT);

    await expect(page.getByRole('button', { name: /^Math.*09:00–10:30.*Room B2/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Chem.*14:00–15:00.*Lab 1/ })).toBeVisible();
  });

  await test.step('the .ics file holds the edit', async () => {
    await app.pressButton(/^Chem.*Lab 1/);
    await page.getByRole('textbox', { name: 'Title' }).fill('Chemistry');
    await app.pressButton('Save');

    expect(await exportOccurrences(app)).toEqual([
      '2027-03-03T09:00:00.000Z Math',
      '2027-03-04T14:00:00.000Z Chemistry',
    ]);
  });

  await test.step('Home lists the capture after a restart', async () => {
    await page.reload();

    await expect(page.getByRole('button', { name: /^Math.*2 events.*Done/ })).toBeVisible();
  });
});

test('text without a schedule gives no events', async ({ app, page }) => {
  await app.openHome();

  await app.extractText('Room 214 costs $12.50, see section 3.2.');

  await expect(page.getByRole('heading', { name: 'No events found' })).toBeVisible();
});

test('a capture made offline is extracted by Retry once online', async ({ app, page, context }) => {
  await app.openHome();
  await context.setOffline(true);
  await app.extractText(SCHEDULE_TEXT);
  await app.waitForHeading('Saved for later');

  await context.setOffline(false);
  await app.pressButton('Retry');

  await expect(page.getByRole('checkbox')).toHaveCount(2);
});
