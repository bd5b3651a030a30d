import {
  createProject,
  createTask,
  createUser,
  dragCard,
  expect,
  getBoardPath,
  getCard,
  longPressAndDrag,
  moveTask,
  readColumn,
  startLongPress,
  test,
} from './support';

/** "Build QR unlock" depends on "Build the dock API", which is in progress. */
async function arrangeDependency() {
  const owner = await createUser();
  const projectId = await createProject(owner);
  const dependencyId = await createTask(owner, projectId, { title: 'Build the dock API' });
  await createTask(owner, projectId, { title: 'Build QR unlock', dependsOn: [dependencyId] });
  await moveTask(owner, dependencyId, 'in_progress');
  return { owner, projectId };
}

async function arrangeTasks(taskCount: number) {
  const owner = await createUser();
  const projectId = await createProject(owner);
  for (let number = 1; number <= taskCount; number++) {
    await createTask(owner, projectId, { title: `Task ${number}`, phase: 'Build' });
  }
  return { owner, projectId };
}

test('acceptance 5: dragging a locked task is rejected and the lock is shown', async ({
  page,
  openApp,
}) => {
  const { owner, projectId } = await arrangeDependency();
  await openApp(owner, getBoardPath(projectId));

  await dragCard(page, 'Build QR unlock', 'In progress');

  await expect(page.getByRole('status')).toContainText('This task is locked');
  await expect(page.getByRole('status')).toContainText('Finish “Build the dock API” first.');
  await expect(getCard(page, 'Build QR unlock', 'To do', 'Locked')).toBeVisible();
  expect(await readColumn(owner, projectId, 'todo')).toEqual(['Build QR unlock']);
});

test('acceptance 6: finishing the dependency unlocks the task, which can then move', async ({
  page,
  openApp,
}) => {
  const { owner, projectId } = await arrangeDependency();
  await openApp(owner, getBoardPath(projectId));

  await page.getByRole('tab', { name: 'In progress' }).tap();
  await dragCard(page, 'Build the dock API', 'Done');
  await page.getByRole('tab', { name: 'To do' }).tap();
  await expect(getCard(page, 'Build QR unlock')).not.toContainText('Waiting on');
  await dragCard(page, 'Build QR unlock', 'In progress');

  await expect(getCard(page, 'Build QR unlock', 'In progress')).toBeAttached();
  await expect.poll(() => readColumn(owner, projectId, 'in_progress')).toEqual(['Build QR unlock']);
});

test('a card dropped between two others stays there until Undo', async ({ page, openApp }) => {
  const { owner, projectId } = await arrangeTasks(3);
  await openApp(owner, getBoardPath(projectId));
  const { x, y, width } = (await getCard(page, 'Task 2').boundingBox())!;

  await longPressAndDrag(getCard(page, 'Task 3'), { x: x + width / 2, y });
  await expect
    .poll(() => readColumn(owner, projectId, 'todo'))
    .toEqual(['Task 1', 'Task 3', 'Task 2']);

  await page.getByText('Undo').tap();
  await expect
    .poll(() => readColumn(owner, projectId, 'todo'))
    .toEqual(['Task 1', 'Task 2', 'Task 3']);
});

test('a card held at the bottom edge scrolls its column to the end', async ({ page, openApp }) => {
  const { owner, projectId } = await arrangeTasks(25);
  await openApp(owner, getBoardPath(projectId));

  const touch = await startLongPress(getCard(page, 'Task 1'));
  const dropTarget = (await page.getByLabel('Drop in In progress').boundingBox())!;
  await touch.moveTo({ x: dropTarget.x, y: dropTarget.y - 25 });
  await expect
    .poll(async () => (await page.getByText('Add task').boundingBox())!.y)
    .toBeLessThan(dropTarget.y - 40);
  await touch.release();

  await expect.poll(async () => (await readColumn(owner, projectId, 'todo')).at(-1)).toBe('Task 1');
});

test('a card held at the right edge turns the page and drops into that column', async ({
  page,
  openApp,
}) => {
  const { owner, projectId } = await arrangeTasks(1);
  await openApp(owner, getBoardPath(projectId));

  const touch = await startLongPress(getCard(page, 'Task 1'));
  await touch.moveTo({ x: 380, y: 400 });
  await expect(page.getByText('Release to move to Done')).toBeVisible();
  await touch.release();

  await expect.poll(() => readColumn(owner, projectId, 'done')).toEqual(['Task 1']);
});

test('a status counter of the overview opens its column, where a tap opens the task', async ({
  page,
  openApp,
}) => {
  const { owner, projectId } = await arrangeDependency();
  await openApp(owner, getBoardPath(projectId));
  await expect(getCard(page, 'Build QR unlock')).toBeVisible();

  await page.getByRole('tab', { name: 'Overview' }).tap();
  await page.getByRole('button', { name: /^(1 )?In progress/ }).tap();
  await expect(page.getByRole('tab', { name: 'In progress', selected: true })).toBeVisible();
  await dragCard(page, 'Build the dock API', 'Review');
  await getCard(page, 'Build the dock API', 'Review').tap();

  await expect(page).toHaveURL(/\/tasks\//);
});
