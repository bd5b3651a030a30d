import { getCrashlytics } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from './crashlyticsReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: jest.fn() }));

test('an uncaught exception reaches the handler of Crashlytics without its message', () => {
  const crashlyticsHandler = jest.fn();
  let globalHandler;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
  getCrashlytics.mockImplementation(() => ErrorUtils.setGlobalHandler(crashlyticsHandler));
  createCrashlyticsReporter();

  globalHandler(new TypeError('Secret plan'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
});

test('a build without Firebase service files drops reports', async () => {
  getCrashlytics.mockImplementation(() => {
    throw new Error('No Firebase App');
  });

  await expect(createCrashlyticsReporter().recordError(new Error())).resolves.toBeUndefined();
});
