import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { type Services, ServicesContext } from './services/services';

/** Returns the root component. Each entry point passes its own services. */
export function createApp(services: Services) {
  void preventAutoHideAsync();
  const routes = require.context('../app');

  return function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
