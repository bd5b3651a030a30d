import Bell from 'lucide-react-native/icons/bell';
import { useMemo } from 'react';

import { AppBar, ListSkeleton, PlaceholderView, Screen, ScrollBody } from '../../ui';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { QueryContent } from '../connectivity/QueryContent';
import { requireOnline } from '../connectivity/requireOnline';
import { goBack } from '../shell/navigation';
import { NotificationList } from './NotificationList';
import {
  refreshNotifications,
  useMarkAllRead,
  useNotificationPages,
  useUnreadCount,
} from './notificationQueries';
import { buildRows } from './notificationRows';
import { PushPrompt } from './PushPrompt';

export function NotificationsScreen() {
  const query = useNotificationPages();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const pages = query.data?.pages;
  const rows = useMemo(() => buildRows(pages ?? []), [pages]);
  const latestUnread = pages?.[0]?.items.find((item) => !item.read);

  const emptyView = (
    <ScrollBody onRefresh={refreshNotifications}>
      <PushPrompt />
      <PlaceholderView
        icon={Bell}
        title="You’re all caught up"
        message="Assignments, mentions and reminders appear here."
      />
    </ScrollBody>
  );

  return (
    <Screen>
      <AppBar
        title="Notifications"
        onBack={goBack}
        textAction={
          latestUnread && {
            label: 'Mark all read',
            onPress: requireOnline(() => markAllRead.mutate(latestUnread.id)),
          }
        }
      />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <QueryContent query={query} subject="notifications" skeleton={<ListSkeleton />}>
        {() =>
          rows.length > 0 ? (
            <NotificationList rows={rows} unreadCount={unreadCount} query={query} />
          ) : (
            emptyView
          )
        }
      </QueryContent>
    </Screen>
  );
}
