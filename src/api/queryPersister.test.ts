import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { getUserStorage } from '../storage/userStorage';
import { QueryPersister } from './queryPersister';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const storage = getUserStorage('user-maya', 'queries');

async function startPersister(maxTotalLength) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const persister = new QueryPersister(client, storage, maxTotalLength);
  await persister.start();
  return { client, persister };
}

async function storeQuery(queryKey, data) {
  const { client, persister } = await startPersister();
  client.setQueryData(queryKey, data);
  await persister.flush();
}

async function restoreQuery(queryKey) {
  return (await startPersister()).client.getQueryData(queryKey);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

test('a query is restored a year later, marked stale', async () => {
  await storeQuery(['board'], { revision: 3 });
  jest.setSystemTime(Date.now() + YEAR_MS);

  const { client } = await startPersister();

  expect(client.getQueryState(['board'])).toMatchObject({
    data: { revision: 3 },
    isInvalidated: true,
  });
});

test('a large query is stored in well-formed values under 2 MB', async () => {
  const text = '界'.repeat(700_000) + '🚲'.repeat(400_000) + 'x' + '🚲'.repeat(400_000);

  await storeQuery(['board'], text);

  for (const [, value] of await storage.readEntries()) {
    expect(Buffer.byteLength(value)).toBeLessThan(2_000_000);
    expect(value.isWellFormed()).toBe(true);
  }
  expect((await restoreQuery(['board'])) === text).toBe(true);
});

test('a query that shrinks leaves no chunk behind', async () => {
  await storeQuery(['board'], 'x'.repeat(1_200_000));

  await storeQuery(['board'], 'small');

  expect(await storage.readEntries()).toHaveLength(1);
  expect(await restoreQuery(['board'])).toBe('small');
});

test('rapid changes are written once', async () => {
  const { client } = await startPersister();
  AsyncStorage.multiSet.mockClear();

  for (let revision = 1; revision <= 20; revision += 1) client.setQueryData(['board'], revision);
  await jest.advanceTimersByTimeAsync(1000);

  expect(AsyncStorage.multiSet).toHaveBeenCalledTimes(1);
  expect(await restoreQuery(['board'])).toBe(20);
});

describe('a stored query of 2 million characters', () => {
  async function changeLargeQuery() {
    await storeQuery(['board'], 'x'.repeat(2_000_000));
    const started = await startPersister();
    started.client.setQueryData(['board'], 'changed');
    return started;
  }

  test('is rewritten after 10 seconds, without delaying a small query', async () => {
    const { client } = await changeLargeQuery();
    client.setQueryData(['account'], 'Maya');

    await jest.advanceTimersByTimeAsync(9000);
    expect(await restoreQuery(['account'])).toBe('Maya');
    expect(await restoreQuery(['board'])).toHaveLength(2_000_000);

    await jest.advanceTimersByTimeAsync(1100);
    expect(await restoreQuery(['board'])).toBe('changed');
  });

  test('is rewritten at once by a flush', async () => {
    const { persister } = await changeLargeQuery();

    await persister.flush();

    expect(await restoreQuery(['board'])).toBe('changed');
  });

  test('is deleted a second after it leaves the cache', async () => {
    const { client } = await changeLargeQuery();

    client.removeQueries({ queryKey: ['board'] });
    await jest.advanceTimersByTimeAsync(1000);

    expect(await storage.readEntries()).toEqual([]);
  });
});

test('the least recently used query is evicted over the budget', async () => {
  const { client, persister } = await startPersister(2500);
  client.setQueryData(['first'], 'x'.repeat(1000));
  client.setQueryData(['second'], 'x'.repeat(1000));
  await persister.flush();
  new QueryObserver(client, { queryKey: ['first'], enabled: false }).subscribe(() => {})();

  client.setQueryData(['third'], 'x'.repeat(1000));
  await persister.flush();

  const storedKeys = (await storage.readEntries()).map(([key]) => key);
  expect(storedKeys.sort()).toEqual(['0/["first"]', '0/["third"]']);
});

test.each([
  ['truncated JSON', '{"version":1,"queryKey":["bro'],
  ['another format version', '{"version":0,"queryKey":["broken"],"dataUpdatedAt":1,"data":1}'],
])('an entry with %s is deleted and the others are restored', async (_, text) => {
  await storeQuery(['board'], 'intact');
  await storage.writeEntries([['0/["broken"]', text]]);

  expect(await restoreQuery(['board'])).toBe('intact');
  expect(await storage.readEntries()).toHaveLength(1);
});

test('a query that opts out is not stored', async () => {
  const { client, persister } = await startPersister();

  await client.fetchQuery({ queryKey: ['search'], queryFn: () => 1, meta: { persist: false } });
  await persister.flush();

  expect(await storage.readEntries()).toEqual([]);
});

test('nothing is written after stop', async () => {
  const { client, persister } = await startPersister();
  client.setQueryData(['board'], 1);

  await persister.stop();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await storage.readEntries()).toEqual([]);
});
