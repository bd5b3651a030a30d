import {
  addMembers,
  captureQueryStates,
  createProject,
  createUser,
  expect,
  getApiUrl,
  screenshotTest as test,
} from '../support';

test('a member’s view', async ({ page, openApp, captureScreen }) => {
  const [owner, member] = await Promise.all([
    createUser({ displayName: 'Maya Okafor' }),
    createUser(),
  ]);
  const projectId = await createProject(owner);
  await addMembers(owner, projectId, [{ ...member, jobTitle: 'Designer', skills: 'Figma, React' }]);
  await openApp(member, `/projects/${projectId}/team`);
  await expect(page.getByText('Only the owner can change the team.')).toBeVisible();
  await captureScreen('read-only');

  await page.context().setOffline(true);
  await expect(page.getByText(/showing your copy/)).toBeVisible();
  await captureScreen('read-only-offline');
});

test('team setup without data', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectPath = `/projects/${await createProject(owner)}`;
  await captureQueryStates({
    page,
    captureScreen,
    name: 'project',
    apiPath: `${projectPath}`,
    openScreen: () => openApp(owner, `${projectPath}/team`),
  });

  await page.route(`${getApiUrl()}/friends`, (route) => route.fulfill({ status: 500 }));
  await openApp(owner, `${projectPath}/team`);
  await expect(page.getByText('Couldn’t load friends')).toBeVisible();
  await captureScreen('candidates-failed');
});
