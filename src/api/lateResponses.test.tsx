import AsyncStorage from '@react-native-async-storage/async-storage';
import { MutationObserver } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import {
  advanceTime,
  buildAccount,
  buildProject,
  createDeferred,
  device,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderApp,
  server,
  services,
  signIn,
  USER_ID,
} from '../../tests/render';
import { clearSession } from '../features/auth/session';
import { useSessionStore } from '../features/auth/sessionStore';
import { applyProjectDetail } from '../features/team/teamQueries';
import { api } from './client';
import { shareFile } from './fileTransfers';
import { queryClient } from './queryClient';
import { getProjectKey } from './queryKeys';

const otherAccount = buildAccount({ id: 'user-tom' });

async function expireSession() {
  server.arrange('get', '/account', refuseWith(401, 'unauthenticated'));
  await act(() => api.get('/account').catch(() => undefined));
}

async function releaseResponse(response: { resolve(value?: unknown): void }) {
  response.resolve();
  await advanceTime();
}

describe.each([
  ['signing out', () => clearSession(services)],
  ['an expired session', expireSession],
])('after %s and another user’s sign-in', (_name, endSession) => {
  beforeEach(() => signIn());

  test('a mutation’s response stays out of the cache', async () => {
    const response = createDeferred();
    server.arrange('patch', '/projects/{project_id}', () =>
      response.promise.then(() => buildProject()),
    );
    const rename = new MutationObserver(queryClient, {
      mutationFn: () =>
        api.patch('/projects/{project_id}', { path: { project_id: PROJECT_ID }, body: {} }),
      onSuccess: applyProjectDetail,
    });
    rename.mutate().catch(() => undefined);
    await advanceTime();
    await endSession();
    await signIn(otherAccount);

    await releaseResponse(response);

    expect(queryClient.getQueryData(getProjectKey(PROJECT_ID, 'project'))).toBeUndefined();
  });

  test('a download is neither shared nor kept', async () => {
    const response = createDeferred();
    server.arrange('get', '/files', () => response.promise);
    shareFile(services.fileTransfer, '/files', { fileName: 'Plan.pdf' }).catch(() => undefined);
    await endSession();
    await signIn(otherAccount);

    await releaseResponse(response);

    expect(device).toMatchObject({ sharedFileNames: [], cachedFileNames: [] });
  });
});

describe('an account deletion that answers after the session expired', () => {
  async function startDeletion() {
    const response = createDeferred();
    server.arrange('delete', '/account', () => response.promise);
    await renderApp('/account');
    await pressButton('Delete account');
    await advanceTime(1000);
    await pressButton('Delete account');
    await expireSession();
    return response;
  }

  test('clears the device', async () => {
    const response = await startDeletion();
    expect((await AsyncStorage.getAllKeys()).join()).toContain(USER_ID);

    await releaseResponse(response);

    expect((await AsyncStorage.getAllKeys()).join()).not.toContain(USER_ID);
  });

  test('does not sign out the next user', async () => {
    const response = await startDeletion();
    await act(() => signIn(otherAccount));

    await releaseResponse(response);

    expect(useSessionStore.getState()).toEqual({ status: 'signedIn', userId: otherAccount.id });
  });
});
