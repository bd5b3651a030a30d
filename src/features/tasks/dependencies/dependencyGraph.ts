import type { Schemas } from '../../../api/types';

type TaskCard = Schemas['TaskCard'];

/** Returns the tasks that wait directly on `taskId`. */
export function listDependents(taskId: string, tasks: readonly TaskCard[]): TaskCard[] {
  return tasks.filter((task) => task.dependsOn.includes(taskId));
}

/** Returns the ids of the tasks that wait on `taskId`, directly or through other tasks. */
export function collectDescendantIds(taskId: string, tasks: readonly TaskCard[]): Set<string> {
  const dependentIdsById = new Map(tasks.map((task) => [task.id, [] as string[]]));
  for (const task of tasks) {
    for (const dependencyId of task.dependsOn) dependentIdsById.get(dependencyId)?.push(task.id);
  }
  const descendantIds = new Set(dependentIdsById.get(taskId));
  // Iterating a set also visits the values added during the iteration.
  for (const id of descendantIds) {
    dependentIdsById.get(id)?.forEach((dependentId) => descendantIds.add(dependentId));
  }
  return descendantIds;
}
