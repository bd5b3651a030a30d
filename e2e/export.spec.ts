import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { addMembers, createProject, createTask, createUser, expect, test } from './support';

async function saveExport(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Save or share' }).tap(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('acceptance 11: Export data offers a JSON file with the project and its tasks', async ({
  page,
  openApp,
}) => {
  const owner = await createUser();
  const projectId = await createProject(owner, { title: 'Harbor Bikes' });
  await createTask(owner, projectId, { title: 'Paint the docks' });
  await openApp(owner, '/account');

  await page.getByRole('button', { name: 'Export data' }).tap();
  const { name, text } = await saveExport(page);

  expect(name).toMatch(/^planloom-[\d-]+\.json$/);
  expect(JSON.parse(text)).toMatchObject({
    user: { email: owner.email },
    projects: [{ name: 'Harbor Bikes', tasks: [{ title: 'Paint the docks' }] }],
  });
});

test('a project exports as CSV from its settings', async ({ page, openApp }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  await createTask(owner, projectId, { title: 'Réserver le café' });
  await openApp(owner, `/projects/${projectId}?tab=settings`);

  await page.getByRole('button', { name: 'Export project' }).tap();
  await page.getByRole('radio', { name: 'CSV' }).tap();
  await expect(page.getByText(/^riverside-bike-share-.*\.csv$/)).toBeVisible();

  expect((await saveExport(page)).text).toContain('"Réserver le café","To do"');
});

test('an account is deleted after one of its projects is transferred', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const [owner, member] = await Promise.all([
    createUser({ displayName: 'Robin Vale' }),
    createUser({ displayName: 'Kim Sato' }),
  ]);
  const projectId = await createProject(owner, { title: 'Harbor Bikes' });
  await addMembers(owner, projectId, [member]);
  await createProject(owner, { title: 'Harvest Festival' });
  const memberDevice = await openSecondDevice(member, `/projects/${projectId}?tab=settings`);
  await expect(memberDevice.getByText('Robin Vale')).toBeVisible();
  await openApp(owner, '/account');

  await page.getByRole('button', { name: 'Delete account' }).tap();
  const confirmation = page.getByRole('dialog', { name: 'Delete your account?' });
  await confirmation.getByRole('button', { name: 'Harbor Bikes' }).tap();
  await page.getByRole('radio', { name: 'Kim Sato' }).tap();
  await confirmation.getByRole('button', { name: 'Delete account' }).tap();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page).toHaveURL(/sign-in$/);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(owner.id);
  await expect(memberDevice.getByRole('button', { name: 'Delete project' })).toBeVisible();
  await expect(memberDevice.getByText('Robin Vale')).toBeHidden();
});
