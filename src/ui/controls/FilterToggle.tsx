import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { corners } from '../../theme';
import { AppText } from '../foundation/AppText';
import { triggerHaptic } from '../foundation/haptics';
import { Icon } from '../foundation/Icon';
import { createStyles } from '../foundation/ThemeProvider';

interface FilterToggleProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  selected?: boolean;
  leading?: ReactNode;
  /** Adds a chevron, for a chip that opens a sheet of options. */
  hasMenu?: boolean;
}

export function FilterToggle({
  label,
  accessibilityLabel = label,
  onPress,
  selected,
  leading,
  hasMenu = false,
}: FilterToggleProps) {
  const styles = useStyles();
  const color = selected ? 'foregroundHigh' : 'foregroundMedium';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={selected}
      hitSlop={{ top: 6, bottom: 6 }}
      onPress={() => {
        triggerHaptic('selectionChange');
        onPress();
      }}
      style={({ pressed }) => [styles.chip, selected && styles.selected, pressed && styles.pressed]}
    >
      {leading}
      <AppText
        variant="labelLarge"
        weight="500"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {hasMenu && <Icon icon={ChevronDown} size={14} color={color} />}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    ...corners.full,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    maxWidth: 220,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.strokeEmphasis,
  },
  selected: { borderColor: colors.strokeControl, backgroundColor: colors.layer2 },
  pressed: { backgroundColor: colors.layerPressed },
  label: { flexShrink: 1 },
}));
