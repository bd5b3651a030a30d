import type { Page, PlaywrightTestOptions } from '@playwright/test';

import { getApiUrl } from './api';
import type { TestUser } from './users';

// In a browser, the token store and AsyncStorage both keep their entries in localStorage.
const TOKEN_KEY = 'planloom.sessionToken';
const USER_ID_KEY = 'planloom/sessionUserId';
const APPEARANCE_KEY = 'planloom/appearance';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Runs in the browser. "Segoe UI" is the first name in react-native-web's font stack on Linux. */
function applyPhoneAppearance(): void {
  const stylesByWeight = { 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold' };
  for (const [weight, style] of Object.entries(stylesByWeight)) {
    document.fonts.add(new FontFace('Segoe UI', `local(Inter-${style})`, { weight }));
  }
  const styleSheet = new CSSStyleSheet();
  // A phone's multiline input grows with its text.
  styleSheet.replaceSync('* { outline: none } textarea { field-sizing: content }');
  document.adoptedStyleSheets = [styleSheet];
}

/** Points `page` at this run's API and gives it a phone's safe areas and typeface. */
export async function configureDevice(page: Page): Promise<void> {
  await page.addInitScript((planloomApiUrl) => {
    Object.assign(globalThis, { planloomApiUrl });
  }, getApiUrl());
  await page.addInitScript(applyPhoneAppearance);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

interface LaunchOptions {
  user: TestUser | null;
  path: string;
  colorScheme: PlaywrightTestOptions['colorScheme'];
}

/** Clears the device's storage and opens `path`, signed in as `user` or, for null, signed out. */
export async function launchApp(page: Page, { user, path, colorScheme }: LaunchOptions) {
  const entries = {
    [APPEARANCE_KEY]: colorScheme ?? 'system',
    ...(user && { [TOKEN_KEY]: user.token, [USER_ID_KEY]: user.id }),
  };
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
  // A running app would write its state back after the storage is replaced.
  await page.goto('about:blank');
  await page.context().setStorageState({
    cookies: [],
    origins: [{ origin: process.env.E2E_APP_URL!, localStorage }],
  });
  await page.goto(path);
}
