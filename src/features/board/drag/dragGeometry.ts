// Pure worklets. Points are relative to the top left corner of the column pager.
import { clamp } from 'react-native-reanimated';

import { BOARD_MARGIN, COLUMN_GAP, COLUMN_HEADER_HEIGHT, DROP_BAR_OVERLAP } from '../boardLayout';

export const COLUMN_COUNT = 4;

const PAGING_EDGE_WIDTH = 28;
const SCROLL_EDGE_HEIGHT = 56;

export interface Point {
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
  columnWidth: number;
}

/** The cards in and near a column's visible area. */
export interface CardWindow {
  firstIndex: number;
  taskIds: string[];
  /** The top of each card in the column's content, followed by the bottom of the last. */
  edges: number[];
}

export type DropTarget =
  | { kind: 'bar'; columnIndex: number }
  | { kind: 'slot'; columnIndex: number; cardIndex: number; contentY: number };

function clampColumnIndex(columnIndex: number): number {
  'worklet';
  return clamp(columnIndex, 0, COLUMN_COUNT - 1);
}

export function getColumnLeft(columnIndex: number, { columnWidth }: Viewport): number {
  'worklet';
  return BOARD_MARGIN + columnIndex * (columnWidth + COLUMN_GAP);
}

/** Returns the column at `contentX` of the pager's content. */
export function getColumnIndex(contentX: number, { columnWidth }: Viewport): number {
  'worklet';
  const offset = contentX - BOARD_MARGIN + COLUMN_GAP / 2;
  return clampColumnIndex(Math.floor(offset / (columnWidth + COLUMN_GAP)));
}

/** Returns the column that the pager shows first when scrolled to `pagerOffset`. */
export function getPageIndex(pagerOffset: number, columnWidth: number): number {
  'worklet';
  return clampColumnIndex(Math.round(pagerOffset / (columnWidth + COLUMN_GAP)));
}

export function findCard({ taskIds, edges }: CardWindow, contentY: number) {
  'worklet';
  for (let index = 0; index < taskIds.length; index++) {
    const taskId = taskIds[index];
    const top = edges[index] ?? 0;
    const bottom = edges[index + 1] ?? 0;
    if (taskId && contentY >= top && contentY < bottom) return { taskId, top, bottom };
  }
  return null;
}

/** Returns the gap between cards nearest to `contentY`, unless it adjoins the dragged card. */
export function findSlot(
  { firstIndex, taskIds, edges }: CardWindow,
  contentY: number,
  draggedTaskId: string,
) {
  'worklet';
  let index = 0;
  while (index < taskIds.length && contentY > ((edges[index] ?? 0) + (edges[index + 1] ?? 0)) / 2) {
    index += 1;
  }
  if (taskIds[index] === draggedTaskId || taskIds[index - 1] === draggedTaskId) return null;
  return { cardIndex: firstIndex + index, contentY: edges[index] ?? 0 };
}

export function findBarTarget({ x, y }: Point, { width, height }: Viewport): DropTarget | null {
  'worklet';
  if (y < height - DROP_BAR_OVERLAP) return null;
  return { kind: 'bar', columnIndex: clampColumnIndex(Math.floor((x / width) * COLUMN_COUNT)) };
}

/**
 * Returns how `point` scrolls the board: `x` is the direction of the next page, and `y` is the
 * fraction of the maximum speed at which the column scrolls. Both are from -1 to 1.
 */
export function getEdgeScroll(point: Point, viewport: Viewport): Point {
  'worklet';
  if (findBarTarget(point, viewport)) return { x: 0, y: 0 };
  if (point.x < PAGING_EDGE_WIDTH) return { x: -1, y: 0 };
  if (point.x > viewport.width - PAGING_EDGE_WIDTH) return { x: 1, y: 0 };
  const topDepth = COLUMN_HEADER_HEIGHT + SCROLL_EDGE_HEIGHT - point.y;
  const bottomDepth = point.y - (viewport.height - DROP_BAR_OVERLAP - SCROLL_EDGE_HEIGHT);
  if (topDepth > 0) return { x: 0, y: -Math.min(topDepth / SCROLL_EDGE_HEIGHT, 1) };
  return { x: 0, y: Math.max(bottomDepth / SCROLL_EDGE_HEIGHT, 0) };
}
