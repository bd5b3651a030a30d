import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, type ColorToken } from '../../theme';
import { TextLink } from '../controls/TextLink';
import { AppText } from '../foundation/AppText';
import { Icon, type IconComponent } from '../foundation/Icon';
import type { Action } from '../foundation/types';

interface SectionHeaderProps {
  label: string;
  /** A number, or text such as "3 of 5". */
  count?: number | string;
  icon?: IconComponent;
  color?: ColorToken;
  /** Text at the trailing edge. */
  detail?: string;
  action?: Action;
  /** Removes the space above, for the first header of a screen. */
  isFirst?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The label above a group. It brings its own spacing: 18 above and 8 below. */
export function SectionHeader({
  label,
  count,
  icon,
  color = 'foregroundLow',
  detail,
  action,
  isFirst = false,
  style,
}: SectionHeaderProps) {
  return (
    <View style={[styles.header, isFirst && styles.first, style]}>
      {icon && <Icon icon={icon} size={13} color={color} />}
      <AppText role="heading" variant="labelMedium" weight="600" color={color} style={styles.label}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="labelMedium" weight="500" color="foregroundLow" style={styles.count}>
          {count}
        </AppText>
      )}
      <View style={styles.spacer} />
      {!!detail && (
        <AppText
          variant="labelMedium"
          weight="500"
          color="foregroundLow"
          align="right"
          style={styles.detail}
        >
          {detail}
        </AppText>
      )}
      {action && <TextLink {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: spacing.sectionGap,
    paddingBottom: 8,
    paddingHorizontal: 4,
  },
  first: { paddingTop: 4 },
  label: { flexShrink: 1 },
  count: { maxWidth: '55%' },
  detail: { flexShrink: 1, maxWidth: '55%' },
  spacer: { flexGrow: 1 },
  // The group below covers the end of the link's target, so the target extends upwards instead.
  action: { marginTop: -20, marginBottom: -8, paddingTop: 12 },
});
