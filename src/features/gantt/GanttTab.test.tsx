import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import {
  advanceTime,
  arrangeSchedule,
  buildForecast,
  buildMember,
  buildProject,
  buildTaskCard,
  createDeferred,
  device,
  getRowY,
  measureBar,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderGantt,
  scrollChart,
  server,
  startGesture,
  startPinch,
} from '../../../tests/gantt';
import { countDaysBetween } from '../../lib/calendarDate';
import * as firstWeekday from '../../lib/firstWeekday';
import { DAY_WIDTHS } from './geometry/dimensions';

const DAY_WIDTH = DAY_WIDTHS.day;
const api = buildTaskCard({
  id: 'api',
  title: 'Dock API',
  startDate: '2027-03-16',
  dueDate: '2027-03-19',
});
const map = buildTaskCard({
  id: 'map',
  title: 'Station map',
  startDate: '2027-03-20',
  dueDate: '2027-03-22',
  dependsOn: ['api'],
});

beforeEach(() => jest.setSystemTime(new Date(2027, 2, 17, 12)));

function getRow(title: string) {
  return screen.getByRole('button', { name: new RegExp(`^${title}, `) });
}

function getSentDates() {
  return server.getRequests('patch', '/tasks/{task_id}').map(({ body }) => body);
}

function readAnimatedProps(testId: string) {
  return screen.getByTestId(testId, { includeHiddenElements: true }).props.jestAnimatedProps.value;
}

async function dragBar(x: number, dayCount: number, rowIndex = 0) {
  const drag = await startGesture('gantt-drag', { x, y: getRowY(rowIndex) });
  await drag.update({ x: x + dayCount * DAY_WIDTH });
  await advanceTime(50);
  return drag;
}

async function dropBar(x: number, dayCount: number, rowIndex = 0) {
  await (await dragBar(x, dayCount, rowIndex)).finish();
}

describe('dragging', () => {
  test('a held bar snaps to days and shows its dates before anything is saved', async () => {
    arrangeSchedule([api]);
    await renderGantt();
    const { left, center } = measureBar('api');

    const drag = await dragBar(center, 2.3);

    expect(measureBar('api').left).toBeCloseTo(left + 2 * DAY_WIDTH);
    expect(readAnimatedProps('draft-dates').text).toBe('Thu, Mar 18 – Sun, Mar 21');
    expect(getSentDates()).toEqual([]);
    await drag.finish(State.CANCELLED);
  });

  test('dropping saves the dates, and Undo restores them', async () => {
    arrangeSchedule([api]);
    await renderGantt();

    await dropBar(measureBar('api').center, 2);
    await pressButton('Undo');

    expect(getSentDates()).toEqual([
      { startDate: '2027-03-18', dueDate: '2027-03-21' },
      { startDate: '2027-03-16', dueDate: '2027-03-19' },
    ]);
  });

  test('dragging an end changes only that date', async () => {
    arrangeSchedule([api]);
    await renderGantt();

    await dropBar(measureBar('api').right, 3);

    expect(getSentDates()).toEqual([{ startDate: '2027-03-16', dueDate: '2027-03-22' }]);
  });

  test('a drop shows before the response, and rolls back when the save fails', async () => {
    const response = createDeferred<void>();
    arrangeSchedule([api]);
    server.arrange('patch', '/tasks/{task_id}', (request) =>
      response.promise.then(() => refuseWith(403, 'forbidden')(request)),
    );
    await renderGantt();
    const { left, center } = measureBar('api');

    await dropBar(center, 2);
    expect(getRow('Dock API')).toHaveAccessibleName(/Mar 18–21/);
    response.resolve();
    await advanceTime(100);
    await advanceTime(100);

    expect(measureBar('api').left).toBeCloseTo(left);
    expect(screen.getByText('You don’t have permission to do this.')).toBeOnTheScreen();
  });

  test('a canceled drag saves nothing', async () => {
    arrangeSchedule([api]);
    await renderGantt();
    const { left, center } = measureBar('api');

    await (await dragBar(center, 2)).finish(State.CANCELLED);

    expect(measureBar('api').left).toBeCloseTo(left);
    expect(getSentDates()).toEqual([]);
  });

  test('holding a bar at the edge keeps moving it', async () => {
    arrangeSchedule([api]);
    await renderGantt();

    const drag = await dragBar(measureBar('api').center, 0);
    await drag.update({ x: 390 });
    await advanceTime(1000);
    await drag.finish();

    expect(countDaysBetween(api.startDate!, getSentDates()[0].startDate)).toBeGreaterThan(15);
  });

  test('a task moved before its dependency keeps its row and gets a warning', async () => {
    arrangeSchedule([api, map]);
    await renderGantt();

    await dropBar(measureBar('map').center, -5, 1);

    const titles = screen.getAllByText(/^(Dock API|Station map)$/);
    expect(titles.map(({ props }) => props.children)).toEqual(['Dock API', 'Station map']);
    expect(screen.getByText('It starts before “Dock API” is finished.')).toBeOnTheScreen();
  });

  const tom = buildMember({ userId: 'user-tom', displayName: 'Tom Lindqvist', role: 'member' });
  test.each([
    ['Only Tom or the owner can move this task.', { ownerId: 'user-sofia', members: [tom] }, true],
    ['This project is archived', { archived: true }, true],
    ['You’re offline. Reconnect to do this.', {}, false],
  ])('a refused bar stays and says "%s"', async (message, overrides, hasNetwork) => {
    arrangeSchedule([{ ...api, assigneeId: tom.userId }], buildProject(overrides));
    await renderGantt();
    act(() => device.setHasNetwork(hasNetwork));
    await advanceTime();

    await dropBar(measureBar('api').center, 2);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getSentDates()).toEqual([]);
  });

  test('a screen reader action changes the dates as a drag does', async () => {
    arrangeSchedule([api]);
    await renderGantt();

    fireEvent(getRow('Dock API'), 'accessibilityAction', { nativeEvent: { actionName: 'extend' } });
    await advanceTime();

    expect(getSentDates()).toEqual([{ startDate: '2027-03-16', dueDate: '2027-03-20' }]);
  });
});

