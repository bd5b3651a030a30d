import { queryOptions, useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '../../api/apiError';
import { api } from '../../api/client';
import { accountQueryOptions } from '../../api/queries';
import { queryClient, refreshQueries } from '../../api/queryClient';
import { getUserKey } from '../../api/queryKeys';
import type { Billing, Purchase } from '../../services/billing';
import { useServices } from '../../services/services';
import { useUserId } from '../auth/sessionStore';

export const CONFIRMATION_RETRY_INTERVAL_MS = 20_000;

export const subscriptionQueryOptions = queryOptions({
  queryKey: getUserKey('account', 'subscription'),
  queryFn: ({ signal }) => api.get('/subscription', { signal }),
});

export function getIsPremium(): boolean {
  return queryClient.getQueryData(accountQueryOptions.queryKey)?.plan === 'premium';
}

/** The server checked the purchase, and sending it again would change nothing. */
export function isPurchaseRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'purchase_claimed', 'purchase_expired', 'purchase_invalid');
}

export async function submitPurchase({ store, proof }: Purchase): Promise<void> {
  const account = await api.post('/purchases', { body: { store, proof } });
  queryClient.setQueryData(accountQueryOptions.queryKey, (cachedAccount) =>
    // The user may have signed out during the request.
    cachedAccount?.id === account.id ? account : cachedAccount,
  );
  void refreshQueries(subscriptionQueryOptions.queryKey);
}

/** Submits every purchase, and returns the errors. */
export async function submitPurchases(purchases: Purchase[]): Promise<unknown[]> {
  const results = await Promise.allSettled(purchases.map(submitPurchase));
  return results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
}

/**
 * Sends the server the purchases that the store holds for `userId`. The store is their record, so
 * one that a crash, an outage or a reinstall left unconfirmed is sent again.
 */
export function getStoreSyncOptions(billing: Billing, userId: string) {
  return queryOptions({
    queryKey: ['billing', 'sync', userId],
    queryFn: async () => {
      const { store, purchases } = await billing.status();
      const errors = await submitPurchases(
        purchases.filter((purchase) => purchase.accountId === userId),
      );
      return { store, hasUnconfirmedPurchase: !errors.every(isPurchaseRefusal) };
    },
    meta: { persist: false },
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.hasUnconfirmedPurchase && !getIsPremium() && CONFIRMATION_RETRY_INTERVAL_MS,
  });
}

/** Like every query, it also runs on a reconnect and on a return to the foreground. */
export function useStoreSync() {
  const { billing } = useServices();
  return useQuery(getStoreSyncOptions(billing, useUserId()));
}
