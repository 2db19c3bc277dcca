import { test } from '../support/test';

const LONG_TITLE =
  'Advanced Topics in Computational Neuroscience and Machine Perception: Guest Lecture and Workshop';

function buildEvent(fields) {
  return { title: 'Choir', date: '2027-01-12', startTime: '19:00', endTime: '21:00', ...fields };
}

function callFakeCalendar(page, methodName, ...values) {
  return page.evaluate((call) => window.previewServices.calendar[call.methodName](...call.values), {
    methodName,
    values,
  });
}

function openPicker(app, addedCount) {
  return app.pressButton(app.t('calendar.actions.add', { addedCount }));
}

test('picker with a duplicate, then saved @main', async ({ app, page }) => {
  await app.openReview();
  await callFakeCalendar(page, 'addEvent', 'university', {
    title: 'Statistics',
    start: '2027-01-12T12:00',
    end: '2027-01-12T13:30',
    timeZone: await page.evaluate(() => window.previewServices.locale.getDeviceLocale().timeZone),
    recurrence: { frequency: 'WEEKLY', interval: 1, untilDate: null },
  });
  await openPicker(app, 11);
  await app.saveScreenshots('calendar-duplicate');

  await app.pressButton(app.t('calendar.picker.confirm.add', { count: 10 }));
  await app.saveScreenshots('calendar-saved');

  await app.pressButton(app.t('calendar.actions.again'));
  await app.saveScreenshots('calendar-already-added');
});

test('picker with several duplicates @main', async ({ app }) => {
  await app.openReview();
  await openPicker(app, 11);
  await app.pressButton(app.t('calendar.picker.confirm.add', { count: 11 }));
  await app.pressButton(app.t('common.back'));
  await app.extractText('Spring timetable');
  await openPicker(app, 11);
  await app.saveScreenshots('calendar-duplicates');
  await app.pressButton(app.t('calendar.conflicts.duplicate.showAll', { total: 11 }));
  await app.saveScreenshots('calendar-duplicates-all');
});

test('export menu of a short screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openReview();
  await app.pressButton(app.t('calendar.actions.export'));
  await app.saveScreenshots('export-menu');
});

test('removal', async ({ app }) => {
  await app.openReview();
  await openPicker(app, 11);
  await app.pressButton('Add 11 events');
  await app.pressButton('Remove from calendar');
  await app.saveScreenshots('calendar-remove');
});

test('permission denied @main', async ({ app }) => {
  await app.openReview(null, { calendar: 'denied' });
  await openPicker(app, 11);
  await app.saveScreenshots('calendar-denied');
});

test('no writable calendar', async ({ app }) => {
  await app.openReview(null, { calendar: 'none' });
  await openPicker(app, 11);
  await app.saveScreenshots('calendar-none');
});

test('many calendars and a series without an end', async ({ app, page }) => {
  const calendars = Array.from({ length: 14 }, (_, index) => ({
    id: String(index),
    title: index === 1 ? LONG_TITLE : `Team ${index + 1}`,
    sourceName: 'sam.okafor@example.org',
    color: `hsl(${index * 47}, 60%, 45%)`,
  }));
  await app.openReview({ events: [buildEvent({ recurrence: 'FREQ=WEEKLY' })] });
  await callFakeCalendar(page, 'setCalendars', calendars);
  await openPicker(app, 1);
  await app.saveScreenshots('calendar-many');
});

test('picker, then a partial failure', async ({ app, page }) => {
  await app.openReview();
  await openPicker(app, 11);
  await app.saveScreenshots('calendar-picker');

  await callFakeCalendar(page, 'failNthWrite', 3);
  await app.pressButton('Add 11 events');
  await app.saveScreenshots('calendar-partial-failure');
});

test('blocker', async ({ app }) => {
  const event = buildEvent({ title: 'N', startTime: null, endTime: null, slotCodes: ['N'] });
  await app.openReview({ events: [event] });
  await openPicker(app, 1);
  await app.saveScreenshots('calendar-blocker');
});

test('Google Calendar steps @main', async ({ app, page }) => {
  await app.openReview();
  await page.getByRole('checkbox').first().waitFor();
  const exportMenuButton = page.getByRole('button', {
    name: app.t('calendar.actions.export'),
    exact: true,
  });
  if (await exportMenuButton.isVisible()) {
    await exportMenuButton.click();
  }
  await app.pressButton(app.t('calendar.actions.google'));
  await app.saveScreenshots('google-first-step');
  await app.pressButton(app.t('calendar.google.skip'));
  await app.saveScreenshots('google-steps');
});

test('Google Calendar with skipped dates', async ({ app }) => {
  const event = buildEvent({ title: LONG_TITLE, weekNumbers: [1, 2, 3, 6, 7] });
  await app.openReview({ termStartDate: '2027-01-11', events: [event] });
  await app.pressButton('Google Calendar');
  await app.saveScreenshots('google-skipped-dates');
});

test('default calendar', async ({ app }) => {
  await app.openHome({ extractor: 'canned' });
  await app.pressButton('Settings');
  await app.pressButton(/^Default calendar/);
  await app.saveScreenshots('default-calendar-permission');

  await app.pressButton('Allow access');
  await app.saveScreenshots('default-calendar');
});
