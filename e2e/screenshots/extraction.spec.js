import { zErrorCode } from '../../src/api/generated/schemas';
import { test } from '../support/test';

const ERROR_CODES = [...zErrorCode.options, 'network_error', 'request_timeout', 'invalid_response'];
const SCHEDULE_TEXT = `Choir rehearsals start on Tuesday 12 January.

Every Tuesday 19:00–21:00, St Anne's Hall
Sectionals: Saturday 6 February, 10am
Spring concert: Saturday 20 March, 7.30pm`;

test('paste text @main', async ({ app, page }) => {
  await app.openHome({ extractor: 'canned' });
  await app.pressButton(new RegExp(`^${app.t('paste.title')}`));
  await app.saveScreenshots('paste-empty');

  await page.getByLabel(app.t('paste.fieldLabel')).fill(`${SCHEDULE_TEXT} `.repeat(120));
  await app.saveScreenshots('paste-too-long');

  await app.pressButton(app.t('common.back'));
  await app.saveScreenshots('paste-discard');
});

test('extraction in progress @main', async ({ app }) => {
  await app.openHome({ extractor: 'delay' });
  await app.extractText(SCHEDULE_TEXT);
  await app.saveScreenshots('extracting');
});

test('extraction of an image @main', async ({ app }) => {
  await app.openHome({ extractor: 'delay', sample: '' });
  await app.pressButton(app.t('home.inbox', { count: 3 }));
  await app.pressButton(app.t('inbox.importItem', { title: 'Screenshot.png' }));
  await app.saveScreenshots('extracting-image');
});

test('extraction while offline', async ({ app, page }) => {
  await app.openHome({ extractor: 'canned', offline: '' });
  await app.extractText(SCHEDULE_TEXT);
  await app.saveScreenshots('extracting-offline');

  await page.evaluate(() => window.previewServices.connectivity.setOnline(true));
  await app.saveScreenshots('extracting-back-online');
});

test('extraction failure that Retry cannot fix @main', async ({ app }) => {
  await app.openHome({ extractor: 'encrypted_pdf', sample: '' });
  await app.pressButton(app.t('home.inbox', { count: 3 }));
  await app.pressButton(app.t('inbox.importItem', { title: 'Exam dates.pdf' }));
  await app.saveScreenshots('extracting-other-sources');
});

test('each extraction failure', async ({ app, page }) => {
  await app.openHome({ extractor: 'network_error' });
  await app.extractText(SCHEDULE_TEXT);

  for (const errorCode of ERROR_CODES) {
    await page.evaluate((mode) => window.previewServices.extractor.setMode(mode), errorCode);
    await app.pressButton('Retry');
    await app.saveScreenshots(`extracting-${errorCode}`);
  }
});
