import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';

import { PlaceholderView, Screen, UiProvider } from '../../ui';
import { useResolvedColorScheme } from '../appearance/appearanceStore';

/** Replaces the whole app after an exception during rendering. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  const scheme = useResolvedColorScheme();
  useEffect(() => hideSplashScreen(), []);
  return (
    <UiProvider scheme={scheme}>
      <Screen>
        <PlaceholderView
          icon={TriangleAlert}
          title="Something went wrong"
          message="Planloom couldn’t show this screen. Your saved work is safe."
          action={{ label: 'Try again', icon: RotateCw, onPress: retry }}
        />
      </Screen>
    </UiProvider>
  );
}
