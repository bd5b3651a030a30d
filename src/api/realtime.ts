import { focusManager } from '@tanstack/react-query';

import type { Services } from '../services/services';
import { applyProjectChange, applyUserChange, resetChangeTracking } from './changes';
import { getIsOnline, setServerReachable, subscribeToOnline } from './connectivity';
import { probeServer } from './connectivityMonitor';
import { refreshQueries } from './queryClient';
import { getUserKey } from './queryKeys';

/** Keeps the cache current while a user is signed in. Returns the function that stops it. */
export function startRealtime(
  { apiUrl, realtimeTransport }: Pick<Services, 'apiUrl' | 'realtimeTransport'>,
  token: string,
): () => void {
  const connection = realtimeTransport.connect({
    url: apiUrl,
    token,
    onConnect() {
      // Coming online resynchronizes through the subscription below.
      if (getIsOnline()) resynchronize();
      else setServerReachable(true);
    },
    // A proxy may block WebSockets alone, so HTTP decides whether the app is offline.
    onDisconnect() {
      if (getIsOnline()) void probeServer();
    },
    // If the session has ended, this request's 401 leads to Sign in.
    onRefusal: () => void refreshQueries(getUserKey('account')),
    onProjectChange: applyProjectChange,
    onUserChange: applyUserChange,
  });

  /** Runs whenever events may have been missed: on connect, reconnect and foreground. */
  function resynchronize() {
    connection.reconnect();
    void refreshQueries([]);
  }

  const unsubscribeFromOnline = subscribeToOnline((isOnline) => {
    if (isOnline) resynchronize();
  });
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) resynchronize();
  });
  return () => {
    unsubscribeFromOnline();
    unsubscribeFromFocus();
    connection.close();
    resetChangeTracking();
  };
}
