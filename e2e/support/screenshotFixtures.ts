import type { Page } from '@playwright/test';
import { basename, join } from 'node:path';

import { variant } from '../harness/screenshotVariant';
import { test as baseTest } from './fixtures';
import { applyFontScale, applyYogaTextDefaults } from './textLayout';

// Longer than the slowest transition, a bottom sheet's entrance.
const TRANSITION_WAIT_MS = 500;

interface ScreenshotFixtures {
  /** Saves the screen of `page`, or of another `device`, under the test file's feature name. */
  captureScreen: (name: string, device?: Page) => Promise<void>;
}

export const screenshotTest = baseTest.extend<ScreenshotFixtures>({
  page: async ({ page }, use) => {
    await page.addInitScript(applyYogaTextDefaults);
    if (variant.fontScale !== 1) await page.addInitScript(applyFontScale, variant.fontScale);
    await use(page);
  },

  captureScreen: async ({ page }, use, testInfo) => {
    const featureName = basename(testInfo.file, '.screens.ts');
    await use(async (name, device = page) => {
      const path = join(variant.outputDirectory, featureName, `${name}.png`);
      await device.waitForTimeout(TRANSITION_WAIT_MS);
      await device.screenshot({ path });
      testInfo.attachments.push({ name, path, contentType: 'image/png' });
    });
  },
});
