import { queryOptions, useIsMutating, useMutation } from '@tanstack/react-query';

import { hasErrorCode } from '../../api/apiError';
import { api } from '../../api/client';
import { queryClient, refreshQueries } from '../../api/queryClient';
import { getProjectKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';

type PlanState = Schemas['PlanState'];

// The socket reports the end of a generation; polling covers a socket that cannot connect.
const POLL_INTERVAL_MS = 2000;

export function getPlanQueryOptions(projectId: string) {
  return queryOptions({
    queryKey: getProjectKey(projectId, 'plan'),
    queryFn: ({ signal }) =>
      api.get('/projects/{project_id}/plan', { path: { project_id: projectId }, signal }),
    // The server dates a preview against the team and the tasks as they are at each request.
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.status === 'generating' && POLL_INTERVAL_MS,
  });
}

export async function storePlanState(projectId: string, state: PlanState): Promise<void> {
  const { queryKey } = getPlanQueryOptions(projectId);
  // A response in flight may predate `state`.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, state);
}

/** Refetches the preview when `error` shows that the cached one is out of date. */
export function refreshOutdatedPlan(projectId: string, error: unknown): void {
  if (
    hasErrorCode(error, 'plan_changed', 'not_found', 'dependency_not_found', 'dependency_cycle')
  ) {
    void refreshQueries(getProjectKey(projectId, 'plan'));
  }
}

/** An edit of the preview. Edits are sent one at a time, so the last response is the newest. */
export function usePlanEdit<Variables>(
  projectId: string,
  sendEdit: (variables: Variables) => Promise<PlanState>,
  options: { handlesErrors?: boolean; onSuccess?: (variables: Variables) => void } = {},
) {
  return useMutation({
    mutationKey: getProjectKey(projectId, 'plan'),
    scope: { id: `plan/${projectId}` },
    meta: { handlesErrors: options.handlesErrors },
    mutationFn: sendEdit,
    async onSuccess(state, variables) {
      await storePlanState(projectId, state);
      options.onSuccess?.(variables);
    },
    onError: (error) => refreshOutdatedPlan(projectId, error),
  });
}

export function useIsEditingPlan(projectId: string): boolean {
  return useIsMutating({ mutationKey: getProjectKey(projectId, 'plan') }) > 0;
}

export function updatePlanTask(projectId: string, taskId: string, body: Schemas['PlanTaskUpdate']) {
  return api.patch('/projects/{project_id}/plan/tasks/{task_id}', {
    path: { project_id: projectId, task_id: taskId },
    body,
  });
}
