import type { Page } from '@playwright/test';

import { getApiUrl } from './api';
import { expect } from './fixtures';

interface QueryStateOptions {
  page: Page;
  captureScreen(name: string): Promise<void>;
  /** The prefix of the screenshots' names. */
  name: string;
  /** The request without which the screen has no data. */
  apiPath: string;
  openScreen(): Promise<unknown>;
}

/** Captures a screen without cached data: loading, then failed, then offline. */
export async function captureQueryStates(options: QueryStateOptions): Promise<void> {
  const { page, captureScreen, name, apiPath, openScreen } = options;
  const url = `${getApiUrl()}${apiPath}`;
  let sendFailure!: () => void;
  const failure = new Promise<void>((resolve) => (sendFailure = resolve));
  await page.route(url, (route) => failure.then(() => route.fulfill({ status: 500 })));

  await openScreen();
  await expect(page.getByRole('progressbar', { name: /^Loading/ }).last()).toBeVisible();
  await captureScreen(`${name}-loading`);

  sendFailure();
  await expect(page.getByRole('heading', { name: /^Couldn’t load/ }).last()).toBeVisible();
  await captureScreen(`${name}-failed`);

  await page.context().setOffline(true);
  await expect(page.getByRole('heading', { name: 'You’re offline' }).last()).toBeVisible();
  await captureScreen(`${name}-offline-uncached`);

  await page.unroute(url);
  await page.context().setOffline(false);
}
