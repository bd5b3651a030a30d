import type { Page } from '@playwright/test';

import { createUniqueEmail, createUser, expect, readMailedCode, test } from './support';

const PROJECTS_URL = /:\d+\/$/;

async function submitSignIn(page: Page, email: string, password: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).tap();
}

test('a new user signs up and verifies their email with the mailed code', async ({
  page,
  openApp,
}) => {
  const email = createUniqueEmail();
  await openApp(null);

  await page.getByText('Create an account').tap();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Robin Vale');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill('correct horse');
  await page.getByRole('button', { name: 'Create account' }).tap();
  await page.getByText('Enter code').tap();
  await page.getByRole('textbox', { name: 'Code' }).fill(await readMailedCode(email));
  await page.getByRole('button', { name: 'Verify', exact: true }).tap();

  await expect(page.getByText('Email verified')).toBeVisible();
  await expect(page.getByText('Enter code')).toBeHidden();
});

test('a user who signs in stays signed in after a restart', async ({ page, openApp }) => {
  const user = await createUser({ isVerified: false });
  await openApp(null);

  await submitSignIn(page, user.email, user.password);
  await expect(page).toHaveURL(PROJECTS_URL);
  await page.reload();

  await expect(page.getByText('Verify your email')).toBeVisible();
});

test('a wrong password shows an error and keeps the email', async ({ page, openApp }) => {
  const user = await createUser();
  await openApp(null);

  await submitSignIn(page, user.email, 'not the password');

  await expect(page.getByText('Wrong email or password.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(user.email);
});

test('signing out ends the session on the server', async ({ page, openApp }) => {
  const user = await createUser();
  await openApp(user, '/account');

  await page.getByRole('button', { name: 'Sign out' }).tap();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(() => expect(user.api.GET('/account')).rejects.toThrow('returned 401')).toPass();
});
