import type { Schemas } from '../api/types';

export interface Offer {
  /** The store's product id. */
  id: string;
  period: 'month' | 'year';
  /** The price of one period, as the store writes it for the user's country. */
  displayPrice: string;
  /** The same price as a number, in the ISO 4217 `currency`. */
  price: number;
  currency: string;
}

export interface Purchase extends Readonly<Schemas['PurchaseProof']> {
  /** The `accountId` that was passed to `purchase`. Null if it was bought outside the app. */
  accountId: string | null;
}

export type PurchaseResult =
  | { outcome: 'purchased'; purchase: Purchase }
  | { outcome: 'canceled' }
  /** The payment waits for something outside the app, such as a parent's approval. */
  | { outcome: 'pending' };

interface BillingStatus {
  /** Null if this device cannot make purchases. */
  store: Schemas['Store'] | null;
  /** The store account's current subscriptions, including one that `purchase` just returned. */
  purchases: Purchase[];
}

/** The app store's billing. A method rejects when the store fails. The server decides the plan. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  /**
   * Shows the store's payment sheet. `accountId` becomes the App Store's `appAccountToken`, or
   * Play's `obfuscatedAccountId`.
   */
  purchase(id: string, accountId: string): Promise<PurchaseResult>;
  /** Reloads the current subscriptions from the store, which may ask the user to sign in. */
  restore(): Promise<Purchase[]>;
  /** Never prompts the user. */
  status(): Promise<BillingStatus>;
}
