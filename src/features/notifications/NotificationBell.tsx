import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';

import { IconButton } from '../../ui';
import { useUnreadCount } from './notificationQueries';

export function NotificationBell() {
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      accessibilityLabel="Notifications"
      badgeCount={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
