import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { buildOutput } from '../../../dev/fakeServer/deliverableFixtures';
import {
  buildProject,
  buildProjectChange,
  buildTaskCard,
  createDeferred,
  device,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderScreen,
  server,
} from '../../../tests/render';
import type { Output } from './outputs/outputQueries';
import { MAX_OUTPUT_BYTES } from './outputs/useOutputUpload';
import { TaskOutputsSection } from './TaskOutputsSection';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const LIST_PATH = '/tasks/{task_id}/outputs';
const UPLOAD_PATH = '/tasks/{task_id}/file';
const task = buildTaskCard();

function renderOutputs(outputs: Output[] = [], projectFields = {}) {
  server.arrange('get', '/projects/{project_id}', buildProject(projectFields));
  server.arrange('get', LIST_PATH, { outputs });
  return renderScreen(<TaskOutputsSection projectId={PROJECT_ID} taskId={task.id} canEdit />);
}

async function chooseFile(sizeBytes = 49_152) {
  device.pickedFile = { uri: 'file:///a', name: 'timings.csv', mimeType: 'text/csv', sizeBytes };
  fireEvent.press(screen.getByLabelText('Add an output'));
  fireEvent.press(screen.getByText('File'));
  await pressButton('Choose file');
}

test('Retry sends the file again under the same id, and the list shows it', async () => {
  await renderOutputs();
  server.arrange('post', UPLOAD_PATH, refuseWith(500, 'internal_error'));
  await chooseFile();
  server.arrange('post', UPLOAD_PATH, buildProjectChange({ tasks: [task] }));
  server.arrange('get', LIST_PATH, { outputs: [buildOutput()] });

  await pressButton('Retry');

  const [first, second] = server.getRequests('post', UPLOAD_PATH);
  expect(second?.body).toEqual(first?.body);
  expect(screen.getByLabelText('Delete timings.csv')).toBeOnTheScreen();
});

test('canceling an upload returns to the file choice without an error', async () => {
  await renderOutputs();
  server.arrange('post', UPLOAD_PATH, () => createDeferred().promise);
  await chooseFile();
  expect(screen.getByText('50%')).toBeOnTheScreen();

  await pressButton('Cancel upload');

  expect(screen.getByText('Any file up to 50 MB')).toBeOnTheScreen();
  expect(screen.queryByText('Upload failed')).not.toBeOnTheScreen();
});

test('an oversized file is refused without a request', async () => {
  await renderOutputs();

  await chooseFile(MAX_OUTPUT_BYTES + 1);

  expect(screen.getByText('This file is over 50 MB.')).toBeOnTheScreen();
  expect(server.getRequests('post', UPLOAD_PATH)).toHaveLength(0);
});

test('a refused address stays in its field with an example', async () => {
  await renderOutputs();
  server.arrange(
    'post',
    '/tasks/{task_id}/link',
    refuseWith(422, 'invalid_request', { fields: { url: 'expected an http or https URL' } }),
  );
  fireEvent.press(screen.getByLabelText('Add an output'));
  fireEvent.changeText(screen.getByLabelText('Web address'), 'the report');

  await pressButton('Add link');

  expect(screen.getByText(/^Enter a web address/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('the report')).toBeOnTheScreen();
});

test('pressing a file opens the share sheet', async () => {
  await renderOutputs([buildOutput()]);
  server.arrange('get', '/outputs/{output_id}/file', () => undefined);

  await pressButton(/^timings.csv/);

  expect(device.sharedFileNames).toEqual(['timings.csv']);
});

test('pressing a link opens it', async () => {
  await renderOutputs([buildOutput({ name: 'Docs', url: 'https://example.com/docs' })]);

  fireEvent.press(screen.getByRole('link', { name: /^Docs/ }));

  expect(openURL).toHaveBeenCalledWith('https://example.com/docs');
});

test('a member can delete only their own outputs', async () => {
  const teammateOutput = buildOutput({ id: 'output-map', name: 'map.png', authorId: 'user-tom' });

  await renderOutputs([buildOutput(), teammateOutput], { ownerId: 'user-sofia' });

  expect(screen.getByLabelText('Delete timings.csv')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Delete map.png')).not.toBeOnTheScreen();
});
