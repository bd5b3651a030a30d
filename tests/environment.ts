// Importing this module gives each test of a file a fresh fake server, device, cache and session.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup } from '@testing-library/react-native';

import { FakeDevice } from '../dev/fakeServer/FakeDevice';
import { FakeServer } from '../dev/fakeServer/FakeServer';
import { buildAccount, buildIntegrations } from '../dev/fakeServer/fixtures';
import { configureApi } from '../src/api/client';
import { useConnectivityStore } from '../src/api/connectivity';
import { queryClient } from '../src/api/queryClient';
import { clearReturnPath } from '../src/features/auth/returnPath';
import { deactivateSession, startSession } from '../src/features/auth/session';
import { useSessionStore } from '../src/features/auth/sessionStore';
import { closeUserData } from '../src/features/auth/userData';
import { useSnackbarStore } from '../src/ui/overlays/snackbarStore';

export * from '../dev/fakeServer/FakeServer';
export * from '../dev/fakeServer/fixtures';

export const server = new FakeServer();
export const device = new FakeDevice(server);
export const services = device.createServices();

// The default scheduler, a timer, would deliver results outside the `act` that caused them.
notifyManager.setScheduler(queueMicrotask);

/** Signs in without rendering, so that a test can fill the cache or a user store first. */
export async function signIn(account = buildAccount()) {
  server.arrange('get', '/account', account);
  await startSession(services, { token: `token-of-${account.id}`, user: account });
}

/** Advances the fake clock and lets every response and render that is due finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns a promise for a handler to return, and the function that makes the server answer. */
export function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Unmounts the app and drops what it holds in memory, as ending its process does. */
export async function terminateApp() {
  cleanup();
  deactivateSession();
  clearReturnPath();
  await closeUserData();
  queryClient.clear();
  for (const store of [useSessionStore, useConnectivityStore, useSnackbarStore]) {
    store.setState(store.getInitialState() as never, true);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  configureApi(services);
  server.arrange('get', '/health', { status: 'ok' });
  server.arrange('get', '/integrations', buildIntegrations());
  server.arrange('get', '/subscription', { subscription: null });
  // Home is beneath every signed-in route.
  server.arrange('get', '/projects', { projects: [] });
  server.arrange('get', '/my-work', { projects: [], tasks: [] });
  server.arrange('get', '/documents', { documents: [] });
  // The overview is beneath every screen of a project.
  server.arrange('get', '/projects/{project_id}/announcements', { items: [], nextCursor: null });
  server.arrange('get', '/notifications/unread-count', { count: 0 });
  server.arrange('delete', '/push-token');
  server.arrange('get', '/notification-preferences', { disabledTypes: [], isPushAvailable: true });
  server.arrange('get', '/exports', { exports: [] });
});

afterEach(async () => {
  await terminateApp();
  const unexpectedRequests = [...server.unexpectedRequests];
  server.reset();
  device.reset();
  await AsyncStorage.clear();
  jest.clearAllTimers();
  if (unexpectedRequests.length > 0) {
    throw new Error(`No handler was arranged for: ${unexpectedRequests.join(', ')}`);
  }
});
