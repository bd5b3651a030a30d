import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildMember,
  buildTaskCard,
  pressButton,
  renderScreen,
} from '../../../../tests/render';
import { ApiError } from '../../../api/apiError';
import { DependencyPickerSheet } from './DependencyPickerSheet';

const LOOP_MESSAGE = 'This would create a loop';
const task = buildTaskCard({ id: 'api', title: 'Build the dock API' });
const boardTasks = [
  task,
  buildTaskCard({ id: 'unlock', title: 'Build QR unlock', dependsOn: ['api'] }),
  buildTaskCard({ id: 'test', title: 'Run the field test', dependsOn: ['unlock'] }),
  buildTaskCard({ id: 'schema', title: 'Design the API schema' }),
];

async function renderPicker({ tasks = boardTasks, onSave = jest.fn() } = {}) {
  await renderScreen(
    <DependencyPickerSheet
      task={task}
      tasks={tasks}
      members={[buildMember()]}
      value={[]}
      onSave={onSave}
      onClose={jest.fn()}
    />,
  );
}

function getCandidate(name: RegExp) {
  return screen.getByRole('checkbox', { name });
}

test('a task that indirectly waits on this one stays unchecked and says why', async () => {
  await renderPicker();

  fireEvent.press(getCandidate(/Run the field test/));

  expect(getCandidate(/Run the field test/)).not.toBeChecked();
  expect(screen.getByText(LOOP_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('“Run the field test” already waits on this task.')).toBeOnTheScreen();
});

test('a cycle that only the server can see rejects the same row', async () => {
  const error = new ApiError('dependency_cycle', 'Cycle', 409, { taskId: 'schema' });
  await renderPicker({ onSave: jest.fn().mockRejectedValue(error) });
  fireEvent.press(getCandidate(/Design the API schema/));

  await pressButton('Save');

  expect(getCandidate(/Design the API schema/)).not.toBeChecked();
  expect(screen.getByText(LOOP_MESSAGE)).toBeOnTheScreen();
});

test('10,000 tasks mount one page of rows, and search reaches the last', async () => {
  const tasks = Array.from({ length: 10_000 }, (_, index) =>
    buildTaskCard({ id: String(index), title: `Task ${index}`, position: index }),
  );
  await renderPicker({ tasks });
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);

  fireEvent.changeText(screen.getByLabelText('Search tasks'), '9999');
  await advanceTime();

  expect(getCandidate(/Task 9999/)).toBeOnTheScreen();
});

test('a project with one task has nothing to choose', async () => {
  await renderPicker({ tasks: [task] });

  expect(screen.getByText('No other tasks in this project')).toBeOnTheScreen();
});
