import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage';

/** Adds the `app` fixture, and fails any test in which the page throws. */
export const test = baseTest.extend({
  app: async ({ page, locale }, provideFixture, testInfo) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const screenshotDirectory = `screenshots/${testInfo.project.metadata.variant}`;

    await provideFixture(new AppPage(page, { locale, screenshotDirectory }));

    expect(pageErrors).toEqual([]);
  },
});
