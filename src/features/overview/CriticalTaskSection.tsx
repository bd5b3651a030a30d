import type { Schemas } from '../../api/types';
import { formatDateWithWeekday } from '../../lib/calendarDate';
import { formatCount } from '../../lib/format';
import { GroupedList, SectionHeader } from '../../ui';
import { findAssignee } from '../tasks/assignees';
import { TaskRow } from '../tasks/TaskRow';
import { countWaitingDependents, findUnfinishedTask } from './overviewSummary';

interface CriticalTaskSectionProps {
  project: Schemas['ProjectDetail'];
  forecast: Schemas['ProjectForecast'];
  tasks: readonly Schemas['TaskCard'][];
}

export function CriticalTaskSection({ project, forecast, tasks }: CriticalTaskSectionProps) {
  // The forecast card already shows the delaying task.
  const taskIds = forecast.criticalTaskIds.filter((id) => id !== forecast.delayingTaskId);
  const task = findUnfinishedTask(tasks, taskIds);
  if (!task) return null;

  const dependentCount = countWaitingDependents(tasks, task.id);
  const details = [
    task.dueDate ? `Due ${formatDateWithWeekday(task.dueDate)}` : 'No due date',
    dependentCount > 0 && `unlocks ${formatCount(dependentCount, 'task')}`,
  ];
  return (
    <>
      <SectionHeader label="Next on the critical path" />
      <GroupedList>
        <TaskRow
          projectId={project.id}
          task={task}
          symbol="critical"
          assignee={findAssignee(project.members, task.assigneeId)}
          isDueDateHidden
          subtitle={details.filter(Boolean).join(' · ')}
        />
      </GroupedList>
    </>
  );
}
