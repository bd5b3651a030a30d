import type { Schemas } from '../../api/types';
import type { CalendarDate } from '../../lib/calendarDate';
import type { QueuedMove } from '../moves/moveQueue';
import { isTaskOverdue } from '../tasks/taskRules';

type WorkTask = Schemas['WorkTask'];

export const WORK_GROUPS = ['overdue', 'today', 'upcoming', 'waiting'] as const;
export type WorkGroup = (typeof WORK_GROUPS)[number];

/** Returns the open tasks as they will be once the server has applied `moves`. */
export function overlayWorkMoves(
  tasks: readonly WorkTask[],
  moves: readonly Pick<QueuedMove, 'taskId' | 'status'>[],
): readonly WorkTask[] {
  if (moves.length === 0) return tasks;
  const statusesByTaskId = new Map(moves.map((move) => [move.taskId, move.status]));
  return tasks
    .map((task) => ({
      ...task,
      status: statusesByTaskId.get(task.id) ?? task.status,
      blockers: task.blockers.filter(({ id }) => statusesByTaskId.get(id) !== 'done'),
    }))
    .filter((task) => task.status !== 'done');
}

export function isWorkTaskLocked(task: WorkTask): boolean {
  return task.status === 'todo' && task.blockers.length > 0;
}

/** Returns a dependency that locks `task` and that is not assigned to the user. */
export function findExternalBlocker(
  task: WorkTask,
  userId: string,
): Schemas['WorkBlocker'] | undefined {
  if (!isWorkTaskLocked(task)) return undefined;
  return task.blockers.find((blocker) => blocker.assignee?.id !== userId);
}

function getWorkGroup(task: WorkTask, userId: string, today: CalendarDate): WorkGroup {
  // The user cannot act on such a task, whatever its date.
  if (findExternalBlocker(task, userId)) return 'waiting';
  if (isTaskOverdue(task, today)) return 'overdue';
  return task.dueDate === today ? 'today' : 'upcoming';
}

/** Each group keeps the order of `tasks`. */
export function groupWorkTasks(
  tasks: readonly WorkTask[],
  userId: string,
  today: CalendarDate,
): Record<WorkGroup, WorkTask[]> {
  const groups: Record<WorkGroup, WorkTask[]> = {
    overdue: [],
    today: [],
    upcoming: [],
    waiting: [],
  };
  for (const task of tasks) groups[getWorkGroup(task, userId, today)].push(task);
  return groups;
}
