import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { queryClient } from '../../api/queryClient';
import type { Offer, Purchase } from '../../services/billing';
import { useServices } from '../../services/services';
import { type Tone, triggerHaptic } from '../../ui';
import { useUserId } from '../auth/sessionStore';
import {
  getStoreSyncOptions,
  isPurchaseRefusal,
  submitPurchase,
  submitPurchases,
  useStoreSync,
} from './purchases';

interface CheckoutNotice {
  tone: Tone;
  title: string;
  message?: string;
}

const PENDING_NOTICE: CheckoutNotice = {
  tone: 'info',
  title: 'Your payment is waiting for approval',
  message: 'Premium starts once the store completes it.',
};

/** Subscribing and restoring. Success shows as a change of the account's plan. */
export function useCheckout() {
  const { billing } = useServices();
  const userId = useUserId();
  const storeSync = useStoreSync();
  const [notice, setNotice] = useState<CheckoutNotice | null>(null);

  function createMutationOptions(storeFailureTitle: string) {
    return {
      meta: { handlesErrors: true },
      onMutate: () => setNotice(null),
      onSuccess: (result: CheckoutNotice | null) => setNotice(result),
      onError(error: Error) {
        triggerHaptic('operationFailed');
        const title = error instanceof ApiError ? getErrorMessage(error) : storeFailureTitle;
        setNotice({ tone: 'error', title });
      },
    };
  }

  async function confirmPurchase(purchase: Purchase): Promise<void> {
    try {
      await submitPurchase(purchase);
    } catch (error) {
      if (isPurchaseRefusal(error)) throw error;
      // The user has paid, so this is no failure: the sync sends the purchase again.
      const { queryKey } = getStoreSyncOptions(billing, userId);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, { store: purchase.store, hasUnconfirmedPurchase: true });
    }
  }

  const subscription = useMutation({
    ...createMutationOptions('The purchase didn’t go through.'),
    async mutationFn(offer: Offer): Promise<CheckoutNotice | null> {
      const result = await billing.purchase(offer.id, userId);
      if (result.outcome === 'purchased') await confirmPurchase(result.purchase);
      return result.outcome === 'pending' ? PENDING_NOTICE : null;
    },
  });

  const restoration = useMutation({
    ...createMutationOptions('Couldn’t restore your purchases.'),
    async mutationFn(): Promise<CheckoutNotice | null> {
      const purchases = await billing.restore();
      if (purchases.length === 0) return { tone: 'neutral', title: 'No purchases to restore.' };
      const errors = await submitPurchases(purchases);
      if (errors.length === purchases.length) throw errors[0];
      return null;
    },
  });

  const isBusy = subscription.isPending || restoration.isPending;
  return {
    notice,
    isBusy,
    hasUnconfirmedPurchase: storeSync.data?.hasUnconfirmedPurchase ?? false,
    isConfirming: storeSync.isFetching,
    subscribe: (offer: Offer) => subscription.mutate(offer),
    restorePurchases(): void {
      if (!isBusy) restoration.mutate();
    },
    retryConfirmation: () => void storeSync.refetch(),
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
