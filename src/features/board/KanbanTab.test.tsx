import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { State } from 'react-native-gesture-handler';

import {
  advanceTime,
  arrangeBoard,
  buildForecast,
  buildMember,
  buildProject,
  buildTasks,
  device,
  dragCard,
  getCard,
  getCardPoint,
  getDropTargetPoint,
  getSentMoves,
  liftCard,
  performCardAction,
  pressButton,
  PROJECT_ID,
  renderBoard,
  server,
} from '../../../tests/board';

const TOM = buildMember({ userId: 'user-tom', displayName: 'Tom Lindqvist', role: 'member' });

function getSentBodies() {
  return server.getRequests('patch', '/tasks/{task_id}').map(({ body }) => body);
}

describe('dragging', () => {
  beforeEach(() => {
    arrangeBoard(buildTasks({ A: {}, B: {}, C: { dependsOn: ['A'] } }));
  });

  test('a drop on a target moves the card to that column', async () => {
    await renderBoard();

    await dragCard(getCardPoint(1.5), getDropTargetPoint('review'));

    expect(getSentMoves()).toEqual(['B → review']);
    expect(screen.getByText('Moved to Review')).toBeOnTheScreen();
  });

  test('a drop between two cards takes a position between theirs', async () => {
    await renderBoard();

    await dragCard(getCardPoint(0.5), getCardPoint(2.1));

    expect(getSentBodies()).toMatchObject([{ status: 'todo', position: 2.5 }]);
  });

  test('a drop on the next column moves the card into it', async () => {
    await renderBoard();

    await dragCard(getCardPoint(0.5), { x: 350, y: 200 });

    expect(getSentMoves()).toEqual(['A → in_progress']);
  });

  test.each([
    ['a drop beside the card itself', getCardPoint(0.5), getCardPoint(1.2), State.END],
    ['a drop on the card’s own status', getCardPoint(0.5), getDropTargetPoint('todo'), State.END],
    ['a drop above the board', getCardPoint(1.5), { x: 160, y: -20 }, State.END],
    ['an interrupted drag', getCardPoint(0.5), getDropTargetPoint('done'), State.CANCELLED],
    ['a drag from below the last card', getCardPoint(4), getDropTargetPoint('done'), State.END],
  ])('%s moves nothing', async (_description, start, end, finalState) => {
    await renderBoard();

    await dragCard(start, end, finalState);

    expect(getSentMoves()).toEqual([]);
    expect(screen.queryByLabelText('Drop in Done')).toBeNull();
  });

  test('a long press on a card that the targets cover moves nothing', async () => {
    arrangeBoard(buildTasks({ A: {}, B: {}, C: {}, D: {}, E: {}, F: {} }));
    await renderBoard();

    await dragCard(getCardPoint(5.8), getCardPoint(5.85));

    expect(getSentMoves()).toEqual([]);
  });

  test('a column that lost its last card has nothing to lift', async () => {
    arrangeBoard(buildTasks({ A: {} }));
    await renderBoard();
    await dragCard(getCardPoint(0.5), getDropTargetPoint('review'));

    await dragCard(getCardPoint(0.5), getDropTargetPoint('done'));

    expect(getSentMoves()).toEqual(['A → review']);
  });

  test('the hint names the target under the finger', async () => {
    await renderBoard();

    const touch = await liftCard(getCardPoint(0.5));
    await touch.moveTo(getDropTargetPoint('done'));

    expect(await screen.findByText('Release to move to Done')).toBeOnTheScreen();
  });

  test('a locked card disables the other three targets', async () => {
    await renderBoard();

    await liftCard(getCardPoint(2.5));

    const targets = screen.getAllByLabelText(/^Drop in/);
    expect(targets.map(({ props }) => props['aria-disabled'])).toEqual([false, true, true, true]);
  });

  test('a locked card returns with a notice that opens its dependency', async () => {
    await renderBoard();

    await dragCard(getCardPoint(2.5), getDropTargetPoint('in_progress'));
    expect(screen.getByText('Finish “A” first.')).toBeOnTheScreen();
    fireEvent.press(screen.getByText('Open'));

    expect(getSentMoves()).toEqual([]);
    expect(screen).toHavePathname(`/projects/${PROJECT_ID}/tasks/A`);
  });

  test('a locked card can be reordered in To do', async () => {
    await renderBoard();

    await dragCard(getCardPoint(2.5), getCardPoint(0.1));

    expect(getSentBodies()).toMatchObject([{ status: 'todo', position: 0 }]);
  });
});

describe('screen reader actions', () => {
  test.each([
    ['C', 'Move up', [{ position: 1.5 }]],
    ['B', 'Move down', [{ position: 4 }]],
    ['A', 'Move up', []],
    ['C', 'Move down', []],
  ])('%s of A, B and C: %s', async (title, actionLabel, expectedBodies) => {
    arrangeBoard(buildTasks({ A: {}, B: {}, C: {} }));
    await renderBoard();

    await performCardAction(title, actionLabel);

    expect(getSentBodies()).toMatchObject(expectedBodies);
  });
});

