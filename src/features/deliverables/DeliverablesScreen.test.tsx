import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDeliverable, buildOutput } from '../../../dev/fakeServer/deliverableFixtures';
import {
  advanceTime,
  buildProject,
  buildProjectChange,
  device,
  pressButton,
  PROJECT_ID,
  renderScreen,
  server,
  timeOut,
} from '../../../tests/render';
import type { Deliverable } from './deliverableQueries';
import { DeliverablesScreen } from './DeliverablesScreen';

const LIST_PATH = '/projects/{project_id}/deliverables';
const ACCEPT_PATH = '/deliverables/{deliverable_id}/accept';
const submitted = buildDeliverable({ status: 'submitted', outputs: [buildOutput()] });
const change = buildProjectChange({ staleTopics: ['deliverables'] });

function renderDeliverables(deliverables: Deliverable[], projectFields = {}) {
  server.arrange('get', '/projects/{project_id}', buildProject(projectFields));
  server.arrange('get', '/projects/{project_id}/board', { revision: 1, tasks: [] });
  server.arrange('get', LIST_PATH, { deliverables });
  return renderScreen(<DeliverablesScreen projectId={PROJECT_ID} />);
}

test('accepting updates the progress', async () => {
  await renderDeliverables([submitted]);
  server.arrange('post', ACCEPT_PATH, change);
  server.arrange('get', LIST_PATH, { deliverables: [{ ...submitted, status: 'accepted' }] });

  await pressButton('Accept Pilot report');

  expect(screen.getByText('1 of 1 accepted')).toBeOnTheScreen();
});

test('a member sees no owner controls', async () => {
  await renderDeliverables([submitted], { ownerId: 'user-sofia' });

  expect(screen.getByText('Waiting for the owner to accept.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Accept|Send back|New/ })).not.toBeOnTheScreen();
});

test('an archived project offers no change', async () => {
  await renderDeliverables([submitted], { archived: true });

  await pressButton(/^Pilot report/);

  expect(screen.getByText('Outputs')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Accept Pilot|Add an output|Delete/)).not.toBeOnTheScreen();
});

test('offline, accepting explains why it cannot', async () => {
  await renderDeliverables([submitted]);
  act(() => device.setHasNetwork(false));

  await pressButton('Accept Pilot report');

  expect(screen.getByText('You’re offline. Reconnect to do this.')).toBeOnTheScreen();
});

test('a failed creation keeps the name', async () => {
  await renderDeliverables([]);
  server.arrange('post', LIST_PATH, timeOut);
  await pressButton('Add deliverable');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Dock map');

  await pressButton('Save');

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Dock map')).toBeOnTheScreen();
});

test('a deleted deliverable leaves the list and closes its sheet', async () => {
  await renderDeliverables([buildDeliverable()]);
  server.arrange('delete', '/deliverables/{deliverable_id}', change);
  server.arrange('get', LIST_PATH, { deliverables: [] });
  await pressButton(/^Pilot report/);
  await pressButton('Delete deliverable');

  await pressButton('Delete');
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Add deliverable' })).toBeOnTheScreen();
});

test('a change to a task refreshes who works on a deliverable', async () => {
  await renderDeliverables([buildDeliverable()]);
  server.arrange('get', LIST_PATH, {
    deliverables: [buildDeliverable({ assigneeIds: [buildProject().ownerId] })],
  });

  act(() => device.emitProjectChange(buildProjectChange()));
  await advanceTime();

  expect(screen.getByText('Maya')).toBeOnTheScreen();
});
