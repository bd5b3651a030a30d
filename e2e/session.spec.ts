import { createUser, expect, test } from './support';

test('a change made on another device appears without a refresh', async ({ page, openApp }) => {
  const user = await createUser();
  await openApp(user, '/account');
  await expect(page.getByText(user.email)).toBeVisible();

  await user.api.PATCH('/account', { body: { displayName: 'Renamed Elsewhere' } });

  await expect(page.getByText('Renamed Elsewhere')).toBeVisible();
});

test('a screen catches up on what changed while offline', async ({ page, openApp }) => {
  const user = await createUser();
  await openApp(user, '/account');
  await expect(page.getByText(user.email)).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('showing your copy from').last()).toBeVisible();
  await user.api.PATCH('/account', { body: { displayName: 'Renamed Elsewhere' } });

  await page.context().setOffline(false);

  await expect(page.getByText('Renamed Elsewhere')).toBeVisible();
  await expect(page.getByText('showing your copy from')).toHaveCount(0);
});

test('an ended session leads to Sign in and then back to its screen', async ({ page, openApp }) => {
  const user = await createUser();
  await openApp(user, '/account');
  await expect(page.getByText(user.email)).toBeVisible();

  await user.api.POST('/auth/logout');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(user.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(user.password);
  await page.getByRole('button', { name: 'Sign in' }).tap();

  await expect(page).toHaveURL(/\/account$/);
});
