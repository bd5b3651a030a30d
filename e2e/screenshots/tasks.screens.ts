import type { Page } from '@playwright/test';

import {
  addMembers,
  captureQueryStates,
  createProject,
  createTask,
  createUser,
  expect,
  getApiUrl,
  screenshotTest as test,
  signInSeededUser,
  type TestUser,
} from '../support';

async function findSampleTaskPath(user: TestUser, title: string): Promise<string> {
  const { data: list } = await user.api.GET('/projects');
  const project = list!.projects.find(({ name }) => name === 'Riverside Bike Share')!;
  const { data: board } = await user.api.GET('/projects/{project_id}/board', {
    params: { path: { project_id: project.id } },
  });
  return `/projects/${project.id}/tasks/${board!.tasks.find((task) => task.title === title)!.id}`;
}

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).tap();
}

test('a task in progress', async ({ page, openApp, captureScreen }) => {
  const daniel = await signInSeededUser('daniel');
  await openApp(daniel, await findSampleTaskPath(daniel, 'Build the dock API'));
  await expect(page.getByText('3 of 5')).toBeVisible();
  await captureScreen('detail');

  await tapButton(page, /^Assignee/);
  await captureScreen('assignee');
  await tapButton(page, 'Close');

  await tapButton(page, 'Task actions');
  await tapButton(page, 'Edit task');
  await captureScreen('edit');
  await page.getByRole('dialog', { name: 'Edit task' }).getByLabel('Close').tap();

  await page.getByRole('heading', { name: 'Outputs' }).scrollIntoViewIfNeeded();
  await captureScreen('detail-scrolled');

  await tapButton(page, 'Edit what blocks this task');
  await page.getByRole('checkbox', { name: 'Build QR unlock' }).tap();
  await captureScreen('dependency-loop');
});

test('a locked task of a teammate', async ({ page, openApp, captureScreen }) => {
  const priya = await signInSeededUser('priya');
  await openApp(priya, await findSampleTaskPath(priya, 'Build QR unlock'));
  await expect(page.getByText('Technical steps')).toBeVisible();
  await captureScreen('locked-read-only');

  await page.context().setOffline(true);
  await tapButton(page, /^Build the dock API/);
  await expect(page.getByText(/steps and risks will load/)).toBeVisible();
  await captureScreen('offline-card-only');
});

test('a task whose dependency was reopened', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser({ displayName: 'Alexandria Montgomery-Featherstonehaugh' });
  const text = 'Weak mobile signal under the bridges may delay unlocks';
  const projectId = await createProject(owner, {
    risks: [{ text, page: 9, quote: text, contextBefore: null, contextAfter: null }],
  });
  const dependencyId = await createTask(owner, projectId, { title: 'Set up CI and staging' });
  const taskId = await createTask(owner, projectId, {
    title: 'Agree the accessibility requirements for all twelve stations with the city council',
    assigneeId: owner.id,
    risks: [text],
    startDate: '2025-12-22',
    dueDate: '2026-01-09',
  });
  const params = { path: { task_id: taskId } };
  await owner.api.PATCH('/tasks/{task_id}', { params, body: { status: 'in_progress' } });
  await owner.api.PATCH('/tasks/{task_id}', { params, body: { dependsOn: [dependencyId] } });
  await openApp(owner, `/projects/${projectId}/tasks/${taskId}`);
  await expect(page.getByText('No steps yet')).toBeVisible();
  await captureScreen('reopened-overdue');

  await tapButton(page, /^Dates/);
  await captureScreen('dates');
  await tapButton(page, 'Close');

  await tapButton(page, /^Estimate/);
  await captureScreen('estimate');
  await tapButton(page, 'Close');

  await tapButton(page, 'Add a step');
  await tapButton(page, 'Save');
  await captureScreen('new-step-error');
  await tapButton(page, 'Close');

  await tapButton(page, 'Task actions');
  await tapButton(page, 'Delete task');
  await captureScreen('delete');

  await owner.api.DELETE('/tasks/{task_id}', { params });
  await expect(page.getByText('This is no longer available')).toBeVisible();
  await captureScreen('deleted');
});

test('a task of an archived project', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  const taskId = await createTask(owner, projectId, { title: 'Order station signs' });
  await openApp(owner, `/projects/${projectId}`);
  await tapButton(page, 'New task');
  await page.getByRole('textbox', { name: 'Title' }).fill('Print the fare cards');
  await captureScreen('new-task');

  await page.route('**/projects/*/tasks', (route) => route.fulfill({ status: 500 }));
  await tapButton(page, 'Create task');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('new-task-failed');

  await owner.api.PUT('/projects/{project_id}/archived', {
    params: { path: { project_id: projectId } },
    body: { archived: true },
  });
  await page.goto(`/projects/${projectId}/tasks/${taskId}`);
  await expect(page.getByText('Technical steps')).toBeVisible();
  await captureScreen('archived');
});

test('a task and its comments without data', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  const taskId = await createTask(owner, projectId, { title: 'Order station signs' });
  const taskPath = `/projects/${projectId}/tasks/${taskId}`;
  await captureQueryStates({
    page,
    captureScreen,
    name: 'task',
    apiPath: `/projects/${projectId}`,
    openScreen: () => openApp(owner, `${taskPath}`),
  });
  await captureQueryStates({
    page,
    captureScreen,
    name: 'comments',
    apiPath: `/tasks/${taskId}/comments`,
    openScreen: () => openApp(owner, `${taskPath}/comments`),
  });

  await page.route(`${getApiUrl()}/tasks/${taskId}{,/outputs}`, (route) =>
    route.fulfill({ status: 500 }),
  );
  await openApp(owner, taskPath);
  await expect(page.getByText('Couldn’t load the rest of this task')).toBeVisible();
  await captureScreen('sections-failed');

  await tapButton(page, 'Edit what blocks this task');
  await captureScreen('dependencies-empty');
});

test('the assignees of a large team', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  const members = await Promise.all(
    Array.from({ length: 16 }, (_, index) =>
      createUser({ displayName: `Volunteer ${index + 1}`, isVerified: false }),
    ),
  );
  await addMembers(owner, projectId, members);
  const taskId = await createTask(owner, projectId, { title: 'Order station signs' });
  await openApp(owner, `/projects/${projectId}/tasks/${taskId}`);
  await tapButton(page, /^Assignee/);
  await captureScreen('assignee-search');
});

test('a link to no screen', async ({ page, openApp, captureScreen }) => {
  await openApp(await createUser(), '/tasks');
  await expect(page.getByText('This link doesn’t work')).toBeVisible();
  await captureScreen('unknown-link');
});
