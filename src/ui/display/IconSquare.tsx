import { StyleSheet, View } from 'react-native';

import { corners, getTint, type ColorToken } from '../../theme';
import { Icon, type IconComponent } from '../foundation/Icon';
import { useTheme } from '../foundation/ThemeProvider';

const SIZES = {
  small: { side: 32, iconSize: 16, corner: corners.extraSmall },
  medium: { side: 44, iconSize: 20, corner: corners.small },
  large: { side: 64, iconSize: 28, corner: corners.large },
};

interface IconSquareProps {
  icon: IconComponent;
  size?: keyof typeof SIZES;
  /** Colours the icon and tints the square. The default is neutral. */
  color?: ColorToken;
}

export function IconSquare({ icon, size = 'small', color }: IconSquareProps) {
  const theme = useTheme();
  const { side, iconSize, corner } = SIZES[size];
  const backgroundColor = color ? getTint(theme, color) : theme.colors.layer2;
  return (
    <View style={[styles.square, corner, { width: side, height: side, backgroundColor }]}>
      <Icon icon={icon} size={iconSize} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
