import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, type ColorToken, type TextVariant } from '../../theme';
import { AppText } from '../foundation/AppText';
import { Icon } from '../foundation/Icon';
import type { Action } from '../foundation/types';

interface TextLinkProps extends Action {
  variant?: TextVariant;
  color?: ColorToken;
  disabled?: boolean;
  numberOfLines?: number;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

/** A text-only button. Its 44-point target overlaps its neighbours, so it lays out as one line. */
export function TextLink({
  label,
  accessibilityLabel = label,
  icon,
  onPress,
  variant = 'labelLarge',
  color = 'selection',
  disabled = false,
  numberOfLines,
  maxFontSizeMultiplier,
  style,
}: TextLinkProps) {
  const foreground = disabled ? 'foregroundLow' : color;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      hitSlop={{ left: 10, right: 10 }}
      style={({ pressed }) => [styles.link, pressed && styles.pressed, style]}
    >
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <AppText
        variant={variant}
        weight="600"
        color={foreground}
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -12,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
