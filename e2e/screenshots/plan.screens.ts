import {
  captureQueryStates,
  createProject,
  createUnplannedProject,
  createUser,
  expect,
  screenshotTest as test,
} from '../support';

const ACCEPT_NAME = /^Accept \d+ tasks$/;

test('plan preview', async ({ page, openApp, captureScreen }) => {
  const { owner, projectId } = await createUnplannedProject();
  await openApp(owner, `/projects/${projectId}/plan?flow=create`);
  await expect(page.getByRole('button', { name: ACCEPT_NAME })).toBeVisible();
  await captureScreen('preview');

  await page.getByRole('button', { name: /^Covers/ }).tap();
  await captureScreen('coverage');
  await page.getByRole('button', { name: 'Close' }).last().tap();

  await page
    .getByRole('button', { name: /^\w+ the dock and payments API/i })
    .first()
    .tap();
  await page.getByText('Steps').evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScreen('expanded-task');

  await page.getByRole('button', { name: 'Reassign' }).tap();
  await captureScreen('reassign');
  await page.getByRole('button', { name: 'Close' }).last().tap();

  await page.getByRole('button', { name: 'Edit', exact: true }).tap();
  await captureScreen('edit-task');
  await page.getByRole('button', { name: 'Close' }).last().tap();

  await page.context().setOffline(true);
  await expect(page.getByText(/showing your copy/)).toBeVisible();
  await captureScreen('offline');
});

test('late plan with an uncovered deliverable', async ({ page, openApp, captureScreen }) => {
  const { owner, projectId } = await createUnplannedProject({ daysUntilDeadline: 21 });
  await openApp(owner, `/projects/${projectId}/plan`);
  await page.getByRole('button', { name: /^\w+ the rider research report/i }).tap();
  await page.getByRole('button', { name: 'Delete' }).tap();
  await page.getByText('No task covers').scrollIntoViewIfNeeded();
  await captureScreen('warnings');

  await page.getByRole('button', { name: 'Regenerate' }).tap();
  await captureScreen('regenerate');
});

test('generating and failed', async ({ page, openApp, captureScreen }) => {
  const { owner, projectId } = await createUnplannedProject();
  let status = 'generating';
  await page.route(
    (url) => url.pathname.endsWith('/plan'),
    async (route) => {
      if (route.request().isNavigationRequest()) return route.fallback();
      await route.fulfill({ response: await route.fetch(), json: { status, plan: null } });
    },
  );
  await openApp(owner, `/projects/${projectId}/plan?flow=create`);
  await expect(page.getByText('Generating tasks…')).toBeVisible();
  await captureScreen('generating');

  status = 'failed';
  await expect(page.getByText('Couldn’t generate tasks')).toBeVisible();
  await captureScreen('failed');
});

test('nothing left to plan', async ({ page, openApp, captureScreen }) => {
  const { owner, projectId } = await createUnplannedProject();
  await openApp(owner, `/projects/${projectId}/plan`);
  await page.getByRole('button', { name: ACCEPT_NAME }).tap();
  await expect(page.getByText('Forecast finish')).toBeVisible();

  await page.goto(`/projects/${projectId}/plan`);
  await expect(page.getByText('Nothing new to plan')).toBeVisible();
  await captureScreen('empty');
});

test('a plan without data', async ({ page, openApp, captureScreen }) => {
  const owner = await createUser();
  const projectPath = `/projects/${await createProject(owner)}`;
  await captureQueryStates({
    page,
    captureScreen,
    name: 'plan',
    apiPath: `${projectPath}/plan`,
    openScreen: () => openApp(owner, `${projectPath}/plan`),
  });
});
