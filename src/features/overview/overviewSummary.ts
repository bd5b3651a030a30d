import type { Schemas } from '../../api/types';
import type { CalendarDate } from '../../lib/calendarDate';
import { compareText } from '../../lib/compareText';
import { indexTasks, isTaskOverdue } from '../tasks/taskRules';

type TaskCard = Schemas['TaskCard'];

export function countTasksByStatus(
  tasks: readonly TaskCard[],
): Record<Schemas['TaskStatus'], number> {
  const counts = { todo: 0, in_progress: 0, review: 0, done: 0 };
  for (const task of tasks) counts[task.status] += 1;
  return counts;
}

/** Returns the overdue tasks, earliest due date first. */
export function listOverdueTasks(tasks: readonly TaskCard[], today: CalendarDate): TaskCard[] {
  return tasks
    .filter((task) => isTaskOverdue(task, today))
    .sort((first, second) => compareText(first.dueDate ?? '', second.dueDate ?? ''));
}

/** Returns the first of `taskIds` that is unfinished, since a forecast can predate a move. */
export function findUnfinishedTask(
  tasks: readonly TaskCard[],
  taskIds: readonly string[],
): TaskCard | undefined {
  const tasksById = indexTasks(tasks);
  return taskIds.map((id) => tasksById.get(id)).find((task) => task && task.status !== 'done');
}

export function countWaitingDependents(tasks: readonly TaskCard[], taskId: string): number {
  return tasks.filter((task) => task.status === 'todo' && task.dependsOn.includes(taskId)).length;
}
