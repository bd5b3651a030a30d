import type { ExpoConfig } from 'expo/config';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { createBaseConfig } from './config/baseConfig';

const IOS_FIREBASE_FILE = './GoogleService-Info.plist';
const ANDROID_FIREBASE_FILE = './google-services.json';

function getApiUrl(): string {
  const apiUrl = process.env.PLANLOOM_API_URL ?? '';
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `PLANLOOM_API_URL must be the API's https:// address for a production build, but is "${apiUrl}". ` +
        'For development, run `npm run dev`.',
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

/** Adds Crashlytics if both service files exist. Its plugins abort a prebuild without them. */
function addFirebase(config: ExpoConfig): ExpoConfig {
  const serviceFiles = [IOS_FIREBASE_FILE, ANDROID_FIREBASE_FILE];
  if (!serviceFiles.every((file) => existsSync(join(__dirname, file)))) return config;
  return {
    ...config,
    ios: { ...config.ios, googleServicesFile: IOS_FIREBASE_FILE },
    android: { ...config.android, googleServicesFile: ANDROID_FIREBASE_FILE },
    plugins: [
      ...(config.plugins ?? []),
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
    ],
  };
}

export default addFirebase({
  ...createBaseConfig({
    name: 'Planloom',
    applicationId: process.env.PLANLOOM_APPLICATION_ID ?? 'app.planloom',
    assetDirectory: './assets',
    allowsLocalHttp: false,
  }),
  extra: { apiUrl: getApiUrl() },
});
