import User from 'lucide-react-native/icons/user';
import { Text, View } from 'react-native';

import { corners } from '../../theme';
import { AppText } from '../foundation/AppText';
import { Icon } from '../foundation/Icon';
import { createStyles, useTheme } from '../foundation/ThemeProvider';
import { getAvatarColorIndex, getInitials } from './avatar';

const MIN_SIZE_FOR_TWO_INITIALS = 26;

export interface AvatarUser {
  id: string;
  displayName: string;
}

interface UserAvatarProps {
  /** Null or undefined draws the unassigned form. */
  user: AvatarUser | null | undefined;
  size?: number;
}

/** Hidden from screen readers: the enclosing row or button names the person. */
export function UserAvatar({ user, size = 24 }: UserAvatarProps) {
  const styles = useStyles();
  const { avatarColors } = useTheme();
  const frame = [styles.avatar, { width: size, height: size }];
  if (!user) {
    return (
      <View style={[frame, styles.unassigned]}>
        <Icon icon={User} size={Math.round(size * 0.55)} color="foregroundLow" />
      </View>
    );
  }

  const colors = avatarColors[getAvatarColorIndex(user.id, avatarColors.length)];
  const initialCount = size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2;
  const fontSize = Math.round(size * (initialCount === 1 ? 0.45 : 0.37));
  return (
    <View aria-hidden style={[frame, { backgroundColor: colors?.fill }]}>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize, color: colors?.label }]}>
        {getInitials(user.displayName, initialCount)}
      </Text>
    </View>
  );
}

interface AvatarStackProps {
  users: readonly AvatarUser[];
  /** The team's size when `users` holds only its first members. */
  totalCount?: number;
  maxCount?: number;
}

/** Overlapping avatars for a card, followed by the number of people left out. */
export function AvatarStack({ users, totalCount = users.length, maxCount = 5 }: AvatarStackProps) {
  const styles = useStyles();
  const visibleUsers = users.slice(0, maxCount);
  const overflowCount = totalCount - visibleUsers.length;
  return (
    <View aria-hidden style={styles.stack}>
      {visibleUsers.map((user) => (
        <View key={user.id} style={styles.stackItem}>
          <UserAvatar user={user} size={22} />
        </View>
      ))}
      {overflowCount > 0 && (
        <AppText variant="labelSmall" weight="600" color="foregroundMedium" style={styles.overflow}>
          {`+${overflowCount}`}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: { ...corners.full, alignItems: 'center', justifyContent: 'center' },
  unassigned: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.strokeControl },
  initials: { fontWeight: '600' },
  stack: { flexDirection: 'row', alignItems: 'center', paddingLeft: 7 },
  stackItem: { ...corners.full, marginLeft: -7, padding: 2, backgroundColor: colors.layer1 },
  overflow: { marginLeft: 2 },
}));
