import { createBaseConfig } from './config/baseConfig';
import { withFirebase } from './config/firebase';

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

function getBuildNumber(): number {
  const buildNumber = process.env.PLANLOOM_BUILD_NUMBER ?? '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(`PLANLOOM_BUILD_NUMBER must be a positive integer, but is "${buildNumber}".`);
  }
  return Number(buildNumber);
}

const baseConfig = createBaseConfig({
  name: 'Planloom',
  applicationId: process.env.PLANLOOM_APPLICATION_ID ?? 'app.planloom',
  buildNumber: getBuildNumber(),
  assetDirectory: './assets',
  allowsLocalHttp: false,
});

export default withFirebase({
  ...baseConfig,
  // Prebuild runs this plugin although package.json excludes its module. Its scheme, exp+planloom,
  // must open only Planloom Dev.
  plugins: [...(baseConfig.plugins ?? []), ['expo-dev-client', { addGeneratedScheme: false }]],
  extra: { apiUrl: getApiUrl() },
});
