import { memo } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatDateRange } from '../../lib/calendarDate';
import { spacing } from '../../theme';
import {
  AppText,
  ButtonRow,
  createStyles,
  PressableButton,
  PressableSurface,
  StatusSymbol,
  UserAvatar,
} from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { findAssignee, getFirstName } from '../tasks/assignees';
import { PlanTaskDetails } from './PlanTaskDetails';

type PlanTask = Schemas['PlanTask'];
export type TaskAction = 'edit' | 'reassign' | 'delete';

interface PlanTaskRowProps {
  task: PlanTask;
  members: readonly Schemas['ProjectMember'][];
  /** Expands the row, which then names the tasks that it waits on. */
  planTasks?: readonly PlanTask[];
  onExpand: (taskId: string | undefined) => void;
  onAction: (action: TaskAction, task: PlanTask) => void;
}

export const PlanTaskRow = memo(function PlanTaskRow({
  task,
  members,
  planTasks,
  onExpand,
  onAction,
}: PlanTaskRowProps) {
  const styles = useStyles();
  const isExpanded = !!planTasks;
  const assignee = findAssignee(members, task.assigneeId);
  const dates = formatDateRange(task.startDate, task.dueDate);
  const labelParts = [
    task.title,
    task.isCritical && 'critical',
    dates,
    assignee?.displayName,
    task.assignmentReason,
  ];
  const runAction = requireOnline((action: TaskAction) => onAction(action, task));

  return (
    <View style={isExpanded && styles.expanded}>
      <PressableSurface
        expanded={isExpanded}
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        onPress={() => onExpand(isExpanded ? undefined : task.id)}
        style={styles.row}
      >
        <UserAvatar user={assignee} size={32} />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText weight="500" style={styles.title}>
              {task.title}
            </AppText>
            <View style={styles.timing}>
              {task.isCritical && <StatusSymbol status="critical" size={14} />}
              <AppText variant="labelMedium" color="foregroundMedium" style={styles.dates}>
                {dates}
              </AppText>
            </View>
          </View>
          <AppText
            variant="labelMedium"
            color="foregroundLow"
            numberOfLines={isExpanded ? undefined : 1}
          >
            {assignee && (
              <AppText
                weight="500"
                color="foregroundMedium"
              >{`${getFirstName(assignee)} · `}</AppText>
            )}
            {task.assignmentReason}
          </AppText>
        </View>
      </PressableSurface>
      {planTasks && (
        <View style={styles.details}>
          <ButtonRow>
            <PressableButton
              compact
              variant="outlined"
              label="Edit"
              onPress={() => runAction('edit')}
            />
            <PressableButton
              compact
              variant="outlined"
              label="Reassign"
              onPress={() => runAction('reassign')}
            />
            <PressableButton
              compact
              variant="destructiveOutlined"
              label="Delete"
              onPress={() => runAction('delete')}
            />
          </ButtonRow>
          <PlanTaskDetails task={task} planTasks={planTasks} />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  expanded: { backgroundColor: colors.layer2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingHorizontal: spacing.cardPadding,
  },
  text: { flex: 1, gap: 1 },
  // The dates move below a title that they would squeeze.
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  title: { flexGrow: 1, flexBasis: '50%' },
  timing: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  dates: { flexShrink: 1 },
  details: { gap: 12, paddingHorizontal: spacing.cardPadding, paddingBottom: spacing.cardPadding },
}));
