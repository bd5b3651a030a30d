import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '../../api/connectivity';
import { useIntegrations } from '../../api/queries';
import type { Offer } from '../../services/billing';
import { useServices } from '../../services/services';
import { sortOffers } from './offers';
import { useStoreSync } from './purchases';

export type OffersState =
  | { status: 'loading' | 'offline' | 'unavailable' }
  | { status: 'failed'; retry(): void }
  | { status: 'ready'; offers: Offer[] };

/** Offers are for sale only if the device has a store and the server can verify its purchases. */
export function useOffers(): OffersState {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const integrations = useIntegrations();
  const storeSync = useStoreSync();
  const offers = useQuery({
    queryKey: ['billing', 'offers'],
    queryFn: async () => sortOffers(await billing.getOffers()),
    meta: { persist: false },
    gcTime: 0,
  });

  const store = storeSync.data?.store;
  const serverStores = integrations.data?.billingStores;
  if (store === null || (store && serverStores && !serverStores.includes(store))) {
    return { status: 'unavailable' };
  }
  if (store && serverStores && offers.data?.length) return { status: 'ready', offers: offers.data };
  if (!isOnline) return { status: 'offline' };

  const queries = [integrations, storeSync, offers];
  if (queries.some((query) => query.isFetching)) return { status: 'loading' };
  return { status: 'failed', retry: () => queries.forEach((query) => void query.refetch()) };
}
