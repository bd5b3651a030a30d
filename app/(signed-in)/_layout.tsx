import { Stack } from 'expo-router';

import { ReturnPathTracker } from '../../src/features/auth/ReturnPathTracker';
import { useTimeZoneReport } from '../../src/features/auth/timeZone';
import { usePendingInvite } from '../../src/features/invites/pendingInvite';
import { usePushNotifications } from '../../src/features/notifications/usePushNotifications';
import { usePremiumActivation } from '../../src/features/premium/usePremiumActivation';
import { renderScreenLayout } from '../../src/features/shell/screenLayout';

// Keeps Projects under a screen that a link or a notification opens.
export const unstable_settings = { anchor: 'index' };

export default function SignedInLayout() {
  useTimeZoneReport();
  usePendingInvite();
  usePushNotifications();
  usePremiumActivation();
  return (
    <>
      <Stack screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }} />
      <ReturnPathTracker />
    </>
  );
}
