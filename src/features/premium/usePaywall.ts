import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { getIsPremium } from './purchases';

/** The quota that ran out, or `upgrade` when the user asked for the paywall. */
export type PaywallReason = 'projects' | 'summaries' | 'upgrade';

export function usePaywall() {
  const pendingAction = useRef<() => void>(undefined);

  // The action may navigate, so it waits until the paywall has closed.
  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = undefined;
      if (getIsPremium()) action?.();
    }, []),
  );

  return {
    /** `onSubscribed` runs if the user comes back from the paywall with Premium. */
    openPaywall(reason: PaywallReason, onSubscribed?: () => void): void {
      pendingAction.current = onSubscribed;
      router.navigate({ pathname: '/paywall', params: { reason } });
    },
  };
}
