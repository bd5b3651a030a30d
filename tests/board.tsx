// Import this module before any other module of the app, so that FlashList loads with the mock.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Schemas } from '../src/api/types';
import { COLUMN_HEADER_HEIGHT } from '../src/features/board/boardLayout';
import { KanbanTab } from '../src/features/board/KanbanTab';
import { ProjectOfflineBanner } from '../src/features/moves/ProjectOfflineBanner';
import { TASK_STATUSES } from '../src/features/tasks/taskRules';
import { Screen } from '../src/ui';
import {
  advanceTime,
  buildForecast,
  buildProject,
  buildProjectChange,
  buildTaskCard,
  type FakeRequest,
  PROJECT_ID,
  renderScreen,
  server,
} from './render';

export * from './render';

// The test renderer has no layout, so every list is 600 high and every card 100.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 304, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 304, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 304, height: 100 }),
}));

const CARD_HEIGHT = 100;
const PAGER_LAYOUT = { x: 0, y: 0, width: 390, height: COLUMN_HEADER_HEIGHT + 600 };

interface Point {
  x: number;
  y: number;
}

/** Returns one card per title, whose id is its title, in the order given. */
export function buildTasks(overridesByTitle: Record<string, Partial<Schemas['TaskCard']>>) {
  return Object.entries(overridesByTitle).map(([title, overrides], index) =>
    buildTaskCard({ id: title, title, position: index + 1, ...overrides }),
  );
}

/** Serves a project with `tasks`, and accepts every move. Returns the handler that does so. */
export function arrangeBoard(tasks: Schemas['TaskCard'][], project = buildProject()) {
  const board = { revision: 1, tasks };
  function acceptMove({ path, body }: FakeRequest<Schemas['TaskUpdate']>) {
    const task = board.tasks.find(({ id }) => id === decodeURIComponent(path.task_id!))!;
    const wasReopened = task.status === 'done' && body.status !== 'done';
    const movedTask = { ...task, status: body.status!, position: body.position!, wasReopened };
    board.tasks = board.tasks.map((other) => (other === task ? movedTask : other));
    board.revision += 1;
    return buildProjectChange({ revision: board.revision, tasks: [movedTask] });
  }
  server.arrange('get', '/projects/{project_id}', project);
  server.arrange('get', '/projects/{project_id}/board', board);
  server.arrange('get', '/projects/{project_id}/forecast', buildForecast());
  server.arrange('patch', '/tasks/{task_id}', acceptMove);
  return acceptMove;
}

export const boardScreen = (
  <Screen>
    <ProjectOfflineBanner projectId={PROJECT_ID} />
    <KanbanTab projectId={PROJECT_ID} />
  </Screen>
);

export async function renderBoard(
  options?: Parameters<typeof renderScreen>[1],
  element = boardScreen,
) {
  await renderScreen(element, options);
  const pager = screen.queryByTestId('board-pager');
  if (pager) fireEvent(pager, 'layout', { nativeEvent: { layout: PAGER_LAYOUT } });
  await advanceTime(100);
}

export function getCard(title: string) {
  return screen.getByLabelText(new RegExp(`^${title}, `));
}

/** Returns the requested moves as "task id → status". */
export function getSentMoves() {
  const requests = server.getRequests('patch', '/tasks/{task_id}');
  return requests.map(({ path, body }) => `${path.task_id} → ${body.status}`);
}

/** Performs one of a card's screen reader actions. */
export async function performCardAction(title: string, actionLabel: string) {
  const card = getCard(title);
  const actions: { name: string; label: string }[] = card.props.accessibilityActions;
  const actionName = actions.find(({ label }) => label === actionLabel)!.name;
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

/** Returns a point in To do. `cardIndex` 0.5 is the middle of its first card. */
export function getCardPoint(cardIndex: number): Point {
  return { x: 160, y: COLUMN_HEADER_HEIGHT + cardIndex * CARD_HEIGHT };
}

export function getDropTargetPoint(status: Schemas['TaskStatus']): Point {
  const targetWidth = PAGER_LAYOUT.width / TASK_STATUSES.length;
  return { x: (TASK_STATUSES.indexOf(status) + 0.5) * targetWidth, y: PAGER_LAYOUT.height };
}

export async function dragCard(start: Point, end: Point, finalState: State = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('board-drag'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: finalState, ...end },
    ]),
  );
  await advanceTime(1000);
}

/** Lifts a card and leaves the gesture active, which `fireGestureHandler` cannot do. */
export async function liftCard(start: Point) {
  const { handlerTag } = getByGestureTestId('board-drag');
  async function emitEvent(eventName: string, event: object) {
    act(() => DeviceEventEmitter.emit(eventName, { handlerTag, state: State.ACTIVE, ...event }));
    await advanceTime(16);
  }
  await emitEvent('onGestureHandlerStateChange', { oldState: State.BEGAN, ...start });
  return { moveTo: (point: Point) => emitEvent('onGestureHandlerEvent', point) };
}
