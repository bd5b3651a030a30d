import {
  captureQueryStates,
  createProject,
  createUser,
  expect,
  screenshotTest as test,
  signInSeededUser,
} from '../support';

test('a cached feed', async ({ page, openApp, captureScreen }) => {
  const owner = await signInSeededUser('maya');
  await openApp(owner);
  await page.getByRole('button', { name: /^Riverside Bike Share/ }).tap();
  await page.getByRole('tab', { name: 'Activity' }).tap();
  await expect(page.getByText(/Unlocks take 7 s/)).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen('offline');
});

test('a feed without data', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectPath = `/projects/${await createProject(owner)}`;
  const apiPath = `${projectPath}/activity`;
  const openScreen = () => openApp(owner, `${projectPath}?tab=activity`);
  await captureQueryStates({ page, captureScreen, name: 'feed', apiPath, openScreen });

  await page.route(`**${apiPath}`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openScreen();
  await expect(page.getByText('No activity yet')).toBeVisible();
  await captureScreen('empty');
});
