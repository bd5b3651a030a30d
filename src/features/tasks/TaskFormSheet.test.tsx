import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildMember,
  buildProject,
  buildProjectChange,
  buildTaskCard,
  buildTaskDetail,
  pressButton,
  PROJECT_ID,
  renderScreen,
  refuseWith,
  server,
} from '../../../tests/render';
import { TaskFormSheet } from './TaskFormSheet';

const CREATE_PATH = '/projects/{project_id}/tasks';
const tom = buildMember({ userId: 'user-tom', displayName: 'Tom Lindqvist', role: 'member' });

async function renderForm(props = {}) {
  const onClose = jest.fn();
  server.arrange('get', '/projects/{project_id}', buildProject({ members: [buildMember(), tom] }));
  server.arrange('get', '/projects/{project_id}/board', { revision: 1, tasks: [buildTaskCard()] });
  server.arrange('post', CREATE_PATH, buildProjectChange());
  await renderScreen(<TaskFormSheet visible projectId={PROJECT_ID} onClose={onClose} {...props} />);
  return onClose;
}

function typeTitle(title: string) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

test('a new task is sent with its prefilled and chosen values', async () => {
  const onClose = await renderForm({ initialValues: { dueDate: '2027-03-26' } });
  typeTitle('  Order station signs ');
  await pressButton('Assignee, Unassigned');
  fireEvent.press(screen.getByRole('radio', { name: /Tom Lindqvist/ }));
  await pressButton('Blocked by, Nothing');
  fireEvent.press(screen.getByRole('checkbox', { name: /Build station map/ }));
  await pressButton('Save');

  await pressButton('Create task');

  expect(server.getRequests('post', CREATE_PATH)[0].body).toMatchObject({
    title: 'Order station signs',
    assigneeId: 'user-tom',
    dueDate: '2027-03-26',
    dependsOn: ['task-station-map'],
  });
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  [{ title: ' ' }, 'Give the task a title.'],
  [{ title: 'x'.repeat(121) }, 'Keep the title to 120 characters.'],
  [
    { title: 'Signs', startDate: '2027-03-26', dueDate: '2027-03-25' },
    'The due date can’t be before the start date.',
  ],
])('invalid input %# is explained and not sent', async (initialValues, message) => {
  await renderForm({ initialValues });

  await pressButton('Create task');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(server.getRequests('post', CREATE_PATH)).toEqual([]);
});

test('a failed save keeps the input, and the retry repeats the id', async () => {
  await renderForm();
  server.arrange('post', CREATE_PATH, refuseWith(500, 'internal_error'));
  typeTitle('Order station signs');
  await pressButton('Create task');
  expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();

  await pressButton('Create task');

  const [first, second] = server.getRequests('post', CREATE_PATH);
  expect(second.body).toEqual({ ...first.body, title: 'Order station signs' });
});

test('a retry names the fields that were edited since the failed request', async () => {
  await renderForm({ initialValues: { title: 'Order signs' } });
  server.arrange('post', CREATE_PATH, refuseWith(500, 'internal_error'));
  await pressButton('Create task');
  typeTitle('Order station signs');

  await pressButton('Create task');

  const requests = server.getRequests('post', CREATE_PATH);
  expect(requests.map(({ body }) => body.editedFields)).toEqual([[], ['title']]);
});

test('closing asks before discarding typed text', async () => {
  const onClose = await renderForm();
  typeTitle('Order');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('an edit sends only the fields that changed', async () => {
  server.arrange('patch', '/tasks/{task_id}', buildProjectChange());
  await renderForm({ task: buildTaskDetail({ description: 'Show the docks.', estimateDays: 3 }) });
  typeTitle('Build the map');

  await pressButton('Save');

  expect(server.getRequests('patch', '/tasks/{task_id}')[0].body).toEqual({
    title: 'Build the map',
  });
});
