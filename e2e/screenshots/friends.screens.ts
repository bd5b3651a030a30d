import {
  captureQueryStates,
  createUser,
  expect,
  screenshotTest as test,
  signInSeededUser,
} from '../support';

test('friends', async ({ page, openApp, captureScreen }) => {
  await openApp(await signInSeededUser('maya'), '/friends');
  await expect(page.getByText('Amara Diallo')).toBeVisible();
  await captureScreen('friends');

  await page.getByRole('button', { name: /Daniel Reyes/ }).tap();
  await captureScreen('menu');
  await page.getByRole('button', { name: 'Remove friend' }).tap();
  await captureScreen('removal');
  await page.getByRole('button', { name: 'Cancel', exact: true }).tap();

  await page.context().setOffline(true);
  await expect(page.getByText('showing your copy').last()).toBeVisible();
  await captureScreen('offline');
});

test('without data', async ({ page, openApp, captureScreen }) => {
  const openScreen = async () => openApp(await createUser(), '/friends');
  await captureQueryStates({ page, captureScreen, name: 'list', apiPath: '/friends', openScreen });
});

test('friend search', async ({ page, openApp, captureScreen }) => {
  await openApp(await createUser(), '/friends');
  await expect(page.getByText('No friends yet')).toBeVisible();
  await captureScreen('empty');

  await page.getByRole('searchbox').fill('priya@example.com');
  await expect(page.getByText('Priya Nair')).toBeVisible();
  await captureScreen('result');

  await page.getByRole('searchbox').fill('nobody@example.com');
  await expect(page.getByText('No account uses this email.')).toBeVisible();
  await captureScreen('no-result');

  await page.route('**/friends/search', (route) => route.fulfill({ status: 500 }));
  await page.getByRole('searchbox').fill('tom@example.com');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('search-failed');
});

test('joining with a code', async ({ page, openApp, captureScreen }) => {
  await openApp(await createUser({ isVerified: false }), '/friends');
  await expect(page.getByText('No friends yet')).toBeVisible();
  await captureScreen('unverified');

  await page.getByRole('button', { name: 'Join with a code' }).tap();
  await page.getByRole('textbox', { name: 'Invite code' }).fill('K7M01-QX9TB');
  await page.getByRole('button', { name: 'Join project' }).tap();
  await expect(page.getByText('This invite is wrong')).toBeVisible();
  await captureScreen('join-wrong-code');
});
