import type { ColorToken } from '../../theme';

export type StatusKind =
  'todo' | 'in_progress' | 'review' | 'done' | 'locked' | 'overdue' | 'critical';

export const STATUS_LABELS: Record<StatusKind, string> = {
  todo: 'To do',
  in_progress: 'In progress',
  review: 'Review',
  done: 'Done',
  locked: 'Locked',
  overdue: 'Overdue',
  critical: 'Critical path',
};

export const STATUS_COLORS: Record<StatusKind, ColorToken> = {
  todo: 'statusTodo',
  in_progress: 'statusInProgress',
  review: 'statusReview',
  done: 'statusDone',
  locked: 'statusLocked',
  overdue: 'statusOverdue',
  critical: 'statusCritical',
};
