import {
  connectGitHub,
  createDeliverable,
  createLinkedProject,
  createProject,
  createTask,
  createUser,
  expect,
  getFakeGitHubUrl,
  test,
} from './support';

test('acceptance 12: the repository is created with its files, and repoUrl is saved', async ({
  page,
  openApp,
}) => {
  const owner = await createUser();
  const projectId = await createProject(owner, { scope: 'An app to rent bikes by the river.' });
  await createDeliverable(owner, projectId, 'Rider app');
  await openApp(owner, `/projects/${projectId}?tab=settings`);
  await page.getByRole('button', { name: /^GitHub/ }).tap();
  const login = await connectGitHub(page);
  await expect(page.getByLabel('Folder, apps/rider-app')).toBeVisible();

  await page.getByRole('button', { name: 'Create repository' }).tap();

  await expect(page.getByRole('button', { name: 'Open on GitHub' })).toBeVisible();
  const params = { path: { project_id: projectId } };
  const { data: project } = await owner.api.GET('/projects/{project_id}', { params });
  expect(project?.repoUrl).toContain(`/${login}/riverside-bike-share`);
  const response = await fetch(getFakeGitHubUrl(`/${login}/riverside-bike-share`), {
    headers: { Accept: 'application/json' },
  });
  expect(await response.json()).toEqual({
    '.gitignore': expect.stringContaining('node_modules/'),
    'README.md': expect.stringContaining('An app to rent bikes by the river.'),
    'apps/rider-app/README.md': '# Rider app\n',
    'docs/summary.md': expect.stringContaining('- Rider app'),
  });
});

test('a task follows its issue, and the issue follows the task', async ({ page, openApp }) => {
  const owner = await createUser();
  const { projectId, repositoryUrl } = await createLinkedProject(owner);
  const taskId = await createTask(owner, projectId, { title: 'Build the dock API' });
  const issueUrl = `${repositoryUrl}/issues/1`;
  await openApp(owner, `/projects/${projectId}/tasks/${taskId}`);
  await page.getByRole('button', { name: 'GitHub issue, None' }).tap();
  await page.getByRole('button', { name: 'Create an issue' }).tap();
  await expect(page.getByRole('button', { name: 'GitHub issue, #1' })).toBeVisible();

  await fetch(issueUrl, { method: 'POST', body: new URLSearchParams({ state: 'closed' }) });
  await page.getByRole('button', { name: 'Reopen' }).tap();

  await expect.poll(async () => (await fetch(issueUrl)).text()).toContain('· open');
});
