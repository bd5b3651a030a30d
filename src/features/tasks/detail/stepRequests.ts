import { api } from '../../../api/client';
import type { Schemas } from '../../../api/types';
import { applyTaskChange } from '../taskQueries';

const STEP_PATH = '/tasks/{task_id}/steps/{step_id}';

export async function createStep(taskId: string, body: Schemas['StepCreation']): Promise<void> {
  const path = { task_id: taskId };
  await applyTaskChange(await api.post('/tasks/{task_id}/steps', { path, body }), taskId);
}

export async function updateStep(
  taskId: string,
  stepId: string,
  body: Schemas['StepUpdate'],
): Promise<void> {
  const path = { task_id: taskId, step_id: stepId };
  await applyTaskChange(await api.patch(STEP_PATH, { path, body }), taskId);
}

export async function deleteStep(taskId: string, stepId: string): Promise<void> {
  const path = { task_id: taskId, step_id: stepId };
  await applyTaskChange(await api.delete(STEP_PATH, { path }), taskId);
}
