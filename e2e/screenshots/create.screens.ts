import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { buildSummaryItem } from '../../dev/fakeServer/summaryFixtures';
import {
  addMembers,
  captureQueryStates,
  createProject,
  createUser,
  expect,
  pickFile,
  screenshotTest as test,
  startLongPress,
} from '../support';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first();
}

/** Replaces fields of every document that the server returns. */
function overrideDocuments(page: Page, fields: object) {
  return page.route(/\/documents\/[^/]+(\/analyze)?$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

test('start, upload and analysis', async ({ page, openApp, briefPdf, captureScreen }) => {
  await openApp(await createUser(), '/new');
  await expect(page.getByText('Free plan')).toBeVisible();
  await captureScreen('start');

  await page.context().setOffline(true);
  await expect(page.getByText('Reconnect to create a project.')).toBeVisible();
  await captureScreen('start-offline');
  await page.context().setOffline(false);
  await expect(page.getByText('Reconnect to create a project.')).toBeHidden();

  await page.route('**/documents', (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
  });
  await pickFile(getButton(page, 'Choose PDF'), briefPdf);
  await captureScreen('uploading');
  await getButton(page, 'Cancel').tap();

  await page.route('**/documents', (route) => route.fulfill({ status: 500 }));
  await pickFile(getButton(page, 'Choose PDF'), briefPdf);
  await expect(page.getByText('Upload failed')).toBeVisible();
  await captureScreen('upload-failed');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await overrideDocuments(page, { status: 'analyzing', stage: 'finding_items', summary: null });
  await getButton(page, 'Retry').tap();
  await expect(page.getByRole('heading', { name: 'Analyzing…' })).toBeVisible();
  await captureScreen('analyzing');

  await page.context().setOffline(true);
  await expect(page.getByText(/^The analysis continues/)).toBeVisible();
  await captureScreen('analyzing-offline');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('failures and Blank', async ({ page, openApp, scannedPdf, captureScreen }) => {
  await openApp(await createUser(), '/new');
  await pickFile(getButton(page, 'Choose PDF'), scannedPdf);
  await expect(page.getByText(/It looks like a scan/)).toBeVisible();
  await captureScreen('scan');

  const name = 'Statement of work, final version with all appendices (signed).pdf';
  const oversizedPath = test.info().outputPath(name);
  await writeFile(oversizedPath, Buffer.alloc(21 * 1024 * 1024));
  await pickFile(getButton(page, 'Change file'), oversizedPath);
  await expect(page.getByText(/over 20 MB/)).toBeVisible();
  await captureScreen('oversized');

  await getButton(page, 'Switch to Blank').tap();
  await captureScreen('blank');
  await getButton(page, 'Save and create project').tap();
  await captureScreen('blank-without-title');
});

test('review', async ({ page, openApp, briefPdf, captureScreen }) => {
  await openApp(await createUser(), '/new');
  await overrideDocuments(page, { pagesWithoutText: [7, 8] });
  await pickFile(getButton(page, 'Choose PDF'), briefPdf);
  await expect(page.getByText('Review summary')).toBeVisible();
  await captureScreen('review');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await page
    .getByRole('button', { name: /^Source, page/ })
    .nth(3)
    .tap();
  await captureScreen('source-quote');
  await getButton(page, 'Done').tap();

  await getButton(page, 'Add risk').tap();
  await page.getByRole('textbox', { name: 'Risk' }).fill('High water in April');
  await getButton(page, /^Risk: /).tap();
  await captureScreen('editing');

  await getButton(page, 'Delete risk').tap();
  await getButton(page, /^Deadline: /).scrollIntoViewIfNeeded();
  const touch = await startLongPress(page.getByLabel(/^Reorder phase 1 /));
  const target = (await page.getByLabel(/^Reorder phase 2 /).boundingBox())!;
  await touch.moveTo({ x: target.x, y: target.y + target.height * 0.8 });
  await captureScreen('reordering');
  await touch.release();
  await getButton(page, /^Phase: /).tap();
  await captureScreen('editing-phase');

  await getButton(page, 'Back').tap();
  await expect(page.getByText('Finish setting up')).toBeVisible();
  await captureScreen('finish-setting-up');
  await getButton(page, /^Discard /).tap();
  await captureScreen('discard');
});

test('saved summary', async ({ page, openApp, briefPdf, captureScreen }) => {
  const owner = await createUser();
  await openApp(owner, '/new');
  await pickFile(getButton(page, 'Choose PDF'), briefPdf);
  await getButton(page, 'Save and create project').tap();
  await expect(page).toHaveURL(/\/team/);
  const projectId = new URL(page.url()).pathname.split('/')[2]!;

  await openApp(owner, `/projects/${projectId}/summary`);
  await getButton(page, /^Title: /).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Riverside Bike Share pilot');
  await captureScreen('saved-summary');
  await getButton(page, 'Back').tap();
  await captureScreen('saved-summary-leaving');

  const member = await createUser();
  await addMembers(owner, projectId, [member]);
  await openApp(member, `/projects/${projectId}/summary`);
  await expect(page.getByText('Only the owner can edit the summary.')).toBeVisible();
  await captureScreen('saved-summary-as-member');

  await page.context().setOffline(true);
  await expect(page.getByText(/showing your copy/)).toBeVisible();
  await captureScreen('saved-summary-offline');
});

test('a long summary', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const goals = Array.from({ length: 100 }, (_, index) =>
    buildSummaryItem(`Open station ${index + 1}`, 2),
  );
  await openApp(owner, `/projects/${await createProject(owner, { goals })}/summary`);
  await getButton(page, 'Show all 100 goals').scrollIntoViewIfNeeded();
  await captureScreen('long-summary');
});

test('a document and a summary without data', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectPath = `/projects/${await createProject(owner)}`;
  const documentId = randomUUID();
  await captureQueryStates({
    page,
    captureScreen,
    name: 'document',
    apiPath: `/documents/${documentId}`,
    openScreen: () => openApp(owner, `/new?documentId=${documentId}`),
  });
  await captureQueryStates({
    page,
    captureScreen,
    name: 'summary',
    apiPath: `${projectPath}/summary`,
    openScreen: () => openApp(owner, `${projectPath}/summary`),
  });
});