describe('refusals', () => {
  test.each([
    [TOM.userId, 'Only Tom or the owner can move this task.'],
    [null, 'Only the owner can move this task.'],
  ])('a member cannot move a task assigned to %s', async (assigneeId, notice) => {
    const project = buildProject({ ownerId: 'user-owner', members: [buildMember(), TOM] });
    arrangeBoard(buildTasks({ A: { assigneeId } }), project);
    await renderBoard();

    await performCardAction('A', 'Move to Done');

    expect(screen.getByText(notice)).toBeOnTheScreen();
    expect(getSentMoves()).toEqual([]);
  });

  test('an archived project allows no move and no new task', async () => {
    arrangeBoard(buildTasks({ A: {} }), buildProject({ archived: true }));
    await renderBoard();

    await performCardAction('A', 'Move to Done');

    expect(screen.getByText('This project is archived')).toBeOnTheScreen();
    expect(screen.queryByText('Add task')).toBeNull();
  });

  test('Add task explains that it needs a connection', async () => {
    arrangeBoard(buildTasks({ A: {} }));
    await renderBoard();
    act(() => device.setHasNetwork(false));

    await pressButton('Add task');

    expect(screen.getByText('You’re offline. Reconnect to do this.')).toBeOnTheScreen();
  });
});

describe('cards', () => {
  test('a dependency that was never done is not called reopened', async () => {
    arrangeBoard(buildTasks({ A: {}, B: { status: 'review', dependsOn: ['A'] } }));

    await renderBoard();

    expect(getCard('B')).toHaveTextContent(/A isn’t done yet/);
  });

  test('reopening a dependency locks a waiting task and warns on a started one', async () => {
    const dependsOn = ['A'];
    arrangeBoard(
      buildTasks({ A: { status: 'done' }, B: { dependsOn }, C: { status: 'review', dependsOn } }),
    );
    await renderBoard();

    await performCardAction('A', 'Move to In progress');

    expect(getCard('B')).toHaveTextContent(/Waiting on A/);
    expect(getCard('C')).toHaveTextContent(/A was reopened/);
  });

  test('a task on the forecast’s critical path has the tag', async () => {
    arrangeBoard(buildTasks({ A: {}, B: {} }));
    server.arrange(
      'get',
      '/projects/{project_id}/forecast',
      buildForecast({ criticalTaskIds: ['B'] }),
    );

    await renderBoard();

    expect(getCard('A')).not.toHaveTextContent(/Critical path/);
    expect(getCard('B')).toHaveTextContent(/Critical path/);
  });

  test('a tap opens the task', async () => {
    arrangeBoard(buildTasks({ A: {} }));
    await renderBoard();

    fireEvent.press(getCard('A'));

    expect(screen).toHavePathname(`/projects/${PROJECT_ID}/tasks/A`);
  });
});

describe('filters', () => {
  beforeEach(async () => {
    const tasks = buildTasks({ 'Café menu': {}, 'Dock API': { assigneeId: TOM.userId } });
    arrangeBoard(tasks, buildProject({ members: [buildMember(), TOM] }));
    await renderBoard();
  });

  async function searchTasks(query: string) {
    await pressButton('Search tasks');
    fireEvent.changeText(screen.getByRole('searchbox'), query);
    await advanceTime();
  }

  test('Mine hides other people’s tasks', async () => {
    await pressButton('Mine');

    expect(screen.getByText('Café menu')).toBeOnTheScreen();
    expect(screen.queryByText('Dock API')).toBeNull();
  });

  test('choosing a person shows their tasks', async () => {
    await pressButton('Filter by person');
    fireEvent.press(screen.getByRole('radio', { name: /Tom Lindqvist/ }));
    await advanceTime(1000);

    expect(screen.getByText('Dock API')).toBeOnTheScreen();
    expect(screen.queryByText('Café menu')).toBeNull();
  });

  test('search ignores case, accents and word order', async () => {
    await searchTasks(' MENU cafe ');

    expect(screen.getByText('Café menu')).toBeOnTheScreen();
    expect(screen.queryByText('Dock API')).toBeNull();
  });

  test('the system back action closes the search', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await searchTasks('lighthouse');

    act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.queryByPlaceholderText('Search tasks')).toBeNull();
    expect(screen.getByText('Dock API')).toBeOnTheScreen();
  });

  test('Clear filters follows a search without matches', async () => {
    await searchTasks('lighthouse');
    expect(screen.getByText('No tasks match')).toBeOnTheScreen();

    await pressButton('Clear filters');

    expect(screen.getByRole('tab', { name: 'To do, 2 tasks' })).toBeOnTheScreen();
  });
});
