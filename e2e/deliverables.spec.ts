import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import {
  addMembers,
  createDeliverable,
  createProject,
  createTask,
  createUser,
  expect,
  pickFile,
  test,
} from './support';

test('a submitted file is sent back, accepted and downloaded unchanged', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const [owner, member] = await Promise.all([
    createUser({ isVerified: true }),
    createUser({ displayName: 'Tom Lindqvist' }),
  ]);
  const projectId = await createProject(owner);
  await addMembers(owner, projectId, [member]);
  await createDeliverable(owner, projectId, 'Pilot report');
  const file = {
    name: 'Résumé du pilote.bin',
    mimeType: 'application/octet-stream',
    buffer: randomBytes(300_000),
  };
  const path = `/projects/${projectId}/deliverables`;
  await openApp(owner, path);
  const memberPage = await openSecondDevice(member, path);

  await memberPage.getByRole('button', { name: 'Pilot report' }).tap();
  await memberPage.getByLabel('Add an output').tap();
  await memberPage.getByText('File', { exact: true }).tap();
  await pickFile(memberPage.getByRole('button', { name: 'Choose file' }), file);
  await memberPage.getByRole('button', { name: 'Submit for review' }).tap();

  await expect(page.getByText('Tom submitted it')).toBeVisible();
  await page.getByRole('button', { name: 'Send back Pilot report' }).tap();
  await page.getByRole('textbox', { name: 'What should change?' }).fill('Add the costs.');
  await page.getByRole('button', { name: 'Send back', exact: true }).tap();

  await expect(memberPage.getByText('Add the costs.')).toBeVisible();
  await memberPage.getByRole('button', { name: 'Submit for review' }).tap();

  await page.getByRole('button', { name: 'Accept Pilot report' }).tap();
  await expect(page.getByRole('heading', { name: '1 of 1 accepted' })).toBeVisible();
  await page.getByRole('button', { name: /^Pilot report/ }).tap();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /^Résumé du pilote/ }).tap(),
  ]);
  expect((await readFile(await download.path())).equals(file.buffer)).toBe(true);
});

test('a task gets a deliverable and a link typed without a scheme', async ({ page, openApp }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  await createDeliverable(owner, projectId, 'Pilot report');
  const taskId = await createTask(owner, projectId, { title: 'Write the report' });
  await openApp(owner, `/projects/${projectId}/tasks/${taskId}`);

  await page.getByLabel('Edit this task’s deliverables').tap();
  await page.getByRole('checkbox', { name: 'Pilot report' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('button', { name: /^Pilot report/ })).toBeVisible();

  await page.getByLabel('Add an output').tap();
  await page.getByRole('textbox', { name: 'Web address' }).fill('example.com/draft');
  await page.getByRole('button', { name: 'Add link' }).tap();
  await expect(page.getByRole('link', { name: /^example.com\/draft/ })).toBeVisible();
});
