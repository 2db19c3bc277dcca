import { test } from '../support/test';

test('render error @main', async ({ app, page }) => {
  await app.openReview();
  await page.evaluate(() => {
    window.previewServices.DateTimePicker = () => {
      throw new Error('Injected render failure');
    };
  });
  await app.pressButton(app.t('review.addEvent'));
  await app.pressButton(new RegExp(`^${app.t('editEvent.fields.startDate')}`));
  await app.saveScreenshots('crash');
});
