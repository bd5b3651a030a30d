import {
  captureQueryStates,
  createProject,
  createTask,
  createUser,
  dragCard,
  expect,
  getBoardPath,
  getCard,
  moveTask,
  screenshotTest as test,
  signInSeededUser,
  startLongPress,
  type TestUser,
} from '../support';

async function getSampleBoardPath(user: TestUser) {
  const { data } = await user.api.GET('/projects');
  return getBoardPath(data!.projects.find(({ name }) => name === 'Riverside Bike Share')!.id);
}

test('columns and dragging', async ({ page, openApp, captureScreen }) => {
  const owner = await signInSeededUser('maya');
  await openApp(owner, await getSampleBoardPath(owner));
  await expect(getCard(page, 'Build QR unlock')).toBeVisible();
  await captureScreen('to-do');

  const lockedTouch = await startLongPress(getCard(page, 'Build QR unlock'));
  await lockedTouch.moveTo(page.getByLabel('Drop in In progress'));
  await captureScreen('dragging-locked');
  await lockedTouch.release();
  await captureScreen('locked-rejected');

  await page.getByRole('tab', { name: 'In progress' }).tap();
  await captureScreen('in-progress');
  const touch = await startLongPress(getCard(page, 'Build the dock API'));
  const firstCard = (await getCard(page, 'Write privacy notice').boundingBox())!;
  await touch.moveTo({ x: 160, y: firstCard.y + 20 });
  await captureScreen('reordering');
  await touch.moveTo(page.getByLabel('Drop in Review'));
  await captureScreen('dragging');
  // Offline, the move never reaches the shared sample project.
  await page.context().setOffline(true);
  await touch.release();
  await page.getByRole('tab', { name: 'Review' }).tap();
  await captureScreen('offline');
});

test('filters and permissions', async ({ page, openApp, captureScreen }) => {
  const member = await signInSeededUser('priya');
  await openApp(member, await getSampleBoardPath(member));
  await dragCard(page, 'Build QR unlock', 'Review');
  await captureScreen('no-permission');

  await page.getByRole('button', { name: 'Search tasks' }).tap();
  await page.getByRole('searchbox').fill('dock');
  await captureScreen('search');
  await page.getByRole('searchbox').fill('dockyard');
  await captureScreen('no-matches');
});

test('an empty board and a reopened dependency', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  await openApp(owner, getBoardPath(projectId));
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await captureScreen('empty');

  const dependencyId = await createTask(owner, projectId, { title: 'Set up CI and staging' });
  const taskId = await createTask(owner, projectId, {
    title: 'Build the station map with live dock counts, walking directions and offline tiles',
    dependsOn: [dependencyId],
  });
  await moveTask(owner, dependencyId, 'done');
  await moveTask(owner, taskId, 'in_progress');
  await moveTask(owner, dependencyId, 'in_progress');
  await expect(page.getByText('was reopened')).toBeVisible();
  await captureScreen('empty-column');
  await page.getByRole('tab', { name: 'In progress' }).tap();
  await captureScreen('reopened');
});

test('a board without data', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  await captureQueryStates({
    page,
    captureScreen,
    name: 'board',
    apiPath: `/projects/${projectId}/board`,
    openScreen: () => openApp(owner, getBoardPath(projectId)),
  });
});

test('a conflict and signing out', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  const taskId = await createTask(owner, projectId, { title: 'Build station map' });
  await openApp(owner, getBoardPath(projectId));
  await expect(getCard(page, 'Build station map')).toBeVisible();
  await page.context().setOffline(true);
  await dragCard(page, 'Build station map', 'Done');
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'Account' }).tap();
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await captureScreen('sign-out-warning');

  await page.getByRole('button', { name: 'Cancel' }).tap();
  await moveTask(owner, taskId, 'review');
  await page.context().setOffline(false);
  await expect(page.getByText('changed while you were offline')).toBeVisible();
  await captureScreen('conflict');
});
