import { test } from '../support/test';

test.beforeEach(async ({ app }) => {
  await app.openHome({ extractor: 'canned' });
  await app.pressButton(app.t('settings.title'));
});

test('settings @main', async ({ app }) => {
  await app.saveScreenshots('settings');
});

for (const [name, rowLabel] of [
  ['default-length', /^Default length/],
  ['guide-language', /^Guide language/],
  ['delete-all', 'Delete all data'],
]) {
  test(`settings sheet ${name}`, async ({ app }) => {
    await app.pressButton(rowLabel);
    await app.saveScreenshots(`settings-${name}`);
  });
}
