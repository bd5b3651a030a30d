import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildForecast,
  buildMember,
  buildProject,
  buildProjectChange,
  buildTaskCard,
  buildTaskDetail,
  createDeferred,
  device,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderScreen,
  server,
  signIn,
  USER_ID,
} from '../../../../tests/render';
import { getBoardQueryOptions } from '../../../api/boardCache';
import { getProjectQueryOptions } from '../../../api/queries';
import { queryClient } from '../../../api/queryClient';
import { addDays, getToday } from '../../../lib/calendarDate';
import { TaskDetailScreen } from './TaskDetailScreen';

const TASK_PATH = '/tasks/{task_id}';
const STEP_PATH = '/tasks/{task_id}/steps/{step_id}';
const FORECAST_PATH = '/projects/{project_id}/forecast';
const TASK_ID = buildTaskCard().id;
const members = [
  buildMember(),
  buildMember({ userId: 'user-tom', displayName: 'Tom Lindqvist', role: 'member' }),
];
const teammateProject = { ownerId: 'user-sofia' };
const dependency = buildTaskCard({ id: 'task-ci', title: 'Set up CI', status: 'review' });
const step = { id: 'step-scan', text: 'Scan the code', done: false };

function arrangeTask(taskFields = {}, projectFields = {}) {
  const task = buildTaskDetail(taskFields);
  server.arrange('get', '/projects/{project_id}', buildProject({ members, ...projectFields }));
  server.arrange('get', '/projects/{project_id}/board', { revision: 1, tasks: [task, dependency] });
  server.arrange('get', FORECAST_PATH, buildForecast({ criticalTaskIds: [TASK_ID] }));
  server.arrange('get', '/projects/{project_id}/deliverables', { deliverables: [] });
  server.arrange('get', '/tasks/{task_id}/outputs', { outputs: [] });
  server.arrange('get', TASK_PATH, task);
  server.arrange('patch', TASK_PATH, buildProjectChange());
}

function renderDetail() {
  return renderScreen(<TaskDetailScreen projectId={PROJECT_ID} taskId={TASK_ID} />);
}

async function renderTask(taskFields = {}, projectFields = {}) {
  arrangeTask(taskFields, projectFields);
  await renderDetail();
}

function listUpdates() {
  return server.getRequests('patch', TASK_PATH).map(({ body }) => body);
}

function getStep() {
  return screen.getByRole('checkbox', { name: step.text });
}

test.each([
  ['todo', 'Start task', 'in_progress'],
  ['in_progress', 'Move to Review', 'review'],
  ['review', 'Mark as done', 'done'],
  ['done', 'Reopen', 'in_progress'],
])('the footer of a %s task, "%s", moves it to %s', async (status, label, expectedStatus) => {
  await renderTask({ status });

  await pressButton(label);

  expect(listUpdates()).toMatchObject([{ status: expectedStatus }]);
});

test('a double tap on Mark as done does not reopen the task', async () => {
  await renderTask({ status: 'review' });
  server.arrange('patch', TASK_PATH, () => createDeferred().promise);

  await pressButton('Mark as done');
  await pressButton('Reopen');

  expect(screen.getByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
});

test('the heading marks a late task on the critical path', async () => {
  await renderTask({ dueDate: addDays(getToday(), -2) });

  expect(screen.getByText('2 days late')).toBeOnTheScreen();
  expect(screen.getByText('Critical path')).toBeOnTheScreen();
});

test('a locked task names its blocker and offers no move', async () => {
  await renderTask({ dependsOn: [dependency.id] });

  expect(screen.getByText('To do · Locked')).toBeOnTheScreen();
  expect(screen.getByText('Set up CI')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Start task|^Status/ })).toBeNull();
});

test('a started task warns of an unfinished dependency and can still move', async () => {
  await renderTask({ status: 'review', dependsOn: [dependency.id] });

  expect(screen.getByText('“Set up CI” isn’t done yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark as done' })).toBeEnabled();
});

