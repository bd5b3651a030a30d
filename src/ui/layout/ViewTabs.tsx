import { Pressable, useWindowDimensions, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, corners, MIN_TARGET_SIZE, spacing } from '../../theme';
import { AppText } from '../foundation/AppText';
import { triggerHaptic } from '../foundation/haptics';
import { Icon } from '../foundation/Icon';
import { createStyles } from '../foundation/ThemeProvider';
import type { SingleChoiceProps } from '../foundation/types';

const MIN_EQUAL_TAB_WIDTH = 52;

/** Underlined tabs: icons over small labels, or text alone without icons. */
export function ViewTabs<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  const styles = useStyles();
  const hasIcons = options.some((option) => option.icon);
  const { width, fontScale } = useWindowDimensions();
  const labelScale = Math.min(fontScale, COMPACT_FONT_SCALE_LIMIT);
  const isCrowded = width / options.length < MIN_EQUAL_TAB_WIDTH * labelScale;

  return (
    <View role="tablist" style={[styles.tabs, hasIcons && styles.iconTabs]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'foregroundHigh' : 'foregroundLow';
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => {
              if (isSelected) return;
              triggerHaptic('selectionChange');
              onChange(option.value);
            }}
            style={({ pressed }) => [
              styles.tab,
              hasIcons && styles.iconTab,
              isCrowded && styles.crowdedTab,
              pressed && styles.pressed,
            ]}
          >
            {option.icon && <Icon icon={option.icon} color={color} />}
            <AppText
              variant={hasIcons ? 'labelSmall' : 'bodyMedium'}
              weight={hasIcons ? '500' : '600'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {option.label}
            </AppText>
            {isSelected && <View style={[styles.underline, hasIcons && styles.iconUnderline]} />}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: spacing.screenMargin,
    borderBottomWidth: 1,
    borderBottomColor: colors.strokeDivider,
  },
  iconTabs: { paddingHorizontal: 4 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Each tab starts at its label's width, so that seven labels fit a 320-point screen.
  crowdedTab: { flexBasis: 'auto' },
  iconTab: { minHeight: 50, gap: 3, paddingBottom: 2 },
  pressed: { ...corners.extraSmall, backgroundColor: colors.layer2 },
  underline: {
    ...corners.full,
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 2,
    backgroundColor: colors.actionFill,
  },
  iconUnderline: { left: 5, right: 5 },
}));
