import type { Schemas } from '../../src/api/types';
import { USER_ID } from './fixtures';

export function buildDeliverable(
  overrides: Partial<Schemas['DeliverableDetail']> = {},
): Schemas['DeliverableDetail'] {
  return {
    id: 'deliverable-report',
    name: 'Pilot report',
    status: 'pending',
    statusUpdatedAt: null,
    submitterId: null,
    sendBackNote: null,
    taskIds: [],
    assigneeIds: [],
    dueDate: null,
    outputs: [],
    ...overrides,
  };
}

/** A file that the signed-in test user uploaded. */
export function buildOutput(
  overrides: Partial<Schemas['OutputDetail']> = {},
): Schemas['OutputDetail'] {
  return {
    id: 'output-timings',
    authorId: USER_ID,
    name: 'timings.csv',
    url: null,
    sizeBytes: 49_152,
    createdAt: '2027-03-01T09:00:00Z',
    ...overrides,
  };
}
