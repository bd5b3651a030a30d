import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { ApiError } from '../../../api/apiError';
import { getErrorMessage } from '../../../api/errorMessages';
import { fieldLimits } from '../../../api/generated/fieldLimits';
import type { Schemas } from '../../../api/types';
import { PressableButton, showSnackbar, triggerHaptic } from '../../../ui';
import { findAssignee } from '../assignees';
import { TaskPickerSheet } from '../TaskPickerSheet';
import { indexTasks, isTaskLocked } from '../taskRules';
import { CandidateRow } from './CandidateRow';
import { listCandidates } from './dependencyCandidates';
import { collectDescendantIds } from './dependencyGraph';

const MAX_DEPENDENCY_COUNT = fieldLimits.TaskCreation.dependsOn.maxItems;

interface DependencyPickerSheetProps {
  /** The task that waits. Undefined while it is being created. */
  task?: { id: string; title: string };
  tasks: readonly Schemas['TaskCard'][];
  members: readonly Schemas['ProjectMember'][];
  value: readonly string[];
  /** The sheet closes when this returns or resolves, and shows the error when it rejects. */
  onSave: (dependencyIds: string[], initialIds: string[]) => Promise<void> | void;
  onClose: () => void;
}

/** Returns the dependency that the server refused because of an edit that this device missed. */
function findCycleTaskId(error: unknown): string | undefined {
  const isCycle = error instanceof ApiError && error.code === 'dependency_cycle';
  return isCycle ? String(error.details.taskId) : undefined;
}

/** Mount it to open it. */
export function DependencyPickerSheet({
  task,
  tasks,
  members,
  value,
  onSave,
  onClose,
}: DependencyPickerSheetProps) {
  const [initialIds] = useState(value);
  const [selectedIds, setSelectedIds] = useState(value);
  const [rejectedId, setRejectedId] = useState<string>();
  const [query, setQuery] = useState('');

  const taskId = task?.id;
  const tasksById = indexTasks(tasks);
  const candidates = useMemo(
    () => listCandidates(tasks, taskId, initialIds),
    [tasks, taskId, initialIds],
  );

  function rejectCandidate(candidateId: string) {
    triggerHaptic('operationRejected');
    setRejectedId(candidateId);
    setSelectedIds((ids) => ids.filter((id) => id !== candidateId));
  }

  const save = useMutation({
    // A chosen task can be deleted while the sheet is open.
    mutationFn: async () =>
      onSave(
        selectedIds.filter((id) => tasksById.has(id)),
        [...initialIds],
      ),
    meta: { handlesErrors: true },
    onSuccess: onClose,
    onError(error) {
      const cycleTaskId = findCycleTaskId(error);
      if (!cycleTaskId) return;
      rejectCandidate(cycleTaskId);
      // The rejected row may be out of view.
      setQuery(tasksById.get(cycleTaskId)?.title ?? '');
    },
  });

  function toggleCandidate(candidateId: string) {
    setRejectedId(undefined);
    if (selectedIds.includes(candidateId)) {
      setSelectedIds(selectedIds.filter((id) => id !== candidateId));
    } else if (taskId && collectDescendantIds(taskId, tasks).has(candidateId)) {
      rejectCandidate(candidateId);
    } else if (selectedIds.length >= MAX_DEPENDENCY_COUNT) {
      const message = `A task can wait on up to ${MAX_DEPENDENCY_COUNT} others.`;
      showSnackbar({ message, tone: 'warning' });
    } else {
      setSelectedIds([...selectedIds, candidateId]);
    }
  }

  const isDirty =
    selectedIds.length !== initialIds.length || selectedIds.some((id) => !initialIds.includes(id));

  return (
    <TaskPickerSheet
      title="Blocked by"
      subtitle={`What must finish before ${task ? `“${task.title}”` : 'this task'}?`}
      emptyTitle="No other tasks in this project"
      candidates={candidates}
      query={query}
      onChangeQuery={setQuery}
      renderTask={(candidate) => (
        <CandidateRow
          task={candidate}
          assignee={findAssignee(members, candidate.assigneeId)}
          isLocked={isTaskLocked(candidate, tasksById)}
          isChecked={selectedIds.includes(candidate.id)}
          isRejected={candidate.id === rejectedId}
          onPress={() => toggleCandidate(candidate.id)}
        />
      )}
      isDirty={isDirty}
      onClose={onClose}
      error={save.isError && !findCycleTaskId(save.error) && getErrorMessage(save.error)}
      footer={
        <PressableButton
          label="Save"
          busy={save.isPending}
          onPress={isDirty ? () => save.mutate() : onClose}
        />
      }
    />
  );
}
