import {
  createUser,
  createUserAtProjectQuota,
  expect,
  pickFile,
  subscribe,
  test,
  type TestUser,
} from './support';

async function readAccount(user: TestUser) {
  return (await user.api.GET('/account')).data!;
}

test('acceptance 10: subscribing at the limit gives Premium and a sixth project', async ({
  page,
  openApp,
}) => {
  const user = await createUserAtProjectQuota();
  await openApp(user);
  await expect(page.getByText('5/5 projects')).toBeVisible();
  await page.getByRole('button', { name: 'New project' }).tap();

  await subscribe(page, 'Approve payment');

  await expect(page.getByText('You’re on Premium')).toBeVisible();
  await page.getByRole('radio', { name: /Blank/ }).tap();
  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByRole('button', { name: 'Title: empty' }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Project 6');
  await page.getByRole('button', { name: 'Save and create project' }).tap();
  await expect(page).toHaveURL(/\/team/);
  expect(await readAccount(user)).toMatchObject({ plan: 'premium', projectsCreated: 6 });
});

test('subscribing from Choose PDF continues to the file and its summary', async ({
  page,
  openApp,
  briefPdf,
}) => {
  await openApp(await createUserAtProjectQuota(), '/new');
  await expect(page.getByRole('button', { name: 'Upgrade' })).toBeVisible();
  await page.getByRole('button', { name: 'Choose PDF' }).tap();
  await page.getByRole('button', { name: 'Subscribe' }).tap();

  await pickFile(page.getByRole('button', { name: 'Approve payment' }), briefPdf);

  await expect(page.getByText(/From riverside-brief\.pdf/)).toBeVisible();
});

test('a canceled payment shows nothing, and a declined one says so', async ({ page, openApp }) => {
  const user = await createUser();
  await openApp(user, '/paywall');

  await subscribe(page, 'Cancel');
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await subscribe(page, 'Decline payment');
  await expect(page.getByText('The purchase didn’t go through.')).toBeVisible();
  expect((await readAccount(user)).plan).toBe('free');
});

test('a purchase that did not reach the server is confirmed at the next launch', async ({
  page,
  openApp,
}) => {
  const user = await createUser();
  await openApp(user, '/paywall');
  await page.route(
    (url) => url.pathname === '/purchases',
    (route) => route.abort(),
  );
  await subscribe(page, 'Approve payment');
  await expect(page.getByText('We’re confirming your purchase')).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll();

  await page.goto('/account');

  await expect(page.getByText(/^Renews /)).toBeVisible();
  expect((await readAccount(user)).plan).toBe('premium');
});
