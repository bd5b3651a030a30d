import type { Schemas } from '../../api/types';
import { type CalendarDate, formatDueDate } from '../../lib/calendarDate';
import { GroupedItem, STATUS_LABELS, StatusSymbol, UserAvatar } from '../../ui';
import { useUserId } from '../auth/sessionStore';
import { getFirstName } from '../tasks/assignees';
import { openTask } from '../tasks/openTask';
import { isTaskOverdue } from '../tasks/taskRules';
import { findExternalBlocker, isWorkTaskLocked } from './workGroups';

interface WorkTaskRowProps {
  task: Schemas['WorkTask'];
  projectName: string | undefined;
  today: CalendarDate;
}

function describeBlocker({ assignee, title }: Schemas['WorkBlocker']): string {
  return `${assignee ? getFirstName(assignee) : 'Unassigned'} · ${title}`;
}

export function WorkTaskRow({ task, projectName, today }: WorkTaskRowProps) {
  const blocker = findExternalBlocker(task, useUserId());
  const symbol = isWorkTaskLocked(task) ? 'locked' : task.status;
  const isOverdue = isTaskOverdue(task, today);
  const dueText = task.dueDate ? formatDueDate(task.dueDate, today) : undefined;
  const dueColor = task.dueDate === today ? 'foregroundHigh' : 'foregroundMedium';
  const labelParts = [
    task.title,
    STATUS_LABELS[symbol],
    projectName,
    dueText,
    blocker && `waiting on ${describeBlocker(blocker)}`,
  ];

  return (
    <GroupedItem
      title={task.title}
      subtitle={blocker ? describeBlocker(blocker) : projectName}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      leading={<StatusSymbol status={symbol} />}
      value={!blocker || isOverdue ? dueText : undefined}
      valueColor={isOverdue ? 'statusOverdue' : dueColor}
      trailing={blocker && <UserAvatar user={blocker.assignee} />}
      onPress={() => openTask(task.projectId, task.id)}
    />
  );
}
