import { addMembers, createProject, createTask, createUser, expect, test } from './support';

async function createTeam() {
  const [owner, member] = await Promise.all([
    createUser({ displayName: 'Maya Okafor' }),
    createUser({ displayName: 'Zoë Müller' }),
  ]);
  const projectId = await createProject(owner);
  await addMembers(owner, projectId, [member]);
  return { owner, member, projectId, projectPath: `/projects/${projectId}` };
}

test('a comment with a mention arrives live, and so do its edit and deletion', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const { owner, member, projectId, projectPath } = await createTeam();
  const taskId = await createTask(owner, projectId, { title: 'Set up CI', assigneeId: owner.id });
  const device = await openSecondDevice(member, `${projectPath}/tasks/${taskId}`);
  await expect(device.getByText('No comments yet')).toBeVisible();
  await openApp(owner, `${projectPath}/tasks/${taskId}`);

  await page.getByRole('button', { name: '0 comments' }).tap();
  const input = page.getByRole('textbox', { name: 'Write a comment' });
  await input.fill('Hi ready?');
  for (const key of ['Home', 'ArrowRight', 'ArrowRight', 'ArrowRight']) await input.press(key);
  await input.pressSequentially('@zoe');
  await page.getByRole('button', { name: 'Mention Zoë Müller' }).tap();
  await input.pressSequentially('all ');
  await page.getByRole('button', { name: 'Send' }).tap();
  await expect(device.getByText('Hi @Zoë Müller all ready?')).toBeVisible();
  await expect(input).toHaveValue('');

  await page.getByRole('button', { name: 'Comment actions' }).tap();
  await page.getByRole('button', { name: 'Edit', exact: true }).tap();
  await input.fill('Hello @Zoë Müller all ready?');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(device.getByText('Hello @Zoë Müller all ready?')).toBeVisible();
  await expect(device.getByText('@Zoë Müller', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Comment actions' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();
  await page.getByRole('button', { name: 'Delete comment' }).tap();
  await expect(device.getByText('No comments yet')).toBeVisible();
});

test('an announcement shows on a member’s overview', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const { owner, member, projectPath } = await createTeam();
  const device = await openSecondDevice(member, projectPath);
  await expect(device.getByText('No announcements yet')).toBeVisible();
  await openApp(owner, projectPath);

  await page.getByRole('button', { name: 'Announcements', exact: true }).tap();
  await page.getByRole('textbox', { name: 'Write an announcement' }).fill('We go live on Friday.');
  await page.getByRole('button', { name: 'Post' }).tap();

  await expect(device.getByText('We go live on Friday.')).toBeVisible();
});

test('the feed shows a teammate’s change and opens its task', async ({ page, openApp }) => {
  const { owner, member, projectId, projectPath } = await createTeam();
  await openApp(owner, `${projectPath}?tab=activity`);
  await expect(page.getByText('Maya added Zoë to the team')).toBeVisible();

  await createTask(member, projectId, { title: 'Set up CI' });
  await page.getByRole('button', { name: /^Zoë created Set up CI/ }).tap();

  await expect(page.getByRole('heading', { name: 'Set up CI' })).toBeVisible();
});
