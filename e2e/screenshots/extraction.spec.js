import { test } from '../support/test';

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

test('extraction while offline', async ({ app }) => {
  await app.openHome({ extractor: 'canned', offline: '' });
  await app.extractText(SCHEDULE_TEXT);
  await app.saveScreenshots('extracting-offline');
});

test('extraction failure', async ({ app }) => {
  await app.openHome({ extractor: 'network_error' });
  await app.extractText(SCHEDULE_TEXT);
  await app.saveScreenshots('extracting-network_error');
});
