import {
  captureQueryStates,
  createProject,
  createTask,
  createUser,
  expect,
  getBar,
  getGanttPath,
  measureBar,
  screenshotTest as test,
  signInSeededUser,
  startLongPress,
  swipe,
  type TestUser,
} from '../support';

async function findSampleTask(user: TestUser, title: string) {
  const { data: list } = await user.api.GET('/projects');
  const projectId = list!.projects.find(({ name }) => name === 'Riverside Bike Share')!.id;
  const params = { path: { project_id: projectId } };
  const { data: board } = await user.api.GET('/projects/{project_id}/board', { params });
  return { projectId, taskId: board!.tasks.find((task) => task.title === title)!.id };
}

test('the chart and the calendar', async ({ page, openApp, captureScreen }) => {
  const owner = await signInSeededUser('maya');
  const { projectId, taskId } = await findSampleTask(owner, 'Build station map');
  await openApp(owner, getGanttPath(projectId));
  const { centerX, centerY } = await measureBar(page, taskId);
  await captureScreen('day');

  // The bar returns before its release, which leaves the shared sample project unchanged.
  const touch = await startLongPress(getBar(page, taskId));
  await touch.moveTo({ x: centerX + 66, y: centerY });
  await captureScreen('dragging');
  await touch.moveTo({ x: centerX, y: centerY });
  await touch.release();

  await page.getByRole('radio', { name: 'Week' }).tap();
  await captureScreen('week');
  await swipe(page.getByTestId('gantt-chart'), { x: -60, y: -100 });
  await page.getByRole('button', { name: 'Critical path', exact: true }).tap();
  await captureScreen('scrolled');

  await page.getByRole('tab', { name: 'Calendar' }).tap();
  await captureScreen('calendar');
  await page.getByRole('button', { name: /1 overdue$/ }).tap();
  await captureScreen('calendar-overdue');
});

test('a member', async ({ page, openApp, captureScreen }) => {
  const member = await signInSeededUser('priya');
  const { projectId, taskId } = await findSampleTask(member, 'Build station map');
  await openApp(member, getGanttPath(projectId));
  const touch = await startLongPress(getBar(page, taskId));
  await captureScreen('no-permission');
  await touch.release();
});

test('few dates', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  await createTask(owner, projectId, { title: 'Order station signs for all twelve docks' });
  await openApp(owner, getGanttPath(projectId));
  await expect(page.getByText('Nothing scheduled yet')).toBeVisible();
  await captureScreen('empty');

  await page.getByRole('button', { name: 'Add task' }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Walk the route');
  await page.getByRole('button', { name: 'Create task' }).tap();
  await expect(page.getByText('No dates')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen('undated-offline');
  await page.getByRole('tab', { name: 'Calendar' }).tap();
  await captureScreen('calendar-offline');
});

test('the chart and the calendar without data', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectPath = `/projects/${await createProject(owner)}`;
  for (const name of ['gantt', 'calendar']) {
    await captureQueryStates({
      page,
      captureScreen,
      name,
      apiPath: `${projectPath}/board`,
      openScreen: () => openApp(owner, `${projectPath}?tab=${name}`),
    });
  }
});
