import { drawTextPdf } from '../../dev/sampleFiles';
import { pressAndHold, swipeLeft } from '../support/gestures';
import { test } from '../support/test';

const SAMPLE_PARAMETERS = { extractor: 'canned', sample: '' };
const LONG_TITLE = 'International Conference on Sustainable Cities and Transport, draft programme';

function buildCaptureEntry(index) {
  const createdAt = new Date(Date.UTC(2027, 0, 8 - index)).toISOString();
  const capture = {
    id: `capture-${index}`,
    createdAt,
    captureDate: '2027-01-08',
    title: `${LONG_TITLE} ${index + 1}`,
    sourceKind: 'text',
    sourceText: LONG_TITLE,
    status: index % 2 === 0 ? 'failed' : 'pending',
    timeZone: 'Europe/London',
  };
  return [`capture/${createdAt}/${capture.id}`, JSON.stringify(capture)];
}

async function setStorageEntries(page, entries) {
  await page.addInitScript((storageEntries) => {
    storageEntries.forEach(([key, value]) => localStorage.setItem(key, value));
  }, entries);
}

test('home without captures @main', async ({ app }) => {
  await app.openHome({ extractor: 'canned' });
  await app.saveScreenshots('home-empty');
});

test('home with captures @main', async ({ app }) => {
  await app.openHome(SAMPLE_PARAMETERS);
  await app.saveScreenshots('home');
});

test('home offline, with one capture and an unreadable one', async ({ app, page }) => {
  await setStorageEntries(page, [buildCaptureEntry(0), ['capture/2027/unreadable', '{']]);
  await app.openHome({ extractor: 'canned', offline: '' });
  await app.saveScreenshots('home-offline');
});

test('home with 100 captures', async ({ app, page }) => {
  const entries = Array.from({ length: 100 }, (_, index) => buildCaptureEntry(index));
  await setStorageEntries(page, entries);
  await app.openHome({ extractor: 'canned' });
  for (const rowNumber of [10, 20, 30]) {
    await page.getByText(`${LONG_TITLE} ${rowNumber}`, { exact: true }).scrollIntoViewIfNeeded();
  }
  await app.saveScreenshots('home-100-captures');
});

test('home with data of a newer version', async ({ app, page }) => {
  await setStorageEntries(page, [['formatVersion', '99']]);
  await app.openHome({ extractor: 'canned' });
  await app.saveScreenshots('home-error');
});

test('deleting a capture', async ({ app, page }) => {
  await app.openHome(SAMPLE_PARAMETERS);
  await swipeLeft(page.getByRole('button', { name: /^Ward 7/ }));
  await app.saveScreenshots('home-swipe');

  await app.pressButton('Delete');
  await app.saveScreenshots('home-delete');
});

test('deleting a capture that has calendar events', async ({ app, page }) => {
  await app.openReview();
  await app.pressButton('Add 11 to Calendar');
  await app.pressButton('Add 11 events');
  await page.getByRole('alert').waitFor();
  await app.pressButton('Back');

  await pressAndHold(page.getByRole('button', { name: /^Spring timetable/ }));
  await app.pressButton('Delete');
  await app.saveScreenshots('home-delete-saved');
});

test('a PDF over the page limit', async ({ app, page }) => {
  const buffer = Buffer.from(await drawTextPdf(Array(21).fill('Map')), 'base64');
  const file = { name: 'Atlas.pdf', mimeType: 'application/pdf', buffer };
  page.on('filechooser', (fileChooser) => fileChooser.setFiles(file));
  await app.openHome({ extractor: 'canned' });
  await app.pressButton(/^PDF/);
  await page.getByRole('alert').waitFor();
  await app.saveScreenshots('home-too-many-pages');
});

test('camera access denied', async ({ app }) => {
  await app.openHome({ extractor: 'canned', camera: 'denied' });
  await app.pressButton(/^Photo/);
  await app.saveScreenshots('home-camera-denied');
});

test('search', async ({ app, page }) => {
  await app.openHome(SAMPLE_PARAMETERS);
  await app.pressButton('Search');
  await page.getByLabel('Search captures').fill('hall');
  await app.saveScreenshots('search');

  await page.getByLabel('Search captures').fill('swimming');
  await app.saveScreenshots('search-empty');
});
