import type { Page } from '@playwright/test';
import { createHash, randomBytes } from 'node:crypto';

import type { Schemas } from '../../src/api/types';
import { getApiUrl } from './api';
import { createProject } from './projects';
import type { TestUser } from './users';

export function getFakeGitHubUrl(path: string): string {
  return `${getApiUrl()}/dev/github${path}`;
}

function createLogin(): string {
  return `maya-${randomBytes(3).toString('hex')}`;
}

/** Taps "Connect GitHub", authorizes a new account on the fake's page, and returns its login. */
export async function connectGitHub(page: Page, login = createLogin()): Promise<string> {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Connect GitHub' }).tap();
  const githubPage = await popup;
  await githubPage.getByLabel('Username').fill(login);
  await githubPage.getByRole('button', { name: 'Authorize Planloom' }).tap();
  return login;
}

async function readRedirect(url: URL, form?: Record<string, string>): Promise<URL> {
  const request = form && { method: 'POST', body: new URLSearchParams(form) };
  const response = await fetch(url, { ...request, redirect: 'manual' });
  return new URL(response.headers.get('Location') ?? '', url);
}

/** Connects `owner` and creates a project with a repository, all through the API. */
export async function createLinkedProject(
  owner: TestUser,
  summary?: Partial<Schemas['ProjectSummary']>,
) {
  const login = createLogin();
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    redirect_uri: 'planloom://oauth',
    state: 'state',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const consentUrl = await readRedirect(new URL(`${getApiUrl()}/github/authorize?${query}`));
  const appUrl = await readRedirect(await readRedirect(consentUrl, { login }));
  const code = appUrl.searchParams.get('code') ?? '';
  await owner.api.POST('/github/connection', { body: { code, codeVerifier } });

  const projectId = await createProject(owner, summary);
  const params = { path: { project_id: projectId } };
  const preview = await owner.api.GET('/projects/{project_id}/github/preview', { params });
  const body = { name: 'bike-share', isPrivate: true, previewDigest: preview.data!.digest };
  await owner.api.POST('/projects/{project_id}/github/repository', { params, body });
  return { projectId, login, repositoryUrl: getFakeGitHubUrl(`/${login}/bike-share`) };
}
