import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getCachedBoard } from '../../api/boardCache';
import { api } from '../../api/client';
import { getUserKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useToday } from '../../lib/useToday';
import { useUserId } from '../auth/sessionStore';
import { type QueuedMove, useMoveQueue } from '../moves/moveQueue';
import { indexTasks } from '../tasks/taskRules';
import { groupWorkTasks, overlayWorkMoves, type WorkGroup } from './workGroups';

type WorkTask = Schemas['WorkTask'];

export interface GroupedWork {
  groups: Record<WorkGroup, WorkTask[]>;
  projectNames: ReadonlyMap<string, string>;
}

export const myWorkQueryOptions = queryOptions({
  queryKey: getUserKey('work'),
  queryFn: ({ signal }) => api.get('/my-work', { signal }),
});

/** Adds the user's moved tasks that the server's list lacks, because it has them as done. */
function addReopenedTasks(tasks: WorkTask[], moves: QueuedMove[], userId: string): WorkTask[] {
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  for (const { projectId, taskId } of moves) {
    const card = indexTasks(getCachedBoard(projectId)?.tasks ?? []).get(taskId);
    if (card?.assigneeId !== userId || tasksById.has(taskId)) continue;
    tasksById.set(taskId, { ...card, projectId, blockers: [] });
  }
  return [...tasksById.values()];
}

/** The user's open tasks with the queued moves applied. It is a valid `query` for `QueryContent`. */
export function useMyWork() {
  const { data: work, error, refetch } = useQuery(myWorkQueryOptions);
  const moves = useMoveQueue((queue) => queue.moves);
  const userId = useUserId();
  const today = useToday();
  const data = useMemo((): GroupedWork | undefined => {
    if (!work) return undefined;
    const tasks = overlayWorkMoves(addReopenedTasks(work.tasks, moves, userId), moves);
    return {
      groups: groupWorkTasks(tasks, userId, today),
      projectNames: new Map(work.projects.map(({ id, name }) => [id, name])),
    };
  }, [moves, today, userId, work]);
  return { data, error, refetch };
}
