import { addDays, getToday } from '../src/lib/calendarDate';
import { createProject, createTask, createUser, expect, test } from './support';

test('the owner reschedules overdue work and undoes it', async ({ page, openApp }) => {
  const owner = await createUser();
  const projectId = await createProject(owner);
  const dates = { startDate: addDays(getToday(), -14), dueDate: addDays(getToday(), -10) };
  await createTask(owner, projectId, { title: 'Order the docks', assigneeId: owner.id, ...dates });
  await openApp(owner, `/projects/${projectId}`);
  await page.getByRole('button', { name: 'Reschedule' }).tap();

  await page.getByRole('button', { name: 'Reschedule 1 task' }).tap();
  await expect(page.getByText('Nothing overdue')).toBeVisible();

  await page.getByRole('button', { name: 'Undo', exact: true }).tap();
  await expect(page.getByText('10 days late').first()).toBeVisible();
});
