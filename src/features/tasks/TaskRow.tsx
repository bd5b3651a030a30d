import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { type CalendarDate, formatDate, formatDueDate } from '../../lib/calendarDate';
import { useToday } from '../../lib/useToday';
import {
  type AvatarUser,
  GroupedItem,
  STATUS_LABELS,
  type StatusKind,
  StatusSymbol,
  UserAvatar,
} from '../../ui';
import { openTask } from './openTask';
import { isTaskOverdue } from './taskRules';

type RowTask = Pick<Schemas['TaskCard'], 'id' | 'title' | 'status' | 'dueDate'>;

interface TaskRowProps {
  projectId: string;
  task: RowTask;
  /** Null draws the unassigned avatar; undefined draws none. */
  assignee?: AvatarUser | null;
  /** Replaces the symbol of the task's status, as `locked` does. */
  symbol?: StatusKind;
  isCritical?: boolean;
  subtitle?: ReactNode;
  /** Hides the trailing due date, for a `subtitle` that already gives it. */
  isDueDateHidden?: boolean;
  /** Runs before the task opens, as for closing a sheet. */
  onNavigate?: () => void;
}

function describeDueDate(task: RowTask, today: CalendarDate): string | undefined {
  if (!task.dueDate) return undefined;
  return (isTaskOverdue(task, today) ? formatDueDate : formatDate)(task.dueDate, today);
}

/** A task in a `GroupedList` or a `GroupedCell`. Pressing it opens the task. */
export function TaskRow({
  projectId,
  task,
  assignee,
  symbol = task.status,
  isCritical = false,
  subtitle,
  isDueDateHidden = false,
  onNavigate,
}: TaskRowProps) {
  const today = useToday();
  const dueText = describeDueDate(task, today);
  const labelParts = [
    task.title,
    STATUS_LABELS[symbol],
    isCritical && STATUS_LABELS.critical,
    typeof subtitle === 'string' && subtitle,
    dueText,
    assignee?.displayName,
  ];

  return (
    <GroupedItem
      title={task.title}
      subtitle={subtitle}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      leading={<StatusSymbol status={symbol} />}
      titleAccessory={isCritical && <StatusSymbol status="critical" size={12} />}
      value={isDueDateHidden ? undefined : dueText}
      valueColor={isTaskOverdue(task, today) ? 'statusOverdue' : 'foregroundLow'}
      trailing={assignee !== undefined && <UserAvatar user={assignee} size={22} />}
      onPress={() => {
        onNavigate?.();
        openTask(projectId, task.id);
      }}
    />
  );
}
