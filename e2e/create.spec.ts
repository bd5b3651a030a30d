import type { Page } from '@playwright/test';

import {
  createProject,
  createUser,
  expect,
  longPressAndDrag,
  pickFile,
  test,
  type TestUser,
} from './support';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function readAccount(user: TestUser) {
  return (await user.api.GET('/account')).data!;
}

async function addItem(page: Page, label: string, text: string) {
  await getButton(page, `Add ${label.toLowerCase()}`).tap();
  await page.getByRole('textbox', { name: label }).fill(text);
}

test('acceptance 1: a new account sees the empty state and a 0/5 badge', async ({
  page,
  openApp,
}) => {
  await openApp(await createUser());

  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect(page.getByText('0/5 projects')).toBeVisible();
});

test('acceptance 2: New project opens the paywall after five projects', async ({
  page,
  openApp,
}) => {
  const user = await createUser();
  for (const number of [1, 2, 3, 4, 5]) await createProject(user, { title: `Project ${number}` });
  await openApp(user);
  await expect(page.getByText('5/5 projects')).toBeVisible();

  await getButton(page, 'New project').tap();

  await expect(page.getByText('Plan without limits')).toBeVisible();
  await expect(page.getByText(/You’ve created all 5 free projects/)).toBeVisible();
  expect((await readAccount(user)).projectsCreated).toBe(5);
});

test('acceptance 3: a 10-page PDF gives a summary and uses one of the quota', async ({
  page,
  openApp,
  briefPdf,
}) => {
  const user = await createUser();
  await openApp(user, '/new');

  await pickFile(getButton(page, 'Choose PDF'), briefPdf);

  await expect(page.getByText(/From riverside-brief\.pdf · 10 pages/)).toBeVisible();
  await expect(getButton(page, /^Scope: .*bike/i)).toBeVisible();
  for (const label of ['Goal', 'Deliverable', 'Risk']) {
    await expect(getButton(page, new RegExp(`^${label}: \\w`)).first()).toBeVisible();
  }
  expect((await readAccount(user)).summariesUsed).toBe(1);

  await page.reload();
  await getButton(page, 'Save and create project').tap();
  await expect(page).toHaveURL(/\/team\?flow=create$/);
  expect(await readAccount(user)).toMatchObject({ projectsCreated: 1, summariesUsed: 1 });
});

test('acceptance 4: a scanned PDF fails and uses no quota', async ({
  page,
  openApp,
  scannedPdf,
}) => {
  const user = await createUser();
  await openApp(user, '/new');

  await pickFile(getButton(page, 'Choose PDF'), scannedPdf);

  await expect(page.getByRole('heading', { name: 'Couldn’t read this document' })).toBeVisible();
  await expect(page.getByText(/It looks like a scan/)).toBeVisible();
  expect((await readAccount(user)).summariesUsed).toBe(0);
});

test('a blank summary survives a restart and becomes a project', async ({ page, openApp }) => {
  const user = await createUser();
  await openApp(user);
  await getButton(page, 'Create project').tap();
  await page.getByRole('radio', { name: /Blank/ }).tap();
  await getButton(page, 'Continue').tap();
  await getButton(page, 'Title: empty').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Harvest Festival');
  await addItem(page, 'Phase', 'Launch');
  await addItem(page, 'Phase', 'Planning');
  await addItem(page, 'Deliverable', 'Stage schedule');
  await longPressAndDrag(
    page.getByLabel('Reorder phase 2 of 2'),
    page.getByLabel('Reorder phase 1 of 2'),
  );
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Continue Harvest Festival')).toBeVisible();

  await page.reload();
  await getButton(page, 'Continue Harvest Festival').tap();
  await getButton(page, 'Save and create project').tap();

  await expect(page).toHaveURL(/\/team\?flow=create$/);
  const projectId = new URL(page.url()).pathname.split('/')[2]!;
  const { data } = await user.api.GET('/projects/{project_id}/summary', {
    params: { path: { project_id: projectId } },
  });
  expect(data?.summary).toMatchObject({
    title: 'Harvest Festival',
    deliverables: [{ text: 'Stage schedule' }],
    phases: [{ name: 'Planning' }, { name: 'Launch' }],
  });
});
