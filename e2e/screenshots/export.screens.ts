import type { Page } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import {
  addMembers,
  captureQueryStates,
  createProject,
  createTask,
  createUser,
  expect,
  getApiUrl,
  screenshotTest as test,
  signInSeededUser,
} from '../support';

async function createOwner() {
  const [owner, ...members] = await Promise.all([
    createUser({ displayName: 'Maya Okafor' }),
    createUser({ displayName: 'Daniel Reyes' }),
    createUser({ displayName: 'María de los Ángeles Fernández-Lindqvist' }),
  ]);
  await createProject(owner, { title: 'Library Website Redesign and Catalogue Migration' });
  const projectId = await createProject(owner);
  await addMembers(owner, projectId, members);
  await createTask(owner, projectId, { title: 'Build the dock API' });
  return { owner, projectId };
}

/** Makes every listed export report `status`. */
async function overrideStatus(page: Page, status: Schemas['ExportStatus']) {
  await page.route('**/exports', async (route) => {
    if (route.request().method() !== 'GET') return route.continue();
    const response = await route.fetch();
    const { exports } = (await response.json()) as Schemas['ExportList'];
    await route.fulfill({
      response,
      json: { exports: exports.map((item) => ({ ...item, status })) },
    });
  });
}

test('account export', async ({ page, openApp, captureScreen }) => {
  await openApp((await createOwner()).owner, '/account');
  await page.getByRole('button', { name: 'Export data' }).tap();
  await expect(page.getByText('Your export is ready')).toBeVisible();
  await captureScreen('ready');

  await overrideStatus(page, 'pending');
  await page.getByRole('switch', { name: 'Include files' }).tap();
  await expect(page.getByText('Preparing your export…')).toBeVisible();
  await captureScreen('preparing');

  await overrideStatus(page, 'failed');
  await expect(page.getByText('Export failed')).toBeVisible({ timeout: 10_000 });
  await captureScreen('failed');
});

test('project export', async ({ page, openApp, captureScreen }) => {
  const { owner, projectId } = await createOwner();
  await openApp(owner, `/projects/${projectId}?tab=settings`);
  await page.getByRole('button', { name: 'Delete project' }).scrollIntoViewIfNeeded();
  await captureScreen('settings');

  await page.getByRole('button', { name: 'Export project' }).tap();
  await page.getByRole('radio', { name: 'CSV' }).tap();
  await expect(page.getByText(/\.csv$/)).toBeVisible();
  await captureScreen('project-csv');
});

test('account deletion', async ({ page, openApp, captureScreen }) => {
  await openApp((await createOwner()).owner, '/account');
  await page.getByRole('button', { name: 'Delete account' }).tap();
  await expect(page.getByText('Transfer', { exact: true })).toBeVisible();
  await captureScreen('deletion');

  await page.getByText('Transfer', { exact: true }).tap();
  await expect(page.getByRole('radio', { name: 'Daniel Reyes' })).toBeVisible();
  await captureScreen('deletion-new-owner');

  await page.getByRole('radio', { name: 'Daniel Reyes' }).tap();
  await page.getByRole('button', { name: 'Export my data first' }).tap();
  await expect(page.getByText('Your export is ready')).toBeVisible();
  await captureScreen('deletion-export');

  await page.getByRole('dialog', { name: 'Your export is ready' }).getByLabel('Close').tap();
  await page.route('**/owner', (route) => route.abort());
  await page
    .getByRole('dialog', { name: 'Delete your account?' })
    .getByText('Delete account')
    .tap();
  await expect(page.getByText('Couldn’t reach Planloom')).toBeVisible();
  await captureScreen('deletion-failed');
});

test('deletion of a Premium account', async ({ page, openApp, captureScreen }) => {
  await page.route(`${getApiUrl()}/account`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), plan: 'premium' } });
  });
  await openApp(await signInSeededUser('maya'), '/account');
  await page.getByRole('button', { name: 'Delete account' }).tap();
  await expect(page.getByText('you own will be deleted')).toBeVisible();
  await captureScreen('deletion-premium');
});

test('deletion without the list of projects', async ({ page, openApp, captureScreen }) => {
  await captureQueryStates({
    page,
    captureScreen,
    name: 'deletion-projects',
    apiPath: '/projects',
    async openScreen() {
      await openApp(await createUser(), '/account');
      await page.getByRole('button', { name: 'Delete account' }).tap();
    },
  });
});
