import {
  addMembers,
  createProject,
  createUniqueEmail,
  createUser,
  expect,
  test,
  type TestUser,
} from './support';

async function createInviteLink(owner: TestUser, projectId: string) {
  const { data } = await owner.api.PUT('/projects/{project_id}/invite', {
    params: { path: { project_id: projectId } },
  });
  return data!.link!;
}

async function getMembers(user: TestUser, projectId: string) {
  const { data } = await user.api.GET('/projects/{project_id}', {
    params: { path: { project_id: projectId } },
  });
  return data!.members;
}

test('two users become friends and form a team', async ({ page, openApp, openSecondDevice }) => {
  const [owner, friend] = await Promise.all([
    createUser({ displayName: 'Robin Vale' }),
    createUser({ displayName: 'Kim Sato' }),
  ]);
  const projectId = await createProject(owner);
  await openApp(owner, `/projects/${projectId}/team?flow=create`);
  const friendDevice = await openSecondDevice(friend, '/friends');

  await page.getByRole('textbox', { name: 'Skills of Robin Vale' }).fill('Research');
  await page.getByRole('button', { name: 'Add friends' }).tap();
  await page.getByRole('searchbox').fill(friend.email.toUpperCase());
  await page.getByRole('button', { name: 'Send request' }).tap();
  await friendDevice.getByRole('button', { name: 'Accept Robin Vale' }).tap();
  await expect(page.getByText('You’re already friends.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('checkbox', { name: 'Kim Sato' }).tap();
  await page.getByRole('textbox', { name: 'Skills of Kim Sato' }).fill('Python');
  await page.getByRole('button', { name: 'Plan later' }).tap();

  await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
  await expect(friendDevice.getByText('1 project together')).toBeVisible();
  expect(await getMembers(friend, projectId)).toMatchObject([
    { displayName: 'Robin Vale', skills: 'Research' },
    { displayName: 'Kim Sato', skills: 'Python' },
  ]);
});

test('an invite link survives a restart and a sign-up', async ({ page, openApp }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  const link = await createInviteLink(owner, projectId);
  await page.goto(link.url);
  const appLink = await page.getByRole('link', { name: 'Open in Planloom' }).getAttribute('href');

  await openApp(null, appLink!.replace('planloom://', '/'));
  await page.getByRole('button', { name: 'Create account' }).tap();
  await expect(page).toHaveURL(/sign-up$/);
  await page.reload();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Kim Sato');
  await page.getByRole('textbox', { name: 'Email' }).fill(createUniqueEmail());
  await page.getByRole('textbox', { name: 'Password' }).fill('correct horse');
  await page.getByRole('button', { name: 'Create account' }).tap();
  await page.getByRole('button', { name: 'Join project' }).tap();

  await expect(page).toHaveURL(new RegExp(`/projects/${projectId}$`));
  expect(await getMembers(owner, projectId)).toHaveLength(2);
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('button', { name: 'Account' })).toBeVisible();
});

test('a user joins with a typed code, then leaves', async ({ page, openApp }) => {
  const [owner, guest] = await Promise.all([createUser(), createUser({ isVerified: false })]);
  const projectId = await createProject(owner);
  const { code } = await createInviteLink(owner, projectId);
  await openApp(guest, '/friends');

  await page.getByRole('button', { name: 'Join with a code' }).tap();
  await page
    .getByRole('textbox', { name: 'Invite code' })
    .fill(code.toLowerCase().replace('-', ' '));
  await page.getByRole('button', { name: 'Join project' }).tap();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Leave project' }).tap();
  await page.getByRole('button', { name: 'Leave', exact: true }).tap();

  await expect(page.getByText('You left the project')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Account' })).toBeVisible();
  expect(await getMembers(owner, projectId)).toHaveLength(1);
});

test('the owner renames a project, then deletes it', async ({ page, openApp }) => {
  const owner = await createUser();
  await openApp(owner, `/projects/${await createProject(owner)}?tab=settings`);

  await page.getByRole('button', { name: 'Name' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Harbor Bikes');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('heading', { name: 'Harbor Bikes' })).toBeVisible();
  await page.getByRole('button', { name: 'Delete project' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();

  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('a removed member’s open project becomes unavailable', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const [owner, member] = await Promise.all([
    createUser(),
    createUser({ displayName: 'Kim Sato' }),
  ]);
  const projectId = await createProject(owner);
  await addMembers(owner, projectId, [member]);
  const memberDevice = await openSecondDevice(member, `/projects/${projectId}?tab=settings`);
  await expect(memberDevice.getByRole('button', { name: 'Leave project' })).toBeVisible();
  await openApp(owner, `/projects/${projectId}?tab=settings`);

  await page.getByRole('button', { name: 'Kim Sato' }).tap();
  await page.getByRole('button', { name: 'Remove from project' }).tap();
  await page.getByRole('button', { name: 'Remove', exact: true }).tap();

  await expect(memberDevice.getByText('This is no longer available')).toBeVisible();
});
