import { focusManager, QueryObserver } from '@tanstack/react-query';

import {
  advanceTime,
  buildProject,
  buildProjectChange,
  buildTaskCard,
  createDeferred,
  device,
  FakeResponse,
  PROJECT_ID,
  refuseWith,
  server,
  signIn,
} from '../../tests/environment';
import { getBoardQueryOptions, getCachedBoard } from './boardCache';
import { applyProjectChange } from './changes';
import { getProjectQueryOptions } from './queries';
import { queryClient } from './queryClient';
import { getProjectKey, getUserKey } from './queryKeys';

const BOARD_PATH = '/projects/{project_id}/board';
const taskA = buildTaskCard({ id: 'a' });
const taskB = buildTaskCard({ id: 'b' });

async function observeQuery(options) {
  new QueryObserver(queryClient, options).subscribe(() => {});
  await advanceTime();
}

/** Returns a query function that counts only the refetches. */
async function observeRefetches(queryKey) {
  const queryFn = jest.fn(async () => 'data');
  await observeQuery({ queryKey, queryFn });
  return queryFn.mockClear();
}

async function openBoard() {
  server.arrange('get', BOARD_PATH, { revision: 5, tasks: [taskA, taskB] });
  await observeQuery(getBoardQueryOptions(PROJECT_ID));
}

function deferBoardResponse() {
  const response = createDeferred();
  server.arrange('get', BOARD_PATH, () => response.promise);
  return response;
}

function emitMove(revision, status, task = taskA) {
  device.emitProjectChange(buildProjectChange({ revision, tasks: [{ ...task, status }] }));
}

function getStatuses() {
  return getCachedBoard(PROJECT_ID).tasks.map((task) => task.status);
}

beforeEach(() => signIn());

describe('the board', () => {
  test('is patched by the next revision without a request', async () => {
    await openBoard();

    emitMove(6, 'review');
    await advanceTime();

    expect(getStatuses()).toEqual(['review', 'todo']);
    expect(server.getRequests('get', BOARD_PATH)).toHaveLength(1);
  });

  test('keeps the identity of a card that follows a deleted one', async () => {
    await openBoard();
    const cachedTaskB = getCachedBoard(PROJECT_ID).tasks[1];

    device.emitProjectChange(buildProjectChange({ revision: 6, deletedTaskIds: ['a'] }));

    expect(getCachedBoard(PROJECT_ID).tasks[0]).toBe(cachedTaskB);
  });

  test('ignores an older revision', async () => {
    await openBoard();

    emitMove(5, 'done');

    expect(getStatuses()).toEqual(['todo', 'todo']);
  });

  test('is refetched after a gap', async () => {
    await openBoard();
    server.arrange('get', BOARD_PATH, { revision: 7, tasks: [{ ...taskA, status: 'done' }] });

    emitMove(7, 'done');
    await advanceTime();

    expect(getCachedBoard(PROJECT_ID)).toMatchObject({ revision: 7, tasks: [{ status: 'done' }] });
  });

  test('is refetched with its earlier ETag after a bulk change', async () => {
    await openBoard();
    server.arrange('get', BOARD_PATH, { revision: 6, tasks: [] });

    device.emitProjectChange(buildProjectChange({ revision: 6, staleTopics: ['board'] }));
    await advanceTime();

    const etags = server.requests.map((request) => request.headers['If-None-Match']);
    expect(etags).toEqual([undefined, 'W/"5"']);
    expect(getCachedBoard(PROJECT_ID)).toEqual({ revision: 6, tasks: [] });
  });

  test('ends in the newest state when events arrive in reverse order', async () => {
    await openBoard();
    deferBoardResponse();

    emitMove(7, 'done');
    emitMove(6, 'review');

    expect(getCachedBoard(PROJECT_ID).revision).toBe(7);
    expect(getStatuses()).toEqual(['done', 'todo']);
  });

  test('is not overwritten by a slower, older response', async () => {
    await openBoard();
    const response = deferBoardResponse();
    device.socket.onConnect();
    await advanceTime();
    emitMove(6, 'done');

    response.resolve({ revision: 5, tasks: [taskA, taskB] });
    await advanceTime();

    expect(getStatuses()).toEqual(['done', 'todo']);
  });

  test('includes a change that arrived during its first fetch', async () => {
    const response = deferBoardResponse();
    await observeQuery(getBoardQueryOptions(PROJECT_ID));
    emitMove(6, 'done');
    deferBoardResponse();

    response.resolve({ revision: 5, tasks: [taskA, taskB] });
    await advanceTime();

    expect(getStatuses()).toEqual(['done', 'todo']);
  });

  test('sends its revision as the ETag and stays the same on 304', async () => {
    await openBoard();
    const { tasks } = getCachedBoard(PROJECT_ID);
    server.arrange('get', BOARD_PATH, () => Promise.reject(new FakeResponse(304)));

    device.socket.onConnect();
    await advanceTime();

    expect(server.getRequests('get', BOARD_PATH)[1].headers['If-None-Match']).toBe('W/"5"');
    expect(queryClient.getQueryState(getProjectKey(PROJECT_ID, 'board')).status).toBe('success');
    expect(getCachedBoard(PROJECT_ID).tasks).toBe(tasks);
  });
});

