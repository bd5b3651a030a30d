import { useMutation } from '@tanstack/react-query';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { formatDate } from '../../lib/calendarDate';
import { formatCount, formatNumber } from '../../lib/format';
import {
  CheckboxIndicator,
  GroupedItem,
  InlineAlert,
  ModalSheet,
  PlaceholderView,
  PressableButton,
  SearchField,
  SheetList,
  StatusSymbol,
} from '../../ui';
import { findAssignee, getFirstName } from '../tasks/assignees';
import { indexTasks, isTaskLocked } from '../tasks/taskRules';
import { searchCandidates } from '../tasks/taskSearch';
import { listDueTaskIds, listSprintCandidates } from './sprintCandidates';
import { findSprint, type SprintDates } from './sprintRules';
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
  const deferredQuery = useDeferredValue(query);
  const candidates = useMemo(
    () => listSprintCandidates(tasks, sprint.id, initialIds),
    [tasks, sprint.id, initialIds],
  );
  const matches = useMemo(
    () => searchCandidates(candidates, deferredQuery),
    [candidates, deferredQuery],
  );
  const save = useMutation({
    mutationFn: async () => onSave([...selectedIds], initialIds),
    meta: { handlesErrors: true },
    onSuccess: onClose,
  });

  const dueIds = listDueTaskIds(tasks, sprint).filter((id) => !selectedIds.has(id));
  const hasCandidates = candidates.length > 0;
  const isDirty =
    selectedIds.size !== initialIds.length || initialIds.some((id) => !selectedIds.has(id));

  function toggleTask(taskId: string) {
    const ids = new Set(selectedIds);
    if (!ids.delete(taskId)) ids.add(taskId);
    setSelectedIds(ids);
  }

  function renderTask(task: Schemas['TaskCard']) {
    const assignee = findAssignee(project.members, task.assigneeId);
    const otherSprint = task.sprintId !== sprint.id && findSprint(project.sprints, task.sprintId);
    const isSelected = selectedIds.has(task.id);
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
        leading={
          <StatusSymbol status={isTaskLocked(task, indexTasks(tasks)) ? 'locked' : task.status} />
        }
        trailing={<CheckboxIndicator checked={isSelected} />}
        onPress={() => toggleTask(task.id)}
      />
    );
  }

  return (
    <ModalSheet
      visible
      tall
      title="Choose tasks"
      subtitle={[sprint.name, `${formatNumber(selectedIds.size)} selected`]
        .filter(Boolean)
        .join(' · ')}
      isDirty={isDirty}
      onClose={onClose}
      header={
        hasCandidates && (
          <SearchField placeholder="Search tasks" value={query} onChangeText={setQuery} />
        )
      }
      footer={
        hasCandidates && (
          <>
            {save.isError && <InlineAlert tone="error" message={getErrorMessage(save.error)} />}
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
        )
      }
    >
      <SheetList
        items={matches}
        getKey={(task) => task.id}
        renderItem={renderTask}
        emptyView={
          <PlaceholderView
            icon={SearchX}
            title={hasCandidates ? 'No tasks match' : 'No open tasks in this project'}
          />
        }
      />
    </ModalSheet>
  );
}
