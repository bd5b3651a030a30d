import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../api/queries';
import { corners } from '../../theme';
import { AppBar, BrandMark, IconButton, PressableSurface, UserAvatar } from '../../ui';
import { NotificationBell } from '../notifications/NotificationBell';

export function HomeBar({ children }: { children: ReactNode }) {
  const { data: account } = useAccount();
  return (
    <AppBar
      title="Planloom"
      leading={<BrandMark />}
      actions={
        <>
          <IconButton
            icon={Users}
            accessibilityLabel="Friends"
            onPress={() => router.navigate('/friends')}
          />
          <NotificationBell />
          <PressableSurface
            accessibilityLabel="Account"
            onPress={() => router.navigate('/account')}
            style={styles.accountButton}
          >
            <UserAvatar user={account} size={30} />
          </PressableSurface>
        </>
      }
    >
      {children}
    </AppBar>
  );
}

const styles = StyleSheet.create({ accountButton: { ...corners.full, padding: 7 } });
