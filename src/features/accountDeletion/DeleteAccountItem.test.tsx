import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildAccount,
  buildMember,
  buildProject,
  buildProjectListItem,
  device,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderApp,
  server,
  timeOut,
  USER_ID,
} from '../../../tests/render';

const OWNER_PATH = '/projects/{project_id}/owner';
const tom = buildMember({ userId: 'user-tom', displayName: 'Tom Lindqvist', role: 'member' });

async function openConfirmation(account = buildAccount()) {
  await renderApp('/account', { account });
  await pressButton('Delete account');
  // The query cache is saved once a second.
  await advanceTime(1_000);
}

async function transferToTom() {
  await pressButton(/Riverside Bike Share/);
  fireEvent.press(screen.getByRole('radio', { name: /Tom Lindqvist/ }));
  await advanceTime(1_000);
}

async function listUserStorageKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(USER_ID));
}

beforeEach(() => {
  server.arrange('get', '/projects', {
    projects: [
      buildProjectListItem({ memberCount: 2 }),
      buildProjectListItem({ id: 'harvest', name: 'Harvest Festival', memberCount: 1 }),
      buildProjectListItem({ id: 'clinic', name: 'Clinic Portal', role: 'member' }),
    ],
  });
  server.arrange('get', '/projects/{project_id}', buildProject({ members: [buildMember(), tom] }));
  server.arrange('delete', '/account');
});

test('the confirmation counts owned projects and warns about store billing', async () => {
  await openConfirmation(buildAccount({ plan: 'premium' }));

  expect(screen.getByText(/^Your data and the 2 projects you own/)).toBeOnTheScreen();
  expect(screen.getByText(/doesn’t cancel a Premium subscription/)).toBeOnTheScreen();
});

test('deleting transfers the chosen project and clears the device', async () => {
  server.arrange('put', OWNER_PATH, buildProject());
  await openConfirmation();
  await transferToTom();
  expect(await listUserStorageKeys()).not.toEqual([]);

  await pressButton('Delete account');

  expect(server.getRequests('put', OWNER_PATH)).toMatchObject([
    { path: { project_id: PROJECT_ID }, body: { userId: tom.userId } },
  ]);
  expect(screen).toHavePathname('/sign-in');
  expect([device.storedToken, await listUserStorageKeys()]).toEqual([null, []]);
});

test('nothing is deleted when a transfer fails', async () => {
  server.arrange('put', OWNER_PATH, refuseWith(409, 'not_member'));
  await openConfirmation();
  await transferToTom();

  await pressButton('Delete account');

  expect(screen.getByText('This person is no longer in the project.')).toBeOnTheScreen();
  expect(server.getRequests('delete', '/account')).toEqual([]);
});

test('deleting waits for a current list of projects', async () => {
  await renderApp('/account');
  server.arrange('get', '/projects', refuseWith(500, 'internal_error'));

  await pressButton('Delete account');

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test('the device is cleared when the response was lost', async () => {
  await openConfirmation();
  server.arrange('delete', '/account', timeOut);
  await pressButton('Delete account');
  server.arrange('get', '/account', refuseWith(401, 'unauthenticated'));

  await advanceTime(20_000);

  expect(screen).toHavePathname('/sign-in');
  expect(await listUserStorageKeys()).toEqual([]);
});
