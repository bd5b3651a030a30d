import Constants from 'expo-constants';
import { Platform } from 'react-native';

declare global {
  /** Set by the end-to-end tests, whose server listens on a free port. */
  var planloomApiUrl: string | undefined;
}

/** Returns the address of the dev server, which runs on the machine that serves the bundle. */
export function getDevApiUrl(): string {
  if (globalThis.planloomApiUrl) return globalThis.planloomApiUrl;
  const host = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  if (!host) throw new Error('expoConfig.hostUri is unset: start the app with `npm run dev`');
  return `http://${host.replace(/:\d+$/, '')}:${Constants.expoConfig?.extra?.apiPort}`;
}
