import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '../../theme';
import { useTheme } from '../foundation/ThemeProvider';

interface SpinnerProps {
  color?: ColorToken;
  size?: 'small' | 'large';
  accessibilityLabel?: string;
}

export function Spinner({
  color = 'foregroundMedium',
  size = 'small',
  accessibilityLabel = 'Loading',
}: SpinnerProps) {
  const { graphicColors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      size={size}
      color={graphicColors[color]}
    />
  );
}
