import { randomUUID } from 'node:crypto';

import {
  captureQueryStates,
  createProject,
  createUser,
  expect,
  getApiUrl,
  screenshotTest as test,
} from '../support';

test('without data', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const path = `/projects/${await createProject(owner)}/announcements`;
  const openScreen = () => openApp(owner, path);
  await captureQueryStates({ page, captureScreen, name: 'list', apiPath: path, openScreen });
  await expect(page.getByText('No announcements yet')).toBeVisible();
  await captureScreen('empty');
});

test('deleting, a failed post and offline', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser({ displayName: 'Maya Okafor' });
  const projectId = await createProject(owner);
  const path = `/projects/${projectId}/announcements`;
  await owner.api.POST('/projects/{project_id}/announcements', {
    params: { path: { project_id: projectId } },
    body: { id: randomUUID(), body: 'The city confirmed all 12 dock sites.' },
  });
  await openApp(owner, path);
  await page.getByRole('button', { name: 'Delete announcement' }).tap();
  await captureScreen('delete');
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await page.route(`${getApiUrl()}${path}`, (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 500 }) : route.fallback(),
  );
  await page.getByRole('textbox').fill('We walk the route on Friday at 10:00.');
  await page.getByRole('button', { name: 'Post', exact: true }).tap();
  await expect(page.getByText(/^Couldn’t post/)).toBeVisible();
  await captureScreen('post-failed');

  await page.context().setOffline(true);
  await expect(page.getByText('showing your copy').last()).toBeVisible();
  await captureScreen('offline');
});
