import { defineConfig } from '@playwright/test';

import { launchOptions } from './harness/chromium';
import { RESULTS_DIRECTORY } from './harness/paths';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './harness/globalSetup.ts',
  outputDir: RESULTS_DIRECTORY,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    // Global setup sets this before the worker processes load the configuration.
    baseURL: process.env.E2E_APP_URL,
    launchOptions,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
