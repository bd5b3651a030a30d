import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildForecast,
  buildProject,
  buildTaskCard,
  device,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderScreen,
  server,
} from '../../../tests/render';
import { enqueueMove } from '../moves/moveQueue';
import { ProjectScreen } from './ProjectScreen';

function renderProject(tab?: string) {
  return renderScreen(<ProjectScreen projectId={PROJECT_ID} tab={tab} />);
}

beforeEach(() => {
  server.arrange('get', '/projects/{project_id}/deliverables', { deliverables: [] });
  server.arrange('get', '/projects/{project_id}', buildProject());
  server.arrange('get', '/projects/{project_id}/board', { revision: 1, tasks: [] });
  server.arrange('get', '/projects/{project_id}/forecast', buildForecast());
});

test('the header gives the name and the progress', async () => {
  await renderProject();

  expect(screen.getByRole('heading', { name: 'Riverside Bike Share' })).toBeOnTheScreen();
  expect(screen.getByText(/· 0% done/)).toBeOnTheScreen();
});

test('the progress includes a queued move, and rounds half up', async () => {
  const tasks = Array.from({ length: 8 }, (_, index) => buildTaskCard({ id: `task-${index}` }));
  server.arrange('get', '/projects/{project_id}/board', { revision: 1, tasks });
  await renderProject();

  act(() => {
    device.setHasNetwork(false);
    const task = { projectId: PROJECT_ID, taskId: 'task-0', taskTitle: 'Set up CI' };
    enqueueMove({ ...task, status: 'done', position: null });
  });

  expect(screen.getByText(/13% done/)).toBeOnTheScreen();
});

test('an unknown tab shows the overview', async () => {
  await renderProject('timeline');

  expect(screen.getByRole('tab', { name: 'Overview' })).toBeSelected();
});

test('New task opens the task form', async () => {
  await renderProject();

  await pressButton('New task');

  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});

test('New task explains itself while offline', async () => {
  await renderProject();
  act(() => device.setHasNetwork(false));

  await pressButton('New task');

  expect(screen.getByText('You’re offline. Reconnect to do this.')).toBeOnTheScreen();
});

test.each([
  ['overview', '/projects/{project_id}/forecast'],
  ['activity', '/projects/{project_id}/activity'],
] as const)('%s claims no offline copy without its own cached data', async (tab, path) => {
  server.arrange('get', path, refuseWith(500, 'internal_error'));
  await renderProject(tab);

  act(() => device.setHasNetwork(false));

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByText(/showing your copy/)).not.toBeOnTheScreen();
});

test.each(['overview', 'kanban', 'activity'])('%s names its offline copy', async (tab) => {
  server.arrange('get', '/projects/{project_id}/activity', { items: [], nextCursor: null });
  await renderProject(tab);

  act(() => device.setHasNetwork(false));

  expect(screen.getByText(/showing your copy/)).toBeOnTheScreen();
});

test('the owner of an empty project can generate tasks', async () => {
  await renderProject();

  await pressButton('Generate tasks');

  expect(screen).toHavePathname(`/projects/${PROJECT_ID}/plan`);
});

test('a member of an empty project cannot generate tasks', async () => {
  server.arrange('get', '/projects/{project_id}', buildProject({ ownerId: 'user-tom' }));

  await renderProject();

  expect(screen.getByText('The owner hasn’t added tasks yet.')).toBeOnTheScreen();
  expect(screen.queryByText('Generate tasks')).not.toBeOnTheScreen();
});

test('an archived project says so and offers no new task', async () => {
  server.arrange('get', '/projects/{project_id}', buildProject({ archived: true }));

  await renderProject();

  expect(screen.getByText('Archived · read-only')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /New task|Add task/ })).not.toBeOnTheScreen();
});

test('losing access replaces the project and its tabs', async () => {
  await renderProject();
  for (const path of ['', '/board', '/forecast'] as const) {
    server.arrange('get', `/projects/{project_id}${path}`, refuseWith(404, 'not_found'));
  }

  act(() => device.emitUserChange({ staleTopics: [], revokedProjectIds: [PROJECT_ID] }));
  await advanceTime();

  expect(screen.getByText('This is no longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});
