import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  arrangeBoard,
  buildAccount,
  buildTasks,
  createDeferred,
  device,
  FakeResponse,
  getCard,
  getSentMoves,
  performCardAction,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderBoard,
  renderScreen,
  server,
  signIn,
  terminateApp,
  timeOut,
} from '../../../tests/board';
import { getCachedBoard } from '../../api/boardCache';
import { refreshQueries } from '../../api/queryClient';
import { SignOutItem } from '../account/SignOutItem';
import { useSessionStore } from '../auth/sessionStore';
import { buildColumns } from '../board/boardColumns';
import { enqueueMove, getQueuedMoves } from './moveQueue';

let acceptMove: ReturnType<typeof arrangeBoard>;

beforeEach(() => {
  acceptMove = arrangeBoard(buildTasks({ A: {}, B: {}, C: {}, Dependent: { dependsOn: ['A'] } }));
});

async function setHasNetwork(hasNetwork: boolean) {
  act(() => device.setHasNetwork(hasNetwork));
  await advanceTime();
}

async function renderOfflineBoard() {
  await renderBoard();
  await setHasNetwork(false);
}

function failNextMove(fail: () => never) {
  server.arrange('patch', '/tasks/{task_id}', () => {
    server.arrange('patch', '/tasks/{task_id}', acceptMove);
    return fail();
  });
}

/** Holds every move's response until the returned function is called. */
function delayMoves() {
  const { promise, resolve } = createDeferred<void>();
  server.arrange('patch', '/tasks/{task_id}', (request) => promise.then(() => acceptMove(request)));
  return resolve;
}

async function pressUndo() {
  fireEvent.press(screen.getByText('Undo'));
  await advanceTime();
}

describe('online', () => {
  test('a move shows before the response, without "Waiting to sync"', async () => {
    delayMoves();
    await renderBoard();

    await performCardAction('A', 'Move to Review');

    expect(getCard('A')).toHaveAccessibleName(/^A, Review/);
    expect(screen.queryByText('Waiting to sync')).toBeNull();
  });

  test('a refetch keeps a move that is still in flight', async () => {
    delayMoves();
    await renderBoard();
    await performCardAction('A', 'Move to Review');

    await act(() => refreshQueries([]));

    expect(getCard('A')).toHaveAccessibleName(/^A, Review/);
  });

  test('ten quick moves on a board of 80 cards end in drop order', async () => {
    const titles = Array.from({ length: 80 }, (_, index) => `Task ${index}`);
    acceptMove = arrangeBoard(buildTasks(Object.fromEntries(titles.map((title) => [title, {}]))));
    const sendResponses = delayMoves();
    await renderBoard();
    const movedTitles = [3, 1, 4, 0, 5, 2, 8, 6, 9, 7].map((index) => `Task ${index}`);

    for (const title of movedTitles) await performCardAction(title, 'Move to Done');
    sendResponses();
    await advanceTime();
    await act(() => refreshQueries([]));

    const { done } = buildColumns(getCachedBoard(PROJECT_ID)!.tasks);
    expect(done.map(({ title }) => title)).toEqual(movedTitles);
  });

  test('Undo restores the status and the position', async () => {
    await renderBoard();
    await performCardAction('B', 'Move to Done');

    await pressUndo();

    const { body } = server.getRequests('patch', '/tasks/{task_id}')[1]!;
    expect(body).toMatchObject({ status: 'todo', position: 2 });
  });

  test('Undo is not offered when the move locks the task', async () => {
    arrangeBoard(buildTasks({ A: {}, B: { status: 'review', dependsOn: ['A'] } }));
    await renderBoard();

    await performCardAction('B', 'Move to To do');

    expect(screen.getByText('Moved to To do')).toBeOnTheScreen();
    expect(screen.queryByText('Undo')).toBeNull();
  });
});

