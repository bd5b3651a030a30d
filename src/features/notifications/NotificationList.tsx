import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import {
  GroupedCell,
  InlineAlert,
  SectionHeader,
  Spinner,
  useContentPadding,
  useRefreshControl,
} from '../../ui';
import { refreshNotifications, type useNotificationPages } from './notificationQueries';
import { NotificationRow } from './NotificationRow';
import type { ListRow } from './notificationRows';
import { PushPrompt } from './PushPrompt';

const MAX_SHOWN_COUNT = 99;

interface NotificationListProps {
  rows: ListRow[];
  unreadCount: number;
  query: ReturnType<typeof useNotificationPages>;
}

export function NotificationList({ rows, unreadCount, query }: NotificationListProps) {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(refreshNotifications);
  const countText = unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount;

  function loadNextPage() {
    // Canceling a refresh in flight would lose the change that caused it.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderRow({ item: row, index }: { item: ListRow; index: number }) {
    if (row.type === 'item') {
      return (
        <GroupedCell isFirst={row.isFirst} isLast={row.isLast}>
          <NotificationRow item={row.item} />
        </GroupedCell>
      );
    }
    if (row.key === 'earlier') return <SectionHeader label="Earlier" isFirst={index === 0} />;
    return <SectionHeader label="New" count={countText || undefined} isFirst />;
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      // A new notification must appear at the top, not above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      ListHeaderComponent={<PushPrompt />}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <Spinner />}
          {query.isFetchNextPageError && !query.isFetching && (
            <InlineAlert
              tone="error"
              title="Couldn’t load older notifications"
              action={{ label: 'Retry', onPress: loadNextPage }}
            />
          )}
        </View>
      }
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: 12 } });
