import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildProject,
  device,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderApp,
  renderScreen,
  server,
  terminateApp,
} from '../../../tests/render';
import { InviteSheet } from './InviteSheet';
import { JoinScreen } from './JoinScreen';
import { JoinSheet } from './JoinSheet';
import { usePendingInvite } from './pendingInvite';

const INVITE_PATH = '/projects/{project_id}/invite';
const CODE = 'K7M01-QX9TB';
const link = {
  code: CODE,
  url: `https://planloom.test/join/${CODE}`,
  expiresAt: '2027-03-24T09:00:00Z',
};

describe('the owner', () => {
  async function renderInviteSheet(currentLink: typeof link | null) {
    server.arrange('get', INVITE_PATH, { link: currentLink });
    server.arrange('put', INVITE_PATH, { link });
    await renderScreen(<InviteSheet project={buildProject()} onClose={jest.fn()} />);
  }

  test('sees the code after creating a link', async () => {
    await renderInviteSheet(null);

    await pressButton('Create link');

    expect(screen.getByText(CODE)).toBeOnTheScreen();
  });

  test('shares the link with the project’s name', async () => {
    await renderInviteSheet(link);

    await pressButton('Share link');

    expect(device.sharedTexts).toEqual([`Join “Riverside Bike Share” on Planloom: ${link.url}`]);
  });

  test('turns the link off', async () => {
    server.arrange('delete', INVITE_PATH, { link: null });
    await renderInviteSheet(link);

    await pressButton('Turn off link');
    await pressButton('Turn off');

    expect(screen.getByRole('button', { name: 'Create link' })).toBeOnTheScreen();
  });
});

describe('a typed code', () => {
  async function joinWithCode(code: string) {
    await renderScreen(<JoinSheet onClose={jest.fn()} />);
    fireEvent.changeText(screen.getByLabelText('Invite code or link'), code);
    await pressButton('Join project');
  }

  test('opens the project', async () => {
    server.arrange('post', '/invites/accept', buildProject());

    await joinWithCode('k7m01 qx9tb');

    expect(screen).toHavePathname(`/projects/${PROJECT_ID}`);
  });

  test('that is wrong is refused beside the field', async () => {
    server.arrange('post', '/invites/accept', refuseWith(404, 'invalid_invite'));

    await joinWithCode('00000-00000');

    expect(screen.getByText(/This invite is wrong or has expired/)).toBeOnTheScreen();
  });
});

describe('an opened link', () => {
  function SignedInScreen() {
    usePendingInvite();
    return null;
  }

  async function restartSignedIn() {
    await terminateApp();
    await renderScreen(<SignedInScreen />);
  }

  test('that expired says what to do', async () => {
    server.arrange('post', '/invites/preview', refuseWith(404, 'invalid_invite'));

    await renderScreen(<JoinScreen code={CODE} />);

    expect(screen.getByText('This invite no longer works')).toBeOnTheScreen();
  });

  test.each([
    ['Close', '/sign-in'],
    ['Sign in', '/sign-in'],
    ['Create account', '/sign-up'],
  ])('that launches the app without a session leads from %s to %s', async (name, expectedPath) => {
    await renderApp(`/join/${CODE}`, { account: null });

    await pressButton(name);

    expect(screen).toHavePathname(expectedPath);
  });

  test.each(['Close', 'Back to projects'])(
    'that launches the app with a session leads from %s to Projects',
    async (name) => {
      server.arrange('post', '/invites/preview', refuseWith(404, 'invalid_invite'));
      await renderApp(`/join/${CODE}`);

      await pressButton(name);

      expect(screen).toHavePathname('/');
    },
  );

  test('reopens once after a restart and a sign-in', async () => {
    await renderScreen(<JoinScreen code={CODE} />, { account: null });

    await restartSignedIn();
    expect(screen).toHavePathname(`/join/${CODE}`);
    await restartSignedIn();
    expect(screen).toHavePathname('/');
  });
});
