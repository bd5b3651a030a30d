import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { corners, getTint } from '../../theme';
import { createStyles, useTheme } from '../../ui';

const SCAN_DURATION_MS = 1600;
const SCAN_DISTANCE = 112;
const HEIGHT = 172;
/** Below this screen height, divided by the font scale, the drawing shrinks to fit the text. */
const MIN_REGULAR_SCREEN_HEIGHT = 760;
const COMPACT_SCALE = 0.55;
const TEXT_LINES = [
  { y: 48, width: 88 },
  { y: 60, width: 72, isFound: true },
  { y: 72, width: 84 },
  { y: 90, width: 60, isFound: true },
  { y: 102, width: 88 },
  { y: 118, width: 86 },
  { y: 130, width: 52 },
];

export type IllustrationKind = 'uploading' | 'analyzing' | 'failed' | 'scan';

export function DocumentIllustration({ kind }: { kind: IllustrationKind }) {
  const styles = useStyles();
  const { colors, graphicColors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_SCREEN_HEIGHT;
  const isFailure = kind === 'failed' || kind === 'scan';
  const page = { width: 122, height: 158, rx: 10 };
  const outline = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

  return (
    <View aria-hidden style={[styles.illustration, isCompact && styles.compact]}>
      <Svg width={200} height={HEIGHT}>
        <G transform="rotate(-8 80 90)">
          <Rect
            {...page}
            x={18}
            y={14}
            height={146}
            fill={colors.layer1}
            stroke={colors.strokeDivider}
          />
        </G>
        <Rect {...page} x={39} y={2} fill={colors.layer2} stroke={colors.strokeEmphasis} />
        {kind === 'scan' ? (
          <G {...outline} stroke={colors.strokeControl}>
            <Rect x={55} y={20} width={90} height={122} rx={6} strokeDasharray="4 4" />
            <Rect x={86} y={67} width={28} height={28} rx={4} strokeWidth={2} />
            <Circle cx={95} cy={76} r={3} strokeWidth={2} />
            <Path d="M91 95l15-14 8 7" strokeWidth={2} />
          </G>
        ) : (
          <G>
            <Rect x={56} y={22} width={50} height={7} rx={3.5} fill={colors.foregroundMedium} />
            {TEXT_LINES.map(({ y, width, isFound }) => (
              <Rect
                key={y}
                x={56}
                y={y - 4}
                width={width}
                height={5}
                rx={2.5}
                fill={isFound && kind === 'analyzing' ? colors.selection : colors.strokeEmphasis}
              />
            ))}
          </G>
        )}
        {kind !== 'analyzing' && (
          <G>
            <Circle
              cx={159}
              cy={146}
              r={20}
              fill={isFailure ? graphicColors.statusOverdue : colors.selection}
              stroke={colors.layer0}
              strokeWidth={4}
            />
            <Path
              {...outline}
              d={isFailure ? 'M159 138v9m0 7v.1' : 'M159 153v-14m-6 6l6-6 6 6'}
              stroke={colors.actionForeground}
              strokeWidth={isFailure ? 3 : 2.2}
            />
          </G>
        )}
      </Svg>
      {kind === 'analyzing' && <ScanLine />}
    </View>
  );
}

/** Reanimated skips the repetition when the system asks for reduced motion. */
function ScanLine() {
  const styles = useStyles();
  const offsetY = useSharedValue(0);
  useEffect(() => {
    offsetY.set(withRepeat(withTiming(SCAN_DISTANCE, { duration: SCAN_DURATION_MS }), -1, true));
  }, [offsetY]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return (
    <Animated.View style={[styles.scan, animatedStyle]}>
      <View style={styles.scanTrail} />
      <View style={styles.scanLine} />
    </Animated.View>
  );
}

const useStyles = createStyles((theme) => ({
  illustration: { alignSelf: 'center' },
  compact: {
    transform: [{ scale: COMPACT_SCALE }],
    marginVertical: (HEIGHT * (COMPACT_SCALE - 1)) / 2,
  },
  scan: { position: 'absolute', top: 10, left: 27, width: 146 },
  scanTrail: { height: 24, marginHorizontal: 12, backgroundColor: getTint(theme, 'selection') },
  scanLine: { ...corners.full, height: 2, backgroundColor: theme.colors.selection },
}));
