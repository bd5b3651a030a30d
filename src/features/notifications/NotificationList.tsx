import {
  GroupedCell,
  RecyclingList,
  SectionHeader,
  useContentPadding,
  useRefreshControl,
} from '../../ui';
import { getPagingProps } from '../messages/messagePages';
import { PagingFooter } from '../messages/PagingFooter';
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
  const { onEndReached, footerProps } = getPagingProps(query);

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
    <RecyclingList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      // A new notification must appear at the top, not above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      ListHeaderComponent={<PushPrompt />}
      ListFooterComponent={<PagingFooter subject="notifications" {...footerProps} />}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
    />
  );
}
