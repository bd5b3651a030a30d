import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { applyProjectChange } from '../../api/changes';
import { api } from '../../api/client';
import { refreshQueries } from '../../api/queryClient';
import { getProjectKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { showSnackbar, triggerHaptic } from '../../ui';

export type Deliverable = Schemas['DeliverableDetail'];

export interface DeliverableProps {
  project: Schemas['ProjectDetail'];
  deliverable: Deliverable;
}

export function getDeliverablesQueryOptions(projectId: string) {
  return queryOptions({
    queryKey: getProjectKey(projectId, 'deliverables'),
    queryFn: ({ signal }) =>
      api.get('/projects/{project_id}/deliverables', { path: { project_id: projectId }, signal }),
  });
}

export function useDeliverables(projectId: string) {
  return useQuery({
    ...getDeliverablesQueryOptions(projectId),
    select: (list) => list.deliverables,
  });
}

/** Resolves once the list shows `change`, so that no old value shows after a save. */
export async function applyDeliverableChange(change: Schemas['ProjectChange']): Promise<void> {
  applyProjectChange(change);
  await refreshQueries(getProjectKey(change.projectId, 'deliverables'));
}

const STATUS_MESSAGES = { submit: 'Submitted for review', accept: 'Deliverable accepted' };

export function useStatusChange(deliverableId: string, action: 'submit' | 'accept') {
  return useMutation({
    mutationFn: () =>
      api.post(`/deliverables/{deliverable_id}/${action}`, {
        path: { deliverable_id: deliverableId },
      }),
    async onSuccess(change) {
      await applyDeliverableChange(change);
      triggerHaptic('submitAction');
      showSnackbar({ message: STATUS_MESSAGES[action], tone: 'success' });
    },
  });
}
