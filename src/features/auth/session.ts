import AsyncStorage from '@react-native-async-storage/async-storage';

import { api, setCredentials } from '../../api/client';
import { accountQueryOptions } from '../../api/queries';
import { queryClient } from '../../api/queryClient';
import { startRealtime } from '../../api/realtime';
import type { Schemas } from '../../api/types';
import type { Services } from '../../services/services';
import { deleteUserStorage } from '../../storage/userStorage';
import { hideSnackbar } from '../../ui';
import { clearReturnPath, retainCurrentPath } from './returnPath';
import { useSessionStore } from './sessionStore';
import { closeUserData, openUserData } from './userData';

const USER_ID_KEY = 'planloom/sessionUserId';

let stopRealtime: (() => void) | null = null;

function activateSession(services: Services, userId: string, token: string): void {
  setCredentials({ token, onExpired: () => void expireSession(services) });
  stopRealtime = startRealtime(services, token);
  useSessionStore.setState({ status: 'signedIn', userId });
}

/** Stops using the token. The stored session stays. */
export function deactivateSession(): void {
  setCredentials(null);
  stopRealtime?.();
  stopRealtime = null;
}

async function expireSession(services: Services): Promise<void> {
  deactivateSession();
  retainCurrentPath();
  useSessionStore.setState({ status: 'expired' });
  await services.tokenStore.deleteToken();
  // These are not kept per user, and the next sign-in may be another user's.
  services.fileTransfer.deleteCachedFiles();
}

/** Resumes the stored session, if there is one, without any request. */
export async function restoreSession(services: Services): Promise<void> {
  try {
    const [token, userId] = await Promise.all([
      services.tokenStore.readToken(),
      AsyncStorage.getItem(USER_ID_KEY),
    ]);
    // iOS keeps the keychain through an uninstall, so a token alone is not a session.
    if (token && userId) {
      await openUserData(userId);
      return activateSession(services, userId, token);
    }
  } catch (error) {
    console.warn('Cannot restore the session', error);
  }
  useSessionStore.setState({ status: 'signedOut' });
}

/** Signs in with the response of any sign-in endpoint. */
export async function startSession(
  services: Services,
  { token, user }: Schemas['SignInResponse'],
): Promise<void> {
  const { status, userId: previousUserId } = useSessionStore.getState();
  if (status === 'expired' && previousUserId !== user.id) clearReturnPath();
  deactivateSession();
  await openUserData(user.id);
  await services.tokenStore.writeToken(token);
  await AsyncStorage.setItem(USER_ID_KEY, user.id);
  queryClient.setQueryData(accountQueryOptions.queryKey, user);
  activateSession(services, user.id, token);
}

/** Deletes the session and all of the user's data from this device, without telling the server. */
export async function clearSession(services: Services): Promise<void> {
  deactivateSession();
  clearReturnPath();
  useSessionStore.setState({ status: 'signedOut' });
  await AsyncStorage.removeItem(USER_ID_KEY);
  await closeUserData();
  await Promise.all([services.tokenStore.deleteToken(), deleteUserStorage()]);
  services.fileTransfer.deleteCachedFiles();
}

export async function signOut(services: Services): Promise<void> {
  // An Undo must not outlive the session.
  hideSnackbar();
  // Signing out must work offline. The server's session then ends when it expires.
  api.post('/auth/logout').catch(() => undefined);
  await clearSession(services);
}
