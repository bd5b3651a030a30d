import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { spacing } from '../../theme';
import { AppText, UserAvatar } from '../../ui';
import { findAssignee, getFirstName } from '../tasks/assignees';
import { describeDates, describeShift } from './rescheduleText';

interface RescheduledTaskRowProps {
  change: Schemas['RescheduledTask'];
  members: readonly Schemas['ProjectMember'][];
}

export function RescheduledTaskRow({ change, members }: RescheduledTaskRowProps) {
  const { title, before, after } = change;
  const shift = describeShift(before.dueDate, after.dueDate);

  function describeAssignee({ assigneeId }: Schemas['TaskSchedule']): string {
    const assignee = findAssignee(members, assigneeId);
    return assignee ? getFirstName(assignee) : 'Unassigned';
  }

  const isReassigned = before.assigneeId !== after.assigneeId;
  const labelParts = [
    title,
    `${describeDates(after)}, was ${describeDates(before)}`,
    shift,
    describeAssignee(after),
    isReassigned && `was ${describeAssignee(before)}`,
    isReassigned && after.assignmentReason,
  ];

  return (
    <View accessible aria-label={labelParts.filter(Boolean).join(', ')} style={styles.row}>
      <UserAvatar user={findAssignee(members, after.assigneeId)} size={32} />
      <View style={styles.text}>
        <AppText weight="500" numberOfLines={2}>
          {title}
        </AppText>
        <ValueChange before={describeDates(before)} after={describeDates(after)} detail={shift} />
        {isReassigned && (
          <ValueChange
            before={describeAssignee(before)}
            after={describeAssignee(after)}
            detail={after.assignmentReason}
          />
        )}
      </View>
    </View>
  );
}

function ValueChange({
  before,
  after,
  detail,
}: {
  before: string;
  after: string;
  detail?: string;
}) {
  return (
    <AppText variant="labelMedium" color="foregroundLow">
      {before !== after && `${before} → `}
      <AppText weight="500" color="foregroundHigh">
        {after}
      </AppText>
      {!!detail && ` · ${detail}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingHorizontal: spacing.cardPadding,
  },
  text: { flex: 1, gap: 2 },
});
