import { pickDate, pickTime } from '../support/pickers';
import { test } from '../support/test';

const ODD_WEEKS = [1, 3, 5, 7];
const PERIOD_TIMETABLE = {
  events: [
    { title: '物理', date: '2027-01-11', slotCodes: ['1', '2'], weekNumbers: ODD_WEEKS },
    { title: '高等数学', date: '2027-01-11', slotCodes: ['3', '4'], weekNumbers: ODD_WEEKS },
    { title: '英语', date: '2027-01-12', slotCodes: ['7', '8'], weekNumbers: ODD_WEEKS },
  ],
};
const ROSTER = {
  events: ['D', 'N', 'OFF', 'TRAINING'].map((code, index) => ({
    title: code,
    date: `2027-01-1${index + 1}`,
    slotCodes: [code],
  })),
};

function pressChip(app, nameKey) {
  return app.pressButton(new RegExp(`^${app.t(nameKey)}`));
}

async function openRememberedSlots(app) {
  await app.pressButton('Settings');
  await app.pressButton(/^Periods and shifts/);
}

test('term @main', async ({ app }) => {
  await app.openReview();
  await pressChip(app, 'captureOptions.term.title');
  await pickDate(app, app.t('captureOptions.term.break.add'), '2027-02-15');
  await pickDate(app, app.t('captureOptions.term.break.end', { number: 1 }), '2027-02-19');
  await app.saveScreenshots('options-term');
});

test('term errors and removal', async ({ app }) => {
  await app.openReview();
  await pressChip(app, 'captureOptions.term.title');
  await pickDate(app, 'Add a break', '2027-05-19');
  await pickDate(app, 'Last day', '2027-01-04');
  await app.saveScreenshots('options-term-invalid');

  await app.pressButton('Remove term');
  await app.saveScreenshots('options-term-remove');
});

test('week numbers and periods @main', async ({ app }) => {
  await app.openReview(PERIOD_TIMETABLE);
  await app.saveScreenshots('options-chips-unanswered');

  await pressChip(app, 'captureOptions.term.weekNumbers.prompt');
  await app.saveScreenshots('options-term-week-numbers');
  await pickDate(app, app.t('captureOptions.term.weekNumbers.firstDay'), '2027-03-01');
  await app.pressButton(app.t('common.save'));

  const [firstLabel, seventhLabel] = [1, 7].map((numbers) => {
    const name = app.t('review.event.periods', { count: 1, numbers });
    return app.t('captureOptions.slots.start', { name });
  });
  await pressChip(app, 'captureOptions.slots.periods.prompt');
  await pickTime(app, firstLabel, '08:00');
  await app.saveScreenshots('options-periods');

  await pickTime(app, seventhLabel, '16:00');
  await app.pressButton(app.t('captureOptions.slots.confirm'));
  await app.saveScreenshots('options-chips-answered');
});

test('remembered term', async ({ app, page }) => {
  await app.openReview();
  await pressChip(app, 'captureOptions.term.title');
  await app.pressButton('Save');
  await app.waitForHeading('Review');
  await app.pressButton('Back');
  await page.evaluate(
    (value) => window.previewServices.extractor.setResponse(value),
    PERIOD_TIMETABLE,
  );
  await app.extractText('Second timetable');
  await app.pressButton('Set week 1');
  await app.saveScreenshots('options-term-remembered');
});

test('shift codes', async ({ app }) => {
  await app.openReview(ROSTER);
  await app.pressButton('Set shift times');
  await pickTime(app, 'Start of Shift D', '07:00');
  await pickTime(app, 'Start of Shift N', '22:00');
  await app.pressButton('Confirm times');
  await app.saveScreenshots('options-shifts-invalid');

  await pickTime(app, 'Start of Shift TRAINING', '09:00');
  await app.pressButton('Confirm times');
  await app.waitForHeading('Review');
  await app.pressButton('Back');
  await openRememberedSlots(app);
  await app.saveScreenshots('options-remembered-slots');

  await app.pressButton('Options for Shift N');
  await app.saveScreenshots('options-remembered-slots-menu');
});

test('no remembered slots', async ({ app }) => {
  await app.openHome({ extractor: 'canned' });
  await openRememberedSlots(app);
  await app.saveScreenshots('options-remembered-slots-empty');
});

for (const [name, nameKey] of [
  ['reminder', 'captureOptions.reminder.title'],
  ['zones', 'editEvent.timeZone.title'],
]) {
  test(`capture ${name}`, async ({ app }) => {
    await app.openReview();
    await pressChip(app, nameKey);
    await app.saveScreenshots(`options-${name}`);
  });
}
