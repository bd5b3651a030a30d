import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';

import { useIsOnline } from '../../api/connectivity';
import { queryClient } from '../../api/queryClient';
import { useServices } from '../../services/services';
import { PlaceholderView, Screen, UiProvider } from '../../ui';
import { useResolvedColorScheme } from '../appearance/appearanceStore';
import { reportError } from './errorReports';

/** Replaces the whole app after an exception during rendering. */
export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useServices();
  const scheme = useResolvedColorScheme();
  const isOnline = useIsOnline();

  useEffect(() => {
    hideSplashScreen();
    void reportError(crashReporter, error);
  }, [crashReporter, error]);

  // A cached response that causes the exception would cause it again, even after a restart.
  function reloadData() {
    queryClient.removeQueries();
    void retry();
  }

  return (
    <UiProvider scheme={scheme}>
      <Screen>
        <PlaceholderView
          icon={TriangleAlert}
          title="Something went wrong"
          message="Planloom couldn’t show this screen. Your saved work is safe."
          action={{ label: 'Try again', icon: RotateCw, onPress: retry }}
          secondaryAction={isOnline ? { label: 'Reload my data', onPress: reloadData } : undefined}
        />
      </Screen>
    </UiProvider>
  );
}
