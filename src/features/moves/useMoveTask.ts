import { useCallback } from 'react';

import { getCachedBoard } from '../../api/boardCache';
import { getProjectQueryOptions } from '../../api/queries';
import { queryClient } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { showSnackbar, STATUS_LABELS, triggerHaptic } from '../../ui';
import { useUserId } from '../auth/sessionStore';
import { indexTasks, isTaskLocked } from '../tasks/taskRules';
import { getRefusalNotice } from './moveNotices';
import { overlayMoves } from './moveOverlay';
import { enqueueMove, findQueuedMove, getQueuedMoves, removeMove } from './moveQueue';
import { findMoveRefusal, getEndPosition } from './moveRules';

type TaskCard = Schemas['TaskCard'];

/**
 * Moves `task` to `position` in the column `status`, by default to its end. Returns false after
 * showing why the task cannot move.
 */
export type MoveTask = (
  task: TaskCard,
  status: Schemas['TaskStatus'],
  position?: number,
) => boolean;

function undoMove(moveId: string, projectId: string, { id, title, status, position }: TaskCard) {
  if (findQueuedMove(moveId)?.wasSent === false) removeMove(moveId);
  else enqueueMove({ projectId, taskId: id, taskTitle: title, status, position });
}

/** The one way to change a task's status, online or offline. */
export function useMoveTask(projectId: string): MoveTask {
  const userId = useUserId();
  return useCallback(
    (requestedTask, status, position) => {
      const project = queryClient.getQueryData(getProjectQueryOptions(projectId).queryKey);
      const board = getCachedBoard(projectId);
      const tasks = overlayMoves(board?.tasks ?? [], getQueuedMoves());
      const tasksById = indexTasks(tasks);
      const task = tasksById.get(requestedTask.id) ?? requestedTask;
      const isReorder = status === task.status;
      if (isReorder && position === undefined) return true;

      const refusal = findMoveRefusal(task, status, { project, userId, tasksById });
      if (refusal) {
        triggerHaptic('operationRejected');
        showSnackbar(getRefusalNotice(projectId, refusal));
        return false;
      }

      const moveId = enqueueMove({
        projectId,
        taskId: task.id,
        taskTitle: task.title,
        status,
        position: position ?? (board ? getEndPosition(tasks, status) : null),
      });
      triggerHaptic('submitAction');
      // A task that returns to To do behind an unfinished dependency cannot leave it again.
      const canUndo = isReorder || !isTaskLocked({ ...task, status }, tasksById);
      showSnackbar({
        message: `${isReorder ? 'Reordered in' : 'Moved to'} ${STATUS_LABELS[status]}`,
        tone: 'success',
        action: canUndo
          ? { label: 'Undo', onPress: () => undoMove(moveId, projectId, task) }
          : undefined,
      });
      return true;
    },
    [projectId, userId],
  );
}
