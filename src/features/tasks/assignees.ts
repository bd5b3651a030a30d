import type { Schemas } from '../../api/types';
import type { AvatarUser } from '../../ui';

/** Returns null for an unassigned task, and for a done task whose assignee has left. */
export function findAssignee(
  members: readonly Schemas['ProjectMember'][],
  assigneeId: string | null,
): AvatarUser | null {
  const member = members.find(({ userId }) => userId === assigneeId);
  return member ? { id: member.userId, displayName: member.displayName } : null;
}

/** Returns the first word that has a letter or a digit, so that a leading emoji is skipped. */
export function getFirstName({ displayName }: { displayName: string }): string {
  return displayName.split(' ').find((word) => /[\p{L}\p{N}]/u.test(word)) ?? displayName;
}
