import { useEffect } from 'react';
import {
  clamp,
  scrollTo,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { COLUMN_GAP, COLUMN_HEADER_HEIGHT } from '../boardLayout';
import { COLUMN_COUNT, getEdgeScroll, getPageIndex, type Viewport } from './dragGeometry';
import type { DragValues } from './dragValues';
import { findDropTarget, locatePoint } from './dropTarget';

// A finger on its way to the drop targets crosses the bottom edge, which must not scroll.
const SCROLL_DELAY_MS = 250;
const MAX_RESTING_DISTANCE = 12;
const PAGING_INTERVAL_MS = 700;
const MAX_SCROLL_POINTS_PER_MS = 0.9;

function scrollColumn(values: DragValues, viewport: Viewport, distance: number): void {
  'worklet';
  const column = locatePoint(values.finger.get(), values, viewport)?.column;
  if (!column) return;
  const listHeight = viewport.height - COLUMN_HEADER_HEIGHT;
  const maxOffset = Math.max(column.contentHeight.get() - listHeight, 0);
  const offset = clamp(column.scrollOffset.get() + distance, 0, maxOffset);
  if (offset === column.scrollOffset.get()) return;
  column.scrollOffset.set(offset);
  scrollTo(column.scrollRef, 0, offset, false);
}

function scrollByPage(
  values: DragValues,
  { columnWidth }: Viewport,
  direction: number,
  isAnimated: boolean,
): void {
  'worklet';
  const pageIndex = getPageIndex(values.pagerOffset.get(), columnWidth) + direction;
  const offset = clamp(pageIndex, 0, COLUMN_COUNT - 1) * (columnWidth + COLUMN_GAP);
  scrollTo(values.pagerRef, offset, 0, isAnimated);
}

/** While `isDragging`, scrolls the column or the pager whose edge the finger rests on. */
export function useAutoScroll(values: DragValues, viewport: Viewport, isDragging: boolean): void {
  const isMotionReduced = useReducedMotion();
  const edgeDurationMs = useSharedValue(0);
  const restingY = useSharedValue(0);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const frameDurationMs = timeSincePreviousFrame ?? 0;
    const finger = values.finger.get();
    const edge = getEdgeScroll(finger, viewport);
    const isOnEdge = values.phase.get() === 'moving' && (edge.x !== 0 || edge.y !== 0);
    const isCrossingEdge =
      edgeDurationMs.get() <= SCROLL_DELAY_MS &&
      Math.abs(finger.y - restingY.get()) > MAX_RESTING_DISTANCE;
    if (isCrossingEdge) restingY.set(finger.y);
    edgeDurationMs.set(isOnEdge && !isCrossingEdge ? edgeDurationMs.get() + frameDurationMs : 0);

    if (edge.y !== 0 && edgeDurationMs.get() > SCROLL_DELAY_MS) {
      scrollColumn(values, viewport, edge.y * MAX_SCROLL_POINTS_PER_MS * frameDurationMs);
    } else if (edge.x !== 0 && edgeDurationMs.get() > PAGING_INTERVAL_MS) {
      edgeDurationMs.set(0);
      scrollByPage(values, viewport, edge.x, !isMotionReduced);
    }
    // The content can move under a finger that does not.
    values.target.set(findDropTarget(values, viewport));
  }, false);

  useEffect(() => frameCallback.setActive(isDragging), [frameCallback, isDragging]);
}
