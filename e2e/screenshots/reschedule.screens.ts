import {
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
});

test('nothing to move', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  await openApp(owner, `/projects/${await createProject(owner)}/reschedule`);
  await expect(page.getByText('Nothing to move')).toBeVisible();
  await captureScreen('nothing-to-move');
});
