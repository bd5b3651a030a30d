import { defineConfig } from '@playwright/test';

import { variant } from './harness/screenshotVariant';
import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testMatch: '*.screens.ts',
  reporter: [['list'], ['./harness/contactSheetReporter.ts']],
  use: { viewport: variant.viewport, deviceScaleFactor: 2, colorScheme: variant.theme },
});
