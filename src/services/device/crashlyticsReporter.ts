import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { redactError } from '../../lib/redactError';
import type { CrashReporter } from '../crashReporter';

/** Starts Crashlytics. Only the production entry imports this module. */
export function createCrashlyticsReporter(): CrashReporter {
  try {
    // The first call installs the global handler that reports uncaught exceptions.
    getCrashlytics();
  } catch {
    // The build has no Firebase service files, so reports are dropped.
    return { recordError: async () => undefined };
  }

  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));
  return { recordError: async (error) => recordError(getCrashlytics(), error) };
}