test('a change refetches only the tasks that it names', async () => {
  const fetchTaskA = await observeRefetches(getProjectKey(PROJECT_ID, 'task', 'a'));
  const fetchTaskB = await observeRefetches(getProjectKey(PROJECT_ID, 'task', 'b'));

  emitMove(6, 'done');
  await advanceTime();

  expect(fetchTaskA).toHaveBeenCalledTimes(1);
  expect(fetchTaskB).not.toHaveBeenCalled();
});

test('a change that arrives as a response and as an event refetches its topic once', async () => {
  const fetchDeliverables = await observeRefetches(getProjectKey(PROJECT_ID, 'deliverables'));
  const change = buildProjectChange({ staleTopics: ['deliverables'] });

  applyProjectChange(change);
  device.emitProjectChange(change);
  await advanceTime();

  expect(fetchDeliverables).toHaveBeenCalledTimes(1);
});

test('a burst of changes refetches My work at its start and its end', async () => {
  const fetchWork = await observeRefetches(getUserKey('work'));

  for (let revision = 6; revision < 26; revision += 1) emitMove(revision, 'done');
  await advanceTime(5000);

  expect(fetchWork).toHaveBeenCalledTimes(2);
});

test('a topic that becomes stale during its first fetch is fetched again', async () => {
  const response = createDeferred();
  const queryFn = jest.fn().mockReturnValueOnce(response.promise).mockResolvedValue('new');
  await observeQuery({ queryKey: getUserKey('friends'), queryFn });

  device.emitUserChange({ staleTopics: ['friends'] });
  response.resolve('old');
  await advanceTime();

  expect(queryClient.getQueryData(getUserKey('friends'))).toBe('new');
});

test('returning to the foreground refetches what is on screen', async () => {
  const fetchWork = await observeRefetches(getUserKey('work'));

  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await advanceTime();

  expect(fetchWork).toHaveBeenCalledTimes(1);
});

test('a revoked project loses its cache', async () => {
  await openBoard();
  queryClient.setQueryData(getProjectKey(PROJECT_ID, 'project'), buildProject());
  server.arrange('get', BOARD_PATH, refuseWith(404, 'not_found'));

  device.emitUserChange({ revokedProjectIds: [PROJECT_ID] });
  await advanceTime();

  expect(getCachedBoard(PROJECT_ID)).toBeUndefined();
  expect(queryClient.getQueryData(getProjectKey(PROJECT_ID, 'project'))).toBeUndefined();
});

test('a project that the server refuses loses its cache', async () => {
  queryClient.setQueryData(getProjectKey(PROJECT_ID, 'board'), { revision: 5, tasks: [taskA] });
  server.arrange('get', '/projects/{project_id}', refuseWith(404, 'not_found'));

  await observeQuery(getProjectQueryOptions(PROJECT_ID));

  expect(getCachedBoard(PROJECT_ID)).toBeUndefined();
});
