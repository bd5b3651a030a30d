import { getCachedBoard } from './boardCache';
import { accountQueryOptions } from './queries';
import { queryClient } from './queryClient';
import { getUserKey } from './queryKeys';
import type { Schemas } from './types';

/**
 * Whether `change`, which the board has received, can alter My work. Most changes in a large team
 * cannot, and the list is costly to fetch because it spans every project.
 */
export function canAffectMyWork(change: Schemas['ProjectChange']): boolean {
  const { projectId, revision, tasks, deletedTaskIds, staleTopics } = change;
  const state = queryClient.getQueryState<Schemas['MyWork']>(getUserKey('work'));
  const userId = queryClient.getQueryData(accountQueryOptions.queryKey)?.id;
  // Only a current list can show that it is unaffected.
  if (!userId || !state?.data || state.isInvalidated || state.fetchStatus !== 'idle') return true;
  // A board stays behind after a lost event, and after a bulk change that carries no cards.
  const isComplete = (getCachedBoard(projectId)?.revision ?? 0) >= revision;
  if (!isComplete || staleTopics.includes('project')) return true;
  // A reopened task is not listed as a blocker yet.
  if (tasks.some((task) => task.assigneeId === userId || task.wasReopened)) return true;

  const changedIds = new Set([...tasks.map(({ id }) => id), ...deletedTaskIds]);
  const isChanged = ({ id }: { id: string }) => changedIds.has(id);
  return state.data.tasks.some((task) => isChanged(task) || task.blockers.some(isChanged));
}
