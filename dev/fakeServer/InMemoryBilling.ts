import type { Billing, Purchase, PurchaseResult } from '../../src/services/billing';
import { SAMPLE_OFFERS } from '../billing/offers';

/** The store of a component test. */
export class InMemoryBilling implements Billing {
  /** How the next payment ends. */
  outcome: PurchaseResult['outcome'] | 'failed' = 'purchased';
  purchases: Purchase[] = [];

  reset(): void {
    this.outcome = 'purchased';
    this.purchases = [];
  }

  async getOffers() {
    return SAMPLE_OFFERS;
  }

  async purchase(id: string, accountId: string): Promise<PurchaseResult> {
    if (this.outcome === 'failed') throw new Error('The payment was declined');
    if (this.outcome !== 'purchased') return { outcome: this.outcome };
    const purchase: Purchase = { store: 'app_store', proof: `proof-of-${id}`, accountId };
    this.purchases.push(purchase);
    return { outcome: 'purchased', purchase };
  }

  async restore() {
    return this.purchases;
  }

  async status() {
    return { store: 'app_store' as const, purchases: this.purchases };
  }
}
