import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildIntegrations,
  pressButton,
  refuseWith,
  renderScreen,
  server,
} from '../../../tests/render';
import { useSessionStore } from '../auth/sessionStore';
import { LegalSection } from './LegalSection';
import { PasswordItem } from './PasswordItem';
import { SignOutItem } from './SignOutItem';

test('signing out asks first if the account has no email to reset its password with', async () => {
  const account = buildAccount({ email: null, emailVerified: false });
  await renderScreen(<SignOutItem />, { account });

  await pressButton('Sign out');

  expect(screen.getByText(/password can’t be reset/)).toBeOnTheScreen();
  expect(useSessionStore.getState().status).toBe('signedIn');
});

test('a wrong current password is shown inline and keeps the new one', async () => {
  server.arrange('post', '/auth/password-change', refuseWith(403, 'wrong_password'));
  await renderScreen(<PasswordItem />);
  await pressButton('Change password');
  fireEvent.changeText(screen.getByLabelText('Current password'), 'wrong');
  fireEvent.changeText(screen.getByLabelText('New password'), 'a new password');

  await pressButton('Save');

  expect(screen.getByText('This isn’t your current password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
});

test('only the legal documents that the server has are listed', async () => {
  server.arrange('get', '/integrations', buildIntegrations({ legalDocuments: ['privacy'] }));
  await renderScreen(<LegalSection />);

  expect(await screen.findByText('Privacy policy')).toBeOnTheScreen();
  expect(screen.queryByText('Terms of use')).toBeNull();
});
