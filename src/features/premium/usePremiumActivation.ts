import { useEffect, useRef } from 'react';

import { useAccount } from '../../api/queries';
import { showSnackbar, triggerHaptic } from '../../ui';
import { useStoreSync } from './purchases';

/** Calls `onUpgrade` when the plan changes from Free to Premium. */
export function useOnUpgrade(onUpgrade: () => void): void {
  const plan = useAccount().data?.plan;
  const previousPlan = useRef(plan);
  useEffect(() => {
    if (previousPlan.current === 'free' && plan === 'premium') onUpgrade();
    previousPlan.current = plan;
  }, [plan, onUpgrade]);
}

function announceUpgrade(): void {
  triggerHaptic('operationSucceeded');
  showSnackbar({ message: 'You’re on Premium', tone: 'success' });
}

/** Confirms the device's purchases and announces Premium, whichever screen is open. */
export function usePremiumActivation(): void {
  useStoreSync();
  useOnUpgrade(announceUpgrade);
}
