import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildMember,
  buildProject,
  device,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderScreen,
  server,
  USER_ID,
} from '../../../tests/render';
import type { Schemas } from '../../api/types';
import { SettingsTab } from './SettingsTab';

const PROJECT_PATH = '/projects/{project_id}';
const MEMBER_PATH = '/projects/{project_id}/members/{user_id}';
const tom = buildMember({ userId: 'user-tom', displayName: 'Tom Lindqvist', role: 'member' });
const OWNED_BY_TOM = {
  ownerId: tom.userId,
  members: [buildMember({ role: 'member' }), buildMember({ ...tom, role: 'owner' })],
};

/** Makes the server hold a project with `overrides`, and returns that project. */
function arrangeProject(overrides: Partial<Schemas['ProjectDetail']> = {}) {
  const project = buildProject({ members: [buildMember(), tom], ...overrides });
  server.arrange('get', PROJECT_PATH, project);
  return project;
}

async function renderSettings(overrides: Partial<Schemas['ProjectDetail']> = {}) {
  arrangeProject(overrides);
  await renderScreen(<SettingsTab projectId={PROJECT_ID} />);
}

async function renameProject(name: string) {
  await pressButton(/^Name/);
  fireEvent.changeText(screen.getByDisplayValue('Riverside Bike Share'), name);
  await pressButton('Save');
}

test('a new name shows after saving', async () => {
  await renderSettings();
  server.arrange('patch', PROJECT_PATH, ({ body }) => arrangeProject({ name: body.name ?? '' }));

  await renameProject(' Harbor Bikes ');

  expect(screen.getByRole('button', { name: /Harbor Bikes/ })).toBeOnTheScreen();
});

test('a blank name is refused beside the field', async () => {
  await renderSettings();

  await renameProject('  ');

  expect(screen.getByText('Give the project a name.')).toBeOnTheScreen();
});

test('the working days can be changed', async () => {
  await renderSettings();
  server.arrange('patch', PROJECT_PATH, ({ body }) =>
    arrangeProject({ workingWeekdays: body.workingWeekdays ?? [] }),
  );

  await pressButton(/Working days/);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Saturday' }));
  await pressButton('Save');

  expect(screen.getByText('Mon–Sat')).toBeOnTheScreen();
});

test('a member can only open the summary and GitHub, export and leave', async () => {
  await renderSettings(OWNED_BY_TOM);

  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: /Summary/ }),
    screen.getByRole('button', { name: /GitHub/ }),
    screen.getByRole('button', { name: /Export project/ }),
    screen.getByRole('button', { name: 'Leave project' }),
  ]);
});

test('leaving removes the user’s own membership', async () => {
  await renderSettings(OWNED_BY_TOM);
  server.arrange('delete', MEMBER_PATH, undefined);

  await pressButton('Leave project');
  await pressButton('Leave');

  expect(server.getRequests('delete', MEMBER_PATH)[0]?.path.user_id).toBe(USER_ID);
});

test('a removed member leaves the list', async () => {
  await renderSettings();
  server.arrange('delete', MEMBER_PATH, () => void arrangeProject({ members: [buildMember()] }));

  await pressButton(/Tom Lindqvist/);
  await pressButton('Remove from project');
  await pressButton('Remove');

  expect(screen.queryByRole('button', { name: /^Tom Lindqvist/ })).toBeNull();
});

describe('a team of 100', () => {
  const others = Array.from({ length: 98 }, (_, index) =>
    buildMember({ userId: `user-${index}`, displayName: `Teammate ${index}`, role: 'member' }),
  );

  beforeEach(() => renderSettings({ members: [buildMember(), ...others, tom] }));

  test('shows only the owner and five members inline', () => {
    expect(screen.getAllByText(/^Teammate/)).toHaveLength(5);
  });

  test('the last member can be found and removed', async () => {
    server.arrange('delete', MEMBER_PATH, undefined);

    await pressButton('See all 100 members');
    fireEvent.changeText(screen.getByPlaceholderText('Search members'), 'lindq');
    await pressButton(/Tom Lindqvist/);
    await pressButton('Remove from project');
    await pressButton('Remove');

    expect(server.getRequests('delete', MEMBER_PATH)[0]?.path.user_id).toBe(tom.userId);
  });
});

test('after a transfer the previous owner sees a member’s settings', async () => {
  await renderSettings();
  server.arrange('put', '/projects/{project_id}/owner', () => arrangeProject(OWNED_BY_TOM));

  await pressButton(/Tom Lindqvist/);
  await pressButton('Transfer ownership');
  await pressButton('Transfer');

  expect(screen.getByText('Only the owner can change these settings.')).toBeOnTheScreen();
});

test('an archived project can be edited again after it is restored', async () => {
  await renderSettings({ archived: true });
  server.arrange('put', '/projects/{project_id}/archived', ({ body }) => arrangeProject(body));
  expect(screen.queryByRole('button', { name: /^Name/ })).toBeNull();

  await pressButton('Restore project');

  expect(screen.getByRole('button', { name: /^Name/ })).toBeOnTheScreen();
});

test('a failed deletion is shown in its confirmation', async () => {
  await renderSettings();
  server.arrange('delete', PROJECT_PATH, refuseWith(500, 'internal_error'));

  await pressButton('Delete project');
  await pressButton('Delete');

  expect(screen.getByText('Something went wrong on our side. Try again.')).toBeOnTheScreen();
});

test('a repeated deletion counts as done', async () => {
  await renderSettings();
  server.arrange('delete', PROJECT_PATH, refuseWith(404, 'not_found'));

  await pressButton('Delete project');
  await pressButton('Delete');

  expect(screen.getByText('Project deleted')).toBeOnTheScreen();
});

test('offline, a setting says why it cannot be changed', async () => {
  await renderSettings();
  act(() => device.setHasNetwork(false));

  await pressButton(/^Name/);

  expect(screen.getByText('You’re offline. Reconnect to do this.')).toBeOnTheScreen();
});
