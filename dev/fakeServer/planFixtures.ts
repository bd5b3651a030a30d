import type { Schemas } from '../../src/api/types';
import { USER_ID } from './fixtures';

export function buildPlanTask(overrides: Partial<Schemas['PlanTask']> = {}): Schemas['PlanTask'] {
  return {
    id: 'plan-task-dock-api',
    title: 'Build the dock API',
    description: '',
    phase: 'Build',
    estimateDays: 3,
    steps: [],
    risks: [],
    dependsOn: [],
    deliverableIds: [],
    sourcePage: null,
    assigneeId: USER_ID,
    assignmentReason: 'Lists SQL as a skill',
    startDate: '2027-03-22',
    dueDate: '2027-03-24',
    isCritical: false,
    ...overrides,
  };
}

export function buildPlanState(
  overrides: Partial<Schemas['PlanDetail']> = {},
): Schemas['PlanState'] {
  return {
    status: 'ready',
    plan: {
      version: 'version-1',
      tasks: [buildPlanTask()],
      deliverables: [],
      workload: [{ memberId: USER_ID, dayCount: 3, taskCount: 1 }],
      startDate: '2027-03-22',
      finishDate: '2027-03-24',
      daysToSpare: null,
      workingDayCount: 3,
      existingTaskCount: 0,
      isEdited: false,
      changedInputs: [],
      ...overrides,
    },
  };
}
