import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  advanceTime,
  buildAccount,
  buildForecast,
  buildProject,
  buildProjectChange,
  buildProjectListItem,
  buildTaskCard,
  buildTaskDetail,
  buildWorkTask,
  device,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderScreen,
  server,
  terminateApp,
  timeOut,
} from '../../../tests/render';
import { getCachedBoard } from '../../api/boardCache';
import type { Schemas } from '../../api/types';
import { getToday } from '../../lib/calendarDate';
import { enqueueMove } from '../moves/moveQueue';
import { HomeScreen } from './HomeScreen';
import { MAX_PREFETCHED_DETAIL_COUNT, PREFETCH_DELAY_MS } from './projectPrefetch';

function arrangeProjects(...projects: Schemas['ProjectListItem'][]) {
  server.arrange('get', '/projects', { projects });
}

beforeEach(() => {
  server.arrange('get', '/tasks/{task_id}', buildTaskDetail());
  server.arrange('get', '/projects/{project_id}', buildProject());
  server.arrange('get', '/projects/{project_id}/forecast', buildForecast());
  server.arrange('get', '/projects/{project_id}/board', { revision: 1, tasks: [buildTaskCard()] });
});

test('a new account sees the empty state with its quota', async () => {
  await renderScreen(<HomeScreen />);

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByText('0/5 projects')).toBeOnTheScreen();
});

test('Create project starts the creation', async () => {
  await renderScreen(<HomeScreen />);

  await pressButton('Create project');

  expect(screen).toHavePathname('/new');
});

test('New project opens the paywall at the quota', async () => {
  arrangeProjects(buildProjectListItem());
  await renderScreen(<HomeScreen />, { account: buildAccount({ projectsCreated: 5 }) });

  await pressButton('New project');

  expect(screen).toHavePathname('/paywall');
});

test('a premium account has no quota and no Upgrade', async () => {
  await renderScreen(<HomeScreen />, { account: buildAccount({ plan: 'premium' }) });

  expect(screen.getByText('Premium')).toBeOnTheScreen();
  expect(screen.queryByText('Upgrade')).not.toBeOnTheScreen();
});

test('a card gives the role, progress, lateness and overdue count', async () => {
  const counts = { progress: 30, taskCount: 20, doneTaskCount: 6, overdueTaskCount: 1 };
  arrangeProjects(buildProjectListItem({ ...counts, finishDate: '2031-04-23', daysToSpare: -3 }));

  await renderScreen(<HomeScreen />);

  for (const text of ['Owner · 6 of 20 tasks', '30%', 'Apr 23, 2031 · 3 days late', '1 overdue']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('archived projects show once their group is expanded', async () => {
  arrangeProjects(buildProjectListItem({ archived: true }));
  await renderScreen(<HomeScreen />);
  expect(screen.queryByText('Riverside Bike Share')).not.toBeOnTheScreen();

  await pressButton(/Archived/);

  expect(screen.getByText('Riverside Bike Share')).toBeOnTheScreen();
});

test('a counter opens My work', async () => {
  arrangeProjects(buildProjectListItem());
  const tasks = [buildWorkTask({ dueDate: getToday() })];
  server.arrange('get', '/my-work', { projects: [], tasks });
  await renderScreen(<HomeScreen />);

  await pressButton('Due today, 1');

  expect(screen.getByRole('tab', { name: 'My work' })).toBeSelected();
  expect(screen.getByText('Build station map')).toBeOnTheScreen();
});

test('a covered list refetches only when the user returns to it', async () => {
  arrangeProjects(buildProjectListItem());
  await renderScreen(<HomeScreen />);
  await pressButton(/Riverside Bike Share/);
  server.requests.length = 0;
  arrangeProjects(buildProjectListItem({ progress: 50 }));

  act(() => device.emitProjectChange(buildProjectChange()));
  await advanceTime();
  expect(server.getRequests('get', '/projects')).toHaveLength(0);
  act(() => router.back());
  await advanceTime();

  expect(screen.getByText('50%')).toBeOnTheScreen();
});

test('an active project is cached without being opened', async () => {
  arrangeProjects(buildProjectListItem());
  await renderScreen(<HomeScreen />);

  await advanceTime(PREFETCH_DELAY_MS);

  expect(getCachedBoard(PROJECT_ID)?.tasks).toEqual([buildTaskCard()]);
});

describe('a card whose project has one overdue task', () => {
  const task = buildTaskCard({ dueDate: '2020-01-01' });

  beforeEach(async () => {
    const counts = { progress: 0, taskCount: 1, doneTaskCount: 0, overdueTaskCount: 1 };
    arrangeProjects(buildProjectListItem({ ...counts, revision: 1 }));
    server.arrange('get', '/projects/{project_id}/board', { revision: 1, tasks: [task] });
    await renderScreen(<HomeScreen />);
    await advanceTime(PREFETCH_DELAY_MS);
  });

  function expectFinishedCard() {
    expect(screen.getByText('Owner · 1 of 1 task')).toBeOnTheScreen();
    expect(screen.getByText('100%')).toBeOnTheScreen();
    expect(screen.queryByText('1 overdue')).not.toBeOnTheScreen();
  }

  test('counts a move that was queued offline', () => {
    const move = { projectId: PROJECT_ID, taskId: task.id, taskTitle: task.title };

    act(() => {
      device.setHasNetwork(false);
      enqueueMove({ ...move, status: 'done', position: 1 });
    });

    expectFinishedCard();
  });

  test('counts a move that was confirmed just before the connection was lost', async () => {
    await pressButton(/Riverside Bike Share/);
    const change = buildProjectChange({ revision: 2, tasks: [{ ...task, status: 'done' }] });
    act(() => device.emitProjectChange(change));
    act(() => device.setHasNetwork(false));

    act(() => router.back());
    await advanceTime();

    expectFinishedCard();
  });
});

test('the details of a bounded number of the user’s tasks are cached', async () => {
  arrangeProjects(buildProjectListItem());
  const tasks = Array.from({ length: 50 }, (_, index) => buildWorkTask({ id: `task-${index}` }));
  server.arrange('get', '/my-work', { tasks, projects: [] });
  await renderScreen(<HomeScreen />);

  await advanceTime(2 * PREFETCH_DELAY_MS);

  expect(server.getRequests('get', '/tasks/{task_id}')).toHaveLength(MAX_PREFETCHED_DETAIL_COUNT);
});

test('an offline cold start shows the saved list under the banner', async () => {
  arrangeProjects(buildProjectListItem());
  await renderScreen(<HomeScreen />);
  await advanceTime(5000);
  await terminateApp();
  device.setHasNetwork(false);

  await renderScreen(<HomeScreen />, { account: null });

  expect(screen.getByText(/showing your copy/)).toBeOnTheScreen();
  expect(screen.getByText('Riverside Bike Share')).toBeOnTheScreen();
});

test('offline, My work without saved data claims no copy', async () => {
  server.arrange('get', '/my-work', refuseWith(500, 'internal_error'));
  await renderScreen(<HomeScreen />);
  act(() => device.setHasNetwork(false));

  fireEvent.press(screen.getByRole('tab', { name: 'My work' }));

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByText(/showing your copy/)).toBeNull();
});

test('a timeout offers Retry', async () => {
  server.arrange('get', '/projects', timeOut);
  await renderScreen(<HomeScreen />);
  expect(screen.getByText('Couldn’t load your projects')).toBeOnTheScreen();
  arrangeProjects(buildProjectListItem());

  await pressButton('Retry');

  expect(screen.getByText('Riverside Bike Share')).toBeOnTheScreen();
});
