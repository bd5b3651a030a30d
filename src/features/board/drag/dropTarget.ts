import { COLUMN_HEADER_HEIGHT } from '../boardLayout';
import {
  type DropTarget,
  findBarTarget,
  findSlot,
  getColumnIndex,
  type Point,
  type Viewport,
} from './dragGeometry';
import type { DragValues } from './dragValues';

/** Converts `point` to the column under it and the offset in that column's content. */
export function locatePoint(point: Point, values: DragValues, viewport: Viewport) {
  'worklet';
  const columnIndex = getColumnIndex(point.x + values.pagerOffset.get(), viewport);
  const column = values.columns[columnIndex];
  if (!column) return null;
  const contentY = point.y - COLUMN_HEADER_HEIGHT + column.scrollOffset.get();
  return { columnIndex, column, contentY };
}

export function findDropTarget(values: DragValues, viewport: Viewport): DropTarget | null {
  'worklet';
  const finger = values.finger.get();
  const source = values.source.get();
  const location = locatePoint(finger, values, viewport);
  // A release above the board cancels the drag.
  if (values.phase.get() !== 'moving' || !source || !location || finger.y < 0) return null;

  const barTarget = findBarTarget(finger, viewport);
  if (barTarget) return barTarget;
  const slot = findSlot(location.column.cardWindow.get(), location.contentY, source.taskId);
  return slot && { kind: 'slot', columnIndex: location.columnIndex, ...slot };
}
