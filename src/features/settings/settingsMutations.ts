import { type MutationMeta, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { hasErrorCode } from '../../api/apiError';
import { removeProjectCache } from '../../api/changes';
import { api } from '../../api/client';
import { refreshQueries } from '../../api/queryClient';
import { getProjectPrefix } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { showSnackbar } from '../../ui';
import { useUserId } from '../auth/sessionStore';
import { clearTeamDraft } from '../team/teamDraftStore';
import { applyProjectDetail, refreshMembershipQueries } from '../team/teamQueries';

export function useUpdateProject(projectId: string, meta?: MutationMeta) {
  return useMutation({
    mutationFn: (body: Schemas['ProjectUpdate']) =>
      api.patch('/projects/{project_id}', { path: { project_id: projectId }, body }),
    meta,
    onSuccess: applyProjectDetail,
  });
}

export function useSetArchived(projectId: string) {
  return useMutation({
    mutationFn: (archived: boolean) =>
      api.put('/projects/{project_id}/archived', {
        path: { project_id: projectId },
        body: { archived },
      }),
    onSuccess: applyProjectDetail,
  });
}

export function useTransferOwnership(projectId: string) {
  return useMutation({
    mutationFn: ({ userId }: Schemas['ProjectMember']) =>
      api.put('/projects/{project_id}/owner', {
        path: { project_id: projectId },
        body: { userId },
      }),
    onSuccess(project, member) {
      applyProjectDetail(project);
      clearTeamDraft(projectId);
      showSnackbar({ message: `${member.displayName} is now the owner` });
    },
  });
}

function deleteMember(projectId: string, userId: string) {
  return api.delete('/projects/{project_id}/members/{user_id}', {
    path: { project_id: projectId, user_id: userId },
  });
}

export function useRemoveMember(projectId: string) {
  return useMutation({
    mutationFn: (member: Schemas['ProjectMember']) => deleteMember(projectId, member.userId),
    async onSuccess(_response, member) {
      refreshMembershipQueries();
      await refreshQueries(getProjectPrefix(projectId));
      showSnackbar({ message: `${member.displayName} was removed` });
    },
  });
}

/** Sends a request that ends the user's access to the project, then returns to Projects. */
function useEndAccess(projectId: string, sendRequest: () => Promise<unknown>, message: string) {
  return useMutation({
    mutationFn: () =>
      sendRequest().catch((error: unknown) => {
        // An earlier attempt succeeded, although its response was lost.
        if (!hasErrorCode(error, 'not_found')) throw error;
      }),
    meta: { handlesErrors: true },
    onSuccess() {
      router.dismissTo('/');
      removeProjectCache(projectId);
      clearTeamDraft(projectId);
      refreshMembershipQueries();
      showSnackbar({ message });
    },
  });
}

export function useLeaveProject(projectId: string) {
  const userId = useUserId();
  return useEndAccess(projectId, () => deleteMember(projectId, userId), 'You left the project');
}

export function useDeleteProject(projectId: string) {
  const deleteProject = () =>
    api.delete('/projects/{project_id}', { path: { project_id: projectId } });
  return useEndAccess(projectId, deleteProject, 'Project deleted');
}
