import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { spacing } from '../../theme';
import { AppBar, AppText, BrandMark, Screen, ScrollBody, Skeleton, SkeletonRows } from '../../ui';
import { QueryContent } from '../connectivity/QueryContent';
import { goBack } from '../shell/navigation';
import { PlanComparison } from './PlanComparison';
import type { PaywallReason } from './usePaywall';

const BENEFIT = 'Premium removes both limits.';

function describeReason(reason: PaywallReason | undefined, account: Schemas['Account']): string {
  switch (reason) {
    case 'projects':
      return `You’ve created all ${account.freeProjectLimit} free projects. ${BENEFIT}`;
    case 'summaries':
      return `You’ve used all ${account.freeSummaryLimit} free PDF summaries. ${BENEFIT}`;
    default:
      return 'Create as many projects and PDF summaries as you need.';
  }
}

export function PaywallScreen({ reason }: { reason: PaywallReason | undefined }) {
  const query = useAccount();
  const skeleton = (
    <Skeleton>
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );

  return (
    <Screen>
      <AppBar onClose={goBack} />
      <ScrollBody>
        <View style={styles.heading}>
          <BrandMark size={56} />
          <AppText variant="labelLarge" weight="600" color="selection" style={styles.product}>
            Planloom Premium
          </AppText>
          <AppText role="heading" variant="headlineLarge" align="center">
            Plan without limits
          </AppText>
        </View>
        <QueryContent query={query} subject="your account" skeleton={skeleton}>
          {(account) => (
            <>
              <AppText color="foregroundMedium" align="center" style={styles.reason}>
                {describeReason(reason, account)}
              </AppText>
              <PlanComparison account={account} />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 4, marginBottom: 6 },
  product: { marginTop: 12 },
  reason: { alignSelf: 'center', maxWidth: 310, marginBottom: spacing.sectionGap },
});
