import type { TestUser } from './users';

/** Makes two users friends. `requester` needs a verified email. */
export async function createFriendship(requester: TestUser, addressee: TestUser): Promise<void> {
  await requester.api.POST('/friend-requests', { body: { userId: addressee.id } });
  await addressee.api.POST('/friend-requests/{user_id}/accept', {
    params: { path: { user_id: requester.id } },
  });
}

/** Makes each of `members` a friend of `owner` and adds them to the project. */
export async function addMembers(
  owner: TestUser,
  projectId: string,
  members: (TestUser & { jobTitle?: string; skills?: string })[],
): Promise<void> {
  await Promise.all(members.map((member) => createFriendship(owner, member)));
  await owner.api.PATCH('/projects/{project_id}/members', {
    params: { path: { project_id: projectId } },
    body: { added: members.map(({ id, jobTitle, skills }) => ({ userId: id, jobTitle, skills })) },
  });
}
