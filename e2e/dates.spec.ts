import type { Page } from '@playwright/test';

import {
  createProject,
  createTask,
  createUser,
  expect,
  measureBar,
  readTaskDates,
  test,
} from './support';

const DUE_DATE = '2027-03-12';
const DAY_NAME = 'Friday, March 12, 2027';

async function expectDueDateInEveryView(page: Page, taskId: string) {
  await expect(page.getByRole('button', { name: /^Dates/ })).toContainText('Mar 12');

  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('tab', { name: 'Calendar' }).tap();
  await page.getByRole('button', { name: `${DAY_NAME}, 1 task due` }).tap();
  await expect(page.getByRole('heading', { name: 'Friday, March 12' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Order signs, / })).toBeVisible();

  await page.getByRole('tab', { name: 'Gantt' }).tap();
  await expect(page.getByRole('button', { name: /^Order signs, To do, Mar 12/ })).toBeVisible();
  const dayLabel = page.getByTestId(`day-${DUE_DATE}`);
  await expect(dayLabel).toHaveText('F12');
  const labelBox = (await dayLabel.boundingBox())!;
  expect((await measureBar(page, taskId)).centerX).toBeCloseTo(labelBox.x + labelBox.width / 2, 0);
}

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a due date set to 12 March reads 12 March in every view', async ({ page, openApp }) => {
      const owner = await createUser();
      const projectId = await createProject(owner);
      const taskId = await createTask(owner, projectId, { title: 'Order signs' });
      // It is 8 March in Los Angeles and 9 March in Auckland.
      await page.clock.install({ time: '2027-03-09T02:00:00Z' });
      await openApp(owner, `/projects/${projectId}?tab=kanban`);
      await page.getByRole('button', { name: /^Order signs, / }).tap();

      await page.getByRole('button', { name: /^Dates/ }).tap();
      await page.getByRole('button', { name: DAY_NAME }).tap();
      await page.getByRole('button', { name: 'Save' }).tap();

      await expect.poll(() => readTaskDates(owner, taskId)).toEqual([DUE_DATE, DUE_DATE]);
      await expectDueDateInEveryView(page, taskId);
    });
  });
}
