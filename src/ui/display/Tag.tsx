import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners, getTint, type ColorToken } from '../../theme';
import { AppText } from '../foundation/AppText';
import { Icon, type IconComponent } from '../foundation/Icon';
import { useTheme } from '../foundation/ThemeProvider';

interface TagProps {
  label: string;
  /** Colours the label and tints the background. The default is neutral. */
  color?: ColorToken;
  icon?: IconComponent;
  leading?: ReactNode;
}

export function Tag({ label, color, icon, leading }: TagProps) {
  const theme = useTheme();
  const backgroundColor = color ? getTint(theme, color) : theme.colors.layer2;
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {leading}
      {icon && <Icon icon={icon} size={12} color={color} />}
      <AppText
        variant="labelSmall"
        weight="600"
        color={color ?? 'foregroundMedium'}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    ...corners.full,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 22,
    paddingHorizontal: 8,
  },
});
