import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { z } from 'zod';

import { createApp } from './src/createApp';
import { createCrashlyticsReporter } from './src/services/device/crashlyticsReporter';
import { deviceServices } from './src/services/device/deviceServices';
import { createExpoPushService } from './src/services/device/expoPushService';
import { unavailableBilling } from './src/services/device/unavailableBilling';

const { apiUrl } = z.object({ apiUrl: z.string() }).parse(Constants.expoConfig?.extra);

registerRootComponent(
  createApp({
    ...deviceServices,
    apiUrl,
    billing: unavailableBilling,
    crashReporter: createCrashlyticsReporter(),
    pushService: createExpoPushService(),
  }),
);
