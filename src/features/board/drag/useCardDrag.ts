import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../../theme';
import { hideSnackbar, triggerHaptic } from '../../../ui';
import type { MoveTask } from '../../moves/useMoveTask';
import { TASK_STATUSES, type TasksById } from '../../tasks/taskRules';
import { type BoardColumns, getInsertionPosition } from '../boardColumns';
import type { DropTarget, Viewport } from './dragGeometry';
import { createDragGesture } from './dragGesture';
import type { DragValues } from './dragValues';
import { useAutoScroll } from './useAutoScroll';

const REJECTION_HIGHLIGHT_MS = 4000;
const RETURN_SPRING = { ...motion.dropSpring, overshootClamping: true };

interface CardDragOptions {
  values: DragValues;
  viewport: Viewport;
  columns: BoardColumns;
  tasksById: TasksById;
  moveTask: MoveTask;
}

/** Connects the drag gesture to React, which renders only when a card is lifted or released. */
export function useCardDrag({ values, viewport, columns, tasksById, moveTask }: CardDragOptions) {
  const [draggedTaskId, setDraggedTaskId] = useState<string | null>(null);
  const [rejectedTaskId, setRejectedTaskId] = useState<string | null>(null);
  useAutoScroll(values, viewport, draggedTaskId !== null);

  useEffect(() => {
    if (rejectedTaskId === null) return;
    const timer = setTimeout(() => setRejectedTaskId(null), REJECTION_HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [rejectedTaskId]);

  // Hiding the tab detaches the gesture and cancels the return animation, without a callback.
  useEffect(
    () => () => {
      values.phase.set('idle');
      setDraggedTaskId(null);
    },
    [values],
  );

  function liftCard(taskId: string) {
    triggerHaptic('dragActivation');
    // Both would cover the drop targets.
    Keyboard.dismiss();
    hideSnackbar();
    setRejectedTaskId(null);
    setDraggedTaskId(taskId);
  }

  function returnCard(highlightedTaskId: string | null) {
    const finishDrag = () => {
      setDraggedTaskId(null);
      setRejectedTaskId(highlightedTaskId);
    };
    values.liftProgress.set(
      withSpring(0, RETURN_SPRING, (isFinished) => {
        if (isFinished) scheduleOnRN(finishDrag);
      }),
    );
  }

  function dropCard(taskId: string, target: DropTarget | null) {
    const task = tasksById.get(taskId);
    const status = target && TASK_STATUSES[target.columnIndex];
    if (!task || !target || !status) return returnCard(null);

    const position =
      target.kind === 'slot'
        ? getInsertionPosition(columns[status], target.cardIndex, taskId)
        : undefined;
    if (status === task.status && position === undefined) returnCard(null);
    else if (moveTask(task, status, position)) setDraggedTaskId(null);
    else returnCard(taskId);
  }

  return {
    gesture: createDragGesture(values, viewport, { onLift: liftCard, onDrop: dropCard }),
    draggedTask: draggedTaskId === null ? undefined : tasksById.get(draggedTaskId),
    rejectedTaskId,
  };
}
