import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { corners, MIN_TARGET_SIZE, motion } from '../../theme';
import { AppText, createStyles, GroupedCell, Icon, triggerHaptic, useTheme } from '../../ui';
import { findDropIndex, getShiftDirection } from './dragTarget';
import { moveItem } from './summaryEditorStore';
import { SummaryRow, type SummaryViewProps } from './SummaryRow';

// Reanimated turns 'none' into undefined, which leaves the previous shadow on a native view.
const NO_SHADOW = '0 0 0 0 transparent';

interface Drag {
  fromIndex: number;
  toIndex: number;
  offsetY: number;
}

interface PhaseRowProps extends SummaryViewProps {
  keys: string[];
  itemKey: string;
  index: number;
  drag: SharedValue<Drag | null>;
  heightsByKey: SharedValue<Record<string, number>>;
  onMeasure(key: string, height: number): void;
}

/** The phases in order. Dragging a handle moves rows on the UI thread, and renders on the drop. */
export function PhaseList({ keys, ...viewProps }: SummaryViewProps & { keys: string[] }) {
  const styles = useStyles();
  const drag = useSharedValue<Drag | null>(null);
  const heightsByKey = useSharedValue<Record<string, number>>({});
  const measuredHeights = useRef<Record<string, number>>({});
  // The rows keep their dragged positions until the new order has rendered.
  useLayoutEffect(() => drag.set(null), [drag, keys]);

  function saveHeight(key: string, height: number) {
    measuredHeights.current[key] = height;
    heightsByKey.set({ ...measuredHeights.current });
  }

  return (
    <View style={styles.list}>
      {keys.map((key, index) => (
        <PhaseRow
          key={key}
          {...viewProps}
          keys={keys}
          itemKey={key}
          index={index}
          drag={drag}
          heightsByKey={heightsByKey}
          onMeasure={saveHeight}
        />
      ))}
    </View>
  );
}

function PhaseRow({ keys, index, drag, heightsByKey, onMeasure, ...rowProps }: PhaseRowProps) {
  const { store, itemKey, isEditable } = rowProps;
  const styles = useStyles();
  const { colors, floatingShadow } = useTheme();
  const draggedShadow = `0 0 0 1px ${colors.selection}, ${floatingShadow}`;

  const gesture = useMemo(() => {
    const dropRow = (toIndex: number) => moveItem(store, itemKey, toIndex);
    return (
      Gesture.Pan()
        // Below the scroll view's own threshold, so that the drag wins.
        .minDistance(2)
        .onStart(() => scheduleOnRN(triggerHaptic, 'dragActivation'))
        .onUpdate(({ translationY }) => {
          const measured = heightsByKey.get();
          const heights = keys.map((key) => measured[key] ?? MIN_TARGET_SIZE);
          const toIndex = findDropIndex(heights, index, translationY);
          if (toIndex !== (drag.get()?.toIndex ?? index)) {
            scheduleOnRN(triggerHaptic, 'dropTargetEnter');
          }
          drag.set({ fromIndex: index, toIndex, offsetY: translationY });
        })
        .onEnd((_event, isCompleted) => {
          const toIndex = drag.get()?.toIndex ?? index;
          if (isCompleted && toIndex !== index) scheduleOnRN(dropRow, toIndex);
          else drag.set(null);
        })
    );
  }, [store, itemKey, keys, index, drag, heightsByKey]);

  const dragStyle = useAnimatedStyle(() => {
    const current = drag.get();
    if (!current) return { zIndex: 0, boxShadow: NO_SHADOW, transform: [{ translateY: 0 }] };
    if (current.fromIndex === index) {
      return { zIndex: 1, boxShadow: draggedShadow, transform: [{ translateY: current.offsetY }] };
    }
    const draggedHeight = heightsByKey.get()[keys[current.fromIndex] ?? ''] ?? MIN_TARGET_SIZE;
    const shift = getShiftDirection(index, current.fromIndex, current.toIndex) * draggedHeight;
    const translateY = withTiming(shift, motion.crossfade);
    return { zIndex: 0, boxShadow: NO_SHADOW, transform: [{ translateY }] };
  });

  function moveByAction(actionName: string) {
    const toIndex = index + (actionName === 'moveUp' ? -1 : 1);
    moveItem(store, itemKey, toIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${keys.length}`);
  }

  const number = (
    <AppText color="foregroundLow" style={styles.number}>
      {index + 1}
    </AppText>
  );
  const leading = isEditable ? (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        aria-label={`Reorder phase ${index + 1} of ${keys.length}`}
        accessibilityActions={[
          ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
          ...(index < keys.length - 1 ? [{ name: 'moveDown', label: 'Move down' }] : []),
        ]}
        onAccessibilityAction={({ nativeEvent }) => moveByAction(nativeEvent.actionName)}
        style={styles.handle}
      >
        <Icon icon={GripVertical} size={16} color="foregroundLow" />
        {number}
      </View>
    </GestureDetector>
  ) : (
    <View style={styles.handle}>{number}</View>
  );

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onMeasure(itemKey, nativeEvent.layout.height)}
      style={[styles.row, dragStyle]}
    >
      <GroupedCell isFirst={index === 0} isLast={index === keys.length - 1}>
        <SummaryRow {...rowProps} leading={leading} />
      </GroupedCell>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Fills the gaps that open between the rows during a drag.
  list: { ...corners.medium, backgroundColor: colors.layer1 },
  row: corners.extraSmall,
  handle: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 12,
    paddingLeft: 14,
    paddingRight: 2,
  },
  number: { minWidth: 12, fontVariant: ['tabular-nums'] },
}));
