import type { Page } from '@playwright/test';

import { getApiUrl } from './api';
import { createProject } from './projects';
import { createUser, type TestUser } from './users';

interface PurchaseFields {
  state: 'active' | 'canceled' | 'grace_period' | 'billing_retry' | 'expired';
  expiresAt?: Date;
}

export async function createUserAtProjectQuota(): Promise<TestUser> {
  const user = await createUser();
  for (const number of [1, 2, 3, 4, 5]) await createProject(user, { title: `Project ${number}` });
  return user;
}

/** Taps Subscribe, then one of the fake payment sheet's buttons. */
export async function subscribe(
  page: Page,
  choice: 'Approve payment' | 'Decline payment' | 'Cancel',
): Promise<void> {
  await page.getByRole('button', { name: 'Subscribe' }).tap();
  await page.getByRole('button', { name: choice }).tap();
}

/** Buys in the fake store and submits the proof. The server records an ended subscription too. */
export async function createSubscription(user: TestUser, fields: PurchaseFields): Promise<void> {
  const postJson = (path: string, body: object) =>
    fetch(`${getApiUrl()}${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${user.token}` },
      body: JSON.stringify({ store: 'play', ...body }),
    });
  const response = await postJson('/dev/stores/purchases', { accountId: user.id, ...fields });
  const { proof } = (await response.json()) as { proof: string };
  await postJson('/purchases', { proof });
}
