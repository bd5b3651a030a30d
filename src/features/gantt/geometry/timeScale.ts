import { clamp } from 'react-native-reanimated';

import { DAYS_PER_WEEK } from '../../../lib/calendarDate';
import { type DaySpan, getMonthStart, getWeekStart } from './days';
import { CLIP_MARGIN, DAY_WIDTHS, type ScaleName } from './dimensions';

/** The narrowest column that holds a two-digit day number. */
const MIN_LABELED_DAY_WIDTH = 17;
const WINDOW_STEP_DAYS = 2 * DAYS_PER_WEEK;
const OVERSCAN_WEEK_COUNT = 3;

/**
 * Maps days to points from the timeline's left edge. The fractional `anchorDay` lies at `anchorX`,
 * so changing only `dayWidth` zooms around that point.
 */
export interface TimeScale {
  anchorDay: number;
  anchorX: number;
  dayWidth: number;
}

export interface Extent {
  left: number;
  right: number;
}

/** Returns the position at which `day` begins. */
export function getDayX(scale: TimeScale, day: number): number {
  'worklet';
  return scale.anchorX + (day - scale.anchorDay) * scale.dayWidth;
}

export function getDayAt(scale: TimeScale, x: number): number {
  'worklet';
  return scale.anchorDay + (x - scale.anchorX) / scale.dayWidth;
}

export function getSpanExtent(scale: TimeScale, span: DaySpan): Extent {
  'worklet';
  return { left: getDayX(scale, span.startDay), right: getDayX(scale, span.endDay + 1) };
}

/** Limits `x` to just outside the timeline, so that no view or path is much wider than it. */
export function clipX(x: number, timelineWidth: number): number {
  'worklet';
  return clamp(x, -CLIP_MARGIN, timelineWidth + CLIP_MARGIN);
}

export function getScaleName(dayWidth: number): ScaleName {
  'worklet';
  return dayWidth < MIN_LABELED_DAY_WIDTH ? 'week' : 'day';
}

/** Returns the start of the middle mounted week. It changes once per `WINDOW_STEP_DAYS`. */
export function getCenterWeekStart(
  scale: TimeScale,
  timelineWidth: number,
  firstWeekdayIndex: number,
): number {
  'worklet';
  const centerDay = getDayAt(scale, timelineWidth / 2);
  return getWeekStart(
    Math.round(centerDay / WINDOW_STEP_DAYS) * WINDOW_STEP_DAYS,
    firstWeekdayIndex,
  );
}

/** Lists enough weeks for the week scale, so that zooming out needs no render to fill the axis. */
export function listMountedWeeks(centerWeekStart: number, timelineWidth: number) {
  function countSideWeeks(dayWidth: number): number {
    return Math.ceil(timelineWidth / 2 / dayWidth / DAYS_PER_WEEK) + OVERSCAN_WEEK_COUNT;
  }
  const sideCount = countSideWeeks(DAY_WIDTHS.week);
  const labeledSideCount = countSideWeeks(MIN_LABELED_DAY_WIDTH);
  return Array.from({ length: 2 * sideCount + 1 }, (_, index) => ({
    startDay: centerWeekStart + (index - sideCount) * DAYS_PER_WEEK,
    hasDayLabels: Math.abs(index - sideCount) < labeledSideCount,
  }));
}

/** A month is named above its first week, and again after the Today label, which may cover that. */
export function hasMonthLabel(weekStart: number, todayDay: number): boolean {
  const labelCenterDay = weekStart + 2;
  const weeksAfterToday = (labelCenterDay - todayDay) / DAYS_PER_WEEK;
  if (Math.abs(weeksAfterToday) < 1) return false;
  return Math.floor(weeksAfterToday) === 1 || weekStart - getMonthStart(weekStart) < DAYS_PER_WEEK;
}
