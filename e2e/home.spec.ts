import { addDays, getToday } from '../src/lib/calendarDate';
import {
  addMembers,
  createProject,
  createTask,
  createUser,
  expect,
  getApiUrl,
  test,
} from './support';

test('a teammate’s move updates the project card and My work', async ({ page, openApp }) => {
  const [owner, member] = await Promise.all([
    createUser(),
    createUser({ displayName: 'Tom Lind' }),
  ]);
  const projectId = await createProject(owner);
  await addMembers(owner, projectId, [member]);
  const blockerId = await createTask(owner, projectId, {
    title: 'Set up CI',
    assigneeId: member.id,
  });
  await createTask(owner, projectId, {
    title: 'Ship',
    assigneeId: owner.id,
    dependsOn: [blockerId],
  });
  await openApp(owner);
  await page.getByRole('button', { name: 'Waiting, 1' }).tap();
  await expect(page.getByText('Tom · Set up CI')).toBeVisible();

  await member.api.PATCH('/tasks/{task_id}', {
    params: { path: { task_id: blockerId } },
    body: { status: 'done' },
  });

  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
  await page.getByRole('tab', { name: 'Projects' }).tap();
  await expect(page.getByText('Owner · 1 of 2 tasks')).toBeVisible();
});

test('a task of a project that was never opened can be started offline', async ({
  page,
  openApp,
}) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  await createTask(owner, projectId, { title: 'Map the docks', assigneeId: owner.id });
  const finishedUrls: string[] = [];
  page.on('requestfinished', (request) => finishedUrls.push(request.url()));
  await openApp(owner);
  const projectUrl = `${getApiUrl()}/projects/${projectId}`;
  await expect
    .poll(() => finishedUrls)
    .toEqual(expect.arrayContaining([projectUrl, `${projectUrl}/board`]));
  await page.context().setOffline(true);

  await page.getByRole('tab', { name: 'My work' }).tap();
  await page.getByRole('button', { name: /^Map the docks/ }).tap();
  await page.getByRole('button', { name: 'Start task' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByRole('button', { name: /^Map the docks, In progress/ })).toBeVisible();
});

test('My work opens at a counter’s group and keeps its scroll position', async ({
  page,
  openApp,
}) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  const createDueTask = (title: string, dayOffset: number) =>
    createTask(owner, projectId, {
      title,
      assigneeId: owner.id,
      dueDate: addDays(getToday(), dayOffset),
    });
  await Promise.all(
    Array.from({ length: 25 }, (_, index) => createDueTask(`Late ${index}`, index - 25)),
  );
  await createDueTask('Call the council', 0);
  await openApp(owner);

  await page.getByRole('button', { name: 'Due today, 1' }).tap();
  await expect(page.getByText('Call the council')).toBeInViewport();
  await page.getByText('Call the council').hover();
  await page.mouse.wheel(0, -400);
  await expect(page.getByText('Call the council')).not.toBeInViewport();
  await page.getByRole('tab', { name: 'Projects' }).tap();
  await page.getByRole('tab', { name: 'My work' }).tap();

  await expect(page.getByText('Late 15')).toBeInViewport();
  await expect(page.getByText(/26 open tasks/)).not.toBeInViewport();
  await expect(page.getByText('Call the council')).not.toBeInViewport();
});
