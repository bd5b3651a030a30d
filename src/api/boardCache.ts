import { hashKey, type Query, queryOptions } from '@tanstack/react-query';

import { applyChanges, reuseEqualCards } from './boardRevisions';
import { getIfModified } from './client';
import { queryClient, refreshQueries } from './queryClient';
import { getProjectKey } from './queryKeys';
import type { Schemas } from './types';

type Board = Schemas['Board'];
type ProjectChange = Schemas['ProjectChange'];

const MAX_PENDING_CHANGES = 100;

// The changes that a board's revision does not cover yet, because they follow a gap or arrived
// during its first fetch. Keyed by the query, so that they leave the cache with it.
const pendingChangesByQuery = new WeakMap<Query, ProjectChange[]>();

function findBoardQuery(projectId: string): Query | undefined {
  // `find` would hash the key again for each query in the cache.
  return queryClient.getQueryCache().get(hashKey(getProjectKey(projectId, 'board')));
}

/** Returns the cached board without subscribing to it. */
export function getCachedBoard(projectId: string): Board | undefined {
  return queryClient.getQueryData<Board>(getProjectKey(projectId, 'board'));
}

function applyPendingChanges(query: Query, board: Board): Board {
  const changes = pendingChangesByQuery.get(query) ?? [];
  const patchedBoard = applyChanges(board, changes);
  pendingChangesByQuery.set(
    query,
    changes.filter((change) => change.revision > patchedBoard.revision),
  );
  return patchedBoard;
}

async function fetchBoard(projectId: string, signal: AbortSignal): Promise<Board> {
  const initialRevision = getCachedBoard(projectId)?.revision;
  const modified = await getIfModified('/projects/{project_id}/board', {
    path: { project_id: projectId },
    etag: initialRevision === undefined ? undefined : `W/"${initialRevision}"`,
    signal,
  });
  const cached = getCachedBoard(projectId);
  const fetched = modified ?? cached;
  if (!fetched) throw new Error(`The board of project ${projectId} left the cache during a 304`);

  // A lower revision with no change meanwhile means that the server was restored from a backup.
  const wasPatched = cached?.revision !== initialRevision;
  if (cached && wasPatched && cached.revision > fetched.revision) return cached;

  const query = findBoardQuery(projectId);
  const board = query ? applyPendingChanges(query, fetched) : fetched;
  return cached && modified ? reuseEqualCards(cached, board) : board;
}

export function getBoardQueryOptions(projectId: string) {
  return queryOptions({
    queryKey: getProjectKey(projectId, 'board'),
    queryFn: ({ signal }) => fetchBoard(projectId, signal),
    // The default compares by index, which copies every card after a deleted one.
    structuralSharing: false,
  });
}

/** Patches the cached board with `change`, and refetches it if that leaves it incomplete. */
export function patchBoard(change: ProjectChange): void {
  const query = findBoardQuery(change.projectId);
  const board = getCachedBoard(change.projectId);
  if (!query || (board && change.revision <= board.revision)) return;

  const pendingChanges = pendingChangesByQuery.get(query) ?? [];
  pendingChangesByQuery.set(query, [...pendingChanges, change].slice(-MAX_PENDING_CHANGES));
  if (!board) {
    if (query.state.fetchStatus === 'fetching') void refreshQueries(query.queryKey);
    return;
  }

  const wasStale = query.state.isInvalidated;
  const patchedBoard = applyPendingChanges(query, board);
  queryClient.setQueryData(query.queryKey, patchedBoard);
  // `setQueryData` marks the query fresh, which one patch does not make it.
  if (wasStale) query.invalidate();
  if (patchedBoard.revision < change.revision) void refreshQueries(query.queryKey);
}