describe('offline', () => {
  test('moves wait, then replay in order', async () => {
    await renderOfflineBoard();
    await performCardAction('B', 'Move to Review');
    await performCardAction('A', 'Move to Done');
    expect(screen.getAllByText('Waiting to sync')).toHaveLength(2);
    expect(screen.getByText('2 moves will sync when you reconnect.')).toBeOnTheScreen();

    await setHasNetwork(true);

    expect(getSentMoves()).toEqual(['B → review', 'A → done']);
    expect(screen.getByText('Back online. 2 moves synced.')).toBeOnTheScreen();
    expect(screen.queryByText('Waiting to sync')).toBeNull();
  });

  test('a move carries the server’s time at which it was made', async () => {
    server.clockOffsetMs = -3_600_000;
    await renderOfflineBoard();
    const expectedTime = new Date(Date.now() + server.clockOffsetMs).toISOString();
    await performCardAction('A', 'Move to Done');

    await advanceTime(600_000);
    await setHasNetwork(true);

    expect(server.getRequests('patch', '/tasks/{task_id}')[0]!.body.updatedAt).toBe(expectedTime);
  });

  test('a task unlocks when its dependency is finished offline', async () => {
    await renderOfflineBoard();

    await performCardAction('A', 'Move to Done');
    await performCardAction('Dependent', 'Move to In progress');
    await setHasNetwork(true);

    expect(getSentMoves()).toEqual(['A → done', 'Dependent → in_progress']);
  });

  test('an undone move is never sent', async () => {
    await renderOfflineBoard();
    await performCardAction('A', 'Move to Done');

    await pressUndo();
    await setHasNetwork(true);

    expect(getSentMoves()).toEqual([]);
    expect(getCard('A')).toHaveAccessibleName(/^A, To do/);
  });

  test('Undo of a move that timed out sends the reverse move, as the server may have it', async () => {
    await renderBoard();
    failNextMove(timeOut);
    await performCardAction('A', 'Move to Done');

    await pressUndo();
    await advanceTime(2000);

    expect(getSentMoves()).toEqual(['A → done', 'A → done', 'A → todo']);
  });

  test('a move survives a restart and is sent once', async () => {
    await renderOfflineBoard();
    // Lets the throttled write store the board. The move itself gets no such time.
    await advanceTime(1000);
    await performCardAction('A', 'Move to Done');

    await terminateApp();
    await renderBoard({ account: null });
    expect(getCard('A')).toHaveAccessibleName(/^A, Done, Waiting to sync/);
    await setHasNetwork(true);

    expect(getSentMoves()).toEqual(['A → done']);
  });
});

describe('failures', () => {
  test.each([
    [409, 'stale_move', '“A” changed while you were offline.We kept the latest version.'],
    [409, 'task_locked', 'Couldn’t move “A”It’s locked until the tasks it waits on are done.'],
    [403, 'forbidden', 'Couldn’t move “A”It’s no longer assigned to you.'],
    [404, 'not_found', 'Couldn’t move “A”It was deleted, or you’re no longer a member.'],
    [422, 'invalid_request', 'Couldn’t move “A”It’s back where it was.'],
  ] as const)('%i %s rolls back one move of three, with a notice', async (status, code, notice) => {
    await renderOfflineBoard();
    for (const title of ['A', 'B', 'C']) await performCardAction(title, 'Move to Done');
    failNextMove(refuseWith(status, code));

    await setHasNetwork(true);

    expect(screen.getByRole('status')).toHaveTextContent(`${notice} 2 moves synced.`);
    expect(getCard('A')).toHaveAccessibleName(/^A, To do/);
    expect(screen.getByRole('tab', { name: 'Done, 2 tasks' })).toBeOnTheScreen();
  });

  test.each([
    ['a server error', refuseWith(500, 'internal_error')],
    ['a rate limit', refuseWith(429, 'rate_limited')],
    ['a timeout', timeOut],
    [
      'a proxy’s 404 page',
      (): never => {
        throw new FakeResponse(404, '<h1>Not found</h1>');
      },
    ],
  ])('%s keeps the move for a retry', async (_description, fail) => {
    await renderBoard();
    failNextMove(fail);
    await performCardAction('A', 'Move to Done');
    expect(getCard('A')).toHaveAccessibleName(/^A, Done, Waiting to sync/);

    await advanceTime(2000);

    expect(getSentMoves()).toEqual(['A → done', 'A → done']);
    expect(getQueuedMoves()).toEqual([]);
  });

  test('the delay between retries doubles', async () => {
    await renderBoard();
    server.arrange('patch', '/tasks/{task_id}', refuseWith(500, 'internal_error'));
    await performCardAction('A', 'Move to Done');

    await advanceTime(1000 + 2000 + 4000 + 7999);

    expect(getSentMoves()).toHaveLength(4);
  });
});

describe('sessions', () => {
  async function expireDuringMove() {
    await renderBoard();
    failNextMove(refuseWith(401, 'unauthenticated'));
    await performCardAction('A', 'Move to Done');
    await advanceTime(60_000);
  }

  test('an expired session keeps the move for the same user’s next sign-in', async () => {
    await expireDuringMove();
    expect(getSentMoves()).toHaveLength(1);

    await act(() => signIn());
    await advanceTime();

    expect(getSentMoves()).toEqual(['A → done', 'A → done']);
  });

  test('another user’s sign-in does not send the move', async () => {
    await expireDuringMove();

    await act(() => signIn(buildAccount({ id: 'user-tom' })));
    await advanceTime(60_000);

    expect(getSentMoves()).toHaveLength(1);
  });

  test('signing out with a queued move asks first, then discards it', async () => {
    await renderScreen(<SignOutItem />);
    await setHasNetwork(false);
    const move = { projectId: PROJECT_ID, taskId: 'A', taskTitle: 'A', position: 1 };
    act(() => void enqueueMove({ ...move, status: 'done' }));

    await pressButton('Sign out');
    expect(screen.getByText(/^1 move on this phone will be lost/)).toBeOnTheScreen();
    expect(useSessionStore.getState().status).toBe('signedIn');
    await pressButton('Sign out anyway');

    expect(useSessionStore.getState().status).toBe('signedOut');
    expect(getQueuedMoves()).toEqual([]);
  });
});
