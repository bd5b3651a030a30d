import type { Page } from '@playwright/test';

import { addDays, formatDatePattern, getToday } from '../src/lib/calendarDate';
import {
  addMembers,
  createProject,
  createSprint,
  createTask,
  createUser,
  expect,
  getCard,
  moveTask,
  test,
} from './support';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('a member plans sprints, starts one, filters the board and closes it', async ({
  page,
  openApp,
}) => {
  const [owner, member] = await Promise.all([createUser(), createUser()]);
  const projectId = await createProject(owner);
  await addMembers(owner, projectId, [member]);
  const addTask = (title: string, dayCount: number) =>
    createTask(owner, projectId, { title, dueDate: addDays(getToday(), dayCount) });
  const surveyId = await addTask('Survey the sites', 0);
  await addTask('Order the docks', 1);
  await addTask('Launch the pilot', 21);
  await openApp(member, `/projects/${projectId}?tab=sprint`);

  await getButton(page, 'Plan sprints').tap();
  await getButton(page, 'Create 2 sprints').tap();
  await getButton(page, 'Start sprint').tap();
  await expect(page.getByText('Sprint 1 · 0% done')).toBeVisible();

  await page.getByRole('tab', { name: 'Kanban' }).tap();
  await getButton(page, 'Filter by sprint: All sprints').tap();
  await page.getByRole('radio', { name: /^Sprint 1/ }).tap();
  await expect(getCard(page, 'Order the docks')).toBeVisible();
  await expect(getCard(page, 'Launch the pilot')).toBeHidden();

  await moveTask(owner, surveyId, 'done');
  await page.getByRole('tab', { name: 'Sprint' }).tap();
  await expect(getButton(page, /^Sprint 1, Active, .* 1 of 2 done$/)).toBeVisible();
  await getButton(page, 'Close sprint').tap();
  await expect(page.getByText('1 task isn’t done.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Close sprint' }).tap();
  await expect(
    getButton(page, /^Sprint 1, Closed, .* 1 of 2 done · 1 carried over$/),
  ).toBeVisible();
  await expect(getButton(page, /^Sprint 2, Planned, .* 2 tasks$/)).toBeVisible();
});

test('a sprint cannot start on the last day of another', async ({ page, openApp }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  const month = `${Number(getToday().slice(0, 4)) + 1}-04`;
  const dates = { startDate: `${month}-05`, endDate: `${month}-16` };
  await createSprint(owner, projectId, { name: 'Sprint 1', ...dates });
  await openApp(owner, `/projects/${projectId}?tab=sprint`);
  async function chooseStartDate(date: string) {
    await getButton(page, /^Starts, /).tap();
    await getButton(page, formatDatePattern(date, 'EEEE, MMMM d, yyyy')).tap();
  }
  await getButton(page, 'New sprint').tap();

  await chooseStartDate(dates.endDate);
  await expect(page.getByText(/^These dates overlap Sprint 1 \(Apr 5–16/)).toBeVisible();
  await expect(getButton(page, 'Create sprint')).toBeDisabled();

  await chooseStartDate(addDays(dates.endDate, 1));
  await getButton(page, 'Create sprint').tap();
  await expect(getButton(page, /^Sprint 2, Planned, Apr 17/)).toBeVisible();
});
