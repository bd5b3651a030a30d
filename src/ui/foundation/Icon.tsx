import type { ComponentType } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../../theme';
import { useTheme } from './ThemeProvider';

/** A Lucide icon, or any drawing with the same `size` and `color` props, such as a logo. */
export type IconComponent = ComponentType<{ size: number; color: string; strokeWidth?: number }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
}

/** A decorative icon: the control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 18,
  color = 'foregroundMedium',
  strokeWidth = 2,
}: IconProps) {
  const { graphicColors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={graphicColors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
