import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../src/api/queries';
import { VerifyEmailPrompt } from '../../src/features/auth/VerifyEmailPrompt';
import { corners } from '../../src/theme';
import { AppBar, BrandMark, PressableSurface, Screen, ScrollBody, UserAvatar } from '../../src/ui';

export default function HomeRoute() {
  const { data: account } = useAccount();
  return (
    <Screen>
      <AppBar
        title="Planloom"
        leading={<BrandMark />}
        actions={
          <PressableSurface
            accessibilityLabel="Account"
            onPress={() => router.navigate('/account')}
            style={styles.accountButton}
          >
            <UserAvatar user={account} size={30} />
          </PressableSurface>
        }
      />
      <ScrollBody>
        <VerifyEmailPrompt />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ accountButton: { ...corners.full, padding: 7 } });
