import type { Route } from '@playwright/test';

import {
  captureQueryStates,
  createDeliverable,
  createProject,
  createUser,
  expect,
  pickFile,
  screenshotTest as test,
  signInSeededUser,
  type TestUser,
} from '../support';

async function findSamplePath(user: TestUser): Promise<string> {
  const { data: list } = await user.api.GET('/projects');
  const project = list!.projects.find(({ name }) => name === 'Riverside Bike Share')!;
  return `/projects/${project.id}/deliverables`;
}

test('the owner’s deliverables', async ({ page, openApp, captureScreen }) => {
  const owner = await signInSeededUser('maya');
  await openApp(owner, await findSamplePath(owner));
  await expect(page.getByRole('heading', { name: '2 of 7 accepted' })).toBeVisible();
  await captureScreen('owner');

  await page.getByRole('button', { name: /^Clickable prototype/ }).tap();
  await expect(page.getByRole('heading', { name: 'Tasks' })).toBeVisible();
  await captureScreen('detail');

  await page.getByRole('button', { name: 'Send back Clickable prototype' }).tap();
  await page.getByRole('textbox').fill('The unlock flow is missing its error screen.');
  await captureScreen('send-back');
});

test('a member’s deliverables', async ({ page, openApp, captureScreen }) => {
  const member = await signInSeededUser('daniel');
  await openApp(member, await findSamplePath(member));
  await expect(page.getByText('Waiting for the owner to accept.')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await captureScreen('member-offline');

  await page.context().setOffline(false);
  await expect(page.getByText(/^Offline/)).toBeHidden();
  await page.getByRole('button', { name: /^Dock and payments API/ }).tap();
  await expect(page.getByRole('heading', { name: 'Tasks' })).toBeVisible();
  await captureScreen('member-detail');

  await page.getByLabel('Add an output').tap();
  await page.getByRole('button', { name: 'Add link' }).tap();
  await expect(page.getByText(/^Enter a web address/)).toBeVisible();
  await captureScreen('add-link');

  await page.getByText('File', { exact: true }).tap();
  await captureScreen('add-file');

  const heldUploads: Route[] = [];
  await page.route('**/deliverables/*/file', (route) => void heldUploads.push(route));
  const file = {
    name: 'api-reference.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(1_900_000),
  };
  await pickFile(page.getByRole('button', { name: 'Choose file' }), file);
  await expect(page.getByRole('button', { name: 'Cancel upload' })).toBeVisible();
  await captureScreen('uploading');

  await Promise.all(heldUploads.map((route) => route.abort()));
  await expect(page.getByText('Upload failed')).toBeVisible();
  await captureScreen('upload-failed');
});

test('a new project’s deliverables', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  await openApp(owner, `/projects/${projectId}/deliverables`);
  await expect(page.getByText('No deliverables yet')).toBeVisible();
  await captureScreen('empty');

  await page.getByRole('button', { name: 'Add deliverable' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await captureScreen('new-without-name');
  await page.getByRole('button', { name: 'Close' }).tap();

  const name =
    'A final report on ridership, revenue and dock maintenance for the city council’s transport committee';
  const params = { path: { deliverable_id: await createDeliverable(owner, projectId, name) } };
  await owner.api.POST('/deliverables/{deliverable_id}/submit', { params });
  await owner.api.POST('/deliverables/{deliverable_id}/send-back', {
    params,
    body: { note: 'Add the maintenance costs for March.' },
  });
  await owner.api.PUT('/projects/{project_id}/archived', {
    params: { path: { project_id: projectId } },
    body: { archived: true },
  });
  await expect(page.getByText(/^Archived/)).toBeVisible();
  await captureScreen('archived');

  await page.getByRole('button', { name: /^A final report/ }).tap();
  await expect(page.getByText('The owner’s note')).toBeVisible();
  await captureScreen('sent-back');
});

test('deliverables without data', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectPath = `/projects/${await createProject(owner)}`;
  await captureQueryStates({
    page,
    captureScreen,
    name: 'deliverables',
    apiPath: `${projectPath}/deliverables`,
    openScreen: () => openApp(owner, `${projectPath}/deliverables`),
  });
});
