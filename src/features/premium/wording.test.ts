import type { Schemas } from '../../api/types';
import type { Offer } from '../../services/billing';
import { getSavingPercentage } from './offers';
import { describePlan } from './subscriptionState';

describe('getSavingPercentage', () => {
  function buildOffer(period: Offer['period'], price: number): Offer {
    return { id: period, period, price, displayPrice: String(price), currency: 'USD' };
  }

  test.each([
    [47.99, 33],
    [47.5, 33],
    [80, 0],
  ])('a year at %d against 5.99 a month saves %d%%', (price, expectedPercentage) => {
    const yearly = buildOffer('year', price);

    expect(getSavingPercentage(yearly, [yearly, buildOffer('month', 5.99)])).toBe(
      expectedPercentage,
    );
  });

  test('a yearly offer alone claims no saving', () => {
    const yearly = buildOffer('year', 47.99);

    expect(getSavingPercentage(yearly, [yearly])).toBe(0);
  });
});

describe('describePlan', () => {
  function describeState(plan: Schemas['AccountPlan'], status: Schemas['SubscriptionStatus']) {
    const periodEnd = new Date(2027, 3, 2, 12).toISOString();
    const subscription = { store: 'play', status, periodEnd, managementUrl: null } as const;
    return describePlan(plan, subscription, '2027-03-17');
  }

  test.each([
    ['premium', 'active', 'Renews Apr 2'],
    ['premium', 'canceled', 'Canceled · ends Apr 2'],
    ['free', 'canceled', 'Premium ended Apr 2'],
  ] as const)('%s and %s reads "%s"', (plan, status, expectedSubtitle) => {
    expect(describeState(plan, status).subtitle).toBe(expectedSubtitle);
  });

  test.each([
    ['premium', 'Update your payment method by Apr 2 to keep Premium.'],
    ['free', 'Update your payment method to get Premium back.'],
  ] as const)('a failed payment on %s says what to do', (plan, expectedAdvice) => {
    expect(describeState(plan, 'past_due').paymentAdvice).toBe(expectedAdvice);
  });
});
