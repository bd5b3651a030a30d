import { randomUUID } from 'node:crypto';

import type { TestUser } from './users';

/** Posts a comment that starts with a mention of each of `mentionedUsers`. */
export async function createComment(
  author: TestUser,
  taskId: string,
  text: string,
  mentionedUsers: TestUser[] = [],
): Promise<void> {
  await author.api.POST('/tasks/{task_id}/comments', {
    params: { path: { task_id: taskId } },
    body: {
      id: randomUUID(),
      body: '\uFFFC '.repeat(mentionedUsers.length) + text,
      mentions: mentionedUsers.map(({ id }) => id),
    },
  });
}
