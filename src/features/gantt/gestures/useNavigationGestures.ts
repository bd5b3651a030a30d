import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';

import { DAY_WIDTHS, NAME_COLUMN_WIDTH } from '../geometry/dimensions';
import { moveAnchor, scrollBy, type Viewport } from './useViewport';

/** A scroll stays on one axis if it starts within this slope of it. */
const AXIS_LOCK_SLOPE = 0.5;
const MIN_FLING_POINTS_PER_SECOND = 100;

/** What the current touch does. `stop` ends a fling, and must not also open a task. */
export type TouchMode = 'press' | 'stop' | 'scroll' | 'pinch' | 'drag';

function useScrollGesture(viewport: Viewport, touchMode: SharedValue<TouchMode>) {
  const { anchorDay, dayWidth, scrollY } = viewport;
  const axisFactors = useSharedValue({ x: 1, y: 1 });
  const flingCount = useSharedValue(0);

  function startFling(value: SharedValue<number>, velocity: number, bounds: [number, number]) {
    'worklet';
    flingCount.set(flingCount.get() + 1);
    // A native scroll view keeps its momentum under Reduce Motion too.
    const config = { velocity, clamp: bounds, reduceMotion: ReduceMotion.Never };
    value.set(withDecay(config, () => flingCount.set(flingCount.get() - 1)));
  }

  return Gesture.Pan()
    .withTestId('gantt-scroll')
    .maxPointers(1)
    .onBegin(() => {
      const isFlinging = flingCount.get() > 0;
      touchMode.set(isFlinging ? 'stop' : 'press');
      if (!isFlinging) return;
      cancelAnimation(anchorDay);
      cancelAnimation(scrollY);
    })
    .onStart(({ velocityX, velocityY }) => {
      if (touchMode.get() === 'drag' || touchMode.get() === 'pinch') return;
      touchMode.set('scroll');
      moveAnchor(viewport, viewport.width / 2);
      axisFactors.set({
        x: Math.abs(velocityX) < Math.abs(velocityY) * AXIS_LOCK_SLOPE ? 0 : 1,
        y: Math.abs(velocityY) < Math.abs(velocityX) * AXIS_LOCK_SLOPE ? 0 : 1,
      });
    })
    .onChange(({ changeX, changeY }) => {
      const { x, y } = axisFactors.get();
      if (touchMode.get() === 'scroll') scrollBy(viewport, -changeX * x, -changeY * y);
    })
    .onEnd(({ velocityX, velocityY }, isSuccessful) => {
      if (!isSuccessful || touchMode.get() !== 'scroll') return;
      const { x, y } = axisFactors.get();
      if (Math.abs(velocityX * x) > MIN_FLING_POINTS_PER_SECOND) {
        startFling(anchorDay, -velocityX / dayWidth.get(), [viewport.minDay, viewport.maxDay]);
      }
      if (Math.abs(velocityY * y) > MIN_FLING_POINTS_PER_SECOND) {
        startFling(scrollY, -velocityY, [0, viewport.maxScrollY]);
      }
    });
}

function createPinchGesture(viewport: Viewport, touchMode: SharedValue<TouchMode>) {
  const { anchorX, dayWidth, width } = viewport;

  function getFocusX(focalX: number): number {
    'worklet';
    return clamp(focalX - NAME_COLUMN_WIDTH, 0, width);
  }

  return Gesture.Pinch()
    .withTestId('gantt-pinch')
    .onStart(({ focalX }) => {
      touchMode.set('pinch');
      moveAnchor(viewport, getFocusX(focalX));
    })
    .onChange(({ focalX, scaleChange, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      anchorX.set(getFocusX(focalX));
      dayWidth.set(clamp(dayWidth.get() * scaleChange, DAY_WIDTHS.week, DAY_WIDTHS.day));
    });
}

/** A scroll view would need a content view as large as the chart, so gestures move the viewport. */
export function useNavigationGestures(viewport: Viewport, touchMode: SharedValue<TouchMode>) {
  return [useScrollGesture(viewport, touchMode), createPinchGesture(viewport, touchMode)];
}
