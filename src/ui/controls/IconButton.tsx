import { Pressable, View } from 'react-native';

import { corners, MIN_TARGET_SIZE, type ColorToken } from '../../theme';
import { AppText } from '../foundation/AppText';
import { Icon, type IconComponent } from '../foundation/Icon';
import { createStyles } from '../foundation/ThemeProvider';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  /** The number of unread items, which is appended to the accessible name. */
  badgeCount?: number;
  size?: number;
  color?: ColorToken;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  badgeCount = 0,
  size = 20,
  color = 'foregroundMedium',
  disabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  const hasBadge = badgeCount > 0;
  return (
    <Pressable
      role="button"
      aria-label={hasBadge ? `${accessibilityLabel}, ${badgeCount} new` : accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon icon={icon} size={size} color={disabled ? 'strokeControl' : color} />
      {hasBadge && (
        <View style={styles.badge}>
          <AppText
            variant="labelSmall"
            weight="700"
            color="destructiveForeground"
            allowFontScaling={false}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    ...corners.small,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: colors.layerPressed },
  badge: {
    ...corners.full,
    position: 'absolute',
    top: 5,
    right: 4,
    minWidth: 16,
    height: 16,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.destructiveFill,
  },
}));
