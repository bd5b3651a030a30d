import type { FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { spacing } from '../../theme';
import {
  ComposerLayout,
  ConfirmSheet,
  PlaceholderView,
  RecyclingList,
  useRefreshControl,
} from '../../ui';
import { useUserId } from '../auth/sessionStore';
import { requireOnline } from '../connectivity/requireOnline';
import { ComposerNote } from '../messages/ComposerNote';
import { getPagingProps } from '../messages/messagePages';
import { PagingFooter } from '../messages/PagingFooter';
import { AnnouncementCard } from './AnnouncementCard';
import { AnnouncementComposer } from './AnnouncementComposer';
import {
  type Announcement,
  deleteAnnouncement,
  type useAnnouncements,
} from './announcementQueries';

const SCROLL_ANCHOR = { autoscrollToTopThreshold: 80 };

interface AnnouncementListProps {
  project: Schemas['ProjectDetail'];
  announcements: Announcement[];
  query: ReturnType<typeof useAnnouncements>;
}

export function AnnouncementList({ project, announcements, query }: AnnouncementListProps) {
  const canPost = project.ownerId === useUserId() && !project.archived;
  const listRef = useRef<FlashListRef<Announcement>>(null);
  const refreshControl = useRefreshControl(query.refetch);
  const { onEndReached, footerProps } = getPagingProps(query);
  const [deletedId, setDeletedId] = useState<string>();
  const deletion = useMutation({
    mutationFn: (announcementId: string) => deleteAnnouncement(project.id, announcementId),
    onSuccess: () => setDeletedId(undefined),
    meta: { handlesErrors: true },
  });
  const confirmDeletion = requireOnline((announcementId: string) => {
    Keyboard.dismiss();
    deletion.reset();
    setDeletedId(announcementId);
  });

  const composer = canPost ? (
    <AnnouncementComposer
      project={project}
      announcements={announcements}
      onPosted={() => listRef.current?.scrollToTop({ animated: true })}
    />
  ) : (
    <ComposerNote>
      {project.archived ? 'This project is archived.' : 'Only the owner can post announcements.'}
    </ComposerNote>
  );

  return (
    <ComposerLayout composer={composer}>
      {announcements.length === 0 ? (
        <ScrollView contentContainerStyle={styles.placeholder}>
          <PlaceholderView
            icon={Megaphone}
            title="No announcements yet"
            message="Updates for the whole team appear here."
          />
        </ScrollView>
      ) : (
        <RecyclingList
          ref={listRef}
          data={announcements}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <AnnouncementCard
              announcement={item}
              isLatest={index === 0}
              onDelete={canPost ? () => confirmDeletion(item.id) : undefined}
            />
          )}
          maintainVisibleContentPosition={SCROLL_ANCHOR}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          onEndReached={onEndReached}
          ListFooterComponent={<PagingFooter subject="announcements" {...footerProps} />}
          contentContainerStyle={styles.list}
        />
      )}
      {deletedId && (
        <ConfirmSheet
          visible
          destructive
          title="Delete this announcement?"
          message="It’s removed for everyone."
          confirmLabel="Delete"
          busy={deletion.isPending}
          error={deletion.error ? getErrorMessage(deletion.error) : undefined}
          onConfirm={() => deletion.mutate(deletedId)}
          onClose={() => setDeletedId(undefined)}
        />
      )}
    </ComposerLayout>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  list: { paddingTop: 12, paddingHorizontal: spacing.screenMargin },
});
