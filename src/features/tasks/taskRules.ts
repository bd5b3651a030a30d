import type { Schemas } from '../../api/types';
import type { CalendarDate } from '../../lib/calendarDate';

type TaskCard = Schemas['TaskCard'];
type TaskStatus = Schemas['TaskStatus'];
type ProjectAccess = Pick<Schemas['ProjectDetail'], 'ownerId' | 'archived'>;

export type TasksById = ReadonlyMap<string, TaskCard>;

export const TASK_STATUSES: readonly TaskStatus[] = ['todo', 'in_progress', 'review', 'done'];

const indexesByList = new WeakMap<readonly TaskCard[], TasksById>();

/** Returns the same map for the same list, so a component may call it on every render. */
export function indexTasks(tasks: readonly TaskCard[]): TasksById {
  const index = indexesByList.get(tasks) ?? new Map(tasks.map((task) => [task.id, task]));
  indexesByList.set(tasks, index);
  return index;
}

export function listDependencies(
  task: { dependsOn: readonly string[] },
  tasksById: TasksById,
): TaskCard[] {
  return task.dependsOn.flatMap((id) => tasksById.get(id) ?? []);
}

function findUnfinishedDependency(task: TaskCard, tasksById: TasksById): TaskCard | undefined {
  return listDependencies(task, tasksById).find((dependency) => dependency.status !== 'done');
}

/** Returns a dependency that keeps `task` in To do, or undefined if the task is not locked. */
export function findBlocker(task: TaskCard, tasksById: TasksById): TaskCard | undefined {
  return task.status === 'todo' ? findUnfinishedDependency(task, tasksById) : undefined;
}

export function isTaskLocked(task: TaskCard, tasksById: TasksById): boolean {
  return findBlocker(task, tasksById) !== undefined;
}

/** Returns an unfinished dependency of a started task, which warns but does not lock. */
export function findWarningDependency(task: TaskCard, tasksById: TasksById): TaskCard | undefined {
  const isStarted = task.status === 'in_progress' || task.status === 'review';
  return isStarted ? findUnfinishedDependency(task, tasksById) : undefined;
}

/** Follows a warning dependency's title. One can also be added while it is still unfinished. */
export function describeDependencyWarning(dependency: TaskCard): string {
  return dependency.wasReopened ? 'was reopened' : 'isn’t done yet';
}

export function isTaskOverdue(
  task: Pick<TaskCard, 'status' | 'dueDate'>,
  today: CalendarDate,
): boolean {
  return task.status !== 'done' && task.dueDate !== null && task.dueDate < today;
}

/** Mirrors the server's percentage, so that it can include queued moves. */
export function getProgress(tasks: readonly Pick<TaskCard, 'status'>[]): number {
  const doneCount = tasks.filter((task) => task.status === 'done').length;
  return tasks.length > 0 ? Math.round((100 * doneCount) / tasks.length) : 0;
}

/** Editing includes moving and reassigning. */
export function canEditTask(
  task: Pick<TaskCard, 'assigneeId'>,
  project: ProjectAccess,
  userId: string,
): boolean {
  return !project.archived && (userId === project.ownerId || userId === task.assigneeId);
}

/** Any member may assign an unassigned task to themselves. */
export function canTakeTask(task: Pick<TaskCard, 'assigneeId'>, project: ProjectAccess): boolean {
  return !project.archived && task.assigneeId === null;
}

export function canDeleteTask(
  task: Pick<Schemas['TaskDetail'], 'creatorId'>,
  project: ProjectAccess,
  userId: string,
): boolean {
  return !project.archived && (userId === project.ownerId || userId === task.creatorId);
}
