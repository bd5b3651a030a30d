import type { Billing } from '../billing';

/** The billing of a build that has no StoreKit or Play Billing module. See docs/billing.md. */
export const unavailableBilling: Billing = {
  getOffers: async () => [],
  purchase: () => Promise.reject(new Error('This build has no store billing')),
  restore: async () => [],
  status: async () => ({ store: null, purchases: [] }),
};
