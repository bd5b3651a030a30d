import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildAccount,
  buildIntegrations,
  device,
  pressButton,
  refuseWith,
  renderScreen,
  server,
  timeOut,
} from '../../../tests/render';
import { useSessionStore } from './sessionStore';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { VerifyEmailPrompt } from './VerifyEmailPrompt';

const SESSION = { token: 'new-token', user: buildAccount() };

async function submitForm(buttonName, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await pressButton(buttonName);
}

describe('Sign in', () => {
  const LOGIN = { Email: ' maya@example.com ', Password: ' secret phrase ' };

  beforeEach(() => renderScreen(<SignInScreen />, { account: null }));

  test('trims the email, keeps the password as typed and stores the token', async () => {
    server.arrange('post', '/auth/login', SESSION);

    await submitForm('Sign in', LOGIN);

    expect(server.getRequests('post', '/auth/login')[0].body).toEqual({
      email: 'maya@example.com',
      password: ' secret phrase ',
    });
    expect(device.storedToken).toBe('new-token');
  });

  test('shows wrong credentials inline', async () => {
    server.arrange('post', '/auth/login', refuseWith(401, 'invalid_credentials'));

    await submitForm('Sign in', LOGIN);

    expect(screen.getByText('Wrong email or password.')).toBeOnTheScreen();
  });

  test('offers Retry after a timeout', async () => {
    server.arrange('post', '/auth/login', timeOut);
    await submitForm('Sign in', LOGIN);
    expect(screen.getByText('Couldn’t reach Planloom.')).toBeOnTheScreen();
    server.arrange('post', '/auth/login', SESSION);

    await pressButton('Retry');

    expect(useSessionStore.getState().status).toBe('signedIn');
  });

  test('says so when the device is offline', () => {
    act(() => device.setHasNetwork(false));

    expect(screen.getByText('You’re offline. Reconnect to sign in.')).toBeOnTheScreen();
  });
});

describe('Sign up', () => {
  const DETAILS = { 'Display name': 'Maya', Email: 'maya@example.com', Password: 'long enough' };

  beforeEach(() => renderScreen(<SignUpScreen />, { account: null }));

  test('names each invalid field without a request', async () => {
    await submitForm('Create account', { 'Display name': ' ', Email: 'maya@', Password: 'short' });

    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a valid email address.')).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('reports the device time zone', async () => {
    server.arrange('post', '/auth/signup', SESSION);

    await submitForm('Create account', DETAILS);

    expect(server.getRequests('post', '/auth/signup')[0].body.timeZone).toBe('America/Los_Angeles');
  });

  test('succeeds in a time zone that the server does not know', async () => {
    const refuseTimeZone = refuseWith(422, 'invalid_request', { fields: { timeZone: 'unknown' } });
    server.arrange('post', '/auth/signup', ({ body }) =>
      body.timeZone ? refuseTimeZone() : SESSION,
    );

    await submitForm('Create account', DETAILS);

    expect(useSessionStore.getState().status).toBe('signedIn');
  });

  test('shows a taken email inline and keeps the input', async () => {
    server.arrange('post', '/auth/signup', refuseWith(409, 'email_taken'));

    await submitForm('Create account', DETAILS);

    expect(screen.getByText('This email already has an account.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('long enough');
  });
});

describe('Email verification', () => {
  beforeEach(async () => {
    await renderScreen(<VerifyEmailPrompt />, { account: buildAccount({ emailVerified: false }) });
    await pressButton('Enter code');
  });

  test('accepts a code pasted with a space and removes the prompt', async () => {
    server.arrange('post', '/auth/verify-email', buildAccount());

    await submitForm('Verify', { Code: '123 456' });
    await advanceTime(1000);

    expect(server.requests[0].body).toEqual({ code: '123456' });
    expect(screen.queryByText('Verify your email')).toBeNull();
  });

  test('shows a wrong code inline', async () => {
    server.arrange('post', '/auth/verify-email', refuseWith(409, 'invalid_code'));

    await submitForm('Verify', { Code: '000000' });

    expect(screen.getByText('This code is wrong or has expired.')).toBeOnTheScreen();
  });

  test('confirms that a new code was sent', async () => {
    server.arrange('post', '/auth/verification-code');

    await pressButton('Resend code');

    expect(screen.getByText('We sent a new code.')).toBeOnTheScreen();
  });
});

describe('Continue with Apple', () => {
  const GRANT = { code: 'single-use-code', codeVerifier: 'verifier' };
  const FAILURE_MESSAGE = 'Apple sign-in didn’t finish. Try again.';

  async function continueWithApple(authorizationResult) {
    server.arrange('get', '/integrations', buildIntegrations({ appleSignIn: true }));
    device.authorizationResult = authorizationResult;
    await renderScreen(<SignInScreen />, { account: null });
    await pressButton('Continue with Apple');
  }

  test('is hidden unless the server is configured for it', async () => {
    await renderScreen(<SignInScreen />, { account: null });

    expect(screen.queryByText('Continue with Apple')).toBeNull();
  });

  test('redeems the grant and stores the token', async () => {
    server.arrange('post', '/auth/apple', SESSION);

    await continueWithApple(GRANT);

    expect(server.getRequests('post', '/auth/apple')[0].body).toEqual(GRANT);
    expect(device.storedToken).toBe('new-token');
  });

  test('shows no error after a cancellation', async () => {
    await continueWithApple(null);

    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
    expect(device.storedToken).toBeNull();
  });

  test('shows a refused grant inline', async () => {
    server.arrange('post', '/auth/apple', refuseWith(409, 'authorization_failed'));

    await continueWithApple(GRANT);

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  describe('when an unverified account has the address', () => {
    const PASSWORD_FIELD = { 'Planloom password': 'correct horse' };

    beforeEach(async () => {
      const details = { email: 'maya@example.com' };
      server.arrange('post', '/auth/apple', refuseWith(409, 'unverified_account_exists', details));
      await continueWithApple(GRANT);
    });

    test('creates a new account only after a confirmation', async () => {
      server.arrange('post', '/auth/apple', SESSION);

      await pressButton('This isn’t my account');
      await pressButton('Create account');

      const bodies = server.getRequests('post', '/auth/apple').map(({ body }) => body);
      expect(bodies).toEqual([GRANT, { ...GRANT, createsAccount: true }]);
      expect(device.storedToken).toBe('new-token');
    });

    test('shows a wrong password beside its field', async () => {
      server.arrange('post', '/auth/apple', refuseWith(403, 'wrong_password'));

      await submitForm('Link and sign in', PASSWORD_FIELD);

      expect(screen.getByText('Wrong password.')).toBeOnTheScreen();
    });

    test('asks to start again once the grant has expired', async () => {
      server.arrange('post', '/auth/apple', refuseWith(409, 'authorization_failed'));

      await submitForm('Link and sign in', PASSWORD_FIELD);

      expect(screen.queryByText('Is this your account?')).toBeNull();
      expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    });
  });
});

test('an account without an email adds one with a mailed code', async () => {
  server.arrange('post', '/auth/email-addition-code');
  server.arrange('post', '/auth/verify-email', buildAccount());
  const account = buildAccount({ email: null, emailVerified: false });
  await renderScreen(<VerifyEmailPrompt />, { account });

  await pressButton('Add an email');
  await submitForm('Send code', { Email: 'maya@example.com' });
  await submitForm('Verify', { Code: '123456' });

  expect(screen.getByText('Email verified')).toBeOnTheScreen();
  expect(screen.queryByText('Add an email')).toBeNull();
});
