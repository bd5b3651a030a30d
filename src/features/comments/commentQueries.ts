import { useInfiniteQuery } from '@tanstack/react-query';

import { applyProjectChange } from '../../api/changes';
import { api } from '../../api/client';
import { refreshQueries } from '../../api/queryClient';
import { getProjectKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import type { Draft } from '../messages/draftStore';
import { encodeMentions } from '../messages/mentionText';
import { CURSOR_OPTIONS, flattenPages } from '../messages/messagePages';

export type Comment = Schemas['CommentDetail'];

function getCommentsKey(projectId: string, taskId: string) {
  return getProjectKey(projectId, 'task', taskId, 'comments');
}

/** The loaded comments, newest first. */
export function useComments(projectId: string, taskId: string) {
  return useInfiniteQuery({
    queryKey: getCommentsKey(projectId, taskId),
    queryFn: ({ pageParam, signal }) =>
      api.get('/tasks/{task_id}/comments', {
        path: { task_id: taskId },
        query: { cursor: pageParam },
        signal,
      }),
    ...CURSOR_OPTIONS,
    select: flattenPages,
  });
}

/** Resolves once the list shows `change`, so that the text is never missing from the screen. */
async function applyCommentChange(change: Schemas['ProjectChange'], taskId: string) {
  applyProjectChange(change);
  await refreshQueries(getCommentsKey(change.projectId, taskId));
}

export async function postComment(taskId: string, draft: Draft): Promise<void> {
  const body = { id: draft.id, ...encodeMentions(draft) };
  const change = await api.post('/tasks/{task_id}/comments', { path: { task_id: taskId }, body });
  await applyCommentChange(change, taskId);
}

export async function editComment(taskId: string, commentId: string, draft: Draft): Promise<void> {
  const path = { comment_id: commentId };
  const change = await api.put('/comments/{comment_id}', { path, body: encodeMentions(draft) });
  await applyCommentChange(change, taskId);
}

export async function deleteComment(taskId: string, commentId: string): Promise<void> {
  const change = await api.delete('/comments/{comment_id}', { path: { comment_id: commentId } });
  await applyCommentChange(change, taskId);
}
