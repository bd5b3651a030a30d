import type { ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { triggerHaptic } from '../foundation/haptics';
import { useTheme } from '../foundation/ThemeProvider';

export interface PressableSurfaceProps {
  /** Without it the surface is static. */
  onPress?: () => void;
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'switch';
  /** The state of a checkbox, radio or switch. */
  checked?: boolean;
  expanded?: boolean;
  disabled?: boolean;
  /** Defaults to the text inside. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The press behaviour shared by rows, cards and tiles. */
export function PressableSurface({
  onPress,
  role = 'button',
  checked,
  expanded,
  disabled,
  accessibilityLabel,
  style,
  children,
}: PressableSurfaceProps) {
  const { colors } = useTheme();
  if (!onPress) {
    return (
      <View accessible={!!accessibilityLabel} aria-label={accessibilityLabel} style={style}>
        {children}
      </View>
    );
  }

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={checked}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={() => {
        if (checked !== undefined) triggerHaptic('selectionChange');
        onPress();
      }}
      style={({ pressed }) => [style, pressed && { backgroundColor: colors.layer2 }]}
    >
      {children}
    </Pressable>
  );
}
