import { useMutation } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import {
  advanceTime,
  buildAccount,
  buildProject,
  device,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderScreen,
  server,
  terminateApp,
  timeOut,
} from '../../../tests/render';
import { api } from '../../api/client';
import { useProject } from '../../api/queries';
import { PressableButton } from '../../ui';
import { OfflineBanner } from './OfflineBanner';
import { QueryContent } from './QueryContent';
import { requireOnline } from './requireOnline';

const PROJECT_PATH = '/projects/{project_id}';
const OFFLINE_MESSAGE = 'You’re offline. Reconnect to do this.';

function ProjectName() {
  const project = useProject(PROJECT_ID);
  return (
    <>
      <OfflineBanner updatedAt={project.dataUpdatedAt} />
      <QueryContent query={project} subject="this project" skeleton={<Text>Skeleton</Text>}>
        {({ name }) => <Text>{name}</Text>}
      </QueryContent>
    </>
  );
}

function SaveButton({ meta }) {
  const save = useMutation({
    mutationFn: (displayName) => api.patch('/account', { body: { displayName } }),
    meta,
  });
  return <PressableButton label="Save" onPress={() => save.mutate('Maya')} />;
}

test('a cached screen opens after an offline cold start, under the banner', async () => {
  server.arrange('get', PROJECT_PATH, buildProject());
  await renderScreen(<ProjectName />);
  await advanceTime(1000);
  await terminateApp();
  device.setHasNetwork(false);

  await renderScreen(<ProjectName />, { account: null });

  expect(screen.getByText('Riverside Bike Share')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline · showing your copy from \d/)).toBeOnTheScreen();
});

test('a screen without a cache loads by itself once the server answers', async () => {
  server.arrange('get', PROJECT_PATH, buildProject());
  server.isReachable = false;
  await renderScreen(<ProjectName />);
  expect(screen.getByText('This will load when you reconnect.')).toBeOnTheScreen();

  server.isReachable = true;
  await advanceTime(1000);

  expect(screen.getByText('Riverside Bike Share')).toBeOnTheScreen();
});

test('Retry loads a screen that timed out', async () => {
  server.arrange('get', PROJECT_PATH, timeOut);
  await renderScreen(<ProjectName />);
  expect(screen.getByText('Couldn’t load this project')).toBeOnTheScreen();
  server.arrange('get', PROJECT_PATH, buildProject());

  await pressButton('Retry');

  expect(screen.getByText('Riverside Bike Share')).toBeOnTheScreen();
});

test('a refusal replaces cached data with "no longer available"', async () => {
  server.arrange('get', PROJECT_PATH, buildProject());
  await renderScreen(<ProjectName />);
  server.arrange('get', PROJECT_PATH, refuseWith(404, 'not_found'));

  act(() => device.socket.onConnect());
  await advanceTime();

  expect(screen.getByText('This is no longer available')).toBeOnTheScreen();
});

test('an online-only action explains itself while offline', async () => {
  const onPress = jest.fn();
  device.setHasNetwork(false);
  await renderScreen(<PressableButton label="Edit" onPress={requireOnline(onPress)} />);

  await pressButton('Edit');

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(onPress).not.toHaveBeenCalled();
});

test('a mutation fails at once while offline and is not sent later', async () => {
  device.setHasNetwork(false);
  await renderScreen(<SaveButton />);

  await pressButton('Save');
  act(() => device.setHasNetwork(true));
  await advanceTime();

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(server.getRequests('patch', '/account')).toEqual([]);
});

test('Retry on a failed save sends the same change again', async () => {
  server.arrange('patch', '/account', refuseWith(500, 'internal_error'));
  await renderScreen(<SaveButton />);
  await pressButton('Save');
  server.arrange('patch', '/account', buildAccount());

  await pressButton('Retry');

  const bodies = server.getRequests('patch', '/account').map((request) => request.body);
  expect(bodies).toEqual([{ displayName: 'Maya' }, { displayName: 'Maya' }]);
});

test('a refused save shows its cause without Retry', async () => {
  server.arrange('patch', '/account', refuseWith(403, 'forbidden'));
  await renderScreen(<SaveButton />);

  await pressButton('Save');

  expect(screen.getByText('You don’t have permission to do this.')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

test('a form that handles its errors gets no snackbar', async () => {
  server.arrange('patch', '/account', refuseWith(500, 'internal_error'));
  await renderScreen(<SaveButton meta={{ handlesErrors: true }} />);

  await pressButton('Save');

  expect(screen.queryByText('Couldn’t save your change')).toBeNull();
});