test.each([
  [teammateProject, 'Only Tom or the owner can edit this task. You can still comment.'],
  [{ archived: true }, 'This project is archived, so its tasks can’t be changed.'],
])('read-only task %# says why and has no editing control', async (projectFields, message) => {
  await renderTask({ assigneeId: 'user-tom', techSteps: [step] }, projectFields);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
  // Commenting stays open to every member.
  const commentButton = screen.queryByRole('button', { name: 'Add a comment' });
  const buttons = screen.queryAllByRole('button', { name: /^(Add|Edit|Start|Assignee|Status)/ });
  expect(buttons.filter((button) => button !== commentButton)).toHaveLength(0);
});

test('a member takes an unassigned task', async () => {
  await renderTask({ assigneeId: null }, teammateProject);

  await pressButton('Take this task');

  expect(listUpdates()).toEqual([{ assigneeId: USER_ID }]);
});

test('a tick shows before the server answers, and stays afterwards', async () => {
  await renderTask({ techSteps: [step] });
  const response = createDeferred();
  server.arrange('patch', STEP_PATH, () => response.promise);

  fireEvent.press(getStep());
  expect(getStep()).toBeChecked();

  server.arrange('get', TASK_PATH, buildTaskDetail({ techSteps: [{ ...step, done: true }] }));
  response.resolve(buildProjectChange());
  await advanceTime();
  expect(getStep()).toBeChecked();
});

test('a failed tick rolls back and offers Retry', async () => {
  await renderTask({ techSteps: [step] });
  server.arrange('patch', STEP_PATH, refuseWith(500, 'internal_error'));

  fireEvent.press(getStep());
  await advanceTime();

  expect(getStep()).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a risk from the brief opens its quote', async () => {
  const risks = [{ text: 'High water', page: 9, quote: 'The river floods in spring' }];
  await renderTask({ risks: ['High water'] }, { summary: { ...buildProject().summary, risks } });

  await pressButton('Source, page 9');

  expect(screen.getByText('The river floods in spring')).toBeOnTheScreen();
});

test('removing a risk keeps the one that a teammate added meanwhile', async () => {
  await renderTask({ risks: ['High water'] });
  await pressButton('High water');
  server.arrange('get', TASK_PATH, buildTaskDetail({ risks: ['Weak signal', 'High water'] }));
  act(() => device.emitProjectChange(buildProjectChange({ tasks: [buildTaskCard()] })));
  await advanceTime();

  await pressButton('Remove');

  expect(listUpdates()).toEqual([
    { risks: ['Weak signal'], base: { risks: ['Weak signal', 'High water'] } },
  ]);
});

test('offline, a task opens from its cached card and its status still moves', async () => {
  arrangeTask();
  await signIn();
  await queryClient.fetchQuery(getProjectQueryOptions(PROJECT_ID));
  await queryClient.fetchQuery(getBoardQueryOptions(PROJECT_ID));
  device.setHasNetwork(false);
  await renderDetail();

  await pressButton('Start task');

  expect(screen.getByRole('button', { name: 'Status, In progress' })).toBeOnTheScreen();
  expect(screen.getByText(/steps and risks will load when you reconnect/)).toBeOnTheScreen();
  expect(screen.getByText('1 move will sync when you reconnect.')).toBeOnTheScreen();
});

test('offline, an edit says why it is unavailable', async () => {
  await renderTask();
  act(() => device.setHasNetwork(false));

  await pressButton(/^Assignee/);

  expect(screen.getByText('You’re offline. Reconnect to do this.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a task that a teammate deletes is no longer available', async () => {
  await renderTask();
  server.arrange('get', TASK_PATH, refuseWith(404, 'not_found'));

  act(() => device.emitProjectChange(buildProjectChange({ deletedTaskIds: [TASK_ID] })));
  await advanceTime();

  expect(screen.getByText('This is no longer available')).toBeOnTheScreen();
});

test('the phase can change to one that only another task names', async () => {
  arrangeTask();
  const tasks = [buildTaskCard(), { ...dependency, phase: 'Launch' }];
  server.arrange('get', '/projects/{project_id}/board', { revision: 1, tasks });
  await renderDetail();

  await pressButton(/^Phase/);
  fireEvent.press(screen.getByRole('radio', { name: 'Launch' }));
  await advanceTime(0);

  expect(listUpdates()).toEqual([{ phase: 'Launch' }]);
});
