import {
  addMembers,
  createComment,
  createProject,
  createTask,
  createUser,
  expect,
  screenshotTest as test,
  signInSeededUser,
  type TestUser,
} from '../support';

async function findSamplePaths(user: TestUser, taskTitle: string) {
  const { data: list } = await user.api.GET('/projects');
  const { id } = list!.projects.find(({ name }) => name === 'Riverside Bike Share')!;
  const params = { path: { project_id: id } };
  const { data: board } = await user.api.GET('/projects/{project_id}/board', { params });
  const task = board!.tasks.find(({ title }) => title === taskTitle)!;
  return { projectPath: `/projects/${id}`, taskPath: `/projects/${id}/tasks/${task.id}` };
}

test('the sample task’s comments', async ({ page, openApp, captureScreen }) => {
  const owner = await signInSeededUser('maya');
  await openApp(owner, (await findSamplePaths(owner, 'Build the dock API')).taskPath);
  await page.getByText(/Unlocks take 7 s/).scrollIntoViewIfNeeded();
  await captureScreen('task-section');

  await page.getByRole('button', { name: '3 comments' }).tap();
  const input = page.getByRole('textbox', { name: 'Write a comment' });
  await input.fill('Let’s check on Friday');
  await page.getByRole('button', { name: 'Mention someone' }).tap();
  await expect(page.getByRole('button', { name: /^Mention Sofia/ })).toBeVisible();
  await captureScreen('suggestions');

  await page.getByRole('button', { name: /^Mention Sofia/ }).tap();
  await page.route('**/tasks/*/comments', (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 500 }) : route.fallback(),
  );
  await page.getByRole('button', { name: 'Send' }).tap();
  await expect(page.getByText(/^Couldn’t post/)).toBeVisible();
  await captureScreen('send-failed');

  await page.getByRole('button', { name: 'View task' }).tap();
  await expect(page.getByRole('button', { name: 'Continue draft' })).toBeVisible();
});

test('a member’s view', async ({ page, openApp, captureScreen }) => {
  const member = await signInSeededUser('sofia');
  const { projectPath, taskPath } = await findSamplePaths(member, 'Build QR unlock');
  await openApp(member, taskPath);
  await expect(page.getByText(/You can still comment/)).toBeVisible();
  await captureScreen('read-only-task');

  await openApp(member, projectPath);
  await page.getByText(/^The city confirmed/).scrollIntoViewIfNeeded();
  await captureScreen('overview');

  await page.getByRole('button', { name: 'See all announcements' }).tap();
  await expect(page.getByText('Only the owner can post announcements.')).toBeVisible();
  await captureScreen('announcements-member');
});

test('the sample project’s activity', async ({ page, openApp, captureScreen }) => {
  const owner = await signInSeededUser('maya');
  const { projectPath } = await findSamplePaths(owner, 'Build the dock API');
  await page.route(/\/activity\?cursor=/, (route) => route.fulfill({ status: 500 }));
  await openApp(owner, `${projectPath}?tab=activity`);
  await expect(page.getByText(/Unlocks take 7 s/)).toBeVisible();
  await captureScreen('activity');

  await page
    .getByRole('button', { name: /^Maya posted an announcement/ })
    .first()
    .tap();
  await expect(page.getByText('All 4 members will be notified.')).toBeVisible();
  await captureScreen('announcements');

  await page.getByRole('button', { name: 'Back' }).last().tap();
  await page.mouse.move(160, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Couldn’t load older activity')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await captureScreen('activity-paging-failed');
});

test('a new project with long names', async ({ page, openApp, captureScreen }) => {
  const [owner, ...members] = await Promise.all([
    createUser({ displayName: 'Maria de los Ángeles Fernández-Villanueva y Castellanos' }),
    ...['Sam Rivera', 'Sam Rivera', '王小明'].map((displayName) => createUser({ displayName })),
  ]);
  const projectId = await createProject(owner);
  await addMembers(owner, projectId, members);
  const taskId = await createTask(owner, projectId, { title: 'Agree on the maintenance contract' });
  await openApp(owner, `/projects/${projectId}/announcements`);
  await expect(page.getByText('No announcements yet')).toBeVisible();
  await captureScreen('announcements-empty');

  await openApp(owner, `/projects/${projectId}/tasks/${taskId}/comments`);
  const input = page.getByRole('textbox', { name: 'Write a comment' });
  await input.fill('@');
  await expect(page.getByText('No comments yet')).toBeVisible();
  await captureScreen('comments-empty-namesakes');

  await createComment(owner, taskId, 'Can you read the draft by Thursday?', members.slice(1));
  await page.getByRole('button', { name: 'Comment actions' }).tap();
  await page.getByRole('button', { name: 'Edit', exact: true }).tap();
  await expect(page.getByText('Editing comment')).toBeVisible();
  await captureScreen('comment-editing');

  await input.fill('The contract is long. '.repeat(95));
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await captureScreen('comment-too-long-offline');
});
