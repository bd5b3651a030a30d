import { createProject, createTask, createUser, expect, test } from './support';

test('acceptance 7: making A depend on B, which depends on A, is rejected', async ({
  page,
  openApp,
}) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  const firstId = await createTask(owner, projectId, { title: 'Build the dock API' });
  await createTask(owner, projectId, { title: 'Build QR unlock', dependsOn: [firstId] });
  await openApp(owner, `/projects/${projectId}/tasks/${firstId}`);

  await page.getByRole('button', { name: 'Edit what blocks this task' }).tap();
  const candidate = page.getByRole('checkbox', { name: 'Build QR unlock' });
  await candidate.tap();

  await expect(page.getByText('This would create a loop')).toBeVisible();
  await expect(candidate).not.toBeChecked();
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  const params = { path: { task_id: firstId } };
  expect((await owner.api.GET('/tasks/{task_id}', { params })).data?.dependsOn).toEqual([]);
});

test('a sheet keeps its focused input in view when it gets shorter', async ({ page, openApp }) => {
  const owner = await createUser();
  await openApp(owner, `/projects/${await createProject(owner)}`);
  await page.getByRole('button', { name: 'New task' }).tap();
  const description = page.getByRole('textbox', { name: 'Description' });
  await description.tap();

  // The space that a keyboard leaves on a small phone.
  await page.setViewportSize({ width: 390, height: 340 });

  await expect(description).toBeInViewport({ ratio: 1 });
});

test('a screen that opens over a task form is usable, and the form keeps its text', async ({
  page,
  openApp,
}) => {
  const owner = await createUser();
  await openApp(owner, `/projects/${await createProject(owner)}`);
  await page.getByRole('button', { name: 'Announcements', exact: true }).tap();
  await page.getByRole('button', { name: 'Back' }).last().tap();
  await page.getByRole('button', { name: 'New task' }).tap();
  const title = page.getByRole('textbox', { name: 'Title' });
  await title.fill('Order signs');

  // Navigates from outside the app, as a link does.
  await page.goForward();
  await expect(title).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).last().tap();

  await expect(title).toHaveValue('Order signs');
  await page.getByRole('button', { name: 'Create task' }).tap();
  await expect(page.getByText('Task created')).toBeVisible();
});

test('a task is created, edited and deleted, and a second device follows', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  await openApp(owner, `/projects/${projectId}`);

  await page.getByRole('button', { name: 'New task' }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Order signs');
  await page.getByRole('button', { name: 'Create task' }).tap();
  await page.getByRole('button', { name: 'Open', exact: true }).tap();
  await expect(page.getByRole('heading', { name: 'Order signs' })).toBeVisible();
  const device = await openSecondDevice(owner, new URL(page.url()).pathname);

  await page.getByRole('button', { name: 'Task actions' }).tap();
  await page.getByRole('button', { name: 'Edit task' }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Order station signs');
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('button', { name: 'Add a step' }).tap();
  await page.getByRole('textbox', { name: 'What needs doing?' }).fill('Get three quotes');
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('checkbox', { name: 'Get three quotes' }).tap();
  await expect(device.getByRole('heading', { name: 'Order station signs' })).toBeVisible();
  await expect(device.getByRole('checkbox', { name: 'Get three quotes' })).toBeChecked();

  await page.getByRole('button', { name: 'Task actions' }).tap();
  await page.getByRole('button', { name: 'Delete task' }).tap();
  const confirmation = page.getByRole('dialog', { name: 'Delete this task?' });
  await confirmation.getByRole('button', { name: 'Delete task' }).tap();
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await expect(device.getByText('This is no longer available')).toBeVisible();
});
