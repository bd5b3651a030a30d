import type { ListRenderItemInfo } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { refreshQueries } from '../../api/queryClient';
import { getProjectPrefix } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { type CalendarDate, formatDueDate, formatLongDate } from '../../lib/calendarDate';
import { formatCount } from '../../lib/format';
import { useToday } from '../../lib/useToday';
import { spacing } from '../../theme';
import {
  AppText,
  Divider,
  GroupedCell,
  GroupedItem,
  GroupedList,
  MonthCalendar,
  RecyclingList,
  SectionHeader,
  STATUS_LABELS,
  useContentPadding,
  useRefreshControl,
} from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { useCriticalTaskIds } from '../forecast/useForecast';
import { findAssignee } from '../tasks/assignees';
import { TaskFormSheet } from '../tasks/TaskFormSheet';
import { TaskRow } from '../tasks/TaskRow';
import { indexTasks, isTaskLocked, isTaskOverdue } from '../tasks/taskRules';
import { findNextDueTask, groupByDueDate, listDueMarks } from './dueDates';
import { DueMarks } from './DueMarks';

type TaskCard = Schemas['TaskCard'];

const NO_TASKS: readonly TaskCard[] = [];
// Selecting a day replaces the list, which must not move the month grid above it.
const FIXED_SCROLL_OFFSET = { disabled: true };

interface DueCalendarProps {
  project: Schemas['ProjectDetail'];
  tasks: readonly TaskCard[];
}

function describeProgress(task: TaskCard, today: CalendarDate): string {
  const parts = [
    STATUS_LABELS[task.status],
    task.stepCount > 0 && `${task.doneStepCount} of ${formatCount(task.stepCount, 'step')}`,
    task.dueDate && isTaskOverdue(task, today) && formatDueDate(task.dueDate, today),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function DueCalendar({ project, tasks }: DueCalendarProps) {
  const today = useToday();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(() => refreshQueries(getProjectPrefix(project.id)));
  const criticalTaskIds = useCriticalTaskIds(project.id);
  const [selectedDate, setSelectedDate] = useState(today);
  const [isAddingTask, setIsAddingTask] = useState(false);
  const tasksByDueDate = useMemo(() => groupByDueDate(tasks), [tasks]);
  const getDayTasks = (date: CalendarDate) => tasksByDueDate.get(date) ?? NO_TASKS;
  const dayTasks = getDayTasks(selectedDate);
  const nextTask = findNextDueTask(tasksByDueDate, selectedDate);

  function describeDate(date: CalendarDate): string | undefined {
    const dueTasks = getDayTasks(date);
    if (dueTasks.length === 0) return undefined;
    const overdueCount = dueTasks.filter((task) => isTaskOverdue(task, today)).length;
    const overdueText = overdueCount > 0 ? `, ${overdueCount} overdue` : '';
    return `${formatCount(dueTasks.length, 'task')} due${overdueText}`;
  }

  function renderTask(task: TaskCard, subtitle: string) {
    const symbol = isTaskLocked(task, indexTasks(tasks)) ? 'locked' : task.status;
    return (
      <TaskRow
        projectId={project.id}
        task={task}
        subtitle={subtitle}
        symbol={isTaskOverdue(task, today) ? 'overdue' : symbol}
        isCritical={criticalTaskIds.has(task.id)}
        isDueDateHidden
        assignee={findAssignee(project.members, task.assigneeId)}
      />
    );
  }

  function renderItem({ item, index }: ListRenderItemInfo<TaskCard>) {
    return (
      <GroupedCell isFirst={index === 0} isLast={project.archived && item === dayTasks.at(-1)}>
        {renderTask(item, describeProgress(item, today))}
      </GroupedCell>
    );
  }

  const header = (
    <>
      <MonthCalendar
        selectsToday
        today={today}
        selection={{ start: selectedDate, end: selectedDate }}
        onSelectDate={setSelectedDate}
        renderMarks={(date) => <DueMarks marks={listDueMarks(getDayTasks(date), today)} />}
        describeDate={describeDate}
      />
      <Divider style={styles.divider} />
      <View style={styles.heading}>
        <AppText role="heading" variant="bodyLarge" weight="600" style={styles.date}>
          {formatLongDate(selectedDate, today)}
        </AppText>
        {dayTasks.length > 0 && (
          <AppText variant="labelMedium" weight="500" color="foregroundLow">
            {`${formatCount(dayTasks.length, 'task')} due`}
          </AppText>
        )}
      </View>
    </>
  );

  const footer = (
    <>
      {dayTasks.length === 0 && (
        <GroupedCell isFirst isLast={project.archived}>
          <GroupedItem variant="muted" title="Nothing due this day" />
        </GroupedCell>
      )}
      {!project.archived && (
        <GroupedCell isFirst={false} isLast>
          <GroupedItem
            variant="link"
            icon={Plus}
            title="Add a task due this day"
            onPress={requireOnline(() => setIsAddingTask(true))}
          />
        </GroupedCell>
      )}
      {!!nextTask?.dueDate && (
        <>
          <SectionHeader label="Next due" />
          <GroupedList>{renderTask(nextTask, formatLongDate(nextTask.dueDate, today))}</GroupedList>
        </>
      )}
    </>
  );

  return (
    <>
      <RecyclingList
        data={dayTasks}
        keyExtractor={(task) => task.id}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        refreshControl={refreshControl}
        contentContainerStyle={{ ...contentPadding, paddingTop: 6 }}
      />
      <TaskFormSheet
        visible={isAddingTask}
        projectId={project.id}
        initialValues={{ dueDate: selectedDate }}
        onClose={() => setIsAddingTask(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  divider: { marginTop: 6, marginHorizontal: -spacing.screenMargin },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingTop: spacing.sectionGap,
    paddingBottom: 8,
    paddingHorizontal: 4,
  },
  date: { flex: 1 },
});
