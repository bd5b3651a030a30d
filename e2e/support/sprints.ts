import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/api/types';
import type { TestUser } from './users';

/** Creates a sprint through the API and returns its id. */
export async function createSprint(
  user: TestUser,
  projectId: string,
  fields: Omit<Schemas['SprintCreation'], 'id'>,
): Promise<string> {
  const id = randomUUID();
  await user.api.POST('/projects/{project_id}/sprints', {
    params: { path: { project_id: projectId } },
    body: { id, ...fields },
  });
  return id;
}
