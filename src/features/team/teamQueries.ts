import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { getProjectQueryOptions } from '../../api/queries';
import { queryClient, refreshQueries } from '../../api/queryClient';
import { getProjectPrefix, getUserKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { clearTeamDraft } from './teamDraftStore';

/** Shows a project that a mutation returned, and refreshes whatever is derived from it. */
export function applyProjectDetail(project: Schemas['ProjectDetail']): void {
  queryClient.setQueryData(getProjectQueryOptions(project.id).queryKey, (cached) =>
    cached && cached.revision > project.revision ? cached : project,
  );
  void refreshQueries(getProjectPrefix(project.id));
  refreshMembershipQueries();
}

/** Refreshes the lists that depend on which projects the user belongs to, and with whom. */
export function refreshMembershipQueries(): void {
  for (const topic of ['projects', 'work', 'friends'] as const) {
    void refreshQueries(getUserKey(topic));
  }
}

/** The role and skills that the user's teammates last had in any shared project. */
export function useKnownProfiles() {
  return useQuery({
    queryKey: getUserKey('friends', 'profiles'),
    queryFn: ({ signal }) => api.get('/member-profiles', { signal }),
  });
}

interface TeamSave {
  update: Schemas['TeamUpdate'];
  /** Part of the variables, so that it also runs after the snackbar's Retry. */
  onSaved(): void;
}

export function useSaveTeam(projectId: string) {
  return useMutation({
    mutationFn: ({ update }: TeamSave) =>
      api.patch('/projects/{project_id}/members', {
        path: { project_id: projectId },
        body: update,
      }),
    onSuccess(project, { onSaved }) {
      applyProjectDetail(project);
      clearTeamDraft(projectId);
      onSaved();
    },
    // A refusal can mean that a friendship ended, which takes that friend off the screen.
    onError: refreshMembershipQueries,
  });
}
