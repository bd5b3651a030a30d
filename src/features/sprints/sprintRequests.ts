import { applyProjectChange } from '../../api/changes';
import { api } from '../../api/client';
import { refreshQueries } from '../../api/queryClient';
import { getProjectKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';

/** Resolves once the project lists its new sprints, so that no old value shows after a save. */
async function applySprintChange(change: Schemas['ProjectChange']): Promise<void> {
  applyProjectChange(change);
  await refreshQueries(getProjectKey(change.projectId, 'project'));
}

export function createSprint(projectId: string, body: Schemas['SprintCreation']): Promise<void> {
  const path = { project_id: projectId };
  return api.post('/projects/{project_id}/sprints', { path, body }).then(applySprintChange);
}

export function updateSprint(sprintId: string, body: Schemas['SprintUpdate']): Promise<void> {
  const path = { sprint_id: sprintId };
  return api.patch('/sprints/{sprint_id}', { path, body }).then(applySprintChange);
}

export function startSprint(sprintId: string): Promise<void> {
  const path = { sprint_id: sprintId };
  return api.post('/sprints/{sprint_id}/start', { path }).then(applySprintChange);
}

export function closeSprint(sprintId: string, body: Schemas['SprintClosure']): Promise<void> {
  const path = { sprint_id: sprintId };
  return api.post('/sprints/{sprint_id}/close', { path, body }).then(applySprintChange);
}

export function deleteSprint(sprintId: string): Promise<void> {
  const path = { sprint_id: sprintId };
  return api.delete('/sprints/{sprint_id}', { path }).then(applySprintChange);
}

export function acceptSprintPlan(
  projectId: string,
  body: Schemas['SprintPlanAcceptance'],
): Promise<void> {
  const path = { project_id: projectId };
  return api.post('/projects/{project_id}/sprint-plan', { path, body }).then(applySprintChange);
}
