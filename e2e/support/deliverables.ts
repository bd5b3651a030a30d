import { randomUUID } from 'node:crypto';

import type { TestUser } from './users';

/** Creates a deliverable through the API and returns its id. */
export async function createDeliverable(
  owner: TestUser,
  projectId: string,
  name: string,
): Promise<string> {
  const id = randomUUID();
  await owner.api.POST('/projects/{project_id}/deliverables', {
    params: { path: { project_id: projectId } },
    body: { id, name },
  });
  return id;
}
