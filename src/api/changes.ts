import { hashKey, type QueryKey } from '@tanstack/react-query';

import { patchBoard } from './boardCache';
import { queryClient, refreshQueries } from './queryClient';
import { getProjectKey, getProjectPrefix, getUserKey } from './queryKeys';
import type { Schemas } from './types';
import { canAffectMyWork } from './workChanges';

const REFRESH_INTERVAL_MS = 1000;
const MAX_RECENT_CHANGES = 200;

/** For each key refreshed within the last interval: whether it became stale again since. */
const throttledKeys = new Map<string, { isStale: boolean; timer: ReturnType<typeof setTimeout> }>();
/** A user's own change arrives twice, as a response and as an event. */
let recentChangeIds: string[] = [];

/** Refreshes at once, then at most once an interval while changes keep arriving. */
function refreshThrottled(queryKey: QueryKey): void {
  const hash = hashKey(queryKey);
  const throttled = throttledKeys.get(hash);
  if (throttled) {
    throttled.isStale = true;
    // A screen that mounts before the interval ends must not take the old data for fresh.
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    return;
  }
  const timer = setTimeout(() => {
    const isStale = throttledKeys.get(hash)?.isStale;
    throttledKeys.delete(hash);
    if (isStale) refreshThrottled(queryKey);
  }, REFRESH_INTERVAL_MS);
  throttledKeys.set(hash, { isStale: false, timer });
  void refreshQueries(queryKey);
}

function refreshTasks(projectId: string, taskIds: Set<unknown>): void {
  const taskPrefix = getProjectKey(projectId, 'task');
  for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: taskPrefix })) {
    if (taskIds.has(queryKey[taskPrefix.length])) void refreshQueries(queryKey);
  }
}

/** Brings the cache up to date with a change, from a socket event or a mutation's response. */
export function applyProjectChange(change: Schemas['ProjectChange']): void {
  const { projectId, revision, tasks, deletedTaskIds, staleTopics } = change;
  patchBoard(change);

  const changeId = `${projectId}/${revision}`;
  if (recentChangeIds.includes(changeId)) return;
  recentChangeIds = [...recentChangeIds, changeId].slice(-MAX_RECENT_CHANGES);

  for (const topic of staleTopics) {
    if (topic !== 'board') void refreshQueries(getProjectKey(projectId, topic));
  }
  if (!staleTopics.includes('task')) {
    refreshTasks(projectId, new Set([...tasks.map((task) => task.id), ...deletedTaskIds]));
  }
  for (const topic of ['forecast', 'activity', 'deliverables'] as const) {
    if (!staleTopics.includes(topic)) refreshThrottled(getProjectKey(projectId, topic));
  }
  refreshThrottled(getUserKey('projects'));
  if (canAffectMyWork(change)) refreshThrottled(getUserKey('work'));
}

/** Deletes a project's cached data. Its open screens refetch and show that it is unavailable. */
export function removeProjectCache(projectId: string): void {
  const queryKey = getProjectPrefix(projectId);
  queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries({ queryKey });
}

export function applyUserChange({ staleTopics, revokedProjectIds }: Schemas['UserChange']): void {
  revokedProjectIds.forEach(removeProjectCache);
  const topics = new Set(staleTopics);
  if (revokedProjectIds.length > 0) topics.add('projects').add('work').add('notifications');
  for (const topic of topics) void refreshQueries(getUserKey(topic));
}

/** Cancels the throttled refreshes and forgets which changes were applied. */
export function resetChangeTracking(): void {
  throttledKeys.forEach(({ timer }) => clearTimeout(timer));
  throttledKeys.clear();
  recentChangeIds = [];
}
