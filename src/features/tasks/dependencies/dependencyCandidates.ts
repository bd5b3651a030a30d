import type { Schemas } from '../../../api/types';
import { createCandidate, type TaskCandidate } from '../taskSearch';

type TaskCard = Schemas['TaskCard'];

/** Lists the current dependencies, then unfinished tasks, then done ones, each by position. */
export function listCandidates(
  tasks: readonly TaskCard[],
  taskId: string | undefined,
  dependencyIds: readonly string[],
): TaskCandidate[] {
  const dependencyIdSet = new Set(dependencyIds);
  function getRank(task: TaskCard): number {
    if (dependencyIdSet.has(task.id)) return 0;
    return task.status === 'done' ? 2 : 1;
  }
  return tasks
    .filter((task) => task.id !== taskId)
    .sort((first, second) => getRank(first) - getRank(second) || first.position - second.position)
    .map(createCandidate);
}
