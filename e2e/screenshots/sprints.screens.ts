import type { Page } from '@playwright/test';

import { addDays, formatDatePattern, getToday } from '../../src/lib/calendarDate';
import {
  captureQueryStates,
  createProject,
  createSprint,
  createTask,
  createUser,
  expect,
  screenshotTest as test,
  signInSeededUser,
} from '../support';

const LONG_NAME = 'Stabilization and accessibility review before the launch';

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().tap();
}

test('the sample project', async ({ page, openApp, captureScreen }) => {
  const owner = await signInSeededUser('maya');
  const { data } = await owner.api.GET('/projects');
  const project = data!.projects.find(({ name }) => name === 'Riverside Bike Share')!;
  await openApp(owner, `/projects/${project.id}?tab=sprint`);
  await expect(page.getByText('Write privacy notice')).toBeVisible();
  await captureScreen('timeline');

  await tapButton(page, 'Close sprint');
  await captureScreen('close');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Choose tasks for Sprint 2');
  await captureScreen('task-picker');
  await tapButton(page, 'Done');

  await tapButton(page, /^Sprint 2, Active/);
  await tapButton(page, /^Sprint 3, Planned/);
  await tapButton(page, 'Edit Sprint 3');
  await captureScreen('edit');
  await tapButton(page, 'Delete sprint');
  await captureScreen('delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Close');

  await page.getByRole('tab', { name: 'Kanban' }).tap();
  await tapButton(page, 'Filter by sprint: All sprints');
  await captureScreen('filter');
  await page.getByRole('radio', { name: /^Sprint 2/ }).tap();
  await captureScreen('filtered-board');
  await tapButton(page, /^Write field test plan, /);
  await expect(page.getByRole('button', { name: 'Sprint, Sprint 2' })).toBeVisible();
  await captureScreen('task-detail');
});

test('from no sprints to a closed one', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  const titles = ['Survey the sites', 'Order the docks', 'Install the docks', 'Launch the pilot'];
  for (const [index, title] of titles.entries()) {
    const dueDate = addDays(getToday(), index * index * 4);
    await createTask(owner, projectId, { title, dueDate, assigneeId: owner.id });
  }
  await createTask(owner, projectId, { title: 'Write the report' });
  await openApp(owner, `/projects/${projectId}?tab=sprint`);
  await expect(page.getByText('No sprints yet')).toBeVisible();
  await captureScreen('empty');

  await tapButton(page, 'Plan sprints');
  await expect(page.getByRole('button', { name: /^Create \d sprints/ })).toBeVisible();
  await captureScreen('plan');
  await tapButton(page, /^Create \d sprints/);
  await tapButton(page, 'Start sprint');
  await tapButton(page, 'Close sprint');
  await page.getByRole('radio', { name: /^No sprint/ }).tap();
  await tapButton(page, 'Close sprint');
  await tapButton(page, /^Sprint 1, Closed/);
  await captureScreen('closed');

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await tapButton(page, 'New sprint');
  await captureScreen('offline');
});

test('an overlap and an archived project', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  const month = `${Number(getToday().slice(0, 4)) + 1}-04`;
  const dates = { startDate: `${month}-05`, endDate: `${month}-16` };
  const taskIds = [await createTask(owner, projectId, { title: `${LONG_NAME} of the pilot` })];
  await createSprint(owner, projectId, { name: LONG_NAME, taskIds, ...dates });
  await openApp(owner, `/projects/${projectId}?tab=sprint`);
  await tapButton(page, 'New sprint');
  await tapButton(page, /^Starts, /);
  await tapButton(page, formatDatePattern(dates.endDate, 'EEEE, MMMM d, yyyy'));
  await captureScreen('overlap');

  await owner.api.PUT('/projects/{project_id}/archived', {
    params: { path: { project_id: projectId } },
    body: { archived: true },
  });
  await tapButton(page, 'Close');
  await tapButton(page, 'Discard');
  await expect(page.getByText('Restore it in Settings')).toBeVisible();
  await captureScreen('archived');
});

test('a sprint that spans two years', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  const year = Number(getToday().slice(0, 4));
  const dates = { startDate: `${year}-12-20`, endDate: `${year + 1}-01-14` };
  await createSprint(owner, projectId, { name: 'Sprint 1', ...dates });
  await openApp(owner, `/projects/${projectId}?tab=sprint`);
  await expect(page.getByRole('button', { name: 'Edit Sprint 1' })).toBeVisible();
  await captureScreen('two-years');
  await tapButton(page, 'Edit Sprint 1');
  await captureScreen('two-years-edit');
  await tapButton(page, 'Close');
  await tapButton(page, 'Choose tasks for Sprint 1');
  await captureScreen('task-picker-empty');

  const taskId = await createTask(owner, projectId, {
    title: 'Survey the sites',
    startDate: dates.startDate,
    dueDate: dates.endDate,
  });
  await openApp(owner, `/projects/${projectId}/tasks/${taskId}`);
  await expect(page.getByText('Technical steps')).toBeVisible();
  await captureScreen('two-years-task');
  await tapButton(page, /^Dates/);
  await captureScreen('two-years-dates');
});

test('the timeline and the plan without data', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  await createTask(owner, projectId, { title: 'Survey the sites', dueDate: getToday() });
  const openScreen = () => openApp(owner, `/projects/${projectId}?tab=sprint`);
  await captureQueryStates({
    page,
    captureScreen,
    name: 'timeline',
    apiPath: `/projects/${projectId}/board`,
    openScreen,
  });
  await captureQueryStates({
    page,
    captureScreen,
    name: 'plan',
    apiPath: `/projects/${projectId}/sprint-plan?weekCount=2`,
    openScreen: () => openScreen().then(() => tapButton(page, 'Plan sprints')),
  });
});
