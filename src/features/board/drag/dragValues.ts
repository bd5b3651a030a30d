import { useState } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef, useSharedValue } from 'react-native-reanimated';

import type { Schemas } from '../../../api/types';
import type { CardWindow, DropTarget, Point } from './dragGeometry';

/** The lifted card. `top` and `bottom` are in its column's content. */
interface DragSource {
  taskId: string;
  columnIndex: number;
  top: number;
  bottom: number;
  startPoint: Point;
}

function useColumnValues(status: Schemas['TaskStatus']) {
  return {
    status,
    scrollRef: useAnimatedRef<ScrollView>(),
    scrollOffset: useSharedValue(0),
    contentHeight: useSharedValue(0),
    cardWindow: useSharedValue<CardWindow>({ firstIndex: 0, taskIds: [], edges: [0] }),
  };
}

/** The state of the board's scrolling and dragging, which worklets read and write. */
export function useDragValues() {
  const [values] = useState({
    pagerRef: useAnimatedRef<ScrollView>(),
    pagerOffset: useSharedValue(0),
    /** In the order of `TASK_STATUSES`. */
    columns: [
      useColumnValues('todo'),
      useColumnValues('in_progress'),
      useColumnValues('review'),
      useColumnValues('done'),
    ],
    /** Stays set after the release, while the card returns. */
    source: useSharedValue<DragSource | null>(null),
    /** `lifted` until the finger moves, so that a long press alone moves nothing. */
    phase: useSharedValue<'idle' | 'lifted' | 'moving'>('idle'),
    finger: useSharedValue<Point>({ x: 0, y: 0 }),
    target: useSharedValue<DropTarget | null>(null),
    /** 0 with the card in its column, and 1 with the card above the finger. */
    liftProgress: useSharedValue(0),
  });
  return values;
}

export type DragValues = ReturnType<typeof useDragValues>;
export type ColumnValues = ReturnType<typeof useColumnValues>;
