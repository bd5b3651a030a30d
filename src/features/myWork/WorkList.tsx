import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { type CalendarDate, formatLongDate } from '../../lib/calendarDate';
import { formatCount, formatNumber } from '../../lib/format';
import { useToday } from '../../lib/useToday';
import {
  AppText,
  GroupedCell,
  RecyclingList,
  SectionHeader,
  useContentPadding,
  useRefreshControl,
} from '../../ui';
import type { GroupedWork } from './useMyWork';
import { WORK_GROUPS, type WorkGroup } from './workGroups';
import { WorkTaskRow } from './WorkTaskRow';

const GROUP_HEADERS = {
  overdue: { label: 'Overdue', icon: TriangleAlert, color: 'statusOverdue' },
  today: { label: 'Today' },
  upcoming: { label: 'Upcoming' },
  waiting: { label: 'Waiting on others' },
} as const;

type WorkRow =
  | { type: 'header'; key: WorkGroup; count: number }
  | { type: 'task'; key: string; task: Schemas['WorkTask']; isFirst: boolean; isLast: boolean };

function buildRows(groups: GroupedWork['groups']): WorkRow[] {
  return WORK_GROUPS.filter((group) => groups[group].length > 0).flatMap((group): WorkRow[] => [
    { type: 'header', key: group, count: groups[group].length },
    ...groups[group].map((task, index, tasks): WorkRow => {
      const isLast = index === tasks.length - 1;
      return { type: 'task', key: task.id, task, isFirst: index === 0, isLast };
    }),
  ]);
}

function WorkHeading({ groups, today }: { groups: GroupedWork['groups']; today: CalendarDate }) {
  const tasks = Object.values(groups).flat();
  const projectCount = new Set(tasks.map((task) => task.projectId)).size;
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="headlineSmall">
        {formatLongDate(today, today)}
      </AppText>
      <AppText variant="labelLarge" color="foregroundMedium">
        {`${formatCount(tasks.length, 'open task')} in ${formatCount(projectCount, 'project')}`}
      </AppText>
    </View>
  );
}

interface WorkListProps {
  work: GroupedWork;
  initialGroup: WorkGroup | undefined;
  onRefresh: () => Promise<unknown>;
}

export function WorkList({ work, initialGroup, onRefresh }: WorkListProps) {
  const { groups, projectNames } = work;
  const today = useToday();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const rows = useMemo(() => buildRows(groups), [groups]);
  const initialIndex = rows.findIndex((row) => row.key === initialGroup);

  function renderRow({ item: row }: { item: WorkRow }) {
    if (row.type === 'header') {
      return <SectionHeader {...GROUP_HEADERS[row.key]} count={formatNumber(row.count)} />;
    }
    const { task, isFirst, isLast } = row;
    return (
      <GroupedCell isFirst={isFirst} isLast={isLast}>
        <WorkTaskRow task={task} projectName={projectNames.get(task.projectId)} today={today} />
      </GroupedCell>
    );
  }

  return (
    <RecyclingList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      // A task that becomes overdue must appear at the top, not above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<WorkHeading groups={groups} today={today} />}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: 4, paddingTop: 2 } });
