import { queryOptions, useQuery } from '@tanstack/react-query';

import { getBoardQueryOptions } from './boardCache';
import { api } from './client';
import { getProjectKey, getUserKey } from './queryKeys';

export const accountQueryOptions = queryOptions({
  queryKey: getUserKey('account'),
  queryFn: ({ signal }) => api.get('/account', { signal }),
});

export const integrationsQueryOptions = queryOptions({
  queryKey: ['integrations'],
  queryFn: ({ signal }) => api.get('/integrations', { signal }),
});

export function getProjectQueryOptions(projectId: string) {
  return queryOptions({
    queryKey: getProjectKey(projectId, 'project'),
    queryFn: ({ signal }) =>
      api.get('/projects/{project_id}', { path: { project_id: projectId }, signal }),
  });
}

export function useAccount() {
  return useQuery(accountQueryOptions);
}

/** Which optional integrations the server is configured for. It needs no session. */
export function useIntegrations() {
  return useQuery(integrationsQueryOptions);
}

export function useProject(projectId: string) {
  return useQuery(getProjectQueryOptions(projectId));
}

/** Every task card of a project, in no particular order. An unchanged card keeps its identity. */
export function useBoard(projectId: string) {
  return useQuery(getBoardQueryOptions(projectId));
}
