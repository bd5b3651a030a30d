import { memo } from 'react';

import type { Schemas } from '../../api/types';
import { formatDate } from '../../lib/calendarDate';
import { CheckboxIndicator, GroupedItem, StatusSymbol } from '../../ui';
import { findAssignee, getFirstName } from '../tasks/assignees';
import { findSprint } from './sprintRules';

interface SprintCandidateRowProps {
  project: Schemas['ProjectDetail'];
  /** The sprint whose tasks are being chosen. */
  sprintId: string;
  task: Schemas['TaskCard'];
  isLocked: boolean;
  isSelected: boolean;
  onToggle: (taskId: string) => void;
}

export const SprintCandidateRow = memo(function SprintCandidateRow({
  project,
  sprintId,
  task,
  isLocked,
  isSelected,
  onToggle,
}: SprintCandidateRowProps) {
  const assignee = findAssignee(project.members, task.assigneeId);
  const otherSprint = task.sprintId !== sprintId && findSprint(project.sprints, task.sprintId);
  const details = [
    assignee ? getFirstName(assignee) : 'Unassigned',
    task.dueDate && `due ${formatDate(task.dueDate)}`,
    otherSprint && `${isSelected ? 'moves from' : 'in'} ${otherSprint.name}`,
  ];
  return (
    <GroupedItem
      role="checkbox"
      checked={isSelected}
      title={task.title}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<StatusSymbol status={isLocked ? 'locked' : task.status} />}
      trailing={<CheckboxIndicator checked={isSelected} />}
      onPress={() => onToggle(task.id)}
    />
  );
});
