import type { Offer } from '../../src/services/billing';

/** Sample prices. server/dev/fake_stores/purchases.py lists the same ids. */
export const SAMPLE_OFFERS: Offer[] = [
  { id: 'premium.monthly', period: 'month', displayPrice: '$5.99', price: 5.99, currency: 'USD' },
  { id: 'premium.yearly', period: 'year', displayPrice: '$47.99', price: 47.99, currency: 'USD' },
];
