import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../tests/render';

test('an unknown link leads a signed-out user to Sign in', async () => {
  await renderApp('/no/such/screen', { account: null });

  await pressButton('Open Planloom');

  expect(screen).toHavePathname('/sign-in');
});
