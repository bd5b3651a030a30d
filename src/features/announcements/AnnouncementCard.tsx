import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { formatDayHeading, toCalendarDate } from '../../lib/calendarDate';
import { formatTime } from '../../lib/time';
import { useToday } from '../../lib/useToday';
import { AppText, ContentCard, IconButton, Tag, UserAvatar } from '../../ui';
import { DELETED_USER_NAME } from '../messages/mentionText';
import type { Announcement } from './announcementQueries';

interface AnnouncementCardProps {
  announcement: Announcement;
  isLatest: boolean;
  onDelete?: () => void;
}

export function AnnouncementCard({ announcement, isLatest, onDelete }: AnnouncementCardProps) {
  const { author, body, createdAt } = announcement;
  const day = formatDayHeading(toCalendarDate(new Date(createdAt)), useToday());
  return (
    <ContentCard style={styles.card}>
      <View style={styles.heading}>
        <UserAvatar user={author} size={32} />
        <View style={styles.author}>
          <AppText variant="labelLarge" weight="600" numberOfLines={1}>
            {author?.displayName ?? DELETED_USER_NAME}
          </AppText>
          <AppText variant="labelMedium" color="foregroundLow">
            {`${day}, ${formatTime(createdAt)}`}
          </AppText>
        </View>
        {isLatest && <Tag label="Latest" color="selection" />}
        {onDelete && (
          <View style={styles.action}>
            <IconButton
              icon={Trash}
              size={16}
              color="foregroundLow"
              accessibilityLabel="Delete announcement"
              onPress={onDelete}
            />
          </View>
        )}
      </View>
      <AppText variant="bodyLarge" selectable>
        {body}
      </AppText>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  author: { flex: 1 },
  action: { marginVertical: -6, marginLeft: -10, marginRight: -12 },
});
