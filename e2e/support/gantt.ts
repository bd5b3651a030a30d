import type { Page } from '@playwright/test';

import type { TestUser } from './users';

export function getGanttPath(projectId: string): string {
  return `/projects/${projectId}?tab=gantt`;
}

export function getBar(device: Page, taskId: string) {
  return device.getByTestId(`bar-${taskId}`);
}

export async function measureBar(device: Page, taskId: string) {
  const box = await getBar(device, taskId).boundingBox();
  if (!box) throw new Error(`The bar of task ${taskId} is not visible`);
  return { ...box, centerX: box.x + box.width / 2, centerY: box.y + box.height / 2 };
}

/** Returns the server's start and due date of a task. */
export async function readTaskDates(user: TestUser, taskId: string) {
  const params = { path: { task_id: taskId } };
  const { data } = await user.api.GET('/tasks/{task_id}', { params });
  return [data!.startDate, data!.dueDate];
}
