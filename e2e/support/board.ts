import type { Page } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import { longPressAndDrag } from './gestures';
import type { TestUser } from './users';

export function getBoardPath(projectId: string): string {
  return `/projects/${projectId}?tab=kanban`;
}

/** Locates a Kanban card by the start of its accessible name: its title, then its status. */
export function getCard(device: Page, ...nameParts: string[]) {
  return device.getByRole('button', { name: new RegExp(`^${nameParts.join(', ')}, `) });
}

export function dragCard(device: Page, title: string, statusLabel: string): Promise<void> {
  return longPressAndDrag(getCard(device, title), device.getByLabel(`Drop in ${statusLabel}`));
}

/** Moves a task through the API. */
export async function moveTask(user: TestUser, taskId: string, status: Schemas['TaskStatus']) {
  await user.api.PATCH('/tasks/{task_id}', {
    params: { path: { task_id: taskId } },
    body: { status },
  });
}

/** Returns the titles in the server's column `status`, in board order. */
export async function readColumn(user: TestUser, projectId: string, status: Schemas['TaskStatus']) {
  const { data } = await user.api.GET('/projects/{project_id}/board', {
    params: { path: { project_id: projectId } },
  });
  return data!.tasks
    .filter((task) => task.status === status)
    .sort((first, second) => first.position - second.position)
    .map((task) => task.title);
}
