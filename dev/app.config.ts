import type { ExpoConfig } from 'expo/config';

import { createBaseConfig } from '../config/baseConfig';

const config: ExpoConfig = {
  ...createBaseConfig({
    name: 'Planloom Dev',
    applicationId: 'app.planloom.dev',
    assetDirectory: '../assets',
    allowsLocalHttp: true,
  }),
  // The end-to-end tests and the screenshots run this entry in a browser.
  platforms: ['ios', 'android', 'web'],
  // `npm run dev` passes the same PORT to the server, whose default is in server/dev/settings.py.
  extra: { apiPort: process.env.PORT ?? '5050' },
};

export default config;
