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

export default withFirebase({
  ...createBaseConfig({
    name: 'Planloom',
    applicationId: process.env.PLANLOOM_APPLICATION_ID ?? 'app.planloom',
    assetDirectory: './assets',
    allowsLocalHttp: false,
  }),
  extra: { apiUrl: getApiUrl() },
});
