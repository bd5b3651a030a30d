import { useState } from 'react';

import { formatDate } from '../../lib/calendarDate';
import { GroupedItem, GroupedList, SectionHeader, StatusSymbol, UserAvatar } from '../../ui';
import { useProjectTasks } from '../moves/useProjectTasks';
import { findAssignee } from '../tasks/assignees';
import { openTask } from '../tasks/openTask';
import { indexTasks, isTaskLocked } from '../tasks/taskRules';
import type { DeliverableProps } from './deliverableQueries';

const PAGE_SIZE = 10;

interface DeliverableTasksProps extends DeliverableProps {
  /** Runs before a task opens, to close the sheet. */
  onNavigate(): void;
}

export function DeliverableTasks({ project, deliverable, onNavigate }: DeliverableTasksProps) {
  const { data: projectTasks = [] } = useProjectTasks(project.id);
  const tasksById = indexTasks(projectTasks);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const tasks = deliverable.taskIds.flatMap((taskId) => tasksById.get(taskId) ?? []);
  const doneCount = tasks.filter(({ status }) => status === 'done').length;
  if (tasks.length === 0) return null;

  return (
    <>
      <SectionHeader label="Tasks" count={`${doneCount} of ${tasks.length} done`} />
      <GroupedList>
        {tasks.slice(0, shownCount).map((task) => (
          <GroupedItem
            key={task.id}
            title={task.title}
            leading={
              <StatusSymbol status={isTaskLocked(task, tasksById) ? 'locked' : task.status} />
            }
            value={task.dueDate ? formatDate(task.dueDate) : undefined}
            valueColor="foregroundLow"
            trailing={
              <UserAvatar user={findAssignee(project.members, task.assigneeId)} size={22} />
            }
            onPress={() => {
              onNavigate();
              openTask(project.id, task.id);
            }}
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
    </>
  );
}