describe('navigating', () => {
  test('a pinch scales the days continuously around the fingers', async () => {
    arrangeSchedule([api]);
    await renderGantt();
    const { right, width } = measureBar('api');

    const pinch = await startPinch(right);
    await pinch.update({ scale: 0.5 });
    await pinch.finish();

    expect(measureBar('api').width).toBeCloseTo(width / 2);
    expect(measureBar('api').right).toBeCloseTo(right);
    expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
  });

  test('the Week control zooms to the week scale', async () => {
    arrangeSchedule([api]);
    await renderGantt();

    fireEvent.press(screen.getByRole('radio', { name: 'Week' }));
    await advanceTime(500);

    expect(measureBar('api').width).toBeCloseTo(4 * DAY_WIDTHS.week);
  });

  test('Today returns from a scroll', async () => {
    arrangeSchedule([api]);
    await renderGantt();
    const { left } = measureBar('api');

    await scrollChart(600, 0);
    expect(screen.getByText('April 2027')).toBeOnTheScreen();
    await pressButton('Today');
    await advanceTime(500);

    expect(measureBar('api').left).toBeCloseTo(left);
  });

  test('a screen reader pages to rows that were not mounted', async () => {
    const titles = Array.from({ length: 40 }, (_, index) => `Task ${10 + index}`);
    arrangeSchedule(titles.map((title) => ({ ...api, id: title, title })));
    await renderGantt();
    expect(screen.queryByText('Task 35')).toBeNull();

    const pageEvent = { nativeEvent: { actionName: 'increment' } };
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', pageEvent);
    await advanceTime(500);

    expect(screen.getByText('Task 35')).toBeOnTheScreen();
  });

  test('pressing a row opens its task', async () => {
    arrangeSchedule([api]);
    await renderGantt();

    await pressButton(/^Dock API, /);

    expect(screen).toHavePathname(`/projects/${PROJECT_ID}/tasks/api`);
  });
});

test('the toggle removes the critical path highlight', async () => {
  arrangeSchedule([api, map], buildProject(), buildForecast({ criticalTaskIds: ['api', 'map'] }));
  await renderGantt();
  expect(getRow('Station map')).toHaveAccessibleName(/Critical path/);

  await pressButton('Critical path');

  expect(getRow('Station map')).not.toHaveAccessibleName(/Critical path/);
});

test('the footer gives the forecast and leads the owner to Reschedule', async () => {
  const forecast = { finishDate: '2027-03-22', daysToSpare: -3, criticalTaskIds: ['api'] };
  arrangeSchedule([api], buildProject(), buildForecast(forecast));
  await renderGantt();

  for (const text of ['Mar 22', '1 critical task left', '3 days late']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await pressButton('Reschedule');
  expect(screen).toHavePathname(`/projects/${PROJECT_ID}/reschedule`);
});

test('the footer opens the task that causes the delay', async () => {
  const forecast = { finishDate: '2027-03-22', delayingTaskId: 'api' };
  arrangeSchedule([api], buildProject(), buildForecast(forecast));
  await renderGantt();

  await pressButton('Held up by Dock API');

  expect(screen).toHavePathname(`/projects/${PROJECT_ID}/tasks/api`);
});

test('weeks start on the locale’s first weekday', async () => {
  jest.spyOn(firstWeekday, 'getFirstWeekdayIndex').mockReturnValueOnce(0);
  arrangeSchedule([api]);
  await renderGantt();

  const week = within(screen.getByTestId('week-2027-03-14', { includeHiddenElements: true }));
  const initials = week.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });
  expect(initials.map(({ props }) => props.children).join('')).toBe('SMTWTFS');
});

test('a project without dates shows the empty state', async () => {
  arrangeSchedule([buildTaskCard()]);
  await renderGantt();

  expect(screen.getByText('Nothing scheduled yet')).toBeOnTheScreen();
});
