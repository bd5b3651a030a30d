import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAnimatedScrollHandler, useReducedMotion } from 'react-native-reanimated';

import { TASK_STATUSES } from '../tasks/taskRules';
import { type BoardColumns, type BoardFilter, isFilterActive } from './boardColumns';
import { COLUMN_GAP } from './boardLayout';
import { getPageIndex } from './drag/dragGeometry';
import type { DragValues } from './drag/dragValues';

/** Scrolls the pager to a column: on request, for the route's `status`, and for a new filter. */
export function useColumnPager(
  { pagerRef, pagerOffset }: DragValues,
  columnWidth: number,
  columns: BoardColumns,
  filter: BoardFilter,
) {
  const { status: requestedStatus } = useLocalSearchParams<{ status?: string }>();
  const isMotionReduced = useReducedMotion();
  const [hasContent, setHasContent] = useState(false);
  const pageWidth = columnWidth + COLUMN_GAP;

  function showColumn(columnIndex: number, animated = !isMotionReduced) {
    if (columnIndex >= 0) pagerRef.current?.scrollTo({ x: columnIndex * pageWidth, animated });
  }

  const showRequestedColumn = useEffectEvent(() => {
    showColumn(
      TASK_STATUSES.findIndex((status) => status === requestedStatus),
      false,
    );
    router.setParams({ status: undefined });
  });
  useEffect(() => {
    if (hasContent && requestedStatus) showRequestedColumn();
  }, [hasContent, requestedStatus]);

  // A filter must not leave the user looking at an empty column while another has matches.
  const showMatchingColumn = useEffectEvent(() => {
    const taskCounts = TASK_STATUSES.map((status) => columns[status].length);
    if (requestedStatus || taskCounts[getPageIndex(pagerOffset.get(), columnWidth)] !== 0) return;
    showColumn(taskCounts.findIndex((taskCount) => taskCount > 0));
  });
  useEffect(() => {
    if (hasContent && isFilterActive(filter)) showMatchingColumn();
  }, [hasContent, filter]);

  const pagerProps = {
    ref: pagerRef,
    snapToInterval: pageWidth,
    onScroll: useAnimatedScrollHandler(({ contentOffset }) => pagerOffset.set(contentOffset.x)),
    onContentSizeChange: (contentWidth: number) => setHasContent(contentWidth > 0),
  };
  return { pagerProps, showColumn };
}
