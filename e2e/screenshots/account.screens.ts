import {
  captureQueryStates,
  createUser,
  expect,
  screenshotTest as test,
  signInSeededUser,
  signInWithApple,
} from '../support';

test('account', async ({ page, openApp, captureScreen }) => {
  await openApp(await signInSeededUser('maya'), '/account');
  await expect(page.getByText('maya@example.com')).toBeVisible();
  await captureScreen('account');
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreen('account-scrolled');

  await page.getByRole('button', { name: 'Edit name' }).tap();
  await captureScreen('edit-name');
  await page.getByRole('button', { name: 'Close' }).last().tap();

  await page.getByRole('button', { name: 'Appearance' }).tap();
  await captureScreen('appearance');
  await page.getByRole('button', { name: 'Close' }).last().tap();

  await page.getByRole('button', { name: 'Change password' }).tap();
  await page.getByRole('textbox', { name: 'Current password' }).fill('not the password');
  await page.getByRole('textbox', { name: 'New password' }).fill('correct horse');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('isn’t your current password')).toBeVisible();
  await captureScreen('change-password-wrong');
});

test('released email', async ({ page, openApp, captureScreen }) => {
  const displayName = 'Maria de los Ángeles Fernández-Castellanos';
  const user = await createUser({ displayName, isVerified: false });
  await openApp(null);
  await signInWithApple(page, user.email);
  await expect(page.getByText('Is this your account?')).toBeVisible();
  await captureScreen('apple-existing-account');
  await page.getByRole('button', { name: 'This isn’t my account' }).tap();
  await captureScreen('apple-new-account');
  await page.getByRole('button', { name: 'Create account' }).tap();
  await expect(page.getByText('No projects yet')).toBeVisible();

  await openApp(user, '/account');
  await expect(page.getByText('No email')).toBeVisible();
  await captureScreen('released-email');

  await page.getByRole('button', { name: 'Add an email' }).tap();
  await captureScreen('add-email');
  await page.getByRole('button', { name: 'Close' }).last().tap();

  await page.getByRole('button', { name: 'Sign out' }).tap();
  await captureScreen('sign-out-warning');
});

test('without data, and offline', async ({ page, openApp, captureScreen }) => {
  const openScreen = async () => openApp(await createUser(), '/account');
  await captureQueryStates({
    page,
    captureScreen,
    name: 'account',
    apiPath: '/account',
    openScreen,
  });

  await expect(page.getByText('Free plan')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Export data' }).tap();
  await expect(page.getByText('Reconnect to do this.')).toBeVisible();
  await captureScreen('offline');
});

test('recovery', async ({ page, openApp, captureScreen }) => {
  await page.route('**/account', (route) => route.fulfill({ json: { displayName: null } }));
  await openApp(await signInSeededUser('maya'));
  await expect(page.getByRole('button', { name: 'Reload my data' })).toBeVisible();
  await captureScreen('recovery');
});
