import {
  captureQueryStates,
  createProject,
  createUser,
  expect,
  screenshotTest as test,
  signInSeededUser,
} from '../support';

test('reschedule preview', async ({ page, openApp, captureScreen }) => {
  const owner = await signInSeededUser('maya');
  const { data } = await owner.api.GET('/projects');
  const project = data!.projects.find(({ name }) => name === 'Riverside Bike Share');
  await openApp(owner, `/projects/${project!.id}/reschedule`);
  await expect(page.getByText('New finish')).toBeVisible();
  await captureScreen('preview');

  await page.getByRole('switch', { name: /Rebalance/ }).tap();
  await expect(page.getByRole('button', { name: /^Reschedule \d+ tasks$/ })).toBeEnabled();
  await captureScreen('rebalanced');

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  await captureScreen('offline');
});

test('nothing to move', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  await openApp(owner, `/projects/${await createProject(owner)}/reschedule`);
  await expect(page.getByText('Nothing to move')).toBeVisible();
  await captureScreen('nothing-to-move');
});

test('a preview without data', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectPath = `/projects/${await createProject(owner)}`;
  await captureQueryStates({
    page,
    captureScreen,
    name: 'preview',
    apiPath: `${projectPath}/reschedule-preview?rebalance=false`,
    openScreen: () => openApp(owner, `${projectPath}/reschedule`),
  });
});
