import type { Schemas } from '../../api/types';
import { type CalendarDate, formatDate, formatDueDate } from '../../lib/calendarDate';
import { formatCount } from '../../lib/format';
import { STATUS_LABELS } from '../../ui';
import {
  describeDependencyWarning,
  findBlocker,
  findWarningDependency,
  isTaskOverdue,
  type TasksById,
} from '../tasks/taskRules';

type TaskCard = Schemas['TaskCard'];

export interface CardContext {
  tasksById: TasksById;
  members: readonly Schemas['ProjectMember'][];
  criticalTaskIds: ReadonlySet<string>;
  today: CalendarDate;
}

/** What a card shows. Each value keeps its identity until it changes, so a card can be memoized. */
export interface CardDetails {
  task: TaskCard;
  assignee: Schemas['ProjectMember'] | undefined;
  blockerTitle: string | undefined;
  warningDependency: TaskCard | undefined;
  isCritical: boolean;
  today: CalendarDate;
}

export function getCardDetails(task: TaskCard, context: CardContext): CardDetails {
  const { tasksById, members, criticalTaskIds, today } = context;
  return {
    task,
    assignee: members.find(({ userId }) => userId === task.assigneeId),
    blockerTitle: findBlocker(task, tasksById)?.title,
    warningDependency: findWarningDependency(task, tasksById),
    isCritical: task.status !== 'done' && criticalTaskIds.has(task.id),
    today,
  };
}

export function describeDueDate(task: TaskCard, today: CalendarDate): string | undefined {
  if (!task.dueDate) return undefined;
  const isUrgent = task.status !== 'done' && task.dueDate <= today;
  return (isUrgent ? formatDueDate : formatDate)(task.dueDate, today);
}

/** Returns what a screen reader says for the card. */
export function describeCard(details: CardDetails, isWaitingToSync: boolean): string {
  const { task, assignee, blockerTitle, warningDependency, isCritical, today } = details;
  const dueText = describeDueDate(task, today);
  const parts = [
    task.title,
    STATUS_LABELS[task.status],
    blockerTitle && `Locked, waiting on ${blockerTitle}`,
    warningDependency &&
      `${warningDependency.title} ${describeDependencyWarning(warningDependency)}`,
    isWaitingToSync && 'Waiting to sync',
    isCritical && STATUS_LABELS.critical,
    assignee?.displayName ?? 'Unassigned',
    dueText && (isTaskOverdue(task, today) ? dueText : `Due ${dueText}`),
    task.stepCount > 0 && `${task.doneStepCount} of ${task.stepCount} steps`,
    task.commentCount > 0 && formatCount(task.commentCount, 'comment'),
    task.githubIssueNumber && `Issue ${task.githubIssueNumber}`,
  ];
  return parts.filter(Boolean).join(', ');
}
