import {
  addMembers,
  createProject,
  createTask,
  createUser,
  expect,
  readMail,
  test,
} from './support';

const PAGE_SIZE = 30;

async function createTeam() {
  const [owner, member] = await Promise.all([
    createUser({ displayName: 'Maya Okafor' }),
    createUser({ displayName: 'Daniel Reyes' }),
  ]);
  const projectId = await createProject(owner);
  await addMembers(owner, projectId, [member]);
  return { owner, member, projectId };
}

test('acceptance 8: a mention reaches the other member as a push and an entry', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const { owner, member, projectId } = await createTeam();
  const taskId = await createTask(owner, projectId, { title: 'Build the dock API' });
  const memberPage = await openSecondDevice(member, '/notifications');
  await memberPage.getByRole('button', { name: 'Mark all read' }).tap();
  const registration = memberPage.waitForResponse(
    (response) => response.url().endsWith('/push-token') && response.request().method() === 'PUT',
  );
  await memberPage.getByRole('button', { name: 'Turn on' }).tap();
  await registration;
  await memberPage.getByRole('button', { name: 'Back' }).tap();

  await openApp(owner, `/projects/${projectId}/tasks/${taskId}/comments`);
  const composer = page.getByPlaceholder('Write a comment');
  await composer.pressSequentially('@Dan');
  await page.getByRole('button', { name: /^Mention Daniel Reyes/ }).tap();
  await composer.pressSequentially('can you test it?');
  await page.getByRole('button', { name: 'Send' }).tap();

  // The fake push service shows a push as a snackbar.
  await expect(memberPage.getByText('Maya mentioned you')).toBeVisible();
  await expect(memberPage.getByRole('button', { name: 'Notifications, 1 new' })).toBeVisible();
  await memberPage.getByRole('button', { name: 'Open', exact: true }).tap();
  await expect(memberPage.getByText('@Daniel Reyes can you test it?')).toBeVisible();

  await memberPage.getByRole('button', { name: 'Back' }).tap();
  await memberPage.getByRole('button', { name: 'Notifications', exact: true }).tap();
  await expect(
    memberPage.getByRole('button', { name: /^Maya mentioned you, “can you test it\?”/ }),
  ).toBeVisible();
  const subjects = (await readMail(member.email)).map((mail) => mail.subject);
  expect(subjects.join()).not.toContain('mentioned');
});

test('an old notification loads by scrolling and says that its task was deleted', async ({
  page,
  openApp,
}) => {
  const { owner, member, projectId } = await createTeam();
  const assignTask = (title: string) =>
    createTask(owner, projectId, { title, assigneeId: member.id });
  const deletedId = await assignTask('Order the docks');
  await owner.api.DELETE('/tasks/{task_id}', { params: { path: { task_id: deletedId } } });
  await Promise.all(Array.from({ length: PAGE_SIZE }, (_, index) => assignTask(`Task ${index}`)));
  await openApp(member, '/notifications');
  await page.getByText('Maya assigned you a task').first().hover();

  const oldRow = page.getByRole('button', { name: /Order the docks/ });
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(oldRow).toBeInViewport({ timeout: 500 });
  }).toPass();
  await oldRow.tap();

  await expect(page.getByText('This is no longer available')).toBeVisible();
});
