import type { Page } from '@playwright/test';

import { addDays, getToday } from '../../src/lib/calendarDate';
import {
  captureQueryStates,
  createProject,
  createTask,
  createUser,
  expect,
  screenshotTest as test,
  signInSeededUser,
} from '../support';

const LONG_NAME = 'Municipal Stormwater Monitoring and Early Flood Warning Programme, Phase Two';

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).tap();
}

test('a team at work', async ({ page, openApp, captureScreen }) => {
  await openApp(await signInSeededUser('maya'));
  await expect(page.getByText('Riverside Bike Share')).toBeVisible();
  await captureScreen('projects');

  await page.getByRole('tab', { name: 'My work' }).tap();
  await captureScreen('my-work');

  await page.getByRole('tab', { name: 'Projects' }).tap();
  await tapButton(page, /^Riverside Bike Share/);
  await expect(page.getByText('Forecast finish')).toBeVisible();
  await captureScreen('overview-push-offer');
  await tapButton(page, 'Not now');
  await captureScreen('overview');

  await page.context().setOffline(true);
  await captureScreen('overview-offline');
  await tapButton(page, 'Back');
  await captureScreen('projects-offline');
  await page.getByRole('tab', { name: 'My work' }).tap();
  await captureScreen('my-work-offline');
});

test('a new account', async ({ page, openApp, captureScreen }) => {
  await openApp(await createUser({ isVerified: false }));
  await expect(page.getByText('No projects yet')).toBeVisible();
  await captureScreen('projects-empty');

  await page.getByRole('tab', { name: 'My work' }).tap();
  await captureScreen('my-work-empty');
});

test('late, empty and archived projects', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const archivedId = await createProject(owner, { title: 'Harvest Festival' });
  await owner.api.PUT('/projects/{project_id}/archived', {
    params: { path: { project_id: archivedId } },
    body: { archived: true },
  });
  await createProject(owner, { title: 'Reading Club' });
  const lateId = await createProject(owner, { title: LONG_NAME, deadline: addDays(getToday(), 2) });
  for (const [index, title] of ['Order the rain gauges', 'Survey the culverts'].entries()) {
    const dates = { startDate: addDays(getToday(), -12), dueDate: addDays(getToday(), -2 - index) };
    await createTask(owner, lateId, { title, assigneeId: owner.id, ...dates });
  }
  await openApp(owner);

  await tapButton(page, /^Archived/);
  await captureScreen('projects-archived');
  for (const [name, screenName] of [
    [LONG_NAME, 'overview-late'],
    ['Reading Club', 'overview-empty'],
    ['Harvest Festival', 'overview-archived'],
  ] as const) {
    await tapButton(page, name);
    await expect(page.getByText(/0% done/)).toBeVisible();
    await captureScreen(screenName);
    await tapButton(page, 'Back');
  }
});

test('loading and failure', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectPath = `/projects/${await createProject(owner)}`;
  for (const [name, apiPath, screenPath] of [
    ['projects', '/projects', '/'],
    ['project', projectPath, projectPath],
    ['overview', `${projectPath}/forecast`, projectPath],
  ] as const) {
    const openScreen = () => openApp(owner, screenPath);
    await captureQueryStates({ page, captureScreen, name, apiPath, openScreen });
  }
  await captureQueryStates({
    page,
    captureScreen,
    name: 'my-work',
    apiPath: '/my-work',
    openScreen: () => openApp(owner).then(() => page.getByRole('tab', { name: 'My work' }).tap()),
  });

  await openApp(owner, `/projects/${owner.id}`);
  await expect(page.getByText('This is no longer available')).toBeVisible();
  await captureScreen('project-unavailable');
});
