import { useAccount } from '../../api/queries';
import { refreshQueries } from '../../api/queryClient';
import { getUserKey } from '../../api/queryKeys';
import { usePaywall } from '../premium/usePaywall';
import { findExhaustedQuota, findRefusedQuota, type StartMode } from './quotas';

export function useQuotaGuard() {
  const { data: account } = useAccount();
  const { openPaywall } = usePaywall();
  return {
    /** Runs `action`, or opens the paywall if `mode` needs a quota that is used up. */
    runWithinQuota(mode: StartMode, action: () => void): void {
      const quota = findExhaustedQuota(account, mode);
      if (quota) openPaywall(quota);
      else action();
    },
    /** Opens the paywall if `error` is the server's refusal for a quota. */
    handleQuotaError(error: unknown): void {
      const quota = findRefusedQuota(error);
      if (!quota) return;
      void refreshQueries(getUserKey('account'));
      openPaywall(quota);
    },
  };
}
