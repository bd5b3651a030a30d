import { act, fireEvent, screen } from '@testing-library/react-native';

import * as authLayout from '../../../app/(auth)/_layout';
import * as signedInLayout from '../../../app/(signed-in)/_layout';
import * as rootLayout from '../../../app/_layout';
import {
  advanceTime,
  buildAccount,
  pressButton,
  refuseWith,
  renderRoutes,
  server,
  services,
} from '../../../tests/render';
import { api } from '../../api/client';
import { signOut } from './session';
import { SignInScreen } from './SignInScreen';

// The real layouts around blank screens, which send no requests.
const ROUTES = {
  _layout: rootLayout,
  '(auth)/_layout': authLayout,
  '(auth)/sign-in': SignInScreen,
  '(signed-in)/_layout': signedInLayout,
  '(signed-in)/index': () => null,
  '(signed-in)/tasks/[taskId]': () => null,
};
const TASK_URL = '/tasks/7?tab=comments';

async function expireToken() {
  server.arrange('get', '/account', refuseWith(401, 'unauthenticated'));
  await act(() => api.get('/account').catch(() => undefined));
  await advanceTime();
}

async function submitSignIn(user) {
  server.arrange('post', '/auth/login', { token: 'new-token', user });
  fireEvent.changeText(screen.getByLabelText('Email'), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'secret phrase');
  await pressButton('Sign in');
}

test('a signed-out user lands on Sign in', async () => {
  await renderRoutes(ROUTES, TASK_URL, { account: null });

  expect(screen).toHavePathname('/sign-in');
});

test('signing in leads to Projects', async () => {
  await renderRoutes(ROUTES, '/', { account: null });

  await submitSignIn(buildAccount());

  expect(screen).toHavePathname('/');
});

test('signing out leads to Sign in', async () => {
  server.arrange('post', '/auth/logout');
  await renderRoutes(ROUTES, TASK_URL);

  await act(() => signOut(services));

  expect(screen).toHavePathname('/sign-in');
});

test('after an expired token the same user returns to their screen', async () => {
  await renderRoutes(ROUTES, TASK_URL);
  await expireToken();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');

  await submitSignIn(buildAccount());

  expect(screen).toHavePathnameWithParams(TASK_URL);
});

test('after an expired token a different user starts at Projects', async () => {
  await renderRoutes(ROUTES, TASK_URL);
  await expireToken();

  await submitSignIn(buildAccount({ id: 'user-tom' }));

  expect(screen).toHavePathname('/');
});

test('a changed time zone is reported once', async () => {
  server.arrange('patch', '/account', buildAccount());

  await renderRoutes(ROUTES, '/', { account: buildAccount({ timeZone: 'Pacific/Auckland' }) });

  const bodies = server.getRequests('patch', '/account').map((request) => request.body);
  expect(bodies).toEqual([{ timeZone: 'America/Los_Angeles' }]);
});
