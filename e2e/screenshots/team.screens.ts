import {
  addMembers,
  captureQueryStates,
  createFriendship,
  createProject,
  createUser,
  expect,
  screenshotTest as test,
} from '../support';

const PROFILES = [
  { displayName: 'Daniel Reyes', jobTitle: 'Backend engineer', skills: 'Python, PostgreSQL' },
  { displayName: 'Priya Nair', jobTitle: 'Designer', skills: 'UX design, prototyping, React' },
  { displayName: 'María de los Ángeles Fernández-Lindqvist', jobTitle: '', skills: 'QA' },
];

async function createTeam() {
  const owner = await createUser({ displayName: 'Maya Okafor' });
  const projectId = await createProject(owner);
  const members = await Promise.all(
    PROFILES.map(async (profile) => ({ ...(await createUser(profile)), ...profile })),
  );
  await addMembers(owner, projectId, members);
  return { owner, member: members[0]!, projectId };
}

test('team setup alone', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser({ displayName: 'Maya Okafor' });
  await openApp(owner, `/projects/${await createProject(owner)}/team?flow=create`);
  await expect(page.getByText('It’s just you for now')).toBeVisible();
  await captureScreen('setup-alone');
});

test('team setup', async ({ page, openApp, captureScreen }) => {
  const { owner, projectId } = await createTeam();
  await createFriendship(owner, await createUser({ displayName: 'Tom Lindqvist' }));
  await openApp(owner, `/projects/${await createProject(owner)}/team?flow=create`);
  await page.getByRole('checkbox', { name: 'Daniel Reyes' }).tap();
  await captureScreen('setup');

  await openApp(owner, `/projects/${projectId}/team`);
  await page.getByRole('checkbox', { name: 'Priya Nair' }).tap();
  await captureScreen('edit');
  await page.getByRole('button', { name: 'Save' }).tap();
  await captureScreen('removal');
});

test('the owner’s settings', async ({ page, openApp, captureScreen }) => {
  const { owner, projectId } = await createTeam();
  await openApp(owner, `/projects/${projectId}?tab=settings`);
  await expect(page.getByText('Working days')).toBeVisible();
  await captureScreen('settings');

  for (const [buttonName, screenName] of [
    ['Name', 'rename'],
    ['Working days', 'working-days'],
    ['Priya Nair', 'member-menu'],
  ] as const) {
    await page.getByRole('button', { name: buttonName }).tap();
    await captureScreen(screenName);
    await page.getByRole('button', { name: 'Close' }).last().tap();
  }

  await page.getByRole('button', { name: 'Archive project' }).tap();
  await page.getByRole('button', { name: 'Archive', exact: true }).tap();
  await expect(page.getByText('Restore project')).toBeVisible();
  await captureScreen('settings-archived');
  await page.getByRole('button', { name: 'Delete project' }).tap();
  await captureScreen('delete');
});

test('a member’s settings', async ({ page, openApp, captureScreen }) => {
  const { member, projectId } = await createTeam();
  await openApp(member, `/projects/${projectId}?tab=settings`);
  await expect(page.getByText('Leave project')).toBeVisible();
  await captureScreen('settings-member');
});

test('an invite', async ({ page, openApp, captureScreen }) => {
  const { owner, projectId } = await createTeam();
  await openApp(owner, `/projects/${projectId}?tab=settings`);
  await page.getByRole('button', { name: 'Invite with a link' }).tap();
  await captureScreen('invite-none');
  await page.getByRole('button', { name: 'Create link' }).tap();
  await expect(page.getByText('Invite code')).toBeVisible();
  await captureScreen('invite');

  const { data } = await owner.api.GET('/projects/{project_id}/invite', {
    params: { path: { project_id: projectId } },
  });
  const { url, code } = data!.link!;
  await page.goto(url);
  await captureScreen('invite-page');

  await openApp(null, `/join/${code}`);
  await expect(page.getByText('You’re invited')).toBeVisible();
  await captureScreen('join-signed-out');

  const guest = await createUser();
  await openApp(guest, `/join/${code}`);
  await expect(page.getByText('Join project')).toBeVisible();
  await captureScreen('join');

  await openApp(guest, '/join/00000-00000');
  await expect(page.getByText('no longer works')).toBeVisible();
  await captureScreen('join-expired');
});

test('an invite without data', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectPath = `/projects/${await createProject(owner)}`;
  await captureQueryStates({
    page,
    captureScreen,
    name: 'invite',
    apiPath: `${projectPath}/invite`,
    async openScreen() {
      await openApp(owner, `${projectPath}?tab=settings`);
      await page.getByRole('button', { name: 'Invite with a link' }).tap();
    },
  });

  const openScreen = () => openApp(owner, '/join/00000-00000');
  await captureQueryStates({
    page,
    captureScreen,
    name: 'join',
    apiPath: '/invites/preview',
    openScreen,
  });
});
