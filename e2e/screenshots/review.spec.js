import { addDays } from '../../src/domain/dates';
import { test } from '../support/test';

const LONG_TITLE =
  'International Conference on Sustainable Cities and Transport: opening keynote and welcome';
const NAMES = [
  'Amara Okafor',
  'Ben Carter',
  'Chen Wei',
  'Daniela Rossi',
  'Elif Yılmaz',
  'Farah Haddad',
  'Grace Kim',
  'Hugo Martin',
  'Maria-Alexandra Konstantinopoulos-Whitfield',
];
const SHIFTS = [
  { title: 'Day shift', startTime: '07:00', endTime: '19:00', location: 'Ward 7' },
  { title: 'Night shift', startTime: '19:00', endTime: '07:00', location: 'Ward 7' },
  { title: 'OFF', slotCodes: ['OFF'] },
];

function buildEvent(title, date, timeRange, fields) {
  const [startTime = null, endTime = null] = timeRange?.split('-') ?? [];
  return { title, date, startTime, endTime, ...fields };
}

function buildShift(index) {
  const date = addDays('2027-01-11', index);
  const shift = SHIFTS[index % SHIFTS.length];
  return { ...shift, date, endDate: shift.endTime < shift.startTime ? addDays(date, 1) : null };
}

const VARIED_EVENTS = [
  buildEvent('Book fair', '2027-01-11', null, { endDate: '2027-01-13' }),
  buildEvent(LONG_TITLE, '2027-01-11', '09:00-11:00', {
    location: 'Queen Elizabeth II Conference Centre, Broad Sanctuary, Westminster',
    warnings: ['weekday_mismatch', 'low_confidence'],
  }),
  buildEvent('Poster session', '2027-01-11', '10:00-12:00'),
  buildEvent('Physics', '2027-01-12', null, { slotCodes: ['1', '2'], weekNumbers: [1, 3, 5, 7] }),
  buildEvent('Webinar', '2027-01-12', '09:00-10:00', { timeZone: 'America/New_York' }),
  buildEvent('', '2027-01-14', '11:00-11:30', { warnings: ['title_missing'] }),
  buildEvent('Park run', '2027-01-16', '09:00-10:00', { location: 'Hyde Park' }),
];

async function openSampleCapture(app, title) {
  await app.openHome({ extractor: 'canned', sample: '' });
  await app.pressButton(new RegExp(`^${title}`));
}

async function expandSource(page) {
  await page.getByRole('button', { expanded: false }).click();
}

async function showTimetable(app) {
  await app.pressControl('radio', app.t('review.views.timetable'));
}

async function renameEvent(app, rowName, title) {
  await app.pressButton(rowName);
  await app.page.getByLabel('Title', { exact: true }).fill(title);
  await app.pressButton('Save');
}

async function chooseName(app, name, events) {
  await app.page.evaluate((response) => window.previewServices.extractor.setResponse(response), {
    participantNames: NAMES,
    events,
  });
  await app.pressControl('radio', name);
  await app.pressButton(app.t('review.participant.confirm'));
}

test('list and timetable @main', async ({ app }) => {
  await openSampleCapture(app, 'Spring timetable');
  await app.saveScreenshots('review-list');

  await app.pressControl('checkbox', /^Study group/);
  await showTimetable(app);
  await app.saveScreenshots('review-timetable');
});

test('image source @main', async ({ app, page }) => {
  await openSampleCapture(app, 'Spring timetable');
  await expandSource(page);
  await app.saveScreenshots('review-source-image');

  await app.pressButton(app.t('review.source.openImage'));
  await app.saveScreenshots('review-image-viewer');

  await page
    .getByRole('img', { name: app.t('review.image.title') })
    .last()
    .dblclick();
  await app.saveScreenshots('review-image-viewer-zoomed');
});

for (const [kind, title] of [
  ['pdf', 'Ward 7'],
  ['link', 'Design Week'],
]) {
  test(`${kind} source`, async ({ app, page }) => {
    await openSampleCapture(app, title);
    await expandSource(page);
    await app.saveScreenshots(`review-source-${kind}`);
  });
}

