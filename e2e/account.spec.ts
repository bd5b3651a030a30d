import {
  createApiClient,
  createProject,
  createUniqueEmail,
  createUser,
  expect,
  openApplePage,
  readMail,
  readMailedCode,
  signInWithApple,
  test,
} from './support';

const NEW_PASSWORD = 'a new password';

function sendSignIn(email: string, password: string) {
  return createApiClient().POST('/auth/login', { body: { email, password } });
}

test('Apple sign-in creates an account and keeps its first name', async ({ page, openApp }) => {
  const email = createUniqueEmail();
  await openApp(null);

  await signInWithApple(page, email, 'Noor');
  await page.getByRole('button', { name: 'Account', exact: true }).tap();
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await signInWithApple(page, email, 'Ignored');
  await page.getByRole('button', { name: 'Account', exact: true }).tap();

  await expect(page.getByText('Noor Vale')).toBeVisible();
  await expect(page.getByText(email)).toBeVisible();
});

test('Apple joins an unverified account after its password', async ({ page, openApp }) => {
  const user = await createUser({ isVerified: false });
  await createProject(user, { title: 'Harvest Festival' });
  await openApp(null);

  await signInWithApple(page, user.email);
  await page.getByRole('textbox', { name: 'Planloom password' }).fill(user.password);
  await page.getByRole('button', { name: 'Link and sign in' }).tap();

  await expect(page.getByText('Harvest Festival')).toBeVisible();
  expect((await user.api.GET('/account')).data?.emailVerified).toBe(true);
});

test('canceling at Apple returns to Sign in without an error', async ({ page, openApp }) => {
  await openApp(null);
  const applePage = await openApplePage(page);

  await applePage.getByRole('button', { name: 'Cancel' }).tap();

  await expect(page.getByRole('button', { name: 'Continue with Apple' })).toBeEnabled();
  await expect(page.getByText('didn’t finish')).toBeHidden();
});

test('a mailed code resets the password and ends the other sessions', async ({ page, openApp }) => {
  const user = await createUser();
  await openApp(null);

  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await page.getByRole('button', { name: 'Forgot password?' }).tap();
  await page.getByRole('button', { name: 'Send code' }).tap();
  await expect.poll(() => readMail(user.email)).toHaveLength(2);
  await page.getByRole('textbox', { name: 'Code' }).fill(await readMailedCode(user.email));
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Reset password' }).tap();

  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect(user.api.GET('/account')).rejects.toThrow('returned 401');
  expect((await sendSignIn(user.email, NEW_PASSWORD)).data?.user.id).toBe(user.id);
});

test('a user changes their name and password in Account', async ({ page, openApp }) => {
  const user = await createUser();
  await openApp(user, '/account');

  await page.getByRole('button', { name: 'Edit name' }).tap();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Alex Rivera');
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('button', { name: 'Change password' }).tap();
  await page.getByRole('textbox', { name: 'Current password' }).fill(user.password);
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(page.getByText('Alex Rivera')).toBeVisible();
  expect((await sendSignIn(user.email, NEW_PASSWORD)).data?.user.displayName).toBe('Alex Rivera');
});

test('the app recovers from a cached response that it cannot render', async ({ page, openApp }) => {
  const user = await createUser();
  const { data: account } = await user.api.GET('/account');
  await page.route('**/account', (route) =>
    route.request().isNavigationRequest()
      ? route.fallback()
      : route.fulfill({ json: { ...account, displayName: null } }),
  );
  await openApp(user, '/account');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Reload my data' }).tap();

  await expect(
    page.getByText(user.email).or(page.getByText('No projects yet')).first(),
  ).toBeVisible();
});
