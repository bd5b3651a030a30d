import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api } from '../../api/client';
import { useIsOnline } from '../../api/connectivity';
import { createId } from '../../api/ids';
import { queryClient } from '../../api/queryClient';
import { goBack } from '../shell/navigation';
import { getPlanQueryOptions, storePlanState } from './planQueries';
import { needsGeneration } from './planRules';

async function startGeneration(projectId: string, id: string): Promise<void> {
  const path = { project_id: projectId };
  const state = await api.post('/projects/{project_id}/generate-tasks', { path, body: { id } });
  await storePlanState(projectId, state);
}

/** Once per mount, starts a generation unless the server has a preview to resume. */
export function useGeneration(projectId: string) {
  const isOnline = useIsOnline();
  const opening = useMutation({
    async mutationFn() {
      const state = await queryClient.fetchQuery(getPlanQueryOptions(projectId));
      if (needsGeneration(state)) await startGeneration(projectId, createId());
    },
    meta: { handlesErrors: true },
  });
  const regeneration = useMutation({
    mutationFn: (id: string) => startGeneration(projectId, id),
  });
  const cancellation = useMutation({
    mutationFn: () =>
      api.delete('/projects/{project_id}/plan', { path: { project_id: projectId } }),
    onSuccess: goBack,
  });

  const { isIdle, mutate: openPlan } = opening;
  useEffect(() => {
    if (isOnline && isIdle) openPlan();
  }, [isOnline, isIdle, openPlan]);

  return {
    isOpening: isIdle || opening.isPending,
    isRegenerating: regeneration.isPending,
    isCanceling: cancellation.isPending || cancellation.isSuccess,
    /** Why the latest request to generate was refused or lost. */
    error: regeneration.isIdle ? opening.error : regeneration.error,
    regeneratePlan: () => regeneration.mutate(createId()),
    cancelGeneration: () => cancellation.mutate(),
  };
}
