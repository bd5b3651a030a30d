import { useQuery } from '@tanstack/react-query';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Schemas } from '../../api/types';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../theme';
import {
  AppText,
  GroupedItem,
  GroupedList,
  Icon,
  InlineAlert,
  PressableButton,
  ProgressBar,
  showSnackbar,
} from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { openLink } from '../links/openLink';
import { subscriptionQueryOptions } from './purchases';
import { describePlan } from './subscriptionState';
import { usePaywall } from './usePaywall';

interface PlanSectionProps {
  account: Schemas['Account'];
  style?: StyleProp<ViewStyle>;
}

export function PlanSection({ account, style }: PlanSectionProps) {
  const { openPaywall } = usePaywall();
  const subscription = useQuery(subscriptionQueryOptions).data?.subscription;
  const isPremium = account.plan === 'premium';
  const { title, subtitle, paymentAdvice } = describePlan(account.plan, subscription);

  function manageSubscription() {
    if (subscription?.managementUrl) openLink(subscription.managementUrl);
    else if (isPremium) showSnackbar({ message: 'Manage it in your store account.' });
    // With nothing to manage, the paywall offers both subscribing and restoring.
    else openPaywall('upgrade');
  }

  return (
    <GroupedList style={style}>
      <View style={styles.plan}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="bodyLarge" weight="600">
              {title}
            </AppText>
            {subtitle && (
              <AppText variant="labelMedium" color="foregroundMedium">
                {subtitle}
              </AppText>
            )}
          </View>
          {isPremium ? (
            <Icon icon={Crown} color="selection" />
          ) : (
            <PressableButton compact label="Upgrade" onPress={() => openPaywall('upgrade')} />
          )}
        </View>
        {paymentAdvice && (
          <InlineAlert
            tone="warning"
            title="There’s a problem with your payment."
            message={paymentAdvice}
          />
        )}
        <View style={styles.quotas}>
          <QuotaMeter
            title="Projects"
            usedCount={account.projectsCreated}
            limit={isPremium ? null : account.freeProjectLimit}
          />
          <QuotaMeter
            title="PDF summaries"
            usedCount={account.summariesUsed}
            limit={isPremium ? null : account.freeSummaryLimit}
          />
        </View>
      </View>
      <GroupedItem
        title="Manage subscription"
        icon={CreditCard}
        chevron
        onPress={requireOnline(manageSubscription, 'Reconnect to manage your subscription.')}
      />
    </GroupedList>
  );
}

interface QuotaMeterProps {
  title: string;
  usedCount: number;
  /** Null for no limit. */
  limit: number | null;
}

function QuotaMeter({ title, usedCount, limit }: QuotaMeterProps) {
  return (
    <View style={styles.quota}>
      <View accessible style={limit !== null && styles.quotaLabels}>
        <AppText
          variant="labelMedium"
          color="foregroundMedium"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {title}
        </AppText>
        <AppText
          variant={limit === null ? 'bodyMedium' : 'labelMedium'}
          weight="600"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {limit === null ? 'Unlimited' : `${Math.min(usedCount, limit)}/${limit}`}
        </AppText>
      </View>
      {limit !== null && (
        <ProgressBar
          progress={usedCount / limit}
          color={usedCount >= limit ? 'statusWarning' : 'foregroundMedium'}
          accessibilityLabel={title}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { gap: 12, padding: spacing.cardPadding, paddingTop: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
  quotas: { flexDirection: 'row', gap: 16 },
  quota: { flex: 1, justifyContent: 'space-between', gap: 6 },
  quotaLabels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
