import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { themes, type ColorScheme } from '../theme';
import { ThemeProvider } from './foundation/ThemeProvider';
import { SheetHost } from './overlays/SheetHost';
import { SnackbarHost } from './overlays/SnackbarHost';

/** Mounts what the kit needs. Context that a sheet's content reads must be provided above it. */
export function UiProvider({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: themes[scheme].colors.layer0 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider scheme={scheme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <SheetHost>{children}</SheetHost>
            <SnackbarHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
