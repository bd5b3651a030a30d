import { useEffect, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { corners, motion, spacing } from '../../theme';
import { useTheme } from '../foundation/ThemeProvider';
import { GroupedList } from './GroupedList';

const PULSE_MIN_OPACITY = 0.55;
const ROW_TITLE_WIDTHS = ['78%', '62%', '88%', '70%'] as const;

interface SkeletonProps {
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Shows its blocks after a short delay, so that a fast load does not flash, and pulses them. */
export function Skeleton({ accessibilityLabel = 'Loading', style, children }: SkeletonProps) {
  const [isVisible, setIsVisible] = useState(false);
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), motion.skeletonPulse.delay);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!isVisible || isMotionReduced) return;
    const duration = motion.skeletonPulse.duration / 2;
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration }), -1, true));
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, isVisible, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      style={[style, pulseStyle]}
    >
      {isVisible && children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** A rounded bar in place of a line of text; equal sides make a circle. */
export function SkeletonBlock({ width = '100%', height = 12, style }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return (
    <View style={[corners.full, { width, height, backgroundColor: colors.skeletonFill }, style]} />
  );
}

/** A group of two-line rows, for use inside `Skeleton`. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <GroupedList>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={32} height={32} />
          <View style={styles.lines}>
            <SkeletonBlock width={ROW_TITLE_WIDTHS[index % ROW_TITLE_WIDTHS.length]} />
            <SkeletonBlock width="50%" height={9} />
          </View>
          <SkeletonBlock width={52} height={10} />
        </View>
      ))}
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    height: 56,
    paddingHorizontal: spacing.cardPadding,
  },
  lines: { flex: 1, gap: 8 },
});
