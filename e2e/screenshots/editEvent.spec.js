import { expect } from '@playwright/test';

import { pickDate, pickTime } from '../support/pickers';
import { test } from '../support/test';

const LONG_EVENT = {
  title: 'Interdisciplinary Seminar on the History and Philosophy of Science',
  date: '2028-09-27',
  startTime: '09:00',
  location: 'Lecture Theatre 3, Sir Alexander Fleming Building',
  timeZone: 'America/Argentina/Buenos_Aires',
  recurrence: 'FREQ=WEEKLY;INTERVAL=3',
  warnings: ['year_inferred', 'weekday_mismatch', 'low_confidence'],
};

async function openEditEvent(app, name, event) {
  await app.openReview(event && { events: [event] });
  await app.page.getByRole('button', { name }).first().click();
  await app.waitForHeading(app.t('editEvent.title'));
}

test('edit event @main', async ({ app }) => {
  await openEditEvent(app, /^Organic Chemistry/);
  await app.saveScreenshots('edit-event');

  await pickTime(app, app.t('editEvent.fields.endTime'), '13:00');
  await app.pressButton(app.t('common.save'));
  await app.saveScreenshots('edit-event-invalid-end');
});

test('edit event zones @main', async ({ app, page }) => {
  await openEditEvent(app, /^Linear Algebra/);
  await app.pressButton(new RegExp(`^${app.t('editEvent.timeZone.title')}`));
  await app.saveScreenshots('edit-event-zones');

  await page.getByLabel(app.t('editEvent.timeZone.search')).fill('Atlantis');
  await app.saveScreenshots('edit-event-zones-empty');
});

for (const [name, label] of [
  ['repeat', /^Repeat/],
  ['delete', 'Delete event'],
]) {
  test(`edit event sheet ${name}`, async ({ app }) => {
    await openEditEvent(app, /^Linear Algebra/);
    await app.pressButton(label);
    await app.saveScreenshots(`edit-event-${name}`);
  });
}

test('edit event skipped dates', async ({ app }) => {
  await openEditEvent(app, /^Linear Algebra/);
  await pickDate(app, 'Until', '2027-12-17');
  await app.pressButton(/^Skipped dates/);
  await app.saveScreenshots('edit-event-series-dates');
  await app.pressButton(/^Skip, Mon,? 25 Jan/);
  await app.saveScreenshots('edit-event-skipped-dates');
});

test('edit event occurrence', async ({ app }) => {
  await app.openReview();
  await app.pressControl('radio', 'Timetable');
  await app.pressButton(/^Spanish/);
  await app.saveScreenshots('edit-event-occurrence');
});

test('edit event long text', async ({ app, page }) => {
  await openEditEvent(app, /^Interdisciplinary/, LONG_EVENT);
  await app.saveScreenshots('edit-event-long');

  await page.getByLabel('Notes').fill('Bring a pen. '.repeat(310));
  await page.getByLabel('Title').click();
  await app.pressButton('Save');
  await expect(page.getByRole('alert')).toBeInViewport();
  await app.saveScreenshots('edit-event-long-notes');
});

test('edit event without times', async ({ app }) => {
  const event = { title: '', date: '2027-01-11', slotCodes: ['N'], warnings: ['title_missing'] };
  await openEditEvent(app, /^Untitled/, event);
  await app.saveScreenshots('edit-event-untimed');
});

test('edit event delete saved', async ({ app }) => {
  await app.openReview({ events: [{ title: 'Open day', date: '2027-01-16' }] });
  await app.pressButton(/to Calendar$/);
  await app.pressButton('Add 1 event');
  await app.pressButton(/^Open day/);
  await app.pressButton('Delete event');
  await app.saveScreenshots('edit-event-delete-saved');
});

test('new event', async ({ app }) => {
  await app.openReview({ events: [] });
  await app.pressButton('Add manually');
  await app.saveScreenshots('edit-event-new');

  await app.pressButton('Save');
  await app.saveScreenshots('edit-event-new-invalid');
});
