import Calendar from 'lucide-react-native/icons/calendar';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatDateWithWeekday } from '../../lib/calendarDate';
import { formatCount } from '../../lib/format';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../theme';
import {
  AppText,
  ContentCard,
  Divider,
  GroupedItem,
  Icon,
  PressableSurface,
  StatusSymbol,
} from '../../ui';
import { describeDeadlineGap } from './planRules';

interface PlanSummaryCardProps {
  plan: Schemas['PlanDetail'];
  onChangeStartDate: () => void;
  onShowCoverage: () => void;
}

export function PlanSummaryCard({ plan, onChangeStartDate, onShowCoverage }: PlanSummaryCardProps) {
  const { deliverables, daysToSpare } = plan;
  const coveredCount = deliverables.filter(({ isCovered }) => isCovered).length;
  const isFullyCovered = coveredCount === deliverables.length;
  const criticalCount = plan.tasks.filter(({ isCritical }) => isCritical).length;
  const isLate = daysToSpare !== null && daysToSpare < 0;
  const startText = formatDateWithWeekday(plan.startDate);

  return (
    <ContentCard style={styles.card}>
      <View style={styles.dates}>
        <View accessible style={styles.finish}>
          <AppText variant="labelMedium" weight="500" color="foregroundLow">
            Finishes
          </AppText>
          <AppText
            variant="headlineLarge"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {formatDateWithWeekday(plan.finishDate ?? plan.startDate)}
          </AppText>
        </View>
        <PressableSurface
          accessibilityLabel={`Starts ${startText}. Change the start date`}
          onPress={onChangeStartDate}
          style={styles.start}
        >
          <AppText variant="labelMedium" weight="500" color="foregroundLow">
            Starts
          </AppText>
          <View style={styles.inline}>
            <Icon icon={Calendar} size={14} color="selection" />
            <AppText weight="500" color="selection">
              {startText}
            </AppText>
          </View>
        </PressableSurface>
      </View>
      <View style={[styles.inline, styles.deadline]}>
        {isLate && <StatusSymbol status="overdue" size={13} />}
        <AppText
          variant="labelMedium"
          color={isLate ? 'statusOverdue' : 'foregroundMedium'}
          style={styles.shrink}
        >
          {describeDeadlineGap(daysToSpare)}
        </AppText>
      </View>
      {deliverables.length > 0 && (
        <>
          <Divider style={styles.divider} />
          <GroupedItem
            icon={isFullyCovered ? PackageCheck : PackageX}
            iconColor={isFullyCovered ? 'statusDone' : 'statusWarning'}
            title={`Covers ${coveredCount} of ${formatCount(deliverables.length, 'deliverable')}`}
            chevron
            onPress={onShowCoverage}
          />
        </>
      )}
      <Divider style={styles.divider} />
      <GroupedItem
        leading={<StatusSymbol status="critical" />}
        title={`${formatCount(criticalCount, 'task')} on the critical path`}
      />
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  dates: { flexDirection: 'row', alignItems: 'flex-start' },
  finish: { flex: 1, paddingTop: spacing.cardPadding, paddingLeft: spacing.cardPadding },
  start: { alignItems: 'flex-end', gap: 4, padding: spacing.cardPadding, paddingBottom: 6 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  deadline: { paddingHorizontal: spacing.cardPadding, paddingBottom: 12 },
  shrink: { flexShrink: 1 },
  divider: { marginHorizontal: spacing.cardPadding },
});
