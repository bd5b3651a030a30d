import { useEffect } from 'react';

import { api } from '../../api/client';
import { useIsOnline } from '../../api/connectivity';
import type { Schemas } from '../../api/types';
import type { PushPermission, PushToken, ScheduledNotification } from '../../services/pushService';
import { useServices } from '../../services/services';
import { useSessionStore } from '../auth/sessionStore';
import {
  refreshNotifications,
  useLocalReminders,
  useNotificationPreferences,
} from './notificationQueries';
import { openPush } from './openNotification';
import { usePushPermission } from './usePushPermission';

interface PushState {
  permission: PushPermission | undefined;
  /** Whether the server has a gateway. It is loaded only once the permission is granted. */
  isPushAvailable: boolean | undefined;
}

function logFailure(error: unknown): void {
  console.warn('A push notification operation failed', error);
}

/** Keeps the server's copy of the token current. A failure is repeated at the next launch. */
function useTokenRegistration({ permission, isPushAvailable }: PushState): void {
  const { pushService } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || !permission) return;
    // Without a token the server sends mail instead.
    if (permission !== 'granted') api.delete('/push-token').catch(logFailure);
    if (permission !== 'granted' || !isPushAvailable) return;

    let sentToken: string | undefined;
    function sendToken(pushToken: PushToken) {
      // Getting the token also reports it as a change.
      if (pushToken.token === sentToken) return;
      sentToken = pushToken.token;
      api.put('/push-token', { body: pushToken }).catch(logFailure);
    }
    pushService.getToken().then(sendToken, logFailure);
    return pushService.onTokenChange(sendToken);
  }, [isOnline, isPushAvailable, permission, pushService]);
}

function buildNotification(reminder: Schemas['LocalReminder']): ScheduledNotification {
  const { remindAt, title, body, target } = reminder;
  // target.id is null, and iOS accepts only property-list values in a notification's data.
  const data = { kind: target.kind, projectId: target.projectId, targetId: target.targetId };
  return { date: new Date(remindAt), title, body, data };
}

/** Schedules reminders on the device only while the server cannot push them. */
function useReminderSchedule({ permission, isPushAvailable }: PushState): void {
  const { pushService } = useServices();
  const { data } = useLocalReminders({
    enabled: permission === 'granted' && isPushAvailable === false,
  });

  useEffect(() => {
    const reminders = isPushAvailable ? [] : data?.reminders;
    if (permission !== 'granted' || !reminders) return;
    const notifications = reminders
      .map(buildNotification)
      // The cached list can hold reminders that have already been shown.
      .filter(({ date }) => date.getTime() > Date.now());
    pushService.replaceSchedule(notifications).catch(logFailure);
  }, [data, isPushAvailable, permission, pushService]);
}

/** Connects the session to the system's notifications. Call it in the signed-in layout. */
export function usePushNotifications(): void {
  const { pushService } = useServices();
  const { permission } = usePushPermission();
  const { data: preferences } = useNotificationPreferences({ enabled: permission === 'granted' });
  const pushState = { permission, isPushAvailable: preferences?.isPushAvailable };
  useTokenRegistration(pushState);
  useReminderSchedule(pushState);

  useEffect(() => pushService.onOpen(openPush), [pushService]);
  useEffect(() => pushService.onReceive(() => void refreshNotifications()), [pushService]);
  useEffect(
    () =>
      // A sign-out without a connection leaves the token on the server, so the device revokes it.
      useSessionStore.subscribe(({ status }) => {
        if (status !== 'signedIn') pushService.unregister().catch(logFailure);
      }),
    [pushService],
  );
}
