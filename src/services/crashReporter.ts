/** Features call `reportError` in `src/features/crashReports`, which removes user content first. */
export interface CrashReporter {
  recordError(error: Error): Promise<void>;
}
