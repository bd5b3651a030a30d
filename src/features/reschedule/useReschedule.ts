import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '../../api/apiError';
import { applyProjectChange } from '../../api/changes';
import { api } from '../../api/client';
import { createId } from '../../api/ids';
import { refreshQueries } from '../../api/queryClient';
import { getProjectKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { showSnackbar, triggerHaptic } from '../../ui';
import { goBack } from '../shell/navigation';
import { describeSkippedTasks } from './rescheduleText';

export function useReschedulePreview(projectId: string, rebalance: boolean) {
  return useQuery({
    // The forecast topic is stale after every change to the project, and so is the preview.
    queryKey: getProjectKey(projectId, 'forecast', 'reschedule', rebalance),
    queryFn: ({ signal }) =>
      api.get('/projects/{project_id}/reschedule-preview', {
        path: { project_id: projectId },
        query: { rebalance },
        signal,
      }),
    placeholderData: keepPreviousData,
    meta: { persist: false },
    gcTime: 0,
  });
}

export function useRescheduleActions(projectId: string) {
  function refreshOutdatedPreview(error: unknown) {
    if (!hasErrorCode(error, 'reschedule_outdated')) return;
    void refreshQueries(getProjectKey(projectId, 'forecast'));
  }

  const undo = useMutation({
    mutationFn: (rescheduleId: string) =>
      api.post('/projects/{project_id}/reschedules/{reschedule_id}/undo', {
        path: { project_id: projectId, reschedule_id: rescheduleId },
      }),
    onSuccess({ change, skippedCount }) {
      applyProjectChange(change);
      showSnackbar({ message: 'Reschedule undone', detail: describeSkippedTasks(skippedCount) });
    },
    onError: refreshOutdatedPreview,
  });

  const apply = useMutation({
    mutationFn: ({ body }: { body: Required<Schemas['RescheduleCreation']>; taskCount: number }) =>
      api.post('/projects/{project_id}/reschedules', { path: { project_id: projectId }, body }),
    onSuccess(change, { body, taskCount }) {
      applyProjectChange(change);
      triggerHaptic('operationSucceeded');
      goBack();
      showSnackbar({
        message: `${formatCount(taskCount, 'task')} rescheduled`,
        tone: 'success',
        action: { label: 'Undo', onPress: () => undo.mutate(body.id) },
      });
    },
    onError: refreshOutdatedPreview,
  });

  function applyReschedule({ version, changes }: Schemas['ReschedulePreview'], rebalance: boolean) {
    apply.mutate({ body: { id: createId(), version, rebalance }, taskCount: changes.length });
  }

  return {
    applyReschedule,
    isApplying: apply.isPending,
    undoReschedule: undo.mutate,
    isUndoing: undo.isPending,
  };
}
