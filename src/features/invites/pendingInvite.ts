import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { useEffect } from 'react';

// It belongs to the device, not to a user, because nobody is signed in when it is saved.
const STORAGE_KEY = 'planloom/pendingInviteCode';

/** Keeps `code` until the next sign-in or sign-up, through a restart too. */
export function savePendingInvite(code: string): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, code);
}

export function clearPendingInvite(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

async function openPendingInvite(): Promise<void> {
  const code = await AsyncStorage.getItem(STORAGE_KEY);
  if (!code) return;
  await clearPendingInvite();
  router.navigate({ pathname: '/join/[code]', params: { code } });
}

/** Reopens an invite that was opened while signed out. Call it in the signed-in layout. */
export function usePendingInvite(): void {
  useEffect(() => void openPendingInvite(), []);
}
