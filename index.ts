import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { z } from 'zod';

import { createApp } from './src/createApp';
import { deviceServices } from './src/services/device/deviceServices';

const { apiUrl } = z.object({ apiUrl: z.string() }).parse(Constants.expoConfig?.extra);

registerRootComponent(
  createApp({
    ...deviceServices,
    apiUrl,
  }),
);
