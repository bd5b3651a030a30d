import { useMutation, useQuery } from '@tanstack/react-query';

import { api, buildUrl } from '../../api/client';
import { queryClient, refreshQueries } from '../../api/queryClient';
import { getProjectKey, getUserKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useServices } from '../../services/services';
import { showSnackbar, triggerHaptic } from '../../ui';
import { describeGitHubError } from './githubText';

export type ProjectGitHub = Schemas['ProjectGitHub'];

/** The props of every state of the GitHub screen. */
export interface GitHubViewProps {
  project: Schemas['ProjectDetail'];
  github: ProjectGitHub;
}

export function useProjectGitHub(projectId: string) {
  return useQuery({
    queryKey: getProjectKey(projectId, 'github'),
    queryFn: ({ signal }) =>
      api.get('/projects/{project_id}/github', { path: { project_id: projectId }, signal }),
    // The task counts and the user's own connection change without the topic being reported.
    staleTime: 0,
  });
}

export function useRepositoryPreview(projectId: string) {
  return useQuery({
    queryKey: getProjectKey(projectId, 'github', 'preview'),
    queryFn: ({ signal }) =>
      api.get('/projects/{project_id}/github/preview', { path: { project_id: projectId }, signal }),
    staleTime: 0,
  });
}

export async function refreshGitHub(projectId: string): Promise<void> {
  await Promise.all([
    refreshQueries(getProjectKey(projectId, 'github')),
    refreshQueries(getProjectKey(projectId, 'project')),
    refreshQueries(getUserKey('account')),
  ]);
}

export function showGitHubError(error: unknown): void {
  showSnackbar({ message: describeGitHubError(error), tone: 'error' });
}

/** The caller shows failures. One can also change the project's state, as a revocation does. */
export function useGitHubMutation<Variables = void>(
  projectId: string,
  sendRequest: (path: { project_id: string }, variables: Variables) => Promise<ProjectGitHub>,
  onSuccess?: () => void,
) {
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest({ project_id: projectId }, variables),
    onSuccess(github) {
      queryClient.setQueryData(getProjectKey(projectId, 'github'), github);
      onSuccess?.();
    },
    onSettled: () => void refreshGitHub(projectId),
    meta: { handlesErrors: true },
  });
}

export function useCreateRepository(projectId: string) {
  return useGitHubMutation(
    projectId,
    (path, body: Schemas['RepositoryCreation']) =>
      api.post('/projects/{project_id}/github/repository', { path, body }),
    () => {
      triggerHaptic('operationSucceeded');
      showSnackbar({ message: 'Repository created', tone: 'success' });
    },
  );
}

/** Authorizes in the browser unless the user is connected, and resumes an unlinked repository. */
export function useConnectGitHub({ project, github }: GitHubViewProps) {
  const { authorizer } = useServices();
  return useMutation({
    async mutationFn() {
      if (!github.login) {
        const grant = await authorizer.authorize(buildUrl('/github/authorize', {}));
        if (!grant) return;
        await api.post('/github/connection', { body: grant });
      }
      if (github.repository?.state === 'unlinked') {
        const path = { project_id: project.id };
        await api.post('/projects/{project_id}/github/relink', { path });
      }
    },
    onSettled: () => refreshGitHub(project.id),
    meta: { handlesErrors: true },
  });
}
