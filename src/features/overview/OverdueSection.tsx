import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState } from 'react';

import type { Schemas } from '../../api/types';
import { formatDate, formatDueDate } from '../../lib/calendarDate';
import { formatNumber } from '../../lib/format';
import { useToday } from '../../lib/useToday';
import { AppText, GroupedItem, GroupedList, SectionHeader } from '../../ui';
import { findAssignee } from '../tasks/assignees';
import { TaskRow } from '../tasks/TaskRow';
import { listOverdueTasks } from './overviewSummary';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 20;

interface OverdueSectionProps {
  project: Schemas['ProjectDetail'];
  tasks: readonly Schemas['TaskCard'][];
}

export function OverdueSection({ project, tasks }: OverdueSectionProps) {
  const today = useToday();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const overdueTasks = useMemo(() => listOverdueTasks(tasks, today), [tasks, today]);
  const nextRowCount = Math.min(overdueTasks.length - rowCount, PAGE_ROW_COUNT);

  return (
    <>
      <SectionHeader
        label="Overdue"
        count={overdueTasks.length > 0 ? formatNumber(overdueTasks.length) : undefined}
      />
      <GroupedList>
        {overdueTasks.length === 0 && (
          <GroupedItem title="Nothing overdue" variant="muted" icon={CircleCheck} />
        )}
        {overdueTasks.slice(0, rowCount).map((task) => (
          <TaskRow
            key={task.id}
            projectId={project.id}
            task={task}
            symbol="overdue"
            assignee={findAssignee(project.members, task.assigneeId)}
            isDueDateHidden
            subtitle={
              task.dueDate && (
                <>
                  <AppText color="statusOverdue">{formatDueDate(task.dueDate, today)}</AppText>
                  {` · due ${formatDate(task.dueDate, today)}`}
                </>
              )
            }
          />
        ))}
        {nextRowCount > 0 && (
          <GroupedItem
            title={`Show ${nextRowCount} more`}
            variant="link"
            onPress={() => setRowCount(rowCount + nextRowCount)}
          />
        )}
      </GroupedList>
    </>
  );
}
