import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { corners } from '../../theme';
import { AppText } from '../foundation/AppText';
import { triggerHaptic } from '../foundation/haptics';
import { Icon } from '../foundation/Icon';
import { createStyles } from '../foundation/ThemeProvider';
import type { SingleChoiceProps } from '../foundation/types';

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
  accessibilityLabel: string;
  /** Makes the control 36 high and as wide as its labels, for a toolbar. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  compact = false,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={[styles.control, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'foregroundHigh' : 'foregroundLow';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: 7, bottom: 7 }}
            onPress={() => {
              if (isSelected) return;
              triggerHaptic('selectionChange');
              onChange(option.value);
            }}
            style={({ pressed }) => [
              styles.segment,
              compact ? styles.compact : styles.regular,
              (isSelected || pressed) && styles.selected,
            ]}
          >
            {option.icon && <Icon icon={option.icon} size={14} color={color} />}
            <AppText
              variant="labelLarge"
              weight={isSelected ? '600' : '500'}
              color={color}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: {
    ...corners.extraSmall,
    flexDirection: 'row',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.strokeDivider,
    backgroundColor: colors.layer1,
  },
  segment: {
    ...corners.extraSmall,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
  },
  regular: { flex: 1, minHeight: 38 },
  compact: { minWidth: 60, minHeight: 30 },
  selected: { backgroundColor: colors.layerPressed },
  label: { flexShrink: 1 },
}));
