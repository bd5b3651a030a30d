import type { Schemas } from '../../src/api/types';
import { USER_ID } from './fixtures';

const MAYA = { id: USER_ID, displayName: 'Maya Okafor' };
const CREATED_AT = '2027-03-17T17:05:00Z';

export function buildComment(
  overrides: Partial<Schemas['CommentDetail']> = {},
): Schemas['CommentDetail'] {
  return {
    id: 'comment-1',
    author: MAYA,
    body: 'Is it on staging?',
    mentions: [],
    createdAt: CREATED_AT,
    editedAt: null,
    ...overrides,
  };
}

export function buildAnnouncement(
  overrides: Partial<Schemas['AnnouncementDetail']> = {},
): Schemas['AnnouncementDetail'] {
  return {
    id: 'announcement-1',
    author: MAYA,
    body: 'Welcome',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildActivityItem(
  overrides: Partial<Omit<Schemas['ActivityItem'], 'payload'>> = {},
  payload: Partial<Schemas['ActivityPayload']> = {},
): Schemas['ActivityItem'] {
  return {
    id: 1,
    type: 'task_created',
    actor: MAYA,
    subject: null,
    targetId: 'task-station-map',
    comment: null,
    createdAt: CREATED_AT,
    ...overrides,
    payload: {
      name: '',
      previousName: '',
      title: 'Build station map',
      outputName: '',
      note: '',
      fields: [],
      assigneeId: null,
      commentId: null,
      fromStatus: null,
      toStatus: null,
      taskCount: 0,
      sprintCount: 0,
      carriedOverCount: 0,
      issueNumber: 0,
      dependencyTitle: '',
      ...payload,
    },
  };
}
