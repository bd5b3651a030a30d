import { useInfiniteQuery } from '@tanstack/react-query';

import { applyProjectChange } from '../../api/changes';
import { api } from '../../api/client';
import { refreshQueries } from '../../api/queryClient';
import { getProjectKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import type { Draft } from '../messages/draftStore';
import { CURSOR_OPTIONS, flattenPages } from '../messages/messagePages';

export type Announcement = Schemas['AnnouncementDetail'];

/** The loaded announcements, newest first. */
export function useAnnouncements(projectId: string) {
  return useInfiniteQuery({
    queryKey: getProjectKey(projectId, 'announcements'),
    queryFn: ({ pageParam, signal }) =>
      api.get('/projects/{project_id}/announcements', {
        path: { project_id: projectId },
        query: { cursor: pageParam },
        signal,
      }),
    ...CURSOR_OPTIONS,
    select: flattenPages,
  });
}

/** Resolves once the list shows `change`. */
async function applyAnnouncementChange(change: Schemas['ProjectChange']) {
  applyProjectChange(change);
  await refreshQueries(getProjectKey(change.projectId, 'announcements'));
}

export async function postAnnouncement(projectId: string, { id, text }: Draft): Promise<void> {
  const request = { path: { project_id: projectId }, body: { id, body: text } };
  await applyAnnouncementChange(await api.post('/projects/{project_id}/announcements', request));
}

export async function deleteAnnouncement(projectId: string, announcementId: string): Promise<void> {
  const change = await api.delete('/projects/{project_id}/announcements/{announcement_id}', {
    path: { project_id: projectId, announcement_id: announcementId },
  });
  await applyAnnouncementChange(change);
}
