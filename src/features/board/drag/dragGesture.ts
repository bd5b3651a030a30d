import { Gesture } from 'react-native-gesture-handler';
import { withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../../theme';
import { COLUMN_HEADER_HEIGHT } from '../boardLayout';
import { type DropTarget, findCard, type Viewport } from './dragGeometry';
import type { DragValues } from './dragValues';
import { findDropTarget, locatePoint } from './dropTarget';

const LONG_PRESS_DURATION_MS = 300;
const MIN_DRAG_DISTANCE = 12;

interface DragCallbacks {
  onLift: (taskId: string) => void;
  /** `target` is null if the drag was canceled or the card was released where it was. */
  onDrop: (taskId: string, target: DropTarget | null) => void;
}

/**
 * Returns the gesture for the whole pager. One on each card would end when auto-scrolling
 * recycles the card's cell.
 */
export function createDragGesture(
  values: DragValues,
  viewport: Viewport,
  { onLift, onDrop }: DragCallbacks,
) {
  const { source, phase, finger, target, liftProgress } = values;
  return Gesture.Pan()
    .withTestId('board-drag')
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .maxPointers(1)
    .onStart(({ x, y }) => {
      const startPoint = { x, y };
      const location = y < COLUMN_HEADER_HEIGHT ? null : locatePoint(startPoint, values, viewport);
      const card = location && findCard(location.column.cardWindow.get(), location.contentY);
      if (!location || !card) return;
      source.set({ ...card, columnIndex: location.columnIndex, startPoint });
      finger.set(startPoint);
      phase.set('lifted');
      liftProgress.set(0);
      liftProgress.set(withSpring(1, motion.dropSpring));
      scheduleOnRN(onLift, card.taskId);
    })
    .onUpdate(({ x, y }) => {
      const startPoint = source.get()?.startPoint;
      if (phase.get() === 'idle' || !startPoint) return;
      finger.set({ x, y });
      if (Math.hypot(x - startPoint.x, y - startPoint.y) > MIN_DRAG_DISTANCE) phase.set('moving');
      target.set(findDropTarget(values, viewport));
    })
    .onEnd((_event, isSuccessful) => {
      const taskId = source.get()?.taskId;
      if (phase.get() === 'idle' || !taskId) return;
      scheduleOnRN(onDrop, taskId, isSuccessful ? target.get() : null);
      phase.set('idle');
      target.set(null);
    });
}
