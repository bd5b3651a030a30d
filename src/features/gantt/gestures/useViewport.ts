import { useEffect, useMemo, useState } from 'react';
import {
  clamp,
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../../theme';
import { DAY_WIDTHS, type Size } from '../geometry/dimensions';
import { getDayAt, getDayX, getScaleName, type TimeScale } from '../geometry/timeScale';

/** Where a day lands when the chart scrolls to it, as a share of the timeline's width. */
const FOCUS_POSITION = 0.29;
const SCROLL_TIMING = { duration: 260 };

interface ViewportBounds extends Size {
  maxScrollY: number;
  /** The days to which the timeline's centre can scroll. */
  minDay: number;
  maxDay: number;
}

/** The visible part of the chart, without the names and the axis. It lives on the UI thread. */
export interface Viewport extends ViewportBounds {
  anchorDay: SharedValue<number>;
  anchorX: SharedValue<number>;
  dayWidth: SharedValue<number>;
  scrollY: SharedValue<number>;
  /** For drawing. It updates once a frame, so a gesture calls `readScale` instead. */
  scale: DerivedValue<TimeScale>;
  /** Fades between 0 at the week scale and 1 at the day scale. */
  dayDetail: DerivedValue<number>;
}

export function useViewport(
  { width, height, maxScrollY, minDay, maxDay }: ViewportBounds,
  getInitialPosition: () => { day: number; scrollY: number },
): Viewport {
  const [initialPosition] = useState(getInitialPosition);
  const anchorDay = useSharedValue(initialPosition.day + 0.5);
  const anchorX = useSharedValue(width * FOCUS_POSITION);
  const dayWidth = useSharedValue(DAY_WIDTHS.day);
  const scrollY = useSharedValue(Math.min(initialPosition.scrollY, maxScrollY));
  const scale = useDerivedValue(() => ({
    anchorDay: anchorDay.get(),
    anchorX: anchorX.get(),
    dayWidth: dayWidth.get(),
  }));
  const scaleName = useDerivedValue(() => getScaleName(dayWidth.get()));
  const dayDetail = useDerivedValue<number>(() =>
    withTiming(scaleName.get() === 'day' ? 1 : 0, motion.crossfade),
  );

  useEffect(() => {
    if (scrollY.get() > maxScrollY) scrollY.set(maxScrollY);
  }, [maxScrollY, scrollY]);

  const values = useMemo(
    () => ({ anchorDay, anchorX, dayWidth, scrollY, scale, dayDetail }),
    [anchorDay, anchorX, dayWidth, scrollY, scale, dayDetail],
  );
  return useMemo(
    () => ({ ...values, width, height, maxScrollY, minDay, maxDay }),
    [values, width, height, maxScrollY, minDay, maxDay],
  );
}

export function readScale({ anchorDay, anchorX, dayWidth }: Viewport): TimeScale {
  'worklet';
  return { anchorDay: anchorDay.get(), anchorX: anchorX.get(), dayWidth: dayWidth.get() };
}

/** Makes `x` the anchor without moving the chart, and stops a horizontal animation. */
export function moveAnchor(viewport: Viewport, x: number): void {
  'worklet';
  viewport.anchorDay.set(getDayAt(readScale(viewport), x));
  viewport.anchorX.set(x);
}

export function scrollBy(viewport: Viewport, distanceX: number, distanceY: number): void {
  'worklet';
  const { anchorDay, dayWidth, scrollY, minDay, maxDay, maxScrollY } = viewport;
  anchorDay.set(clamp(anchorDay.get() + distanceX / dayWidth.get(), minDay, maxDay));
  scrollY.set(clamp(scrollY.get() + distanceY, 0, maxScrollY));
}

export function scrollToDay(viewport: Viewport, day: number): void {
  'worklet';
  moveAnchor(viewport, viewport.width * FOCUS_POSITION);
  viewport.anchorDay.set(withTiming(day + 0.5, SCROLL_TIMING));
}

export function scrollToOffset({ scrollY, maxScrollY }: Viewport, offset: number): void {
  'worklet';
  scrollY.set(withTiming(clamp(offset, 0, maxScrollY), SCROLL_TIMING));
}

/** Zooms around `focusDay` if it is in view, and otherwise around the centre. */
export function zoomTo(viewport: Viewport, dayWidth: number, focusDay: number): void {
  'worklet';
  const focusX = getDayX(readScale(viewport), focusDay + 0.5);
  moveAnchor(viewport, focusX >= 0 && focusX <= viewport.width ? focusX : viewport.width / 2);
  viewport.dayWidth.set(withTiming(dayWidth, SCROLL_TIMING));
}
