import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { corners } from '../../../theme';
import { createStyles } from '../../../ui';
import { TASK_ROW_HEIGHT } from '../geometry/dimensions';
import { scrollToOffset, type Viewport } from '../gestures/useViewport';

const MIN_THUMB_HEIGHT = 32;
const PAGE_ACTIONS = [
  { name: 'increment', label: 'Show the next tasks' },
  { name: 'decrement', label: 'Show the previous tasks' },
];

/** Shows the vertical position. A screen reader adjusts it to page through the rows. */
export function RowScrollBar({ viewport }: { viewport: Viewport }) {
  const styles = useStyles();
  const { scrollY, maxScrollY, height } = viewport;
  const thumbHeight = Math.max((height * height) / (height + maxScrollY), MIN_THUMB_HEIGHT);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: (scrollY.get() / maxScrollY) * (height - thumbHeight) }],
  }));

  function scrollByPage(actionName: string) {
    const direction = actionName === 'increment' ? 1 : -1;
    scheduleOnUI(scrollToOffset, viewport, scrollY.get() + direction * (height - TASK_ROW_HEIGHT));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Scroll through the tasks"
      accessibilityActions={PAGE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => scrollByPage(nativeEvent.actionName)}
      style={styles.track}
    >
      <Animated.View style={[styles.thumb, { height: thumbHeight }, position]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { position: 'absolute', top: 0, bottom: 0, right: 1, width: 3 },
  thumb: { ...corners.full, backgroundColor: colors.strokeEmphasis },
}));
