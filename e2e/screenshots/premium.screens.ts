import { addDays } from 'date-fns/addDays';

import {
  createSubscription,
  createUser,
  createUserAtProjectQuota,
  expect,
  screenshotTest as test,
  subscribe,
} from '../support';

test('paywall', async ({ page, openApp, captureScreen }) => {
  await openApp(await createUserAtProjectQuota());
  await expect(page.getByText('5/5 projects')).toBeVisible();
  await page.getByRole('button', { name: 'New project' }).tap();
  await expect(page.getByText('Yearly')).toBeVisible();
  await captureScreen('paywall');

  await subscribe(page, 'Decline payment');
  await expect(page.getByText('The purchase didn’t go through.')).toBeVisible();
  await captureScreen('paywall-declined');

  await page.context().setOffline(true);
  await expect(page.getByText('Reconnect to subscribe.')).toBeVisible();
  await captureScreen('paywall-offline');
  await page.context().setOffline(false);

  const json = { code: 'store_unavailable', message: 'Store app_store is unavailable' };
  await page.route(
    (url) => url.pathname === '/purchases',
    (route) =>
      route.fulfill({ status: 503, json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await subscribe(page, 'Approve payment');
  await expect(page.getByText('We’re confirming your purchase')).toBeVisible();
  await captureScreen('paywall-confirming');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Check again' }).tap();
  await expect(page.getByText('You’re on Premium')).toBeVisible();
  await captureScreen('subscribed');
});

test('paywall with no store', async ({ page, openApp, captureScreen }) => {
  await page.route('**/integrations', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), billingStores: [] } });
  });
  await openApp(await createUser(), '/paywall');
  await expect(page.getByText('Subscriptions aren’t available right now')).toBeVisible();
  await captureScreen('paywall-unavailable');
});

test('paywall without prices', async ({ page, openApp, captureScreen }) => {
  await page.route('**/integrations', () => undefined);
  const user = await createUser();
  await openApp(user, '/paywall');
  await expect(page.getByText('Every view and GitHub')).toBeVisible();
  await captureScreen('paywall-loading');

  await page.route('**/integrations', (route) => route.fulfill({ status: 500 }));
  await openApp(user, '/paywall');
  await expect(page.getByText('Couldn’t load prices')).toBeVisible();
  await captureScreen('paywall-prices-failed');
});

const SUBSCRIPTION_CASES = [
  { state: 'active', dayCount: 30, text: /^Renews/ },
  { state: 'canceled', dayCount: 12, text: /^Canceled/ },
  { state: 'grace_period', dayCount: 5, text: /to keep Premium/ },
  { state: 'billing_retry', dayCount: -3, text: /to get Premium back/ },
  { state: 'expired', dayCount: -3, text: /^Premium ended/ },
] as const;

for (const { state, dayCount, text } of SUBSCRIPTION_CASES) {
  test(`plan: ${state}`, async ({ page, openApp, captureScreen }) => {
    const user = await createUserAtProjectQuota();
    await createSubscription(user, { state, expiresAt: addDays(new Date(), dayCount) });
    await openApp(user, '/account');
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(`plan-${state.replace('_', '-')}`);
  });
}
