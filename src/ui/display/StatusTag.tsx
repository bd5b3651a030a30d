import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable, StyleSheet, View } from 'react-native';

import { corners, getTint } from '../../theme';
import { AppText } from '../foundation/AppText';
import { Icon } from '../foundation/Icon';
import { useTheme } from '../foundation/ThemeProvider';
import { STATUS_COLORS, STATUS_LABELS, type StatusKind } from './status';
import { StatusSymbol } from './StatusSymbol';
import { Tag } from './Tag';

interface StatusTagProps {
  status: StatusKind;
  /** Defaults to the status label. */
  label?: string;
}

export function StatusTag({ status, label = STATUS_LABELS[status] }: StatusTagProps) {
  return (
    <Tag
      label={label}
      color={STATUS_COLORS[status]}
      leading={<StatusSymbol status={status} size={12} />}
    />
  );
}

/** The 32-point form of `StatusTag`. With `onPress` it is a button with a chevron. */
export function StatusChip({
  status,
  label = STATUS_LABELS[status],
  onPress,
}: StatusTagProps & { onPress?: () => void }) {
  const theme = useTheme();
  const color = STATUS_COLORS[status];
  const chip = (
    <View style={[styles.chip, { backgroundColor: getTint(theme, color) }]}>
      <StatusSymbol status={status} size={14} />
      <AppText variant="labelLarge" weight="600" color={color}>
        {label}
      </AppText>
      {onPress && <Icon icon={ChevronDown} size={14} color={color} />}
    </View>
  );
  if (!onPress) return chip;

  return (
    <Pressable
      role="button"
      aria-label={`Status, ${label}`}
      hitSlop={6}
      onPress={() => onPress()}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {chip}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...corners.full,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: 12,
  },
  pressed: { opacity: 0.6 },
});
