import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';

import { useSessionStore } from '../src/features/auth/sessionStore';
import { PlaceholderView, Screen, ScrollBody } from '../src/ui';

export default function NotFoundRoute() {
  const isSignedIn = useSessionStore((session) => session.status === 'signedIn');
  return (
    <Screen>
      <ScrollBody>
        <PlaceholderView
          icon={Unlink}
          title="This link doesn’t work"
          message="It may be incomplete, or made for a newer version of Planloom."
          action={{
            label: 'Open Planloom',
            onPress: () => router.dismissTo(isSignedIn ? '/' : '/sign-in'),
          }}
        />
      </ScrollBody>
    </Screen>
  );
}
