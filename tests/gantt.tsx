import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { Schemas } from '../src/api/types';
import { GanttTab } from '../src/features/gantt/GanttTab';
import {
  AXIS_HEIGHT,
  GROUP_ROW_HEIGHT,
  NAME_COLUMN_WIDTH,
  TASK_ROW_HEIGHT,
} from '../src/features/gantt/geometry/dimensions';
import { Screen } from '../src/ui';
import {
  advanceTime,
  buildForecast,
  buildProject,
  buildProjectChange,
  type FakeRequest,
  PROJECT_ID,
  renderScreen,
  server,
} from './render';

export * from './render';

const CHART_LAYOUT = { x: 0, y: 0, width: 390, height: 560 };
const FRAME_DURATION_MS = 16;

/** Serves a project with `tasks`, and accepts every date change. Returns the handler that does. */
export function arrangeSchedule(
  tasks: Schemas['TaskCard'][],
  project = buildProject(),
  forecast = buildForecast(),
) {
  const board = { revision: 1, tasks };
  function acceptChange({ path, body }: FakeRequest<Partial<Schemas['TaskCard']>>) {
    const changedTask = { ...board.tasks.find(({ id }) => id === path.task_id)!, ...body };
    board.tasks = board.tasks.map((task) => (task.id === changedTask.id ? changedTask : task));
    board.revision += 1;
    return buildProjectChange({ revision: board.revision, tasks: [changedTask] });
  }
  server.arrange('get', '/projects/{project_id}', project);
  server.arrange('get', '/projects/{project_id}/board', board);
  server.arrange('get', '/projects/{project_id}/forecast', forecast);
  server.arrange('patch', '/tasks/{task_id}', acceptChange);
  return acceptChange;
}

export const ganttScreen = (
  <Screen>
    <GanttTab projectId={PROJECT_ID} />
  </Screen>
);

export async function renderGantt(element = ganttScreen) {
  await renderScreen(element);
  const chart = screen.queryByTestId('gantt-chart');
  if (chart) fireEvent(chart, 'layout', { nativeEvent: { layout: CHART_LAYOUT } });
  await advanceTime(100);
}

/** Returns the drawn position of a bar, from the chart's left edge. */
export function measureBar(taskId: string) {
  const { width, transform } = getAnimatedStyle(screen.getByTestId(`bar-${taskId}`));
  const left = NAME_COLUMN_WIDTH + transform[0].translateX;
  return { left, width, right: left + width, center: left + width / 2 };
}

/** Returns the middle of a row of the first group, while the chart is scrolled to its top. */
export function getRowY(rowIndex: number): number {
  return AXIS_HEIGHT + GROUP_ROW_HEIGHT + (rowIndex + 0.5) * TASK_ROW_HEIGHT;
}

/** Activates a gesture and leaves it active between frames, which `fireGestureHandler` cannot. */
export async function startGesture(testId: string, startEvent: object) {
  const { handlerTag } = getByGestureTestId(testId);
  async function emitEvent(eventName: string, event: object) {
    act(() => DeviceEventEmitter.emit(eventName, { handlerTag, ...startEvent, ...event }));
    await advanceTime(FRAME_DURATION_MS);
  }
  function changeState(oldState: State, state: State) {
    return emitEvent('onGestureHandlerStateChange', { oldState, state });
  }

  await changeState(State.UNDETERMINED, State.BEGAN);
  await changeState(State.BEGAN, State.ACTIVE);
  return {
    update: (event: object) =>
      emitEvent('onGestureHandlerEvent', { state: State.ACTIVE, ...event }),
    async finish(state: State = State.END) {
      await changeState(State.ACTIVE, state);
      await advanceTime(300);
    },
  };
}

export function startPinch(focalX: number) {
  return startGesture('gantt-pinch', { focalX, scale: 1, numberOfPointers: 2 });
}

export async function scrollChart(distanceX: number, distanceY: number) {
  const restingEvent = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0 };
  const scroll = await startGesture('gantt-scroll', restingEvent);
  await scroll.update({ translationX: -distanceX, translationY: -distanceY });
  await scroll.finish();
}
