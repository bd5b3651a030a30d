import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  arrangeBoard,
  buildProject,
  buildProjectChange,
  buildSprint,
  buildTaskCard,
  device,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderScreen,
  server,
} from '../../../tests/board';
import { SprintTab } from './SprintTab';

const PLAN_PATH = '/projects/{project_id}/sprint-plan';
const activeSprint = buildSprint({ state: 'active' });
const nextSprint = buildSprint({
  id: 'sprint-3',
  name: 'Sprint 3',
  startDate: '2027-03-29',
  endDate: '2027-04-09',
});
const plannedTask = buildTaskCard({ sprintId: activeSprint.id });
const unplannedTask = buildTaskCard({ id: 'signs', title: 'Order signs', dueDate: '2027-03-24' });

async function renderTab(projectOverrides = {}, tasks = [plannedTask, unplannedTask]) {
  jest.setSystemTime(new Date('2027-03-17T12:00:00'));
  arrangeBoard(tasks, buildProject({ sprints: [activeSprint, nextSprint], ...projectOverrides }));
  await renderScreen(<SprintTab projectId={PROJECT_ID} />);
  await advanceTime(100);
}

test('a sprint of 2,000 tasks mounts only the rows near the screen', async () => {
  const tasks = Array.from({ length: 2000 }, (_, index) => ({ ...plannedTask, id: `${index}` }));
  await renderTab({}, tasks);

  await pressButton('Show 1,996 more');
  await advanceTime(100);

  const rowCount = screen.getAllByText(plannedTask.title).length;
  expect(rowCount).toBeGreaterThan(4);
  expect(rowCount).toBeLessThan(30);
});

test('choosing tasks sends only the additions and the removals', async () => {
  server.arrange('patch', '/sprints/{sprint_id}', buildProjectChange());
  await renderTab();
  await pressButton('Choose tasks for Sprint 2');
  fireEvent.press(screen.getByRole('checkbox', { name: /Build station map/ }));
  await pressButton('Add 1 task due in this sprint');

  await pressButton('Done');

  expect(server.getRequests('patch', '/sprints/{sprint_id}')[0].body).toEqual({
    addedTaskIds: [unplannedTask.id],
    removedTaskIds: [plannedTask.id],
  });
});

test('an overlap that only the server knows of names the other sprint', async () => {
  const other = buildSprint({ name: 'Launch', startDate: '2027-04-12', endDate: '2027-04-16' });
  server.arrange(
    'post',
    '/projects/{project_id}/sprints',
    refuseWith(409, 'sprint_overlap', other),
  );
  await renderTab();
  await pressButton('New sprint');

  await pressButton('Create sprint');

  expect(screen.getByText(/^These dates overlap Launch \(Apr 12–16/)).toBeOnTheScreen();
});

test('starting a second sprint names the active one', async () => {
  await renderTab();
  await pressButton(/^Sprint 3, Planned/);

  await pressButton('Start sprint');

  expect(screen.getByText('Close Sprint 2 first. One sprint is active at a time.')).toBeVisible();
});

test('closing the last sprint carries its tasks over into a new one', async () => {
  server.arrange('post', '/projects/{project_id}/sprints', buildProjectChange());
  server.arrange('post', '/sprints/{sprint_id}/close', buildProjectChange());
  await renderTab({ sprints: [activeSprint] });
  await pressButton('Close sprint');

  await pressButton('Close sprint');

  const [creation] = server.getRequests('post', '/projects/{project_id}/sprints');
  const [closure] = server.getRequests('post', '/sprints/{sprint_id}/close');
  expect(closure.body).toEqual({ nextSprintId: creation.body.id });
});

test('a plan that the server refuses is previewed again', async () => {
  const sprints = [{ ...nextSprint, isNew: true, taskIds: [unplannedTask.id] }];
  server.arrange('get', PLAN_PATH, { sprints, undatedTaskCount: 0 });
  await renderTab();
  await pressButton('Plan sprints');
  server.arrange('post', PLAN_PATH, async () => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    return refuseWith(409, 'sprint_overlap')();
  });
  server.arrange('get', PLAN_PATH, { sprints: [], undatedTaskCount: 0 });

  await pressButton('Create 1 sprint');
  await advanceTime(100);
  await advanceTime();

  expect(screen.getByText('Nothing to plan')).toBeOnTheScreen();
});

test('an archived project shows its sprints without actions', async () => {
  await renderTab({ archived: true });

  expect(screen.getByText(plannedTask.title)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /New sprint|Edit|Close sprint|Choose/ })).toBeNull();
});

test('offline, an action explains why it does nothing', async () => {
  await renderTab();
  act(() => device.setHasNetwork(false));

  await pressButton('Close sprint');

  expect(screen.getByText('You’re offline. Reconnect to do this.')).toBeOnTheScreen();
});
