import { StyleSheet, View } from 'react-native';

import { formatRelativeTime } from '../../lib/time';
import { AppText, ContentCard, SectionHeader, UserAvatar } from '../../ui';
import { UnloadedRow } from '../connectivity/UnloadedRow';
import { DELETED_USER_NAME } from '../messages/mentionText';
import { type Announcement, useAnnouncements } from './announcementQueries';
import { openAnnouncements } from './openAnnouncements';

/** The overview's section, with its header. It opens the Announcements screen. */
export function LatestAnnouncementSection({ projectId }: { projectId: string }) {
  const query = useAnnouncements(projectId);
  const latest = query.data?.[0];
  const onPress = () => openAnnouncements(projectId);
  return (
    <>
      <SectionHeader
        label="Latest announcement"
        action={
          latest && { label: 'See all', accessibilityLabel: 'See all announcements', onPress }
        }
      />
      {query.data ? (
        <ContentCard onPress={onPress} style={styles.card}>
          {latest ? (
            <AnnouncementPreview announcement={latest} />
          ) : (
            <AppText weight="500" color="foregroundLow">
              No announcements yet
            </AppText>
          )}
        </ContentCard>
      ) : (
        <UnloadedRow query={query} subject="announcements" />
      )}
    </>
  );
}

function AnnouncementPreview({ announcement }: { announcement: Announcement }) {
  const { author, body, createdAt } = announcement;
  return (
    <>
      <View style={styles.heading}>
        <UserAvatar user={author} size={22} />
        <AppText variant="labelLarge" weight="600" numberOfLines={1} style={styles.name}>
          {author?.displayName ?? DELETED_USER_NAME}
        </AppText>
        <AppText variant="labelMedium" color="foregroundLow">
          {formatRelativeTime(createdAt)}
        </AppText>
      </View>
      <AppText color="foregroundMedium" numberOfLines={4}>
        {body}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
});
