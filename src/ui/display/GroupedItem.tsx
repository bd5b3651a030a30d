import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing, type ColorToken } from '../../theme';
import { AppText } from '../foundation/AppText';
import { Icon, type IconComponent } from '../foundation/Icon';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

/** At a font scale of 1. A value that would leave the title less than this goes below it. */
const MIN_TITLE_WIDTH = 96;

const VARIANTS = {
  default: { title: 'foregroundHigh', icon: 'foregroundMedium' },
  property: { title: 'foregroundMedium', icon: 'foregroundMedium' },
  muted: { title: 'foregroundLow', icon: 'foregroundLow' },
  link: { title: 'selection', icon: 'selection' },
  destructive: { title: 'statusOverdue', icon: 'statusOverdue' },
} satisfies Record<string, { title: ColorToken; icon: ColorToken }>;

export interface GroupedItemProps extends Omit<PressableSurfaceProps, 'children'> {
  title: string;
  /** A string, or nested `AppText` elements for mixed colours. */
  subtitle?: ReactNode;
  /** `property` dims the title and emphasizes the value, as in "Assignee: Daniel". */
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  iconColor?: ColorToken;
  /** A symbol, avatar or indicator in place of `icon`. */
  leading?: ReactNode;
  /** A symbol or tag directly after the title. */
  titleAccessory?: ReactNode;
  titleLineCount?: number;
  subtitleLineCount?: number;
  value?: string;
  valueColor?: ColorToken;
  /** An avatar or symbol directly before the value. */
  valueLeading?: ReactNode;
  /** Static content after the value. It is part of the row's press target. */
  trailing?: ReactNode;
  /** A button after the row's press target, which screen readers reach separately. */
  control?: ReactNode;
  chevron?: boolean;
}

export function GroupedItem({
  title,
  subtitle,
  variant = 'default',
  icon,
  iconColor,
  leading,
  titleAccessory,
  titleLineCount = 2,
  subtitleLineCount = 2,
  value,
  valueColor,
  valueLeading,
  trailing,
  control,
  chevron = false,
  style,
  ...surfaceProps
}: GroupedItemProps) {
  const colors = VARIANTS[surfaceProps.disabled ? 'muted' : variant];
  const isProperty = variant === 'property';
  const titleBasis = { flexBasis: MIN_TITLE_WIDTH * useWindowDimensions().fontScale };

  return (
    <View style={styles.row}>
      <PressableSurface
        {...surfaceProps}
        style={[styles.content, !!control && styles.beforeControl, style]}
      >
        {leading}
        {icon && <Icon icon={icon} color={iconColor ?? colors.icon} />}
        <View style={[styles.titleAndValue, !isProperty && styles.wrap]}>
          <View style={isProperty ? styles.propertyText : [styles.text, titleBasis]}>
            <View style={styles.inline}>
              <AppText
                weight={isProperty ? '400' : '500'}
                color={colors.title}
                numberOfLines={titleLineCount}
                style={styles.shrink}
              >
                {title}
              </AppText>
              {titleAccessory}
            </View>
            {!!subtitle && (
              <AppText
                variant="labelMedium"
                color="foregroundLow"
                numberOfLines={subtitleLineCount}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          {!!value && (
            <View style={[styles.inline, styles.shrink]}>
              {valueLeading}
              <AppText
                variant={isProperty ? 'bodyMedium' : 'labelLarge'}
                weight={isProperty ? '500' : '400'}
                color={valueColor ?? (isProperty ? 'foregroundHigh' : 'foregroundMedium')}
                numberOfLines={isProperty && !valueLeading ? 2 : 1}
                align="right"
                style={styles.shrink}
              >
                {value}
              </AppText>
            </View>
          )}
        </View>
        {trailing}
        {chevron && <Icon icon={ChevronRight} size={16} color="foregroundLow" />}
      </PressableSurface>
      {!!control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 10,
    paddingHorizontal: spacing.cardPadding,
  },
  beforeControl: { paddingRight: 10 },
  titleAndValue: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: 12 },
  wrap: { flexWrap: 'wrap' },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
  propertyText: { flexGrow: 1, maxWidth: '75%', marginRight: 'auto', gap: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: spacing.cardPadding,
  },
});
