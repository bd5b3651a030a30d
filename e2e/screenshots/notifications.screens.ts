import { FAKE_PERMISSION_KEY } from '../../dev/push/storageKeys';
import {
  addMembers,
  captureQueryStates,
  createProject,
  createTask,
  createUser,
  expect,
  screenshotTest as test,
  signInSeededUser,
} from '../support';

test('the sample inbox and settings', async ({ page, openApp, captureScreen }) => {
  await openApp(await signInSeededUser('maya'));
  const bell = page.getByRole('button', { name: /^Notifications, \d+ new/ });
  await expect(bell).toBeVisible();
  await captureScreen('bell');

  await bell.tap();
  await expect(page.getByText('Earlier')).toBeVisible();
  await captureScreen('push-prompt');

  await page.evaluate((key) => localStorage.setItem(key, 'denied'), FAKE_PERMISSION_KEY);
  await page.reload();
  await expect(page.getByText('Earlier')).toBeVisible();
  await captureScreen('list');

  await page.goto('/account');
  await expect(page.getByText('Enable in Settings')).toBeVisible();
  await captureScreen('push-denied');
});

test('long text, empty and offline', async ({ page, openApp, captureScreen }) => {
  const [owner, member] = await Promise.all([
    createUser({ displayName: 'Wolfeschlegelsteinhausenbergerdorffwelchevoralternwaren' }),
    createUser(),
  ]);
  await openApp(member, '/notifications');
  await page.getByRole('button', { name: 'Turn on' }).tap();
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await captureScreen('empty');

  const title = 'Municipal Stormwater Monitoring and Early Flood Warning Programme, Phase Two';
  const projectId = await createProject(owner, { title });
  await addMembers(owner, projectId, [member]);
  await createTask(owner, projectId, { title: `Survey for the ${title}`, assigneeId: member.id });
  await expect(page.getByRole('button', { name: /assigned you a task/ })).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen('long-text-offline');
});

test('without data', async ({ page, openApp, captureScreen }) => {
  const openScreen = async () => openApp(await createUser(), '/notifications');
  await captureQueryStates({
    page,
    captureScreen,
    name: 'list',
    apiPath: '/notifications',
    openScreen,
  });
});
