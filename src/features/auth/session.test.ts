import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import {
  advanceTime,
  buildAccount,
  createDeferred,
  device,
  refuseWith,
  server,
  services,
  signIn,
  terminateApp,
  USER_ID,
} from '../../../tests/environment';
import { api } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { getUserKey } from '../../api/queryKeys';
import { getUserStorage } from '../../storage/userStorage';
import { createUserStore } from '../../storage/userStores';
import { restoreSession, signOut } from './session';
import { useSessionStore } from './sessionStore';

function createDraftStore(name) {
  return createUserStore({
    name,
    schema: z.object({ text: z.string() }),
    initialState: { text: '' },
  });
}

const useDraft = createDraftStore('draft');

function getUserData() {
  return { draft: useDraft.getState().text, work: queryClient.getQueryData(getUserKey('work')) };
}

async function restartApp() {
  await terminateApp();
  await restoreSession(services);
}

async function expireToken() {
  server.arrange('get', '/account', refuseWith(401, 'unauthenticated'));
  await api.get('/account').catch(() => undefined);
}

beforeEach(async () => {
  await signIn();
  useDraft.setState({ text: 'Unsent' });
  queryClient.setQueryData(getUserKey('work'), ['Task']);
  await advanceTime(1000);
});

test('a restart restores the session and its data without a request', async () => {
  await restartApp();

  expect(useSessionStore.getState()).toEqual({ status: 'signedIn', userId: USER_ID });
  expect(getUserData()).toEqual({ draft: 'Unsent', work: ['Task'] });
  expect(server.requests).toEqual([]);
});

test('a store created after sign-in starts with its stored state', async () => {
  await getUserStorage(USER_ID, 'stores').writeEntries([['late', '{"text":"Stored"}']]);
  await restartApp();

  expect(createDraftStore('late').getState()).toEqual({ text: 'Stored' });
});

test('stored state that fails its schema is replaced by the initial state', async () => {
  await getUserStorage(USER_ID, 'stores').writeEntries([['draft', '{"text":7}']]);

  await restartApp();

  expect(useDraft.getState()).toEqual({ text: '' });
});

test('a token left by an earlier installation does not sign in', async () => {
  await AsyncStorage.clear();

  await restartApp();

  expect(useSessionStore.getState().status).toBe('signedOut');
});

test('signing out ends the session on the server', async () => {
  server.arrange('post', '/auth/logout');

  await signOut(services);
  await advanceTime();

  expect(server.requests[0].headers.Authorization).toBe(`Bearer token-of-${USER_ID}`);
});

test('signing out offline leaves nothing on the device', async () => {
  device.setHasNetwork(false);

  await signOut(services);
  await advanceTime(5000);

  expect(getUserData()).toEqual({ draft: '', work: undefined });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(device).toMatchObject({ storedToken: null, socket: null });
});

test('an expired session keeps the data for the same user, across a restart', async () => {
  await expireToken();
  expect(useSessionStore.getState().status).toBe('expired');
  await restartApp();

  await signIn();

  expect(getUserData()).toEqual({ draft: 'Unsent', work: ['Task'] });
});

test('a different user gets nothing of an expired session', async () => {
  await expireToken();

  await signIn(buildAccount({ id: 'user-tom' }));

  expect(getUserData()).toEqual({ draft: '', work: undefined });
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(USER_ID);
});

test.each([
  ['signing out', () => signOut(services)],
  ['an expired session', expireToken],
])('%s deletes the cached files', async (_name, endSession) => {
  server.arrange('post', '/auth/logout');
  device.cachedFileNames = ['planloom-export.json'];

  await endSession();
  await advanceTime();

  expect(device.cachedFileNames).toEqual([]);
});

test('a late 401 for an earlier token does not end the new session', async () => {
  const response = createDeferred();
  server.arrange('get', '/health', () => response.promise.then(refuseWith(401, 'unauthenticated')));
  const request = api.get('/health').catch(() => undefined);
  await signIn();

  response.resolve();
  await request;

  expect(useSessionStore.getState().status).toBe('signedIn');
});
