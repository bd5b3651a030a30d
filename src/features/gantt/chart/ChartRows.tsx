import { memo, type ReactNode, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Schemas } from '../../../api/types';
import { type CalendarDate, formatDateRange, formatDueDate } from '../../../lib/calendarDate';
import { applyOpacity } from '../../../theme';
import { createStyles, STATUS_LABELS, StatusSymbol } from '../../../ui';
import { findAssignee } from '../../tasks/assignees';
import { isTaskOverdue } from '../../tasks/taskRules';
import { shiftSpan } from '../geometry/barDrag';
import { convertToDate, isSameSpan } from '../geometry/days';
import { GROUP_ROW_HEIGHT, NAME_COLUMN_WIDTH, TASK_ROW_HEIGHT } from '../geometry/dimensions';
import { createBar, getTaskSpan } from '../geometry/rows';
import type { BarDraft } from '../gestures/useBarDrag';
import type { Viewport } from '../gestures/useViewport';
import type { DateEditor } from '../useDateEditor';
import { BarLocator } from './BarLocator';
import { ChartText } from './ChartText';
import { TaskBar } from './TaskBar';

// Long enough that the start of a scroll does not highlight the row under the finger.
const PRESS_DELAY_MS = 90;

const DATE_ACTIONS = [
  { name: 'moveEarlier', label: 'Move one day earlier', handle: 'body', dayCount: -1 },
  { name: 'moveLater', label: 'Move one day later', handle: 'body', dayCount: 1 },
  { name: 'shorten', label: 'Make one day shorter', handle: 'end', dayCount: -1 },
  { name: 'extend', label: 'Make one day longer', handle: 'end', dayCount: 1 },
] as const;

interface RowFrameProps {
  top: number;
  height: number;
  viewport: Viewport;
  children: ReactNode;
}

function RowFrame({ top, height, viewport: { scrollY }, children }: RowFrameProps) {
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: top - scrollY.get() }] }));
  return <Animated.View style={[styles.row, { height }, position]}>{children}</Animated.View>;
}

export const ChartGroupRow = memo(function ChartGroupRow({
  label,
  top,
  viewport,
}: Pick<RowFrameProps, 'top' | 'viewport'> & { label: string }) {
  const styles = useStyles();
  return (
    <RowFrame top={top} height={GROUP_ROW_HEIGHT} viewport={viewport}>
      <View style={[styles.name, styles.groupName]}>
        <ChartText role="heading" color="foregroundMedium" style={styles.title}>
          {label}
        </ChartText>
      </View>
    </RowFrame>
  );
});

/** Each value keeps its identity through another task's change, which rebuilds the layout. */
interface ChartTaskRowProps {
  task: Schemas['TaskCard'];
  top: number;
  members: readonly Schemas['ProjectMember'][];
  isLocked: boolean;
  isCritical: boolean;
  today: CalendarDate;
  viewport: Viewport;
  draft: SharedValue<BarDraft | null>;
  onChangeSpan: DateEditor['changeSpan'];
  onPress: (taskId: string) => void;
}

export const ChartTaskRow = memo(function ChartTaskRow({
  task,
  top,
  members,
  onChangeSpan,
  onPress,
  ...barProps
}: ChartTaskRowProps) {
  const styles = useStyles();
  const { isLocked, isCritical, today, viewport } = barProps;
  const bar = useMemo(() => createBar(task.id, getTaskSpan(task), top), [task, top]);
  const assignee = findAssignee(members, task.assigneeId);
  const delay = task.dueDate && isTaskOverdue(task, today) && formatDueDate(task.dueDate, today);
  const status = isLocked ? 'locked' : task.status;
  const labelParts = [
    task.title,
    STATUS_LABELS[status],
    bar
      ? formatDateRange(convertToDate(bar.startDay), convertToDate(bar.endDay), today)
      : 'No dates',
    delay,
    isCritical && STATUS_LABELS.critical,
    task.stepCount > 0 && `${task.doneStepCount} of ${task.stepCount} steps`,
    assignee?.displayName,
  ];
  const actions = DATE_ACTIONS.filter(
    ({ handle, dayCount }) => bar && !isSameSpan(shiftSpan(bar, handle, dayCount), bar),
  );

  function performAction(actionName: string) {
    const action = actions.find(({ name }) => name === actionName);
    if (!bar || !action) return;
    void onChangeSpan(task.id, shiftSpan(bar, action.handle, action.dayCount));
  }

  return (
    <RowFrame top={top} height={TASK_ROW_HEIGHT} viewport={viewport}>
      <Pressable
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => performAction(nativeEvent.actionName)}
        unstable_pressDelay={PRESS_DELAY_MS}
        onPress={() => onPress(task.id)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <View style={styles.name}>
          <StatusSymbol status={delay ? 'overdue' : status} size={14} />
          <ChartText variant="labelMedium" weight="500" numberOfLines={2} style={styles.title}>
            {task.title}
          </ChartText>
        </View>
        <View style={styles.track}>
          {bar && (
            <TaskBar
              {...barProps}
              task={task}
              bar={bar}
              assignee={assignee}
              delay={delay || null}
            />
          )}
        </View>
      </Pressable>
      {bar && <BarLocator bar={bar} viewport={viewport} draft={barProps.draft} />}
    </RowFrame>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { position: 'absolute', top: 0, left: 0, right: 0, flexDirection: 'row' },
  button: { flex: 1, flexDirection: 'row' },
  pressed: { backgroundColor: applyOpacity(colors.foregroundHigh, 0.08) },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    width: NAME_COLUMN_WIDTH - 1,
    marginRight: 1,
    paddingLeft: 12,
    paddingRight: 4,
    borderBottomWidth: 1,
    borderColor: colors.strokeDivider,
  },
  groupName: { backgroundColor: colors.layer2 },
  title: { flex: 1 },
  track: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: applyOpacity(colors.foregroundHigh, 0.06),
  },
}));
