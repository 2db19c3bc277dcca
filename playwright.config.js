import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/servers';
import { findChromiumPath } from './scripts/chromium';

const MAIN_SCREEN_TAG = /@main/;

function createScreenshotProject(variant, options) {
  return {
    name: `screenshots-${variant}`,
    testDir: 'e2e/screenshots',
    metadata: { variant },
    ...options,
  };
}

export default defineConfig({
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    createScreenshotProject('phone'),
    createScreenshotProject('chinese', { grep: MAIN_SCREEN_TAG, use: { locale: 'zh-CN' } }),
    createScreenshotProject('small', {
      grep: MAIN_SCREEN_TAG,
      use: { viewport: { width: 320, height: 568 } },
    }),
    createScreenshotProject('tablet', {
      grep: MAIN_SCREEN_TAG,
      use: { viewport: { width: 834, height: 1194 } },
    }),
  ],
  webServer: [
    {
      command: `.venv/bin/uvicorn --factory app.main:create_app --port ${API_PORT} --log-level warning`,
      cwd: 'server',
      env: { EXTRACTOR: 'rule_based', CORS_ALLOWED_ORIGINS: PREVIEW_URL },
      url: `${API_URL}/health`,
    },
    {
      command: `expo export --platform web && expo serve --port ${PREVIEW_PORT}`,
      cwd: 'dev',
      env: { EXPO_OFFLINE: '1' },
      url: PREVIEW_URL,
      timeout: 600_000,
    },
  ],
});
