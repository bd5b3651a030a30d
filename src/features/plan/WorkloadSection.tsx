import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatCount, formatNumber } from '../../lib/format';
import { spacing } from '../../theme';
import {
  AppText,
  GroupedItem,
  GroupedList,
  ProgressBar,
  SectionHeader,
  UserAvatar,
} from '../../ui';
import { findAssignee, getFirstName } from '../tasks/assignees';

const COLLAPSED_MEMBER_COUNT = 8;
const NAME_WIDTH = 58;
const TOTAL_WIDTH = 96;

interface WorkloadSectionProps {
  plan: Schemas['PlanDetail'];
  members: readonly Schemas['ProjectMember'][];
}

export function WorkloadSection({ plan, members }: WorkloadSectionProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { fontScale } = useWindowDimensions();
  const rows = isExpanded ? plan.workload : plan.workload.slice(0, COLLAPSED_MEMBER_COUNT);

  return (
    <>
      <SectionHeader
        label="Workload"
        detail={`Out of ${formatCount(plan.workingDayCount, 'working day')}`}
      />
      <GroupedList>
        <View style={styles.rows}>
          {rows.map(({ memberId, dayCount, taskCount }) => {
            const user = findAssignee(members, memberId);
            if (!user) return null;
            const taskText = formatCount(taskCount, 'task');
            const label = `${user.displayName}: ${formatCount(dayCount, 'day')}, ${taskText}`;
            return (
              <View key={memberId} accessible aria-label={label} style={styles.row}>
                <UserAvatar user={user} size={22} />
                <AppText
                  variant="labelLarge"
                  weight="500"
                  numberOfLines={1}
                  style={[styles.name, { width: NAME_WIDTH * fontScale }]}
                >
                  {getFirstName(user)}
                </AppText>
                <View aria-hidden style={styles.bar}>
                  <ProgressBar
                    progress={dayCount / plan.workingDayCount}
                    color="foregroundMedium"
                    accessibilityLabel="Workload"
                  />
                </View>
                <AppText
                  variant="labelMedium"
                  color="foregroundLow"
                  align="right"
                  style={{ minWidth: TOTAL_WIDTH * fontScale }}
                >
                  <AppText
                    weight="600"
                    color="foregroundHigh"
                  >{`${formatNumber(dayCount)} d`}</AppText>
                  {` · ${taskText}`}
                </AppText>
              </View>
            );
          })}
        </View>
        {rows.length < plan.workload.length && (
          <GroupedItem
            variant="link"
            title={`Show all ${plan.workload.length} people`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </GroupedList>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10, padding: spacing.cardPadding },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1 },
  bar: { flex: 1 },
});