test('missing image', async ({ app, page }) => {
  await app.openHome({ extractor: 'canned', sample: '' });
  await page.evaluate(() => window.previewServices.files.deleteAllFiles());
  await app.pressButton(/^Spring timetable/);
  await expandSource(page);
  await app.saveScreenshots('review-source-missing');
});

test('one event', async ({ app }) => {
  const event = buildEvent('Spring concert', '2027-03-20', '19:30', {
    location: 'St Anne’s Hall',
    warnings: ['year_inferred'],
  });
  await app.openReview({ title: 'Spring concert', events: [event] });
  await app.saveScreenshots('review-one-event');
});

test('100 events', async ({ app, page }) => {
  const events = Array.from({ length: 100 }, (_, index) =>
    buildEvent(`Session ${index + 1}`, addDays('2027-01-11', Math.floor(index / 4)), '09:00-10:00'),
  );
  await app.openReview({ title: LONG_TITLE, events, droppedEventCount: 12, isTruncated: true });
  await app.saveScreenshots('review-100-events');

  const lastRow = page.getByText('Session 100', { exact: true });
  while (!(await lastRow.isVisible())) {
    await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  }
  await page.getByText(/^A capture holds/).scrollIntoViewIfNeeded();
  await app.saveScreenshots('review-100-events-end');
});

test('series without dates @main', async ({ app }) => {
  const fields = { location: 'Hall A', recurrence: 'FREQ=WEEKLY', warnings: ['date_inferred'] };
  const events = ['2027-01-11', '2027-01-13', '2027-01-15'].map((date) =>
    buildEvent('CS 101', date, '10:00-10:50', fields),
  );
  await app.openReview({ events });
  await app.saveScreenshots('review-notices');
});

test('every kind of row and block @main', async ({ app, page }) => {
  await app.openReview({ title: LONG_TITLE, events: VARIED_EVENTS });
  await app.saveScreenshots('review-varied');

  await page.getByText('Park run').scrollIntoViewIfNeeded();
  await app.saveScreenshots('review-varied-end');

  await showTimetable(app);
  await app.saveScreenshots('review-varied-timetable');
});

test('saved, changed and edited events', async ({ app, page }) => {
  await app.openReview();
  await app.pressControl('checkbox', /^Study group/);
  await app.pressButton('Add 10 to Calendar');
  await app.pressButton('Add 10 events');
  await renameEvent(app, /^Linear Algebra, Mon/, 'Algebra');
  await app.saveScreenshots('review-saved');

  await renameEvent(app, /^Study group/, 'Revision');
  await expandSource(page);
  await app.pressButton('Extract again');
  await app.saveScreenshots('review-replace-edits');
});

test('swiping to the second week', async ({ app, page }) => {
  await app.openReview();
  await showTimetable(app);
  await page.getByRole('button', { name: /^Spanish/ }).hover();
  await page.mouse.wheel(page.viewportSize().width, 0);
  await app.waitForHeading(/2 of 11/);
  await app.saveScreenshots('review-timetable-second-week');
});

test('no events @main', async ({ app }) => {
  await app.openReview({ events: [] });
  await app.saveScreenshots('review-empty');
});

test('roster @main', async ({ app }) => {
  await app.openReview({ title: 'Ward 7 roster', participantNames: NAMES });
  await app.saveScreenshots('review-participants');

  await chooseName(app, 'Ben Carter', []);
  await app.saveScreenshots('review-no-shifts');

  await app.pressButton(app.t('review.empty.changeName'));
  await app.saveScreenshots('review-participant-change');

  const shifts = Array.from({ length: 14 }, (_, index) => buildShift(index));
  await chooseName(app, 'Amara Okafor', shifts);
  await app.saveScreenshots('review-roster');

  await showTimetable(app);
  await app.pressButton(app.t('review.timetable.nextWeek'));
  await app.saveScreenshots('review-roster-timetable');
});

test('name search without a match', async ({ app, page }) => {
  await app.openReview({ title: 'Ward 7 roster', participantNames: NAMES });
  await page.getByLabel('Search names').fill('Zoe');
  await app.saveScreenshots('review-participants-no-match');
});

test.describe('12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('list and timetable', async ({ app }) => {
    await app.openReview();
    await app.saveScreenshots('review-12-hour-list');

    await showTimetable(app);
    await app.saveScreenshots('review-12-hour-timetable');
  });
});
