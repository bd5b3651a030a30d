import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { corners, type ColorToken } from '../../theme';
import { useTheme } from '../foundation/ThemeProvider';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  color = 'statusDone',
  style,
}: ProgressBarProps) {
  const { colors, graphicColors } = useTheme();
  const isMotionReduced = useReducedMotion();
  // A ratio of two zero counts is NaN.
  const fraction = Math.min(1, Math.max(0, progress || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={style}
    >
      <Bar
        progress={fraction}
        animated={!isMotionReduced}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={graphicColors[color]}
        unfilledColor={colors.layerPressed}
      />
    </View>
  );
}

interface SegmentedProgressProps {
  /** Each segment's width is proportional to `weight` (default 1). No `color` means unfilled. */
  segments: readonly { color?: ColorToken; weight?: number }[];
  accessibilityLabel: string;
  /** Joins the segments into one bar instead of drawing separate pills. */
  joined?: boolean;
  style?: StyleProp<ViewStyle>;
}

const MAX_SEPARATE_SEGMENTS = 20;

export function SegmentedProgress({
  segments,
  accessibilityLabel,
  joined = segments.length > MAX_SEPARATE_SEGMENTS,
  style,
}: SegmentedProgressProps) {
  const { graphicColors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.segments, joined && styles.joined, style]}
    >
      {segments.map(
        ({ color = 'layerPressed', weight = 1 }, index) =>
          weight > 0 && (
            <View
              key={index}
              style={[
                !joined && corners.full,
                { flex: weight, backgroundColor: graphicColors[color] },
              ]}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: 4, height: BAR_HEIGHT },
  joined: { ...corners.full, gap: 1, overflow: 'hidden' },
});
