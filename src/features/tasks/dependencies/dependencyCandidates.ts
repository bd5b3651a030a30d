import type { Schemas } from '../../../api/types';
import { createSearchMatcher, normalizeSearchText } from '../../../lib/search';

type TaskCard = Schemas['TaskCard'];

export interface DependencyCandidate {
  task: TaskCard;
  searchText: string;
}

/** Lists the current dependencies, then unfinished tasks, then done ones, each by position. */
export function listCandidates(
  tasks: readonly TaskCard[],
  taskId: string | undefined,
  dependencyIds: readonly string[],
): DependencyCandidate[] {
  const dependencyIdSet = new Set(dependencyIds);
  function getRank(task: TaskCard): number {
    if (dependencyIdSet.has(task.id)) return 0;
    return task.status === 'done' ? 2 : 1;
  }
  return tasks
    .filter((task) => task.id !== taskId)
    .sort((first, second) => getRank(first) - getRank(second) || first.position - second.position)
    .map((task) => ({ task, searchText: normalizeSearchText(task.title) }));
}

/** Keeps the candidates whose title contains every word of `query`. */
export function searchCandidates(
  candidates: readonly DependencyCandidate[],
  query: string,
): TaskCard[] {
  const matchesQuery = createSearchMatcher(query);
  return candidates.filter(({ searchText }) => matchesQuery(searchText)).map(({ task }) => task);
}
