import type { Page } from '@playwright/test';

import { createProject, createUser, expect, getCard, test } from './support';

/** Lets the next POST to `url` reach the server, and replaces its response with a failure. */
async function failNextResponse(page: Page, url: string) {
  let hasFailed = false;
  await page.route(url, async (route) => {
    if (hasFailed || route.request().method() !== 'POST') return route.fallback();
    hasFailed = true;
    const response = await route.fetch();
    await route.fulfill({ response, status: 500, body: '' });
  });
}

test('a title edited after a lost response is saved by the retry', async ({ page, openApp }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  await openApp(owner, `/projects/${projectId}?tab=kanban`);
  await failNextResponse(page, `**/projects/${projectId}/tasks`);
  await page.getByRole('button', { name: 'New task' }).tap();
  await page.getByLabel('Title').fill('Order signs');
  await page.getByRole('button', { name: 'Create task' }).tap();
  await expect(page.getByText('Something went wrong')).toBeVisible();

  await page.getByLabel('Title').fill('Order station signs');
  await page.getByRole('button', { name: 'Create task' }).tap();

  await expect(getCard(page, 'Order station signs')).toBeVisible();
  await expect(getCard(page, 'Order signs')).toBeHidden();
});

test('a summary edited after a lost response is saved by the retry', async ({ page, openApp }) => {
  const owner = await createUser();
  await openApp(owner, '/new');
  await failNextResponse(page, '**/projects');
  async function editTitle(title: string) {
    await page.getByRole('button', { name: /^Title: / }).tap();
    await page.getByRole('textbox', { name: 'Title' }).fill(title);
  }
  await page.getByRole('radio', { name: /^Blank/ }).tap();
  await page.getByRole('button', { name: 'Continue' }).tap();
  await editTitle('Harbor');
  await page.getByRole('button', { name: 'Save and create project' }).tap();
  await expect(page.getByText('Couldn’t save your change')).toBeVisible();

  await editTitle('Harbor Library');
  await page.getByRole('button', { name: 'Retry' }).tap();

  await expect(page).toHaveURL(/team/);
  const { data } = await owner.api.GET('/projects');
  expect(data!.projects.map(({ name }) => name)).toEqual(['Harbor Library']);
});
