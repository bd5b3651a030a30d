import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildAccount,
  buildProjectChange,
  buildTaskCard,
  buildWorkTask,
  device,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderScreen,
  server,
} from '../../../tests/render';
import { getBoardQueryOptions } from '../../api/boardCache';
import { useConnectivityStore } from '../../api/connectivity';
import { queryClient } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { addDays, getToday } from '../../lib/calendarDate';
import { enqueueMove } from '../moves/moveQueue';
import { MyWorkTab } from './MyWorkTab';

function renderWork(tasks: Schemas['WorkTask'][]) {
  const projects = [{ id: PROJECT_ID, name: 'Riverside Bike Share' }];
  server.arrange('get', '/my-work', { projects, tasks });
  return renderScreen(<MyWorkTab />);
}

function moveOffline({ id, title }: { id: string; title: string }, status: Schemas['TaskStatus']) {
  act(() => {
    useConnectivityStore.setState({ hasNetwork: false });
    enqueueMove({ projectId: PROJECT_ID, taskId: id, taskTitle: title, status, position: null });
  });
}

test('a row gives the project and the lateness, and empty groups are hidden', async () => {
  await renderWork([buildWorkTask({ dueDate: addDays(getToday(), -2) })]);

  expect(screen.getByText('1 open task in 1 project')).toBeOnTheScreen();
  expect(screen.getByText('Riverside Bike Share')).toBeOnTheScreen();
  expect(screen.getByText('2 days late')).toBeOnTheScreen();
  expect(screen.queryByText('Upcoming')).not.toBeOnTheScreen();
});

test('a waiting row names the blocking task and its assignee', async () => {
  const assignee = { id: 'sofia', displayName: 'Sofia Marchetti' };
  await renderWork([buildWorkTask({ blockers: [{ id: 'pilot', title: 'Launch', assignee }] })]);

  expect(screen.getByText('Waiting on others')).toBeOnTheScreen();
  expect(screen.getByText('Sofia · Launch')).toBeOnTheScreen();
});

test('a row opens its task', async () => {
  await renderWork([buildWorkTask()]);

  await pressButton(/Build station map/);

  expect(screen).toHavePathname(`/projects/${PROJECT_ID}/tasks/task-station-map`);
});

test('a task finished offline leaves the list', async () => {
  await renderWork([buildWorkTask()]);

  moveOffline(buildWorkTask(), 'done');

  expect(screen.getByText('Nothing on your list')).toBeOnTheScreen();
});

test('a task reopened offline returns to the list', async () => {
  const card = buildTaskCard({ status: 'done' });
  await renderWork([]);
  queryClient.setQueryData(getBoardQueryOptions(PROJECT_ID).queryKey, {
    revision: 1,
    tasks: [card],
  });

  moveOffline(card, 'in_progress');

  expect(screen.getByRole('button', { name: /Build station map, In progress/ })).toBeOnTheScreen();
});

test('only the visible rows of a long list are mounted', async () => {
  await renderWork(Array.from({ length: 100 }, (_, index) => buildWorkTask({ id: `${index}` })));

  expect(screen.getAllByText('Build station map').length).toBeLessThan(40);
});

test('a failed load offers Retry', async () => {
  server.arrange('get', '/my-work', refuseWith(500, 'internal_error'));
  await renderScreen(<MyWorkTab />);
  expect(screen.getByText('Couldn’t load your tasks')).toBeOnTheScreen();
  server.arrange('get', '/my-work', { projects: [], tasks: [] });

  await pressButton('Retry');

  expect(screen.getByText('Nothing on your list')).toBeOnTheScreen();
});

describe('a teammate’s change', () => {
  const buildOtherTask = (overrides: Partial<Schemas['TaskCard']> = {}) =>
    buildTaskCard({ id: 'other', assigneeId: 'sofia', ...overrides });

  async function countRefetches(change: Partial<Schemas['ProjectChange']>): Promise<number> {
    const blockers = [{ id: 'blocker', title: 'Launch', assignee: null }];
    await renderWork([buildWorkTask({ id: 'listed', blockers })]);
    queryClient.setQueryData(getBoardQueryOptions(PROJECT_ID).queryKey, { revision: 1, tasks: [] });
    server.requests.length = 0;
    act(() => device.emitProjectChange(buildProjectChange({ revision: 2, ...change })));
    await advanceTime(2000);
    return server.getRequests('get', '/my-work').length;
  }

  test('to an unrelated task refetches nothing', async () => {
    expect(await countRefetches({ tasks: [buildOtherTask()] })).toBe(0);
  });

  test.each<[string, Partial<Schemas['ProjectChange']>]>([
    ['assigns the user', { tasks: [buildOtherTask({ assigneeId: buildAccount().id })] }],
    ['reassigns a listed task', { tasks: [buildOtherTask({ id: 'listed' })] }],
    ['deletes a listed task', { deletedTaskIds: ['listed'] }],
    ['finishes a blocker', { tasks: [buildOtherTask({ id: 'blocker', status: 'done' })] }],
    ['reopens a task', { tasks: [buildOtherTask({ wasReopened: true })] }],
    ['follows a lost event', { revision: 3, tasks: [buildOtherTask()] }],
    ['replaces the board', { staleTopics: ['board'] }],
    ['edits the project', { staleTopics: ['project'] }],
  ])('that %s refetches the list', async (_, change) => {
    expect(await countRefetches(change)).toBe(1);
  });
});
