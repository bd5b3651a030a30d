import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { useAccount } from '../../api/queries';
import { queryClient, refreshQueries } from '../../api/queryClient';
import { getUserKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';

const PREFERENCES_KEY = getUserKey('account', 'notificationPreferences');

export function refreshNotifications(): Promise<void> {
  return refreshQueries(getUserKey('notifications'));
}

export function useNotificationPages() {
  return useInfiniteQuery({
    queryKey: getUserKey('notifications', 'list'),
    queryFn: ({ pageParam, signal }) =>
      api.get('/notifications', { query: { cursor: pageParam }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** The server stops counting at 100. */
export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: getUserKey('notifications', 'unreadCount'),
    queryFn: ({ signal }) => api.get('/notifications/unread-count', { signal }),
  });
  return data?.count ?? 0;
}

export async function markRead(notificationId: number): Promise<void> {
  await api.post('/notifications/{notification_id}/read', {
    path: { notification_id: notificationId },
  });
  await refreshNotifications();
}

export function useMarkAllRead() {
  return useMutation({
    mutationFn: (latestId: number) => api.post('/notifications/read-all', { body: { latestId } }),
    onSuccess: refreshNotifications,
  });
}

export function useNotificationPreferences({ enabled = true } = {}) {
  return useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: ({ signal }) => api.get('/notification-preferences', { signal }),
    enabled,
  });
}

export function useUpdatePreference() {
  return useMutation({
    mutationFn: (body: Schemas['PreferenceUpdate']) =>
      api.patch('/notification-preferences', { body }),
    // Quick toggles reach the server in order.
    scope: { id: 'notificationPreferences' },
    onSuccess: (preferences) => queryClient.setQueryData(PREFERENCES_KEY, preferences),
  });
}

export function useLocalReminders({ enabled }: { enabled: boolean }) {
  const timeZone = useAccount().data?.timeZone;
  const disabledTypes = useNotificationPreferences({ enabled }).data?.disabledTypes;
  const isSwitchedOff = disabledTypes?.includes('deadline');
  return useQuery({
    // Every change to a task makes this topic stale. `work` omits an owner's unassigned tasks.
    queryKey: getUserKey('projects', 'localReminders', { timeZone, isSwitchedOff }),
    queryFn: ({ signal }) => api.get('/local-reminders', { signal }),
    enabled,
  });
}
