import { useState } from 'react';

import type { Schemas } from '../../../api/types';
import { GroupedItem, GroupedList } from '../../../ui';
import { findAssignee } from '../assignees';
import { TaskRow } from '../TaskRow';
import { isTaskLocked } from '../taskRules';
import type { TaskView } from './taskView';

// The screen is not virtualized, and thousands of tasks can wait on one.
const PAGE_SIZE = 10;

interface RelatedTaskListProps {
  view: Pick<TaskView, 'project' | 'tasksById'> & Partial<Pick<TaskView, 'criticalTaskIds'>>;
  tasks: readonly Schemas['TaskCard'][];
  onNavigate?: () => void;
}

/** Lists unfinished tasks before done ones, each by position. */
export function RelatedTaskList({ view, tasks, onNavigate }: RelatedTaskListProps) {
  const { project, tasksById, criticalTaskIds } = view;
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const sortedTasks = [...tasks].sort(
    (first, second) =>
      Number(first.status === 'done') - Number(second.status === 'done') ||
      first.position - second.position,
  );

  return (
    <GroupedList>
      {sortedTasks.slice(0, shownCount).map((task) => (
        <TaskRow
          key={task.id}
          projectId={project.id}
          task={task}
          assignee={findAssignee(project.members, task.assigneeId)}
          symbol={isTaskLocked(task, tasksById) ? 'locked' : task.status}
          isCritical={criticalTaskIds?.has(task.id)}
          onNavigate={onNavigate}
        />
      ))}
      {tasks.length > shownCount && (
        <GroupedItem
          variant="link"
          title="Show more"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </GroupedList>
  );
}
