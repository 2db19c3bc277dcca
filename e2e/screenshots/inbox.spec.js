import { swipeLeft } from '../support/gestures';
import { test } from '../support/test';

async function openSampleInbox(app, urlParameters) {
  await app.openHome({ extractor: 'canned', sample: '', ...urlParameters });
  await app.pressButton(app.t('home.inbox', { count: 3 }));
}

async function deliverShare(page, items) {
  await page.evaluate((value) => window.previewServices.incomingShares.deliver(value), items);
}

test('empty inbox @main', async ({ app }) => {
  await app.openHome({ extractor: 'canned' });
  await app.pressButton(app.t('home.inbox', { count: 0 }));
  await app.saveScreenshots('inbox-empty');
});

test('inbox @main', async ({ app }) => {
  await openSampleInbox(app);
  await app.saveScreenshots('inbox');
});

test('inbox offline', async ({ app, page }) => {
  await openSampleInbox(app, { offline: '' });
  await app.pressButton('Import example.org/programme');
  await swipeLeft(page.getByRole('button', { name: /^example\.org/ }));
  await app.saveScreenshots('inbox-offline');
});

for (const extractor of ['delay', 'link_unavailable', 'link_not_allowed']) {
  test(`link import with ${extractor}`, async ({ app }) => {
    await openSampleInbox(app, { extractor });
    await app.pressButton('Import example.org/programme');
    await app.saveScreenshots(`inbox-${extractor}`);
  });
}

test('share with an unsupported file', async ({ app, page }) => {
  await app.openHome({ extractor: 'canned' });
  await deliverShare(page, [
    { kind: 'text', text: 'Swimming gala on Saturday at 10am' },
    { kind: 'unsupported', name: 'Rota.xlsx' },
  ]);
  await app.saveScreenshots('inbox-unsupported');
});

test('shared text over the limit', async ({ app, page }) => {
  await app.openHome({ extractor: 'canned' });
  await deliverShare(page, [{ kind: 'text', text: 'Yoga every Tuesday 6–7pm. '.repeat(900) }]);
  await app.pressButton(/^Yoga/);
  await app.saveScreenshots('inbox-details');

  await app.pressButton('Import');
  await app.waitForHeading('This text is too long');
  await app.saveScreenshots('inbox-text-too-long');
});

test('inbox with 100 items', async ({ app, page }) => {
  const items = Array.from({ length: 100 }, (_, index) => ({
    kind: 'link',
    url: `https://example.org/departments/mathematics/timetables/week-${index + 1}`,
  }));
  await app.openHome({ extractor: 'canned' });
  await deliverShare(page, items);
  await app.saveScreenshots('inbox-100-items');

  await app.pressButton('Back');
  await app.saveScreenshots('inbox-100-items-badge');
});
