import { Stack } from 'expo-router';

import { useSessionStore } from '../src/features/auth/sessionStore';
import { AppProviders } from '../src/features/shell/AppProviders';
import { renderScreenLayout } from '../src/features/shell/screenLayout';

export { RenderErrorScreen as ErrorBoundary } from '../src/features/crashReports/RenderErrorScreen';

export default function RootLayout() {
  const isSignedIn = useSessionStore((session) => session.status === 'signedIn');
  return (
    <AppProviders>
      <Stack
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, animation: 'fade' }}
      >
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </AppProviders>
  );
}
