import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { api } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { getProjectKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { showSnackbar, triggerHaptic } from '../../ui';
import { applyProjectDetail } from '../team/teamQueries';

function getInviteQueryOptions(projectId: string) {
  return queryOptions({
    queryKey: getProjectKey(projectId, 'project', 'invite'),
    queryFn: ({ signal }) =>
      api.get('/projects/{project_id}/invite', { path: { project_id: projectId }, signal }),
    // A cached link could have expired.
    meta: { persist: false },
    gcTime: 0,
  });
}

export function useInvite(projectId: string) {
  return useQuery(getInviteQueryOptions(projectId));
}

/** `renew` creates the link, or extends the current one. */
export function useInviteMutation(projectId: string) {
  const options = { path: { project_id: projectId } };
  return useMutation({
    mutationFn: (action: 'renew' | 'revoke') =>
      action === 'renew'
        ? api.put('/projects/{project_id}/invite', options)
        : api.delete('/projects/{project_id}/invite', options),
    meta: { handlesErrors: true },
    onSuccess: (invite) =>
      queryClient.setQueryData(getInviteQueryOptions(projectId).queryKey, invite),
  });
}

export function useInvitePreview(code: string) {
  return useQuery({
    queryKey: ['invitePreview', code],
    queryFn: ({ signal }) => api.post('/invites/preview', { body: { code }, signal }),
    meta: { persist: false },
    gcTime: 0,
  });
}

/** Opens a project with only Projects beneath it. */
export function openJoinedProject(projectId: string): void {
  router.dismissTo('/');
  router.push(`/projects/${projectId}`);
}

/** Joins a project and opens it. `onJoined` runs before the navigation. */
export function useAcceptInvite(onJoined?: () => void) {
  return useMutation({
    mutationFn: (body: Schemas['InviteCode']) => api.post('/invites/accept', { body }),
    meta: { handlesErrors: true },
    onSuccess(project) {
      applyProjectDetail(project);
      onJoined?.();
      triggerHaptic('operationSucceeded');
      showSnackbar({ message: `You’re on “${project.name}”`, tone: 'success' });
      openJoinedProject(project.id);
    },
  });
}
