import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { applyProjectChange } from '../../api/changes';
import { api } from '../../api/client';
import { refreshQueries } from '../../api/queryClient';
import { getProjectKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';

function getDetailKey(projectId: string, taskId: string) {
  return getProjectKey(projectId, 'task', taskId, 'detail');
}

export function getTaskDetailQueryOptions(projectId: string, taskId: string) {
  return queryOptions({
    queryKey: getDetailKey(projectId, taskId),
    queryFn: ({ signal }) => api.get('/tasks/{task_id}', { path: { task_id: taskId }, signal }),
  });
}

export function useTaskDetail(projectId: string, taskId: string) {
  return useQuery(getTaskDetailQueryOptions(projectId, taskId));
}

/** Resolves once the task's detail shows `change`, so that no old value shows after a save. */
export async function applyTaskChange(
  change: Schemas['ProjectChange'],
  taskId: string,
): Promise<void> {
  applyProjectChange(change);
  await refreshQueries(getDetailKey(change.projectId, taskId));
}

export async function updateTask(taskId: string, body: Schemas['TaskUpdate']): Promise<void> {
  const change = await api.patch('/tasks/{task_id}', { path: { task_id: taskId }, body });
  await applyTaskChange(change, taskId);
}

export function useUpdateTask(taskId: string) {
  return useMutation({ mutationFn: (body: Schemas['TaskUpdate']) => updateTask(taskId, body) });
}
