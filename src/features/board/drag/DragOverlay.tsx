import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { clamp, interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { corners } from '../../../theme';
import { createStyles } from '../../../ui';
import { CARD_GAP, COLUMN_HEADER_HEIGHT, DROP_BAR_OVERLAP } from '../boardLayout';
import { getColumnLeft, type Viewport } from './dragGeometry';
import type { DragValues } from './dragValues';

const LIFTED_SCALE = 0.88;
const LIFTED_ROTATION_DEGREES = -2;
const FINGER_CLEARANCE = 16;
const LINE_THICKNESS = 3;
const LINE_OVERHANG = 4;

interface DragOverlayProps {
  values: DragValues;
  viewport: Viewport;
  /** By column index. A column that refuses the card shows no insertion line. */
  refusingColumns: boolean[];
  /** The face of the lifted card. */
  children: ReactNode;
}

/** The lifted card and the line where it would be inserted. Both move without a render. */
export function DragOverlay({ values, viewport, refusingColumns, children }: DragOverlayProps) {
  const styles = useStyles();
  const { source, finger, target, liftProgress, pagerOffset, columns } = values;
  const { width, height, columnWidth } = viewport;

  const cardStyle = useAnimatedStyle(() => {
    const card = source.get();
    if (!card) return { opacity: 0 };
    const scrollOffset = columns[card.columnIndex]?.scrollOffset.get() ?? 0;
    const restingX = getColumnLeft(card.columnIndex, viewport) - pagerOffset.get();
    const restingY = COLUMN_HEADER_HEIGHT + card.top - scrollOffset;

    const { x, y } = finger.get();
    const sideInset = (columnWidth * (1 - LIFTED_SCALE)) / 2;
    const liftedX = clamp(x - columnWidth / 2, -sideInset, width - columnWidth + sideInset);
    const liftedBottom = Math.min(y - FINGER_CLEARANCE, height - DROP_BAR_OVERLAP + 2 * CARD_GAP);
    const liftedY = liftedBottom - (card.bottom - card.top - CARD_GAP);

    const progress = liftProgress.get();
    return {
      opacity: 1,
      transform: [
        { translateX: interpolate(progress, [0, 1], [restingX, liftedX]) },
        { translateY: interpolate(progress, [0, 1], [restingY, liftedY]) },
        { scale: interpolate(progress, [0, 1], [1, LIFTED_SCALE]) },
        { rotate: `${progress * LIFTED_ROTATION_DEGREES}deg` },
      ],
    };
  });

  const lineStyle = useAnimatedStyle(() => {
    const slot = target.get();
    if (slot?.kind !== 'slot' || refusingColumns[slot.columnIndex]) return { opacity: 0 };
    const scrollOffset = columns[slot.columnIndex]?.scrollOffset.get() ?? 0;
    const listY = clamp(
      slot.contentY - scrollOffset,
      0,
      height - DROP_BAR_OVERLAP - COLUMN_HEADER_HEIGHT,
    );
    return {
      opacity: 1,
      transform: [
        { translateX: getColumnLeft(slot.columnIndex, viewport) - pagerOffset.get() },
        { translateY: COLUMN_HEADER_HEIGHT + listY },
      ],
    };
  });

  return (
    <View aria-hidden style={styles.overlay}>
      <Animated.View style={[styles.card, { width: columnWidth }, cardStyle]}>
        {children}
      </Animated.View>
      <Animated.View style={[styles.line, { width: columnWidth + 2 * LINE_OVERHANG }, lineStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, floatingShadow }) => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: {
    ...corners.full,
    position: 'absolute',
    top: -(CARD_GAP + LINE_THICKNESS) / 2,
    left: -LINE_OVERHANG,
    height: LINE_THICKNESS,
    backgroundColor: colors.selection,
  },
  card: {
    ...corners.small,
    position: 'absolute',
    top: 0,
    left: 0,
    borderWidth: 1,
    borderColor: colors.strokeControl,
    backgroundColor: colors.layer1,
    boxShadow: floatingShadow,
  },
}));
