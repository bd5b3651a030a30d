import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../src/api/queries';
import { corners } from '../../src/theme';
import { AppBar, BrandMark, PressableSurface, Screen, UserAvatar } from '../../src/ui';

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
    </Screen>
  );
}

const styles = StyleSheet.create({ accountButton: { ...corners.full, padding: 7 } });
