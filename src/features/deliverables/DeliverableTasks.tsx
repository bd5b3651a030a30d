import { SectionHeader } from '../../ui';
import { useProjectTasks } from '../moves/useProjectTasks';
import { RelatedTaskList } from '../tasks/detail/RelatedTaskList';
import { indexTasks } from '../tasks/taskRules';
import type { DeliverableProps } from './deliverableQueries';

interface DeliverableTasksProps extends DeliverableProps {
  /** Runs before a task opens, to close the sheet. */
  onNavigate(): void;
}

export function DeliverableTasks({ project, deliverable, onNavigate }: DeliverableTasksProps) {
  const { data: projectTasks = [] } = useProjectTasks(project.id);
  const tasksById = indexTasks(projectTasks);
  const tasks = deliverable.taskIds.flatMap((taskId) => tasksById.get(taskId) ?? []);
  const doneCount = tasks.filter(({ status }) => status === 'done').length;
  if (tasks.length === 0) return null;

  return (
    <>
      <SectionHeader label="Tasks" count={`${doneCount} of ${tasks.length} done`} />
      <RelatedTaskList view={{ project, tasksById }} tasks={tasks} onNavigate={onNavigate} />
    </>
  );
}
