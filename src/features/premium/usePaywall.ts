import { router } from 'expo-router';

/** The quota that ran out, or `upgrade` when the user asked for the paywall. */
export type PaywallReason = 'projects' | 'summaries' | 'upgrade';

function openPaywall(reason: PaywallReason): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}

export function usePaywall() {
  return { openPaywall };
}
