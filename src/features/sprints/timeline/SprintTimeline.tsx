import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { refreshQueries } from '../../../api/queryClient';
import { getProjectPrefix } from '../../../api/queryKeys';
import type { Schemas } from '../../../api/types';
import { formatCount } from '../../../lib/format';
import { useToday } from '../../../lib/useToday';
import { spacing } from '../../../theme';
import { AppText, Divider, RecyclingList, useContentPadding, useRefreshControl } from '../../../ui';
import { findAssignee } from '../../tasks/assignees';
import { TaskRow } from '../../tasks/TaskRow';
import { indexTasks, isTaskLocked } from '../../tasks/taskRules';
import { findCurrentSprint, isTaskUnplanned } from '../sprintRules';
import { type SprintAction, SprintActions } from './SprintActions';
import { SprintHeading } from './SprintHeading';
import { RAIL_WIDTH, TimelineCell } from './TimelineCell';
import { buildTimelineRows, type Expansion, type TimelineRow } from './timelineRows';

interface SprintTimelineProps {
  project: Schemas['ProjectDetail'];
  tasks: readonly Schemas['TaskCard'][];
  onAction: (action: SprintAction, sprint: Schemas['ProjectSprint']) => void;
}

export function SprintTimeline({ project, tasks, onAction }: SprintTimelineProps) {
  const { sprints } = project;
  const [expansions, setExpansions] = useState<Record<string, Expansion>>({});
  const today = useToday();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(() => refreshQueries(getProjectPrefix(project.id)));
  const rows = useMemo(
    () => buildTimelineRows(sprints, tasks, expansions),
    [sprints, tasks, expansions],
  );
  const currentSprint = findCurrentSprint(sprints);
  // The list opens at the sprint before the current one.
  const [initialIndex] = useState(() => rows.findIndex((row) => row.sprint === currentSprint) - 1);
  const unplannedCount = tasks.filter(isTaskUnplanned).length;

  function renderContent(row: TimelineRow, nextRow: TimelineRow | undefined) {
    const { sprint } = row;
    const setExpansion = (expansion: Expansion) =>
      setExpansions((previous) => ({ ...previous, [sprint.id]: expansion }));
    // An archived project's sprint has no actions below its last task.
    const isLastContent = project.archived && nextRow?.type === 'actions' && !nextRow.hiddenCount;
    switch (row.type) {
      case 'heading':
        return (
          <SprintHeading
            sprint={sprint}
            tasks={row.tasks}
            today={today}
            isExpanded={!row.isCardEnd}
            onPress={() => setExpansion(row.isCardEnd ? 'preview' : 'collapsed')}
          />
        );
      case 'task':
        return (
          <>
            <TaskRow
              projectId={project.id}
              task={row.task}
              assignee={findAssignee(project.members, row.task.assigneeId)}
              symbol={isTaskLocked(row.task, indexTasks(tasks)) ? 'locked' : undefined}
            />
            {!isLastContent && <Divider style={styles.divider} />}
          </>
        );
      case 'actions':
        return (
          <SprintActions
            // A recycled cell must not show another sprint's pending start.
            key={sprint.id}
            project={project}
            sprint={sprint}
            hiddenCount={row.hiddenCount}
            onShowAll={() => setExpansion('full')}
            onAction={(action) => onAction(action, sprint)}
          />
        );
    }
  }

  return (
    <RecyclingList
      data={rows}
      renderItem={({ item: row, index }) => (
        <TimelineCell row={row} isLastSprint={row.sprint === sprints.at(-1)}>
          {renderContent(row, rows[index + 1])}
        </TimelineCell>
      )}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={
        unplannedCount > 0 ? (
          <AppText variant="labelMedium" color="foregroundLow" style={styles.footer}>
            {`${formatCount(unplannedCount, 'open task has', 'open tasks have')} no sprint`}
          </AppText>
        ) : null
      }
      contentContainerStyle={{ ...contentPadding, paddingHorizontal: 0 }}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: spacing.cardPadding },
  footer: { marginTop: 4, marginLeft: RAIL_WIDTH + 4, marginRight: spacing.screenMargin },
});
