import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { addMonths } from 'date-fns/addMonths';
import { Platform } from 'react-native';

import type { Billing, Offer, Purchase } from '../../src/services/billing';
import { requestPayment } from './FakePaymentSheet';
import { SAMPLE_OFFERS } from './offers';

// Outside the app's own keys, so that the purchase survives a sign-out as a real one does.
const PURCHASES_KEY = 'fakeStore/purchases';
const STORE = Platform.OS === 'android' ? 'play' : 'app_store';

async function readPurchases(): Promise<Purchase[]> {
  return JSON.parse((await AsyncStorage.getItem(PURCHASES_KEY)) ?? '[]') as Purchase[];
}

/** Buys from the dev server's fake store, whose proof the real verifier then checks. */
export function createFakeBilling(apiUrl: string): Billing {
  async function createPurchase(offer: Offer, accountId: string): Promise<Purchase> {
    const expiresAt = addMonths(new Date(), offer.period === 'year' ? 12 : 1);
    const { data } = await axios.post<{ proof: string }>(`${apiUrl}/dev/stores/purchases`, {
      store: STORE,
      productId: offer.id,
      accountId,
      expiresAt,
    });
    const purchase = { store: STORE, proof: data.proof, accountId } as const;
    await AsyncStorage.setItem(PURCHASES_KEY, JSON.stringify([purchase]));
    return purchase;
  }

  return {
    getOffers: async () => SAMPLE_OFFERS,
    async purchase(id, accountId) {
      const offer = SAMPLE_OFFERS.find((candidate) => candidate.id === id);
      if (!offer) throw new Error(`No offer has the id ${id}`);
      const choice = await requestPayment(offer);
      if (choice === 'fail') throw new Error('The fake store declined the payment');
      if (choice === 'cancel') return { outcome: 'canceled' };
      return { outcome: 'purchased', purchase: await createPurchase(offer, accountId) };
    },
    restore: readPurchases,
    status: async () => ({ store: STORE, purchases: await readPurchases() }),
  };
}
