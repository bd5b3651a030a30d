import type { Page } from '@playwright/test';

import {
  createFriendship,
  createUnplannedProject,
  createUser,
  expect,
  pickFile,
  test,
} from './support';

const ACCEPT_NAME = /^Accept \d+ tasks$/;

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('a PDF becomes assigned, dated tasks on the board', async ({ page, openApp, briefPdf }) => {
  const [owner, friend] = await Promise.all([
    createUser(),
    createUser({ displayName: 'Kim Sato' }),
  ]);
  await createFriendship(owner, friend);
  await openApp(owner);

  await getButton(page, 'Create project').tap();
  await pickFile(getButton(page, 'Choose PDF'), briefPdf);
  await getButton(page, 'Save and create project').tap();
  await page.getByRole('checkbox', { name: 'Kim Sato' }).tap();
  await page.getByRole('textbox', { name: 'Skills of Kim Sato' }).fill('UX research, Figma');
  await getButton(page, 'Generate tasks').tap();
  await expect(getButton(page, /^Covers (\d+) of \1 deliverables$/)).toBeVisible();
  await expect(getButton(page, /Kim Sato, (Lists|Knows) /).first()).toBeVisible();
  const taskCount = Number((await getButton(page, ACCEPT_NAME).innerText()).match(/\d+/));
  await getButton(page, ACCEPT_NAME).tap();

  await expect(page.getByText('Forecast finish')).toBeVisible();
  const { data: board } = await friend.api.GET('/projects/{project_id}/board', {
    params: { path: { project_id: page.url().split('/').pop()! } },
  });
  expect(board!.tasks.filter((task) => task.assigneeId && task.dueDate)).toHaveLength(taskCount);
  await page.getByRole('tab', { name: 'Kanban' }).tap();
  await expect(page.getByRole('button', { name: board!.tasks[0]!.title }).first()).toBeVisible();
  await getButton(page, 'Back').tap();
  await expect(page.getByText('1/5 projects')).toBeVisible();
});

test('edits to a preview survive a restart', async ({ page, openApp }) => {
  const { owner, projectId } = await createUnplannedProject();
  await openApp(owner, `/projects/${projectId}/plan`);

  await getButton(page, 'Add a task to Discovery').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Call the city');
  await getButton(page, 'Add task').tap();
  await getButton(page, /^Call the city/).tap();
  await getButton(page, 'Reassign').tap();
  await page.getByRole('radio', { name: /Tom Lindqvist/ }).tap();
  const editedRow = getButton(page, /^Call the city, .*Tom Lindqvist, Chosen by you$/);
  await expect(editedRow).toBeVisible();

  await page.reload();

  await expect(editedRow).toBeVisible();
});
