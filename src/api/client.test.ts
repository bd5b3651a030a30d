import {
  advanceTime,
  buildProject,
  createDeferred,
  device,
  FakeResponse,
  refuseWith,
  server,
  services,
  signIn,
  timeOut,
} from '../../tests/environment';
import { api } from './client';
import { getIsOnline } from './connectivity';
import { startConnectivityMonitor } from './connectivityMonitor';
import { shareFile, uploadFile } from './fileTransfers';
import { getServerNow } from './serverClock';

const HOUR_MS = 60 * 60 * 1000;
const file = { uri: 'file:///a', name: 'Brief.pdf', mimeType: 'application/pdf', sizeBytes: 10 };

beforeEach(() => signIn());

test('a path parameter stays one segment', async () => {
  server.arrange('get', '/projects/{project_id}', buildProject());

  await api.get('/projects/{project_id}', { path: { project_id: '../account?x' } });

  expect(server.requests[0].url).toBe('/projects/..%2Faccount%3Fx');
});

test('a refusal carries its code, status and details', async () => {
  server.arrange('get', '/account', refuseWith(429, 'rate_limited', { seconds: 9 }));

  await expect(api.get('/account')).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
    details: { seconds: 9 },
  });
  expect(getIsOnline()).toBe(true);
});

test.each([
  ['timeout', () => server.arrange('get', '/account', timeOut)],
  ['network_error', () => (server.isReachable = false)],
  [
    'server_unreachable',
    () => server.arrange('get', '/account', () => Promise.reject(new FakeResponse(502, '<html>'))),
  ],
])('a %s takes the app offline', async (code, arrangeFailure) => {
  arrangeFailure();

  await expect(api.get('/account')).rejects.toMatchObject({ code });
  expect(getIsOnline()).toBe(false);
});

test('the app comes back online by itself when the server answers again', async () => {
  const stopMonitor = startConnectivityMonitor(services.networkMonitor);
  server.isReachable = false;
  await api.get('/account').catch(() => undefined);
  await advanceTime(60_000);
  expect(getIsOnline()).toBe(false);

  server.isReachable = true;
  await advanceTime(15_000);

  expect(getIsOnline()).toBe(true);
  stopMonitor();
});

test('server time corrects a wrong device clock', async () => {
  server.clockOffsetMs = -HOUR_MS;

  await api.get('/account');

  expect(getServerNow().getTime()).toBe(Date.now() - HOUR_MS);
});

describe('an upload', () => {
  test('rejects with the code of the error body', async () => {
    server.arrange('post', '/files', refuseWith(413, 'payload_too_large'));

    await expect(uploadFile(services.fileTransfer, '/files', { file })).rejects.toMatchObject({
      code: 'payload_too_large',
    });
  });

  test('times out when it stops progressing', async () => {
    server.arrange('post', '/files', () => createDeferred().promise);

    const outcome = uploadFile(services.fileTransfer, '/files', { file }).catch((error) => error);
    await advanceTime(30_000);

    expect(await outcome).toMatchObject({ code: 'timeout' });
  });

  test('can be canceled without taking the app offline', async () => {
    server.arrange('post', '/files', () => createDeferred().promise);
    const controller = new AbortController();

    const upload = uploadFile(services.fileTransfer, '/files', { file, signal: controller.signal });
    controller.abort();

    await expect(upload).rejects.toMatchObject({ code: 'canceled' });
    expect(getIsOnline()).toBe(true);
  });
});

test('a shared file cannot leave the download directory', async () => {
  server.arrange('get', '/files');

  await shareFile(services.fileTransfer, '/files', { fileName: '../../notes.txt' });

  expect(device.sharedFileNames).toEqual(['_.._notes.txt']);
});

test('a shared file’s name has no character that Android refuses in a URI', async () => {
  server.arrange('get', '/files');

  await shareFile(services.fileTransfer, '/files', { fileName: 'Plan [final]^2.pdf' });

  expect(device.sharedFileNames).toEqual(['Plan _final__2.pdf']);
});
