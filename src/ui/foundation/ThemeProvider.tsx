import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { themes, type ColorScheme, type Theme } from '../../theme';

const ThemeContext = createContext(themes.dark);

export function ThemeProvider({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for the current theme's styles. `buildStyles` runs once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(themes.dark)),
    light: StyleSheet.create(buildStyles(themes.light)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
