import { fireEvent, screen } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';

import type { Schemas } from '../src/api/types';
import { useSessionStore } from '../src/features/auth/sessionStore';
import { AppProviders } from '../src/features/shell/AppProviders';
import { type Services, ServicesContext } from '../src/services/services';
import { advanceTime, services, signIn } from './environment';

export * from './environment';

interface RenderOptions {
  /** The user to sign in, unless the test already called `signIn`. Null signs nobody in. */
  account?: Schemas['Account'] | null;
  services?: Partial<Services>;
}

export async function renderRoutes(
  routes: Parameters<typeof renderRouter>[0],
  initialUrl: string,
  options: RenderOptions = {},
) {
  const isSignedIn = useSessionStore.getState().status === 'signedIn';
  if (options.account !== null && !isSignedIn) await signIn(options.account);
  // `renderRouter` installs a new fake clock, which drops the pending timers.
  await jest.runOnlyPendingTimersAsync();

  const testServices = { ...services, ...options.services };
  function ServicesProvider({ children }: { children: ReactNode }) {
    return <ServicesContext value={testServices}>{children}</ServicesContext>;
  }
  const result = renderRouter(routes, { initialUrl, wrapper: ServicesProvider });
  await advanceTime();
  return result;
}

/** Renders the app's real routes at `url`. */
export function renderApp(url = '/', options: RenderOptions = {}) {
  return renderRoutes('app', url, options);
}

function TestLayout() {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}

/**
 * Renders one element as the only screen, with the app's providers. Any other route is blank, so
 * assert a navigation with `expect(screen).toHavePathname(...)`.
 */
export function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  const routes = { _layout: TestLayout, index: () => element, '[...path]': () => null };
  return renderRoutes(routes, '/', options);
}

/** Presses the button with the accessible name `name`, and waits for the responses that follow. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}
