import { useMutation, useMutationState } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useIsOnline } from '../../api/connectivity';
import type { Schemas } from '../../api/types';
import { showSnackbar, triggerHaptic } from '../../ui';
import { useUserId } from '../auth/sessionStore';
import { showOfflineSnackbar } from '../connectivity/requireOnline';
import { getRefusalNotice } from '../moves/moveNotices';
import { findMoveRefusal } from '../moves/moveRules';
import { updateTask } from '../tasks/taskQueries';
import { canEditTask, indexTasks, listDependencies, type TasksById } from '../tasks/taskRules';
import { getSpanDates, type TaskDates } from './geometry/barDrag';
import { type DaySpan, formatSpan } from './geometry/days';
import { getTaskSpan } from './geometry/rows';

type TaskCard = Schemas['TaskCard'];

interface DateChange {
  taskId: string;
  dates: TaskDates;
  /** Absent when the change is itself an undo. */
  previousDates?: TaskDates;
  /** A second line for the confirmation. */
  warning?: string;
}

export interface DateEditor {
  canEdit: (taskId: string) => boolean;
  /** Says why `canEdit` is false. */
  showRefusal: (taskId: string) => void;
  /** Resolves once the change is saved, refused or rolled back. */
  changeSpan: (taskId: string, span: DaySpan) => Promise<void>;
}

function describeOverlap(task: TaskCard, span: DaySpan, tasksById: TasksById): string | undefined {
  const dependency = listDependencies(task, tasksById).find(
    (other) => other.status !== 'done' && (getTaskSpan(other)?.endDay ?? 0) >= span.startDay,
  );
  return dependency && `It starts before “${dependency.title}” is finished.`;
}

function useDateChanges(projectId: string) {
  const mutationKey = ['taskDates', projectId];
  const { mutate, mutateAsync } = useMutation({
    mutationKey,
    // Requests in one scope are sent in order, so the last drag of a bar wins.
    scope: { id: mutationKey.join('/') },
    mutationFn: ({ taskId, dates }: DateChange) => updateTask(taskId, dates),
    onSuccess: (_result, { taskId, dates, previousDates, warning }): void => {
      const span = getTaskSpan(dates);
      if (!previousDates || !span) return;
      showSnackbar({
        message: formatSpan(span),
        detail: warning,
        tone: warning ? 'warning' : 'success',
        action: { label: 'Undo', onPress: () => mutate({ taskId, dates: previousDates }) },
      });
    },
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as DateChange,
  });
  return { saveChange: mutateAsync, pendingChanges };
}

/** Returns `savedTasks` with the dates that are being saved, and the functions that change them. */
export function useDateEditor(project: Schemas['ProjectDetail'], savedTasks: readonly TaskCard[]) {
  const userId = useUserId();
  const isOnline = useIsOnline();
  const { saveChange, pendingChanges } = useDateChanges(project.id);
  // A moved task is sorted by its first start, so that its row stays where the user dragged it.
  const [sortDaysByTaskId, setSortDaysByTaskId] = useState<ReadonlyMap<string, number>>(new Map());

  const tasks = useMemo(() => {
    if (pendingChanges.length === 0) return savedTasks;
    const datesByTaskId = new Map(pendingChanges.map(({ taskId, dates }) => [taskId, dates]));
    return savedTasks.map((task) =>
      datesByTaskId.has(task.id) ? { ...task, ...datesByTaskId.get(task.id) } : task,
    );
  }, [pendingChanges, savedTasks]);

  const editor = useMemo((): DateEditor => {
    const tasksById = indexTasks(tasks);

    function canEdit(taskId: string): boolean {
      const task = tasksById.get(taskId);
      return isOnline && !!task && canEditTask(task, project, userId);
    }

    function showRefusal(taskId: string): void {
      const task = tasksById.get(taskId);
      const refusal = task && findMoveRefusal(task, task.status, { project, userId, tasksById });
      triggerHaptic('operationRejected');
      if (refusal) showSnackbar(getRefusalNotice(project.id, refusal));
      else if (!isOnline) showOfflineSnackbar();
    }

    async function changeSpan(taskId: string, span: DaySpan): Promise<void> {
      const task = tasksById.get(taskId);
      const previousSpan = task && getTaskSpan(task);
      if (!previousSpan || !canEdit(taskId)) return showRefusal(taskId);

      triggerHaptic('submitAction');
      setSortDaysByTaskId((days) => new Map([[taskId, previousSpan.startDay], ...days]));
      const change = {
        taskId,
        dates: getSpanDates(task, span),
        previousDates: { startDate: task.startDate, dueDate: task.dueDate },
        warning: describeOverlap(task, span, tasksById),
      };
      // `startFailedSaveReports` shows the failure.
      await saveChange(change).catch(() => undefined);
    }

    return { canEdit, showRefusal, changeSpan };
  }, [isOnline, project, saveChange, tasks, userId]);

  return { tasks, sortDaysByTaskId, editor };
}
