import { useAccount } from '../../api/queries';
import { refreshQueries } from '../../api/queryClient';
import { getUserKey } from '../../api/queryKeys';
import { usePaywall } from '../premium/usePaywall';
import { findExhaustedQuota, findRefusedQuota, type StartMode } from './quotas';

export function useQuotaGuard() {
  const { data: account } = useAccount();
  const { openPaywall } = usePaywall();
  return {
    /** Runs `action`. If `mode` needs a quota that is used up, the user must subscribe first. */
    runWithinQuota(mode: StartMode, action: () => void): void {
      const quota = findExhaustedQuota(account, mode);
      if (quota) openPaywall(quota, action);
      else action();
    },
    /** Opens the paywall if the server refused for a quota. `retry` runs after subscribing. */
    handleQuotaError(error: unknown, retry: () => void): void {
      const quota = findRefusedQuota(error);
      if (!quota) return;
      void refreshQueries(getUserKey('account'));
      openPaywall(quota, retry);
    },
  };
}
