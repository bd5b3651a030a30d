import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { Schemas } from '../../../api/types';
import type { CardWindow } from './dragGeometry';
import type { ColumnValues } from './dragValues';

type TaskCard = Schemas['TaskCard'];

// Covers the cards that auto-scrolling reveals before the next measurement arrives.
const EXTRA_CARD_COUNT = 5;

function measureCards(list: FlashListRef<TaskCard>, tasks: readonly TaskCard[]): CardWindow {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const firstIndex = Math.max(startIndex - EXTRA_CARD_COUNT, 0);
  const taskIds = tasks.slice(firstIndex, endIndex + 1 + EXTRA_CARD_COUNT).map(({ id }) => id);
  const layouts = taskIds.flatMap((_, index) => list.getLayout(firstIndex + index) ?? []);
  const edges = [layouts[0]?.y ?? 0, ...layouts.map(({ y, height }) => y + height)];
  return { firstIndex, taskIds, edges };
}

/** Returns the props that make a column's list report its layout to the drag worklets. */
export function useColumnMeasurement(
  column: ColumnValues,
  tasks: readonly TaskCard[],
  isDragging: boolean,
) {
  const listRef = useRef<FlashListRef<TaskCard>>(null);

  function publishCards() {
    if (listRef.current) column.cardWindow.set(measureCards(listRef.current, tasks));
  }

  return {
    ref: listRef,
    onCommitLayoutEffect() {
      const scrollView = listRef.current?.getNativeScrollRef();
      if (scrollView && scrollView !== column.scrollRef.current) column.scrollRef(scrollView);
      publishCards();
    },
    onContentSizeChange: (_width: number, height: number) => column.contentHeight.set(height),
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      // Auto-scrolling sets the offset ahead of these events.
      if (!isDragging) column.scrollOffset.set(nativeEvent.contentOffset.y);
      publishCards();
    },
  };
}
