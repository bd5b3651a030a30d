import type { Schemas } from '../../api/types';
import { createSearchMatcher, normalizeSearchText } from '../../lib/search';

type TaskCard = Schemas['TaskCard'];

/** A task in a picker, with its title normalized once instead of on each keystroke. */
export interface TaskCandidate {
  task: TaskCard;
  searchText: string;
}

export function createCandidate(task: TaskCard): TaskCandidate {
  return { task, searchText: normalizeSearchText(task.title) };
}

/** Keeps the candidates whose title contains every word of `query`. */
export function searchCandidates(candidates: readonly TaskCandidate[], query: string): TaskCard[] {
  const matchesQuery = createSearchMatcher(query);
  return candidates.filter(({ searchText }) => matchesQuery(searchText)).map(({ task }) => task);
}
