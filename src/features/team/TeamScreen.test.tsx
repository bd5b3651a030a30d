import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildContact,
  buildFriendList,
  buildMember,
  buildProject,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderScreen,
  server,
  terminateApp,
} from '../../../tests/render';
import { TeamScreen } from './TeamScreen';

const MEMBERS_PATH = '/projects/{project_id}/members';
const tom = buildMember({ userId: 'user-tom', displayName: 'Tom Lindqvist', role: 'member' });

async function renderTeam({ project = buildProject(), friends = [buildContact()] } = {}) {
  server.arrange('get', '/projects/{project_id}', project);
  server.arrange('get', '/friends', buildFriendList({ friends }));
  server.arrange('get', '/member-profiles', { profiles: [] });
  server.arrange('patch', MEMBERS_PATH, project);
  await renderScreen(<TeamScreen projectId={PROJECT_ID} isCreateFlow />);
}

function toggleTom() {
  fireEvent.press(screen.getByRole('checkbox', { name: 'Tom Lindqvist' }));
}

function typeOwnSkills(text: string) {
  fireEvent.changeText(screen.getByLabelText('Skills of Maya Okafor'), text);
}

test('Generate tasks saves the team and opens the plan', async () => {
  await renderTeam();
  toggleTom();
  fireEvent.changeText(screen.getByLabelText('Role of Tom Lindqvist'), 'Engineer');

  await pressButton('Generate tasks');

  expect(server.getRequests('patch', MEMBERS_PATH)[0]?.body).toMatchObject({
    added: [{ userId: 'user-tom', jobTitle: 'Engineer', skills: '' }],
  });
  expect(screen).toHavePathnameWithParams(`/projects/${PROJECT_ID}/plan?flow=create`);
});

test('an owner without friends is told how to go on', async () => {
  await renderTeam({ friends: [] });

  expect(screen.getByText('It’s just you for now')).toBeOnTheScreen();
});

test('typed text survives a restart', async () => {
  await renderTeam();
  typeOwnSkills('Pricing');

  await terminateApp();
  await renderTeam();

  expect(screen.getByLabelText('Skills of Maya Okafor')).toHaveDisplayValue('Pricing');
});

test('a refused save says why and keeps the text', async () => {
  await renderTeam();
  server.arrange('patch', MEMBERS_PATH, refuseWith(409, 'not_friend'));
  typeOwnSkills('Pricing');

  await pressButton('Generate tasks');

  expect(screen.getByText('Only accepted friends can join a project.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Skills of Maya Okafor')).toHaveDisplayValue('Pricing');
});

test('skills over the limit are not sent', async () => {
  await renderTeam();
  typeOwnSkills('x'.repeat(501));

  await pressButton('Generate tasks');

  expect(screen.getAllByText('Keep the skills to 500 characters.')).not.toHaveLength(0);
  expect(server.getRequests('patch', MEMBERS_PATH)).toHaveLength(0);
});

test('a member is removed only after a confirmation', async () => {
  await renderTeam({ project: buildProject({ members: [buildMember(), tom] }) });
  toggleTom();

  await pressButton('Generate tasks');
  expect(server.getRequests('patch', MEMBERS_PATH)).toHaveLength(0);
  await pressButton('Remove');

  expect(server.getRequests('patch', MEMBERS_PATH)[0]?.body).toMatchObject({
    removedUserIds: ['user-tom'],
  });
});

test('a member sees the team without controls', async () => {
  await renderTeam({ project: buildProject({ ownerId: 'user-tom' }) });

  expect(screen.getByText('Only the owner can change the team.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Generate tasks' })).toBeNull();
});

test('100 members mount one page of cards', async () => {
  const members = Array.from({ length: 99 }, (_, index) => ({ ...tom, userId: `user-${index}` }));

  await renderTeam({ project: buildProject({ members: [buildMember(), ...members] }) });

  expect(screen.getAllByLabelText(/^Skills of/)).toHaveLength(10);
});
