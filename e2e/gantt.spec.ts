import { addDays } from '../src/lib/calendarDate';
import {
  createProject,
  createTask,
  createUser,
  expect,
  getBar,
  getGanttPath,
  measureBar,
  pinch,
  readTaskDates,
  startLongPress,
  swipe,
  test,
} from './support';

const DAY_WIDTH = 22;
const today = new Date().toISOString().slice(0, 10);

function getDates(startOffset: number, dueOffset: number) {
  return [addDays(today, startOffset), addDays(today, dueOffset)];
}

async function createScheduledProject() {
  const owner = await createUser();
  const projectId = await createProject(owner);
  const [startDate, dueDate] = getDates(0, 3);
  const taskId = await createTask(owner, projectId, { title: 'Build docks', startDate, dueDate });
  return { owner, projectId, taskId };
}

test('a long press moves and resizes a bar, and Undo restores it', async ({ page, openApp }) => {
  const { owner, projectId, taskId } = await createScheduledProject();
  await openApp(owner, getGanttPath(projectId));
  const { centerX, centerY, width } = await measureBar(page, taskId);
  const undoButton = page.getByRole('button', { name: 'Undo' });

  const move = await startLongPress(getBar(page, taskId));
  await move.moveTo({ x: centerX + 2 * DAY_WIDTH, y: centerY });
  await move.release();
  await expect(undoButton).toBeVisible();
  expect(await readTaskDates(owner, taskId)).toEqual(getDates(2, 5));

  const resize = await startLongPress(getBar(page, taskId), width / 2);
  await resize.moveTo({ x: centerX + width / 2, y: centerY });
  await resize.release();
  await expect.poll(() => readTaskDates(owner, taskId)).toEqual(getDates(2, 3));

  await undoButton.tap();
  await expect.poll(() => readTaskDates(owner, taskId)).toEqual(getDates(2, 5));
  await expect.poll(async () => (await measureBar(page, taskId)).width).toBeCloseTo(width);
});

test('a pinch zooms around the fingers, and a swipe scrolls', async ({ page, openApp }) => {
  const { owner, projectId, taskId } = await createScheduledProject();
  await openApp(owner, getGanttPath(projectId));
  const initialBar = await measureBar(page, taskId);
  // A tab stops its effects while hidden, and the gestures must survive that.
  await page.getByRole('tab', { name: 'Overview' }).tap();
  await page.getByRole('tab', { name: 'Gantt' }).tap();

  await pinch(getBar(page, taskId), 0.4);
  await expect(page.getByRole('radio', { name: 'Week' })).toBeChecked();
  const zoomedBar = await measureBar(page, taskId);
  expect(zoomedBar.width).toBeLessThan(initialBar.width * 0.7);
  expect(Math.abs(zoomedBar.centerX - initialBar.centerX)).toBeLessThan(4);

  await swipe(page.getByTestId('gantt-chart'), { x: -150, y: 0 });
  await expect.poll(async () => (await measureBar(page, taskId)).x).toBeLessThan(zoomedBar.x - 50);
});
