import { test } from '../support/test';

const DAY_SHIFT = { title: 'Day shift', startTime: '07:00', endTime: '19:00', location: 'Ward 7' };
const NIGHT_SHIFT = { ...DAY_SHIFT, title: 'Night shift', startTime: '19:00', endTime: '07:00' };
const FIRST_VERSION = [
  { ...DAY_SHIFT, date: '2027-01-11' },
  { ...DAY_SHIFT, date: '2027-01-12' },
  { ...NIGHT_SHIFT, date: '2027-01-15' },
  { ...NIGHT_SHIFT, date: '2027-01-16' },
  { ...DAY_SHIFT, date: '2027-01-20' },
];
const SECOND_VERSION = [
  { ...DAY_SHIFT, date: '2027-01-11' },
  { ...DAY_SHIFT, date: '2027-01-13' },
  { ...NIGHT_SHIFT, date: '2027-01-15' },
  { ...DAY_SHIFT, date: '2027-01-20', location: 'Ward 9' },
  { title: 'Fire safety training', date: '2027-01-21', startTime: '10:00', endTime: '12:00' },
];

async function openSecondVersion(app, events) {
  await app.openReview({ title: 'Ward 7 January', events: FIRST_VERSION });
  await app.pressButton(app.t('calendar.actions.add', { addedCount: 5 }));
  await app.pressButton(app.t('calendar.picker.confirm.add', { count: 5 }));
  await app.page.getByRole('alert').waitFor();
  // Ends the toast, which would cover the next screens.
  await app.page.clock.fastForward('00:30');
  await app.pressButton(app.t('common.back'));
  await app.page.evaluate((response) => window.previewServices.extractor.setResponse(response), {
    title: 'Ward 7 January, revised',
    events,
  });
  await app.extractText('Ward 7');
}

test('revised roster @main', async ({ app }) => {
  await openSecondVersion(app, SECOND_VERSION);
  await app.saveScreenshots('revision-notice');

  await app.pressButton(app.t('revision.notice.action'));
  await app.saveScreenshots('revision');

  await app.pressButton(app.t('revision.apply', { count: 4 }));
  await app.saveScreenshots('revision-applied');
});

test('unchanged roster', async ({ app }) => {
  await openSecondVersion(app, FIRST_VERSION);
  await app.pressButton('Update the earlier version');
  await app.saveScreenshots('revision-unchanged');
});

test('100 changes with long titles', async ({ app }) => {
  const changedEvents = FIRST_VERSION.map((event) => ({ ...event, notes: 'Bring your new badge' }));
  const addedEvents = Array.from({ length: 95 }, (_, index) => ({
    ...DAY_SHIFT,
    date: '2027-01-25',
    title: `Mandatory safeguarding, infection control and manual handling refresher, group ${index}`,
    location: 'Postgraduate Education Centre, Lecture Theatre 2',
  }));
  await openSecondVersion(app, [...changedEvents, ...addedEvents]);
  await app.pressButton('Update the earlier version');
  await app.saveScreenshots('revision-100');
});
