import Svg, { Circle, Path } from 'react-native-svg';

import { STATUS_COLORS, useTheme } from '../../ui';
import type { DueMark } from './dueDates';

const MARK_SIZE = 8;
const MARK_PITCH = 9;

/** A triangle for an overdue task, a ring for one in To do, and otherwise a dot. */
export function DueMarks({ marks }: { marks: readonly DueMark[] }) {
  const { graphicColors } = useTheme();
  if (marks.length === 0) return null;

  return (
    <Svg width={(marks.length - 1) * MARK_PITCH + MARK_SIZE} height={MARK_SIZE}>
      {marks.map((mark, index) => {
        const color = graphicColors[STATUS_COLORS[mark]];
        const centerX = index * MARK_PITCH + MARK_SIZE / 2;
        return mark === 'overdue' ? (
          <Path key={index} d={`M${centerX} 0.5l4 7h-8z`} fill={color} />
        ) : (
          <Circle
            key={index}
            cx={centerX}
            cy={MARK_SIZE / 2}
            r={2.5}
            stroke={color}
            strokeWidth={1.2}
            fill={mark === 'todo' ? 'none' : color}
          />
        );
      })}
    </Svg>
  );
}
