import type { Schemas } from '../../api/types';
import type { CalendarDate } from '../../lib/calendarDate';
import { isTaskOverdue } from '../tasks/taskRules';

type TaskCard = Schemas['TaskCard'];
type TaskStatus = Schemas['TaskStatus'];

export type DueMark = TaskStatus | 'overdue';
export type TasksByDueDate = ReadonlyMap<CalendarDate, readonly TaskCard[]>;

const MAX_MARK_COUNT = 3;
// Done comes last, so that finished work never takes the mark of an open task.
const STATUS_RANKS: Record<TaskStatus, number> = { in_progress: 0, review: 1, todo: 2, done: 3 };

function compareTasks(first: TaskCard, second: TaskCard): number {
  return (
    STATUS_RANKS[first.status] - STATUS_RANKS[second.status] || first.position - second.position
  );
}

export function groupByDueDate(tasks: readonly TaskCard[]): TasksByDueDate {
  const groups = new Map<CalendarDate, TaskCard[]>();
  for (const task of tasks) {
    if (!task.dueDate) continue;
    const group = groups.get(task.dueDate) ?? [];
    group.push(task);
    groups.set(task.dueDate, group);
  }
  for (const group of groups.values()) group.sort(compareTasks);
  return groups;
}

export function listDueMarks(dayTasks: readonly TaskCard[], today: CalendarDate): DueMark[] {
  return dayTasks
    .slice(0, MAX_MARK_COUNT)
    .map((task) => (isTaskOverdue(task, today) ? 'overdue' : task.status));
}

/** Returns the first unfinished task that is due after `date`. */
export function findNextDueTask(groups: TasksByDueDate, date: CalendarDate): TaskCard | undefined {
  return [...groups.keys()]
    .filter((dueDate) => dueDate > date)
    .sort()
    .map((dueDate) => groups.get(dueDate)?.[0])
    .find((task) => task?.status !== 'done');
}
