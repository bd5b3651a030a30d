import { randomUUID } from 'node:crypto';

import type { components } from '../../src/api/generated/schema';
import { type ApiClient, createApiClient } from './api';
import { readMailedCode } from './mail';

const PASSWORD = 'planloom-dev';

type SeededUserName = 'maya' | 'daniel' | 'priya' | 'tom' | 'sofia';

export interface TestUser {
  id: string;
  email: string;
  displayName: string;
  password: string;
  token: string;
  api: ApiClient;
}

function toTestUser({ token, user }: components['schemas']['SignInResponse']): TestUser {
  const { id, email, displayName } = user;
  return { id, email: email!, displayName, password: PASSWORD, token, api: createApiClient(token) };
}

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs up a new free account through the API. */
export async function createUser({
  displayName = 'Alex Morgan',
  email = createUniqueEmail(),
  isVerified = true,
} = {}): Promise<TestUser> {
  const { data } = await createApiClient().POST('/auth/signup', {
    body: { email, displayName, password: PASSWORD },
  });
  const user = toTestUser(data!);
  if (isVerified) {
    await user.api.POST('/auth/verify-email', { body: { code: await readMailedCode(email) } });
  }
  return user;
}

/** Starts a session for a member of the sample project, whose data all tests of a run share. */
export async function signInSeededUser(name: SeededUserName): Promise<TestUser> {
  const { data } = await createApiClient().POST('/auth/login', {
    body: { email: `${name}@example.com`, password: PASSWORD },
  });
  return toTestUser(data!);
}
