import type { Page } from '@playwright/test';

import {
  addMembers,
  createProject,
  createTask,
  createUser,
  dragCard,
  expect,
  getApiUrl,
  getBoardPath,
  getCard,
  moveTask,
  readColumn,
  test,
} from './support';

const TITLE = 'Build station map';

async function arrangeTask() {
  const owner = await createUser();
  const projectId = await createProject(owner);
  const taskId = await createTask(owner, projectId, { title: TITLE });
  return { owner, projectId, taskId };
}

/** Waits until the throttled write of the query cache has stored the board. */
async function waitForStoredBoard(page: Page) {
  await expect(getCard(page, TITLE)).toBeVisible();
  await page.waitForFunction(() => Object.values(localStorage).join().includes('doneStepCount'));
}

/** Makes the server refuse connections, while the device keeps its network and the app's files. */
async function makeServerUnreachable(page: Page) {
  await page.route(`${getApiUrl()}/**`, (route) => route.abort('connectionrefused'));
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
}

/**
 * Reloads the app on a device that reports no network, and returns the function that restores it.
 * Chromium's offline mode would also block the app's files, which a phone has installed.
 */
async function restartWithoutNetwork(page: Page) {
  await makeServerUnreachable(page);
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
  });
  const appUrl = page.url();
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto(appUrl);

  return async () => {
    await page.unrouteAll();
    await page.evaluate(() => {
      Object.defineProperty(navigator, 'onLine', { value: true });
      dispatchEvent(new Event('online'));
    });
  };
}

test('acceptance 9: a move made offline syncs on reconnect and shows on another device', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const { owner, projectId } = await arrangeTask();
  const member = await createUser();
  await addMembers(owner, projectId, [member]);
  await openApp(owner, getBoardPath(projectId));
  const secondDevice = await openSecondDevice(member, getBoardPath(projectId));
  await expect(getCard(page, TITLE)).toBeVisible();

  await page.context().setOffline(true);
  await dragCard(page, TITLE, 'In progress');
  await expect(getCard(page, TITLE, 'In progress', 'Waiting to sync')).toBeAttached();
  await expect(page.getByText('1 move will sync when you reconnect.')).toBeVisible();
  await expect(getCard(secondDevice, TITLE, 'To do')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Back online. 1 move synced.')).toBeVisible();
  await expect(getCard(secondDevice, TITLE, 'In progress')).toBeAttached();
});

test('a queued move and the cached project survive a restart with no network', async ({
  page,
  openApp,
}) => {
  const { owner, projectId } = await arrangeTask();
  await openApp(owner, getBoardPath(projectId));
  await waitForStoredBoard(page);
  await page.context().setOffline(true);
  await dragCard(page, TITLE, 'In progress');
  await expect(page.getByText('1 move will sync when you reconnect.')).toBeVisible();

  const restoreNetwork = await restartWithoutNetwork(page);
  await expect(page.getByText('1 move will sync when you reconnect.')).toBeVisible();
  await getCard(page, TITLE, 'In progress', 'Waiting to sync').tap();
  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
  expect(await readColumn(owner, projectId, 'todo')).toEqual([TITLE]);

  await restoreNetwork();
  await expect(page.getByText('Back online. 1 move synced.')).toBeVisible();
  expect(await readColumn(owner, projectId, 'in_progress')).toEqual([TITLE]);
});

test('an unreachable server queues a move, which loses to a later one', async ({
  page,
  openApp,
}) => {
  const { owner, projectId, taskId } = await arrangeTask();
  await openApp(owner, getBoardPath(projectId));
  await waitForStoredBoard(page);
  await makeServerUnreachable(page);

  await page.reload();
  await dragCard(page, TITLE, 'Done');
  await expect(page.getByText('1 move will sync when you reconnect.')).toBeVisible();
  await moveTask(owner, taskId, 'review');
  await page.unrouteAll();

  await expect(page.getByText(`“${TITLE}” changed while you were offline.`)).toBeVisible();
  await expect(getCard(page, TITLE, 'Review')).toBeAttached();
});
