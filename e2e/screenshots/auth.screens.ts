import { createUser, expect, screenshotTest as test, signInWithApple } from '../support';

test('sign in', async ({ page, openApp, captureScreen }) => {
  await openApp(null);
  await page.getByRole('textbox', { name: 'Email' }).fill('maya@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('not the password');
  await captureScreen('sign-in');

  await page.getByRole('button', { name: 'Sign in' }).tap();
  await expect(page.getByText('Wrong email or password.')).toBeVisible();
  await captureScreen('sign-in-wrong-password');

  await page.route('**/auth/login', (route) => route.abort());
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await expect(page.getByText('Couldn’t reach Planloom.')).toBeVisible();
  await captureScreen('sign-in-unreachable');
});

test('sign in while offline', async ({ page, openApp, captureScreen }) => {
  await openApp(null);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Reconnect to sign in')).toBeVisible();
  await captureScreen('sign-in-offline');
});

test('sign up', async ({ page, openApp, captureScreen }) => {
  await openApp(null, '/sign-up');
  await page.getByRole('button', { name: 'Create account' }).tap();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await captureScreen('sign-up-invalid');

  await page.getByRole('textbox', { name: 'Display name' }).fill('Maya Chen');
  await page.getByRole('textbox', { name: 'Email' }).fill('maya@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('correct horse');
  await captureScreen('sign-up');
});

test('verify email', async ({ page, openApp, captureScreen }) => {
  await openApp(await createUser({ isVerified: false, email: 'alex@example.com' }));
  await page.getByText('Enter code').tap();
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
  await captureScreen('verify-email');
});

test('Apple sign-in fails', async ({ page, openApp, captureScreen }) => {
  await page.route('**/auth/apple', (route) => route.fulfill({ status: 500 }));
  await openApp(null);
  await signInWithApple(page, 'robin@example.com');
  await expect(page.getByText('didn’t finish')).toBeVisible();
  await captureScreen('sign-in-apple-failed');
});

test('reset password', async ({ page, openApp, captureScreen }) => {
  await openApp(null, '/forgot-password?email=sam@example.com');
  await expect(page.getByText('Reset your password')).toBeVisible();
  await captureScreen('forgot-password');

  await page.getByRole('button', { name: 'Send code' }).tap();
  await page.getByRole('textbox', { name: 'Code' }).fill('123456');
  await page.getByRole('textbox', { name: 'New password' }).fill('correct horse');
  await page.getByRole('button', { name: 'Reset password' }).tap();
  await expect(page.getByText('wrong or has expired')).toBeVisible();
  await captureScreen('reset-password-wrong-code');
});

test('an expired session', async ({ page, openApp, captureScreen }) => {
  const user = await createUser();
  await user.api.POST('/auth/logout');
  await openApp(user);
  await expect(page.getByText('You were signed out.')).toBeVisible();
  await captureScreen('session-expired');
});

test('an unknown link', async ({ page, openApp, captureScreen }) => {
  await openApp(null, '/unknown');
  await expect(page.getByText('This link doesn’t work')).toBeVisible();
  await captureScreen('unknown-link');
});
