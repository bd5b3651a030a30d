import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../foundation/AppText';
import { useTheme } from '../foundation/ThemeProvider';

const SIZE = 76;
const STROKE_WIDTH = 7;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
}

/** A ring with the percentage at its centre. */
export function ProgressRing({ progress, accessibilityLabel }: ProgressRingProps) {
  const { graphicColors } = useTheme();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={graphicColors.layerPressed} />
        {percentage > 0 && (
          <Circle
            {...RING}
            stroke={graphicColors.statusDone}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <AppText variant="titleLarge" allowFontScaling={false}>
        {percentage}
        <AppText variant="labelSmall" color="foregroundMedium">
          %
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
