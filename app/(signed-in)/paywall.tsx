import { useLocalSearchParams } from 'expo-router';

import { PaywallScreen } from '../../src/features/premium/PaywallScreen';
import type { PaywallReason } from '../../src/features/premium/usePaywall';

export default function PaywallRoute() {
  const { reason } = useLocalSearchParams<{ reason?: PaywallReason }>();
  return <PaywallScreen reason={reason} />;
}
