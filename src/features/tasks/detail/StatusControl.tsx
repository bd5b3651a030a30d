import { useState } from 'react';

import { OptionsSheet, STATUS_LABELS, StatusChip, StatusSymbol } from '../../../ui';
import { useMoveTask } from '../../moves/useMoveTask';
import { isTaskLocked, TASK_STATUSES } from '../taskRules';
import type { TaskView } from './taskView';

const STATUS_OPTIONS = TASK_STATUSES.map((status) => ({
  value: status,
  label: STATUS_LABELS[status],
  leading: <StatusSymbol status={status} />,
}));

export function StatusControl({ view }: { view: TaskView }) {
  const { project, task, tasksById, canEdit } = view;
  const moveTask = useMoveTask(project.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (isTaskLocked(task, tasksById)) {
    return <StatusChip status="locked" label={`${STATUS_LABELS.todo} · ${STATUS_LABELS.locked}`} />;
  }
  return (
    <>
      <StatusChip status={task.status} onPress={canEdit ? () => setIsSheetOpen(true) : undefined} />
      <OptionsSheet
        visible={isSheetOpen}
        title="Status"
        options={STATUS_OPTIONS}
        value={task.status}
        onChange={(status) => moveTask(task, status)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
