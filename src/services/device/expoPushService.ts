import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { PushPermission, PushService, PushToken } from '../pushService';

/** The server names this channel in each Android push. */
const ANDROID_CHANNEL_ID = 'default';

function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function toPushToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { platform: type === 'ios' ? 'ios' : 'android', token: String(data) };
}

/** Android shows no permission prompt before a channel exists. It does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Project notifications',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createExpoPushService(): PushService {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let lastReplacement: Promise<unknown> = Promise.resolve();

  const replaceSchedule: PushService['replaceSchedule'] = (notifications) => {
    // Interleaved replacements would leave both sets scheduled.
    const replacement = lastReplacement.then(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const { date, ...content } of notifications) {
        const type = Notifications.SchedulableTriggerInputTypes.DATE;
        await Notifications.scheduleNotificationAsync({
          content: { ...content, sound: true },
          trigger: { type, date, channelId: ANDROID_CHANNEL_ID },
        });
      }
    });
    lastReplacement = replacement.catch(() => undefined);
    return replacement;
  };

  return {
    async getPermission() {
      await createChannel();
      return toPushPermission(await Notifications.getPermissionsAsync());
    },
    requestPermission: async () => toPushPermission(await Notifications.requestPermissionsAsync()),
    openSettings: () => Linking.openSettings(),
    getToken: async () => toPushToken(await Notifications.getDevicePushTokenAsync()),
    onTokenChange(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(toPushToken(token)),
      );
      return () => subscription.remove();
    },
    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
        listener(request.content.data),
      );
      return () => subscription.remove();
    },
    onOpen(listener) {
      let lastIdentifier: string | undefined;
      function reportResponse(response: Notifications.NotificationResponse | null) {
        const request = response?.notification.request;
        // The tap that launched the app can arrive both as the last response and as an event.
        if (!request || request.identifier === lastIdentifier) return;
        lastIdentifier = request.identifier;
        Notifications.clearLastNotificationResponse();
        listener(request.content.data);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
      reportResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
    replaceSchedule,
    async unregister() {
      await Promise.all([
        replaceSchedule([]),
        Notifications.dismissAllNotificationsAsync(),
        Notifications.unregisterForNotificationsAsync(),
      ]);
    },
  };
}
