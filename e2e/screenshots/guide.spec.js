import { test } from '../support/test';

test('guide steps @main', async ({ app }) => {
  await app.openHome({ extractor: 'canned' });
  await app.pressButton(app.t('guide.title'));
  await app.saveScreenshots('guide-share-photos');

  for (const step of ['choose', 'import', 'save']) {
    await app.pressButton(app.t('guide.next'));
    await app.saveScreenshots(`guide-${step}`);
  }
});

test('guide tabs', async ({ app }) => {
  await app.openHome({ extractor: 'canned' });
  await app.pressButton('Guide');

  for (const sourceApp of ['files', 'mail', 'browser']) {
    await app.pressControl('tab', app.t(`guide.sourceApps.${sourceApp}`));
    await app.saveScreenshots(`guide-share-${sourceApp}`);
  }
});
