import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { MIN_TARGET_SIZE } from '../../../theme';
import { Icon } from '../../../ui';
import { NAME_COLUMN_WIDTH } from '../geometry/dimensions';
import type { Bar } from '../geometry/rows';
import { getSpanExtent } from '../geometry/timeScale';
import type { BarDraft } from '../gestures/useBarDrag';
import { scrollToDay, type Viewport } from '../gestures/useViewport';

const MIN_VISIBLE_WIDTH = 2;

interface BarLocatorProps {
  bar: Bar;
  viewport: Viewport;
  draft: SharedValue<BarDraft | null>;
}

/** Points to a bar that is out of view, and scrolls to it. Screen readers get the row's dates. */
export function BarLocator({ bar, viewport, draft }: BarLocatorProps) {
  const { scale, width } = viewport;
  const position = useAnimatedStyle(() => {
    const { left, right } = getSpanExtent(scale.get(), bar);
    const isBefore = right < MIN_VISIBLE_WIDTH;
    const isShown =
      (isBefore || left > width - MIN_VISIBLE_WIDTH) && draft.get()?.taskId !== bar.taskId;
    const edgeX = isBefore ? 0 : width - MIN_TARGET_SIZE;
    // Past the chart's edge it is neither visible nor pressable.
    return { transform: [{ translateX: isShown ? edgeX : width }, { scaleX: isBefore ? -1 : 1 }] };
  });

  return (
    <Animated.View aria-hidden style={[styles.frame, position]}>
      <Pressable
        testID={`locator-${bar.taskId}`}
        onPress={() => scheduleOnUI(scrollToDay, viewport, bar.startDay)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Icon icon={ChevronRight} size={14} color="foregroundLow" />
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: NAME_COLUMN_WIDTH,
    width: MIN_TARGET_SIZE,
  },
  button: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: 6 },
  pressed: { opacity: 0.5 },
});
