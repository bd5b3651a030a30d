import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/api/types';
import type { TestUser } from './users';

/** Creates a task through the API and returns its id. */
export async function createTask(
  user: TestUser,
  projectId: string,
  fields: Omit<Schemas['TaskCreation'], 'id'>,
): Promise<string> {
  const id = randomUUID();
  await user.api.POST('/projects/{project_id}/tasks', {
    params: { path: { project_id: projectId } },
    body: { id, ...fields },
  });
  return id;
}
