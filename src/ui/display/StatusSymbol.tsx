import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '../foundation/Icon';
import { useTheme } from '../foundation/ThemeProvider';
import { STATUS_COLORS, type StatusKind } from './status';

/** Each status has its own shape, so it does not depend on colour. Hidden from screen readers. */
export function StatusSymbol({ status, size = 18 }: { status: StatusKind; size?: number }) {
  const { colors, graphicColors } = useTheme();
  const token = STATUS_COLORS[status];
  if (status === 'locked') return <Icon icon={Lock} size={size} color={token} />;
  if (status === 'overdue') return <Icon icon={TriangleAlert} size={size} color={token} />;

  const color = graphicColors[token];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 16 16">
        {status === 'critical' ? (
          <Path d="M8 2.5 13.5 8 8 13.5 2.5 8z" fill={color} />
        ) : (
          <Circle
            cx={8}
            cy={8}
            r={6.5}
            stroke={color}
            strokeWidth={1.5}
            fill={status === 'done' ? color : 'none'}
          />
        )}
        {status === 'in_progress' && <Path d="M8 4a4 4 0 0 1 0 8z" fill={color} />}
        {status === 'review' && <Circle cx={8} cy={8} r={2.5} fill={color} />}
        {status === 'done' && (
          <Path
            d="m5 8.2 2.1 2.1L11 6"
            fill="none"
            stroke={colors.actionForeground}
            strokeWidth={1.7}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}
