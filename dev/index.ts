import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createApp } from '../src/createApp';
import { deviceServices } from '../src/services/device/deviceServices';
import { getDevApiUrl } from './apiUrl';
import { createFakeBilling } from './billing/fakeBilling';
import { withFakePaymentSheet } from './billing/withFakePaymentSheet';
import { browserServices } from './browser/browserServices';
import { preventScrollingAfterLongPress } from './browser/longPressScrolling';
import { consoleCrashReporter } from './consoleCrashReporter';
import { createFakePushService } from './push/fakePushService';

if (Platform.OS === 'web') {
  preventScrollingAfterLongPress();
  // An authorization's popup returns to this bundle, and passes its result to the opening window.
  maybeCompleteAuthSession();
}

const App = createApp({
  ...deviceServices,
  ...(Platform.OS === 'web' && browserServices),
  apiUrl: getDevApiUrl(),
  billing: createFakeBilling(getDevApiUrl()),
  crashReporter: consoleCrashReporter,
  pushService: createFakePushService(getDevApiUrl()),
});

registerRootComponent(withFakePaymentSheet(App));
