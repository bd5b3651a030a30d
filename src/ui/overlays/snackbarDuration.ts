import { AccessibilityInfo, Platform } from 'react-native';

const DEFAULT_DURATION_MS = 4000;
/** Long enough to hear the message and then move the focus to its action. */
const SCREEN_READER_DURATION_MS = 20_000;

async function getBaseDuration(): Promise<number> {
  const hasScreenReader = await AccessibilityInfo.isScreenReaderEnabled();
  return hasScreenReader ? SCREEN_READER_DURATION_MS : DEFAULT_DURATION_MS;
}

/** Extends the base duration to the system's "Time to take action" setting. */
async function getAndroidDuration(): Promise<number> {
  const durationMs = await getBaseDuration();
  return Math.max(durationMs, await AccessibilityInfo.getRecommendedTimeoutMillis(durationMs));
}

/** Resolves to a snackbar's visible time in milliseconds, given the accessibility settings. */
export const getSnackbarDuration = Platform.select({
  ios: getBaseDuration,
  android: getAndroidDuration,
  default: () => Promise.resolve(DEFAULT_DURATION_MS),
});
