import { use } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { corners, type ColorToken } from '../../theme';
import { Spinner } from '../display/Spinner';
import { AppText } from '../foundation/AppText';
import { Icon } from '../foundation/Icon';
import { useTheme } from '../foundation/ThemeProvider';
import type { Action } from '../foundation/types';
import { IsInButtonRowContext } from './ButtonRow';

interface Appearance {
  fill?: ColorToken;
  pressedFill: ColorToken;
  stroke?: ColorToken;
  foreground: ColorToken;
}

const APPEARANCES = {
  filled: { fill: 'actionFill', pressedFill: 'actionPressed', foreground: 'actionForeground' },
  tonal: { fill: 'layer2', pressedFill: 'strokeEmphasis', foreground: 'foregroundHigh' },
  outlined: { stroke: 'strokeEmphasis', pressedFill: 'layerPressed', foreground: 'foregroundHigh' },
  text: { pressedFill: 'layer2', foreground: 'foregroundMedium' },
  destructive: {
    fill: 'destructiveFill',
    pressedFill: 'destructivePressed',
    foreground: 'destructiveForeground',
  },
  destructiveOutlined: {
    stroke: 'strokeEmphasis',
    pressedFill: 'layerPressed',
    foreground: 'statusOverdue',
  },
} satisfies Record<string, Appearance>;

export interface PressableButtonProps extends Action {
  variant?: keyof typeof APPEARANCES;
  compact?: boolean;
  disabled?: boolean;
  /** Replaces the label with a spinner and ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PressableButton({
  label,
  accessibilityLabel = label,
  icon,
  onPress,
  variant = 'filled',
  compact = false,
  disabled = false,
  busy = false,
  style,
}: PressableButtonProps) {
  const { colors } = useTheme();
  const isInRow = use(IsInButtonRowContext);
  const appearance: Appearance = APPEARANCES[variant];
  const fill = disabled && appearance.fill ? 'layer2' : appearance.fill;
  const foreground = disabled ? 'foregroundLow' : appearance.foreground;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      hitSlop={compact ? 4 : 0}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        isInRow && styles.inRow,
        fill && { backgroundColor: colors[fill] },
        appearance.stroke && { borderWidth: 1, borderColor: colors[appearance.stroke] },
        pressed && { backgroundColor: colors[appearance.pressedFill] },
        style,
      ]}
    >
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon icon={icon} size={compact ? 15 : 18} color={foreground} />}
        <AppText
          variant={compact ? 'labelLarge' : 'bodyLarge'}
          weight={variant === 'text' ? '500' : '600'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {busy && (
        <View aria-hidden style={styles.spinner}>
          <Spinner color={foreground} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...corners.extraSmall,
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  inRow: { flexGrow: 1, paddingHorizontal: 8 },
  compact: { minHeight: 36, paddingHorizontal: 12 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  spinner: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
