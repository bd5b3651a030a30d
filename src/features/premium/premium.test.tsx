import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import {
  advanceTime,
  buildAccount,
  buildIntegrations,
  buildProject,
  device,
  pressButton,
  refuseWith,
  renderApp,
  renderScreen,
  server,
  terminateApp,
  USER_ID,
} from '../../../tests/render';
import { unavailableBilling } from '../../services/device/unavailableBilling';
import { PaywallScreen } from './PaywallScreen';
import { PlanSection } from './PlanSection';
import { CONFIRMATION_RETRY_INTERVAL_MS } from './purchases';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const FREE_ACCOUNT = buildAccount({ projectsCreated: 5 });
const PREMIUM_ACCOUNT = buildAccount({ projectsCreated: 5, plan: 'premium' });
const UNCONFIRMED_TITLE = 'We’re confirming your purchase';

function acceptPurchases() {
  server.arrange('post', '/purchases', () => {
    server.arrange('get', '/account', PREMIUM_ACCOUNT);
    return PREMIUM_ACCOUNT;
  });
}

async function openPaywallAtQuota() {
  await renderApp('/', { account: FREE_ACCOUNT });
  await pressButton('Create project');
}

function renderPaywall(options: Parameters<typeof renderScreen>[1] = {}) {
  return renderScreen(<PaywallScreen reason="projects" />, { account: FREE_ACCOUNT, ...options });
}

describe('subscribing', () => {
  test('buys the selected offer and continues the action that opened the paywall', async () => {
    acceptPurchases();
    await openPaywallAtQuota();

    fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));
    await pressButton('Subscribe');

    expect(server.getRequests('post', '/purchases')[0]?.body).toEqual({
      store: 'app_store',
      proof: 'proof-of-premium.monthly',
    });
    expect(screen.getByText('You’re on Premium')).toBeOnTheScreen();
    expect(screen).toHavePathname('/new');
  });

  test('repeats the request that the server refused for a quota', async () => {
    acceptPurchases();
    server.arrange('post', '/projects', refuseWith(403, 'project_quota_exceeded'));
    await renderApp('/new?draftId=6f1c0a52-7d0e-4b5c-9a38-2f4e8c1d7b90');
    await pressButton('Title: empty');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Reading Club');
    await pressButton('Save and create project');
    server.arrange(
      'post',
      '/projects',
      () => new Promise<ReturnType<typeof buildProject>>(() => {}),
    );

    await pressButton('Subscribe');

    const titles = server.getRequests('post', '/projects').map(({ body }) => body.summary.title);
    expect(titles).toEqual(['Reading Club', 'Reading Club']);
  });

  test('closing the paywall drops the action', async () => {
    await openPaywallAtQuota();

    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });

  test('a payment that needs approval says so', async () => {
    device.billing.outcome = 'pending';
    await renderPaywall();

    await pressButton('Subscribe');

    expect(screen.getByText('Your payment is waiting for approval')).toBeOnTheScreen();
  });

  test('is disabled while offline', async () => {
    await renderPaywall();

    act(() => device.setHasNetwork(false));

    expect(screen.getByText('Reconnect to subscribe.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });
});

describe('a purchase that the server has not confirmed', () => {
  beforeEach(async () => {
    server.arrange('post', '/purchases', refuseWith(503, 'store_unavailable'));
    await openPaywallAtQuota();
    await pressButton('Subscribe');
    acceptPurchases();
  });

  test('cannot be bought twice, and is sent again', async () => {
    expect(screen.getByText(UNCONFIRMED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).not.toBeOnTheScreen();

    await advanceTime(CONFIRMATION_RETRY_INTERVAL_MS);

    expect(screen).toHavePathname('/new');
  });

  test('is confirmed after a restart', async () => {
    await terminateApp();

    await renderApp('/', { account: null });
    await advanceTime();

    expect(screen.getByText('Premium')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  const otherAccountsPurchase = { store: 'app_store', proof: 'proof', accountId: 'other' } as const;

  test('says when the store has no purchase', async () => {
    await renderPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText('No purchases to restore.')).toBeOnTheScreen();
  });

  test('sends another account’s purchase only on request, and explains the refusal', async () => {
    device.billing.purchases = [otherAccountsPurchase];
    server.arrange('post', '/purchases', refuseWith(409, 'purchase_claimed'));
    await renderPaywall();
    expect(server.getRequests('post', '/purchases')).toHaveLength(0);

    await pressButton('Restore purchases');

    expect(screen.getByText(/belongs to another Planloom account/)).toBeOnTheScreen();
  });

  test('a refunded purchase on the device does not block a new one', async () => {
    device.billing.purchases = [{ ...otherAccountsPurchase, accountId: USER_ID }];
    server.arrange('post', '/purchases', refuseWith(409, 'purchase_expired'));

    await renderPaywall();

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });
});

describe('offers', () => {
  function expectNoSale() {
    expect(screen.getByText('Subscriptions aren’t available right now')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Subscribe|Restore|Terms/ })).not.toBeOnTheScreen();
  }

  test('a build without store billing sells nothing', async () => {
    await renderPaywall({ services: { billing: unavailableBilling } });

    expectNoSale();
  });

  test('nothing is sold that the server could not verify', async () => {
    server.arrange('get', '/integrations', buildIntegrations({ billingStores: ['play'] }));

    await renderPaywall();

    expectNoSale();
  });

  test('nothing is sold to a subscriber', async () => {
    await renderPaywall({ account: PREMIUM_ACCOUNT });

    expect(screen.getByText('You already have Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).not.toBeOnTheScreen();
  });

  test('prices that failed to load can be retried', async () => {
    jest.spyOn(device.billing, 'getOffers').mockRejectedValueOnce(new Error('The store failed'));
    await renderPaywall();
    expect(screen.getByText('Couldn’t load prices')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.getByText(/Renews at \$47.99 a year/)).toBeOnTheScreen();
  });
});

test('Manage subscription opens the store’s page', async () => {
  const managementUrl = 'https://apps.apple.com/account/subscriptions';
  const periodEnd = '2031-04-02T12:00:00Z';
  server.arrange('get', '/subscription', {
    subscription: { store: 'app_store', status: 'past_due', periodEnd, managementUrl },
  });
  await renderScreen(<PlanSection account={PREMIUM_ACCOUNT} />);

  await pressButton('Manage subscription');

  expect(openURL).toHaveBeenCalledWith(managementUrl);
});
