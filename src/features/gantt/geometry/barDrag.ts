import { clamp } from 'react-native-reanimated';

import type { Schemas } from '../../../api/types';
import { convertToDate, type DaySpan } from './days';
import { TASK_ROW_HEIGHT } from './dimensions';
import type { Bar } from './rows';
import { type Extent } from './timeScale';

const MIN_BODY_WIDTH = 24;
const HANDLE_INSET = 16;
const HANDLE_OUTSET = 22;
const AUTO_SCROLL_EDGE_WIDTH = 28;

/** The part of a bar that is dragged: `body` moves it, and an end changes its length. */
export type BarHandle = 'start' | 'body' | 'end';

export type TaskDates = Pick<Schemas['TaskCard'], 'startDate' | 'dueDate'>;

export function findBar(bars: readonly Bar[], chartY: number): Bar | undefined {
  'worklet';
  return bars.find(({ top }) => chartY >= top && chartY < top + TASK_ROW_HEIGHT);
}

/** A short bar moves wherever it is held, and is resized from just outside its ends. */
export function findHandle({ left, right }: Extent, x: number): BarHandle | null {
  'worklet';
  const width = right - left;
  const offset = x - (left + right) / 2;
  if (Math.abs(offset) <= Math.max(width - 2 * HANDLE_INSET, MIN_BODY_WIDTH) / 2) return 'body';
  if (Math.abs(offset) > Math.max(width, MIN_BODY_WIDTH) / 2 + HANDLE_OUTSET) return null;
  return offset < 0 ? 'start' : 'end';
}

/** Moves `handle` by `dayCount` days. The span keeps at least one day. */
export function shiftSpan(span: DaySpan, handle: BarHandle, dayCount: number): DaySpan {
  'worklet';
  const { startDay, endDay } = span;
  if (handle === 'start') return { startDay: Math.min(startDay + dayCount, endDay), endDay };
  if (handle === 'end') return { startDay, endDay: Math.max(endDay + dayCount, startDay) };
  return { startDay: startDay + dayCount, endDay: endDay + dayCount };
}

/** Returns -1 at the timeline's left edge, 1 at its right edge, and 0 away from both. */
export function getAutoScrollFactor(x: number, timelineWidth: number): number {
  'worklet';
  const innerX = clamp(x, AUTO_SCROLL_EDGE_WIDTH, timelineWidth - AUTO_SCROLL_EDGE_WIDTH);
  return clamp((x - innerX) / AUTO_SCROLL_EDGE_WIDTH, -1, 1);
}

/** A task with only one date gains the other only when `span` is longer than a day. */
export function getSpanDates(task: TaskDates, { startDay, endDay }: DaySpan): TaskDates {
  const isOneDay = startDay === endDay;
  return {
    startDate: isOneDay && !task.startDate ? null : convertToDate(startDay),
    dueDate: isOneDay && !task.dueDate ? null : convertToDate(endDay),
  };
}
