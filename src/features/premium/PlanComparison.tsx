import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TARGET_SIZE, spacing } from '../../theme';
import { AppText, GroupedList, Icon } from '../../ui';

interface ComparisonRowProps {
  label?: string;
  accessibilityLabel: string;
  free: ReactNode;
  premium: ReactNode;
}

function ComparisonRow({ label, accessibilityLabel, free, premium }: ComparisonRowProps) {
  return (
    <View accessible aria-label={accessibilityLabel} style={[styles.row, !label && styles.header]}>
      <AppText weight="500" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.freeCell}>{free}</View>
      <View style={styles.premiumCell}>{premium}</View>
    </View>
  );
}

function LimitRow({ label, limit }: { label: string; limit: number }) {
  return (
    <ComparisonRow
      label={label}
      accessibilityLabel={`${label}: ${limit} on Free, unlimited on Premium`}
      free={
        <AppText color="foregroundMedium" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {limit}
        </AppText>
      }
      premium={
        <AppText weight="600" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          Unlimited
        </AppText>
      }
    />
  );
}

export function PlanComparison({ account }: { account: Schemas['Account'] }) {
  return (
    <GroupedList>
      <ComparisonRow
        accessibilityLabel="Free and Premium compared"
        free={
          <AppText
            variant="labelMedium"
            weight="600"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            color="foregroundLow"
          >
            Free
          </AppText>
        }
        premium={
          <AppText
            variant="labelMedium"
            weight="600"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            Premium
          </AppText>
        }
      />
      <LimitRow label="Projects" limit={account.freeProjectLimit} />
      <LimitRow label="PDF summaries" limit={account.freeSummaryLimit} />
      <ComparisonRow
        label="Every view and GitHub"
        accessibilityLabel="Every view and GitHub: on both plans"
        free={<Icon icon={Check} size={16} />}
        premium={<Icon icon={Check} size={16} color="statusDone" />}
      />
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 6,
    paddingLeft: spacing.cardPadding,
    paddingRight: 8,
  },
  header: { minHeight: 36 },
  label: { flex: 1 },
  freeCell: { minWidth: 56, alignItems: 'center' },
  premiumCell: { minWidth: 88, alignItems: 'center' },
});
