import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';

import { queryClient } from '../../api/queryClient';
import { type ColorScheme, themes } from '../../theme';
import { UiProvider } from '../../ui';
import { useResolvedColorScheme } from '../appearance/appearanceStore';
import { useStartup } from './useStartup';

function createNavigationTheme(scheme: ColorScheme) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { layer0 } = themes[scheme].colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: layer0, card: layer0 } };
}

/** Keeps the splash screen up until stored state is loaded, then provides the app's context. */
export function AppProviders({ children }: { children: ReactNode }) {
  const isReady = useStartup();
  const scheme = useResolvedColorScheme();
  const navigationTheme = useMemo(() => createNavigationTheme(scheme), [scheme]);

  useEffect(() => {
    if (!isReady) return;
    void setBackgroundColorAsync(themes[scheme].colors.layer0);
    hideSplashScreen();
  }, [isReady, scheme]);

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={navigationTheme}>
        <UiProvider scheme={scheme}>{children}</UiProvider>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
