import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { ColorToken } from '../../theme';
import { useTheme } from '../foundation/ThemeProvider';

type Bar = [x: number, y: number, width: number, height: number, color: ColorToken];

const BRIEF_LINES: Bar[] = [
  [15, 16, 32, 6, 'foregroundMedium'],
  [15, 32, 52, 4, 'strokeEmphasis'],
  [15, 42, 44, 4, 'selection'],
  [15, 52, 52, 4, 'strokeEmphasis'],
  [15, 68, 48, 4, 'strokeEmphasis'],
  [15, 78, 36, 4, 'selection'],
];

const TASK_BARS: Bar[] = [
  [134, 15, 44, 12, 'statusDone'],
  [156, 36, 52, 12, 'statusReview'],
  [178, 57, 50, 12, 'statusInProgress'],
  [210, 78, 44, 12, 'strokeControl'],
];

/** A brief turning into a Gantt chart. */
export function PlanIllustration() {
  const { graphicColors: colors } = useTheme();
  const panel = { y: 1, height: 102, rx: 10, fill: colors.layer1, stroke: colors.strokeEmphasis };
  return (
    <View aria-hidden>
      <Svg width={268} height={104}>
        <Rect {...panel} x={1} width={80} />
        <Rect {...panel} x={121} width={146} />
        <Path d="M158 2v100M194 2v100M230 2v100" stroke={colors.strokeDivider} />
        <Path
          d="M92 52h19m-6-6 6 6-6 6"
          fill="none"
          stroke={colors.foregroundLow}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {[...BRIEF_LINES, ...TASK_BARS].map(([x, y, width, height, color], index) => (
          <Rect
            key={index}
            {...{ x, y, width, height }}
            rx={Math.min(4, height / 2)}
            fill={colors[color]}
          />
        ))}
      </Svg>
    </View>
  );
}
