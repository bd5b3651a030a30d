import { randomUUID } from 'node:crypto';

import { buildProject } from '../../dev/fakeServer/fixtures';
import type { Schemas } from '../../src/api/types';
import type { TestUser } from './users';

/** Creates a project without tasks through the API and returns its id. */
export async function createProject(
  owner: TestUser,
  summary: Partial<Schemas['ProjectSummary']> = {},
): Promise<string> {
  const id = randomUUID();
  await owner.api.POST('/projects', {
    body: { id, summary: { ...buildProject().summary, ...summary } },
  });
  return id;
}
