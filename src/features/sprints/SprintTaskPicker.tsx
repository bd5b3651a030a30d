import { useMutation } from '@tanstack/react-query';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useMemo, useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { formatCount, formatNumber } from '../../lib/format';
import { useStableCallback } from '../../lib/useStableCallback';
import { PressableButton } from '../../ui';
import { TaskPickerSheet } from '../tasks/TaskPickerSheet';
import { indexTasks, isTaskLocked } from '../tasks/taskRules';
import { SprintCandidateRow } from './SprintCandidateRow';
import { listDueTaskIds, listSprintCandidates } from './sprintCandidates';
import type { SprintDates } from './sprintRules';
import type { SprintSheetProps } from './sprintSheetProps';

interface SprintTaskPickerProps extends SprintSheetProps {
  sprint: SprintDates & { id: string; name: string };
  value: readonly string[];
  /** The sheet closes when this returns or resolves, and shows the error when it rejects. */
  onSave: (taskIds: string[], initialIds: readonly string[]) => Promise<void> | void;
}

export function SprintTaskPicker({
  project,
  tasks,
  sprint,
  value,
  onSave,
  onClose,
}: SprintTaskPickerProps) {
  const [initialIds] = useState(value);
  const [selectedIds, setSelectedIds] = useState(() => new Set(value));
  const [query, setQuery] = useState('');
  const candidates = useMemo(
    () => listSprintCandidates(tasks, sprint.id, initialIds),
    [tasks, sprint.id, initialIds],
  );
  const save = useMutation({
    mutationFn: async () => onSave([...selectedIds], initialIds),
    meta: { handlesErrors: true },
    onSuccess: onClose,
  });

  const { startDate, endDate } = sprint;
  const dueIds = useMemo(
    () => listDueTaskIds(tasks, { startDate, endDate }).filter((id) => !selectedIds.has(id)),
    [tasks, startDate, endDate, selectedIds],
  );
  const isDirty =
    selectedIds.size !== initialIds.length || initialIds.some((id) => !selectedIds.has(id));

  const toggleTask = useStableCallback((taskId: string) => {
    const ids = new Set(selectedIds);
    if (!ids.delete(taskId)) ids.add(taskId);
    setSelectedIds(ids);
  });

  function renderTask(task: Schemas['TaskCard']) {
    return (
      <SprintCandidateRow
        project={project}
        sprintId={sprint.id}
        task={task}
        isLocked={isTaskLocked(task, indexTasks(tasks))}
        isSelected={selectedIds.has(task.id)}
        onToggle={toggleTask}
      />
    );
  }

  return (
    <TaskPickerSheet
      title="Choose tasks"
      subtitle={[sprint.name, `${formatNumber(selectedIds.size)} selected`]
        .filter(Boolean)
        .join(' · ')}
      emptyTitle="No open tasks in this project"
      candidates={candidates}
      query={query}
      onChangeQuery={setQuery}
      renderTask={renderTask}
      isDirty={isDirty}
      onClose={onClose}
      error={save.isError && getErrorMessage(save.error)}
      footer={
        <>
          {dueIds.length > 0 && query === '' && (
            <PressableButton
              variant="tonal"
              icon={CalendarCheck}
              label={`Add ${formatCount(dueIds.length, 'task')} due in this sprint`}
              onPress={() => setSelectedIds(new Set([...selectedIds, ...dueIds]))}
            />
          )}
          <PressableButton
            label="Done"
            busy={save.isPending}
            onPress={isDirty ? () => save.mutate() : onClose}
          />
        </>
      }
    />
  );
}
