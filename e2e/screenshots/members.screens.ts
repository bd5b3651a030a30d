import { addMembers, createProject, createUser, screenshotTest as test } from '../support';

const FIRST_NAMES = ['Amara', 'Bruno', 'Chen', 'Dalia', 'Emil', 'Farah', 'Goran', 'Hana'];

test('a team too large for Settings', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  const members = await Promise.all(
    FIRST_NAMES.map(async (name) => ({
      ...(await createUser({ displayName: `${name} Lindqvist` })),
      jobTitle: 'Engineer',
    })),
  );
  await addMembers(owner, projectId, members);
  await openApp(owner, `/projects/${projectId}?tab=settings`);
  await page.getByRole('button', { name: 'Invite with a link' }).scrollIntoViewIfNeeded();
  await captureScreen('inline');

  await page.getByRole('button', { name: 'See all 9 members' }).tap();
  await captureScreen('list');
  await page.getByRole('searchbox').fill('hana');
  await page.getByRole('button', { name: /^Hana/ }).tap();
  await captureScreen('menu');
});
