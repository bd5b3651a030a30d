import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { configureDevice, launchApp } from './device';
import { createBriefPdf, createScannedPdf, type TestFile } from './documents';
import type { TestUser } from './users';

export { expect };

interface TestFixtures {
  /** The uncaught errors of every device. The test fails unless this is empty at its end. */
  pageErrors: Error[];
  /** Opens the app on `page` with empty storage, signed in as `user` unless that is null. */
  openApp: (user: TestUser | null, path?: string) => Promise<void>;
  /** Like openApp, on a device with its own storage and network connection. */
  openSecondDevice: (user: TestUser | null, path?: string) => Promise<Page>;
}

interface WorkerFixtures {
  /** A 10-page brief for Riverside Bike Share. */
  briefPdf: TestFile;
  /** A PDF with no text layer. */
  scannedPdf: TestFile;
}

function watchErrors(page: Page, pageErrors: Error[]): void {
  page.on('pageerror', (error) => pageErrors.push(error));
  // React logs the errors that a boundary catches. Messages with no arguments are Chromium's own.
  page.on('console', (message) => {
    if (message.type() === 'error' && message.args().length > 0) console.error(message.text());
  });
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  pageErrors: async ({}, use) => {
    const errors: Error[] = [];
    await use(errors);
    const stacks = errors.map((error) => error.stack ?? error.message);
    expect(stacks, 'uncaught errors in the app').toEqual([]);
  },

  page: async ({ page, pageErrors }, use) => {
    watchErrors(page, pageErrors);
    await configureDevice(page);
    await use(page);
  },

  openApp: async ({ page, colorScheme }, use) => {
    await use((user, path = '/') => launchApp(page, { user, path, colorScheme }));
  },

  openSecondDevice: async ({ browser, colorScheme, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (user, path = '/') => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      watchErrors(page, pageErrors);
      await configureDevice(page);
      await launchApp(page, { user, path, colorScheme });
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  briefPdf: [async ({ browser }, use) => use(await createBriefPdf(browser)), { scope: 'worker' }],
  scannedPdf: [
    async ({ browser }, use) => use(await createScannedPdf(browser)),
    { scope: 'worker' },
  ],
});
