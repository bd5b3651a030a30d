import type { CrashReporter } from '../src/services/crashReporter';

/** Prints what Crashlytics would receive. */
export const consoleCrashReporter: CrashReporter = {
  recordError: async (error) => console.warn(`Crash report: ${error.stack}`),
};
