import type { Page } from '@playwright/test';

/** Taps "Continue with Apple" and returns the fake provider's page. */
export async function openApplePage(page: Page): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue with Apple' }).tap();
  return popup;
}

export async function signInWithApple(page: Page, email: string, firstName = 'Robin') {
  const applePage = await openApplePage(page);
  await applePage.getByLabel('Email').fill(email);
  await applePage.getByLabel('First name').fill(firstName);
  await applePage.getByRole('button', { name: 'Continue' }).tap();
}
