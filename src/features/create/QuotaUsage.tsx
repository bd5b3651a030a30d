import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText, GroupedItem, GroupedList, ProgressBar, SectionHeader } from '../../ui';
import { usePaywall } from '../premium/usePaywall';

/** Both quotas of the free plan. */
export function QuotaUsage({ account }: { account: Schemas['Account'] }) {
  const { openPaywall } = usePaywall();
  const quotas = [
    { title: 'Projects', used: account.projectsCreated, limit: account.freeProjectLimit },
    { title: 'PDF summaries', used: account.summariesUsed, limit: account.freeSummaryLimit },
  ];
  return (
    <>
      <SectionHeader
        label="Free plan"
        action={{ label: 'Upgrade', onPress: () => openPaywall('upgrade') }}
      />
      <GroupedList>
        {quotas.map(({ title, used, limit }) => (
          <GroupedItem
            key={title}
            title={title}
            accessibilityLabel={`${title}: ${used} of ${limit} used`}
            trailing={
              <View aria-hidden style={styles.usage}>
                <ProgressBar
                  progress={used / limit}
                  color={used >= limit ? 'statusWarning' : 'foregroundMedium'}
                  accessibilityLabel={title}
                  style={styles.bar}
                />
                <AppText variant="labelLarge" color="foregroundMedium" style={styles.count}>
                  {`${Math.min(used, limit)}/${limit}`}
                </AppText>
              </View>
            }
          />
        ))}
      </GroupedList>
    </>
  );
}

const styles = StyleSheet.create({
  usage: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  bar: { width: 96 },
  count: { fontVariant: ['tabular-nums'] },
});
