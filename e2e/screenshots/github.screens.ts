import type { Page } from '@playwright/test';

import {
  addMembers,
  captureQueryStates,
  connectGitHub,
  createDeliverable,
  createLinkedProject,
  createProject,
  createTask,
  createUser,
  expect,
  getApiUrl,
  screenshotTest as test,
  signInSeededUser,
} from '../support';

const DELIVERABLES = [
  'Rider research report',
  'Rider app for iOS and Android',
  'Dock and payments API',
  'Operator dashboard',
];

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().tap();
}

test('from connecting to disconnecting', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const { login } = await createLinkedProject(await createUser());
  const projectId = await createProject(owner);
  for (const name of DELIVERABLES) await createDeliverable(owner, projectId, name);
  const params = { path: { project_id: projectId } };
  const { data } = await owner.api.GET('/projects/{project_id}/deliverables', { params });
  for (const { id, name } of [...data!.deliverables, ...data!.deliverables.slice(1)]) {
    await createTask(owner, projectId, { title: `Work on ${name}`, deliverableIds: [id] });
  }
  await openApp(owner, `/projects/${projectId}/github`);
  await expect(page.getByText('Keep the code next to the plan')).toBeVisible();
  await captureScreen('not-connected');

  await connectGitHub(page, login);
  await expect(page.getByText('Repository name')).toBeVisible();
  await captureScreen('setup');
  await tapButton(page, 'Link an existing repository');
  await captureScreen('link-repository');
  await tapButton(page, 'Close');

  await page.getByLabel('Repository name').fill('bike share');
  await page.getByText('Public', { exact: true }).tap();
  await tapButton(page, 'Create repository');
  await expect(page.getByText('This name is taken. Choose another.')).toBeVisible();
  await captureScreen('name-taken');

  await page.getByLabel('Repository name').fill('riverside-bike-share');
  await tapButton(page, 'Create repository');
  await expect(page.getByText('Repository created')).toBeVisible();
  await captureScreen('created');
  await tapButton(page, 'Create 7 issues');
  await captureScreen('confirm-issues');
  await tapButton(page, 'Create issues');
  await expect(page.getByText(/Creating issues… [2-6]/)).toBeVisible();
  await captureScreen('creating-issues');

  await page.getByText('Disconnect', { exact: true }).tap();
  await captureScreen('confirm-disconnect');
  await tapButton(page, 'Disconnect');
  await expect(page.getByText('GitHub was disconnected')).toBeVisible();
  await captureScreen('disconnected');

  await connectGitHub(page, login);
  await expect(page.getByRole('button', { name: 'Open on GitHub' })).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Reconnect to use GitHub.')).toBeVisible();
  await captureScreen('offline');
});

test('a task and its pull request', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const { projectId, repositoryUrl } = await createLinkedProject(owner);
  const taskId = await createTask(owner, projectId, { title: 'Build the dock API' });
  await openApp(owner, `/projects/${projectId}/tasks/${taskId}`);
  await tapButton(page, 'GitHub issue, None');
  await captureScreen('issue-sheet');
  await tapButton(page, 'Create an issue');
  await expect(page.getByRole('button', { name: 'GitHub issue, #1' })).toBeVisible();
  const body = new URLSearchParams({ pull_request: '' });
  await fetch(`${repositoryUrl}/issues/1`, { method: 'POST', body });
  await expect(page.getByRole('button', { name: 'Mark as done' })).toBeVisible();
  await captureScreen('task');
  await page.goto(`/projects/${projectId}?tab=activity`);
  await expect(page.getByText('GitHub').first()).toBeVisible();
  await captureScreen('activity');
});

test('a member’s task without an issue', async ({ page, openApp, captureScreen }) => {
  const [owner, member] = await Promise.all([createUser(), createUser()]);
  const { projectId } = await createLinkedProject(owner);
  await addMembers(owner, projectId, [member]);
  const task = { title: 'Build the dock API', assigneeId: member.id };
  const taskId = await createTask(owner, projectId, task);
  await openApp(member, `/projects/${projectId}/tasks/${taskId}`);
  await tapButton(page, 'GitHub issue, None');
  await expect(page.getByRole('button', { name: 'Create an issue' })).toBeVisible();
  await captureScreen('member-issue-sheet');
});

test('the sample project, for a member', async ({ page, openApp, captureScreen }) => {
  const member = await signInSeededUser('tom');
  const { data } = await member.api.GET('/projects');
  const project = data!.projects.find(({ name }) => name === 'Riverside Bike Share')!;
  await openApp(member, `/projects/${project.id}?tab=kanban`);
  await expect(page.getByText('Build QR unlock').first()).toBeVisible();
  await captureScreen('board');
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await captureScreen('settings');
  await page.getByRole('button', { name: /^GitHub/ }).tap();
  await expect(page.getByText('Syncing')).toBeVisible();
  await captureScreen('member');
});

test('an interrupted creation', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const { projectId } = await createLinkedProject(owner);
  const params = { path: { project_id: projectId } };
  const { data: github } = await owner.api.GET('/projects/{project_id}/github', { params });
  await page.route(`${getApiUrl()}/projects/${projectId}/github`, (route) =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { ...github, repository: { ...github?.repository, state: 'incomplete' } },
    }),
  );
  await openApp(owner, `/projects/${projectId}/github`);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('incomplete');

  await page.goto('/account');
  await tapButton(page, 'GitHub, Connected');
  await captureScreen('account');
  await tapButton(page, 'Disconnect');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'GitHub, Connected' })).toBeHidden();
});

test('without data, and on a server without GitHub', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const path = `/projects/${await createProject(owner)}/github`;
  const openScreen = () => openApp(owner, path);
  await page.route('**/integrations', (route) =>
    route.fulfill({ json: { appleSignIn: false, billingStores: [], github: false } }),
  );
  await captureQueryStates({ page, captureScreen, name: 'setup', apiPath: path, openScreen });

  await expect(page.getByText('GitHub isn’t set up on this server')).toBeVisible();
  await captureScreen('not-configured');
});
