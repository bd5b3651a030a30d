import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useProject } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { useToday } from '../../lib/useToday';
import { PlaceholderView } from '../../ui';
import { QueryContent } from '../connectivity/QueryContent';
import { requireOnline } from '../connectivity/requireOnline';
import { useCriticalTaskIds } from '../forecast/useForecast';
import { useProjectTasks } from '../moves/useProjectTasks';
import { NoTasksView } from '../project/NoTasksView';
import { findSprint } from '../sprints/sprintRules';
import { TaskFormSheet } from '../tasks/TaskFormSheet';
import { indexTasks } from '../tasks/taskRules';
import { Board } from './Board';
import { type BoardFilter, buildColumns, EMPTY_FILTER, filterColumns } from './boardColumns';
import { BoardFilterBar } from './BoardFilterBar';
import { BoardSkeleton } from './BoardSkeleton';

export function KanbanTab({ projectId }: { projectId: string }) {
  const { data: project } = useProject(projectId);
  const tasksQuery = useProjectTasks(projectId);
  const criticalTaskIds = useCriticalTaskIds(projectId);

  function renderTasks(tasks: Schemas['TaskCard'][]) {
    if (tasks.length === 0) return <NoTasksView projectId={projectId} />;
    if (!project) return <BoardSkeleton />;
    return <FilteredBoard project={project} tasks={tasks} criticalTaskIds={criticalTaskIds} />;
  }

  return (
    <QueryContent query={tasksQuery} subject="your tasks" skeleton={<BoardSkeleton />}>
      {renderTasks}
    </QueryContent>
  );
}

interface FilteredBoardProps {
  project: Schemas['ProjectDetail'];
  tasks: Schemas['TaskCard'][];
  criticalTaskIds: ReadonlySet<string>;
}

interface MatchingTasksProps extends FilteredBoardProps {
  filter: BoardFilter;
  onChangeFilter: (filter: BoardFilter) => void;
  onAddTask: (() => void) | undefined;
}

// Memoized, so that a keystroke renders the search field first and the cards only once.
const MatchingTasks = memo(function MatchingTasks({
  project,
  tasks,
  criticalTaskIds,
  filter,
  onChangeFilter,
  onAddTask,
}: MatchingTasksProps) {
  const today = useToday();
  const allColumns = useMemo(() => buildColumns(tasks), [tasks]);
  const columns = useMemo(() => filterColumns(allColumns, filter), [allColumns, filter]);
  const { members } = project;

  if (Object.values(columns).every((column) => column.length === 0)) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.noMatches}>
        <PlaceholderView
          icon={SearchX}
          title="No tasks match"
          action={{
            label: 'Clear filters',
            variant: 'tonal',
            onPress: () => onChangeFilter(EMPTY_FILTER),
          }}
        />
      </ScrollView>
    );
  }
  return (
    <Board
      project={project}
      columns={columns}
      filter={filter}
      cardContext={{ tasksById: indexTasks(tasks), members, criticalTaskIds, today }}
      onAddTask={onAddTask}
    />
  );
});

function FilteredBoard({ project, tasks, criticalTaskIds }: FilteredBoardProps) {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isAddingTask, setIsAddingTask] = useState(false);
  const appliedFilter = useDeferredValue(filter);
  const openTaskForm = useMemo(() => requireOnline(() => setIsAddingTask(true)), []);
  const { members, sprints } = project;
  const sprint = findSprint(sprints, filter.sprintId ?? null);
  // The chosen sprint was deleted.
  if (filter.sprintId && !sprint) setFilter({ ...filter, sprintId: undefined });

  return (
    <>
      <BoardFilterBar filter={filter} members={members} sprints={sprints} onChange={setFilter} />
      <MatchingTasks
        project={project}
        tasks={tasks}
        criticalTaskIds={criticalTaskIds}
        filter={appliedFilter}
        onChangeFilter={setFilter}
        onAddTask={project.archived ? undefined : openTaskForm}
      />
      <TaskFormSheet
        visible={isAddingTask}
        projectId={project.id}
        // The new task then matches the filters by person and by sprint.
        initialValues={{
          assigneeId: filter.assigneeId ?? null,
          sprintId: sprint?.state === 'closed' ? null : sprint?.id,
        }}
        onClose={() => setIsAddingTask(false)}
      />
    </>
  );
}

// Near the top, where the search keyboard does not cover it.
const styles = StyleSheet.create({ noMatches: { paddingTop: 24 } });
