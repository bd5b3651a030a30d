/** Design tokens. LOOK.md describes where each one is used. */

export type ColorScheme = 'dark' | 'light';

const darkColors = {
  layer0: '#111111',
  layer1: '#1A1A1A',
  layer2: '#242424',
  layerPressed: '#2A2A2A',
  strokeDivider: '#2A2A2A',
  strokeEmphasis: '#3A3A3A',
  strokeControl: '#707070',
  foregroundHigh: '#EAEAEA',
  foregroundMedium: '#ABABAB',
  foregroundLow: '#949494',
  actionFill: '#F5F5F5',
  actionPressed: '#D4D4D4',
  actionForeground: '#111111',
  destructiveFill: '#D32F2F',
  destructivePressed: '#B52626',
  destructiveForeground: '#FFFFFF',
  selection: '#6AA6FF',
  statusTodo: '#ABABAB',
  statusInProgress: '#EAB308',
  statusReview: '#B39DFB',
  statusDone: '#34C77B',
  statusLocked: '#9AA3B2',
  statusOverdue: '#FA7B7B',
  statusCritical: '#2FD0E0',
  statusWarning: '#F5A04A',
  skeletonFill: '#2A2A2A',
  switchThumb: '#FFFFFF',
  backdrop: '#00000099',
};

export type ColorToken = keyof typeof darkColors;
type Palette = Record<ColorToken, string>;

const lightColors: Palette = {
  layer0: '#F5F5F4',
  layer1: '#FFFFFF',
  layer2: '#EDEDEB',
  layerPressed: '#E6E6E3',
  strokeDivider: '#E4E4E1',
  strokeEmphasis: '#CFCFCB',
  strokeControl: '#858581',
  foregroundHigh: '#161616',
  foregroundMedium: '#50504E',
  foregroundLow: '#646461',
  actionFill: '#161616',
  actionPressed: '#3A3A3A',
  actionForeground: '#FFFFFF',
  destructiveFill: '#C62828',
  destructivePressed: '#A61F1F',
  destructiveForeground: '#FFFFFF',
  selection: '#1A56CC',
  statusTodo: '#5E5E5B',
  statusInProgress: '#855600',
  statusReview: '#6B3FD4',
  statusDone: '#0E7040',
  statusLocked: '#556072',
  statusOverdue: '#BA2020',
  statusCritical: '#006B7D',
  statusWarning: '#A04600',
  skeletonFill: '#DCDCD9',
  switchThumb: '#FFFFFF',
  backdrop: '#00000099',
};

export interface Theme {
  scheme: ColorScheme;
  /** Colours for text and surfaces. */
  colors: Palette;
  /** Colours for symbols and bars, which need 3:1 contrast and so can be brighter than text. */
  graphicColors: Palette;
  avatarColors: readonly { fill: string; label: string }[];
  /** The `boxShadow` of an element that floats above the content. */
  floatingShadow: string;
}

export const themes: Record<ColorScheme, Theme> = {
  dark: {
    scheme: 'dark',
    colors: darkColors,
    graphicColors: darkColors,
    avatarColors: [
      { fill: '#4A3328', label: '#F6CDB4' },
      { fill: '#25394F', label: '#BBD7F7' },
      { fill: '#472B3E', label: '#F4C3E0' },
      { fill: '#26423A', label: '#B6E6D4' },
      { fill: '#37325A', label: '#D2CBFA' },
      { fill: '#433F22', label: '#E8E0A8' },
    ],
    floatingShadow: '0 4px 16px rgba(0, 0, 0, 0.5)',
  },
  light: {
    scheme: 'light',
    colors: lightColors,
    graphicColors: {
      ...lightColors,
      statusInProgress: '#B57A00',
      statusReview: '#8763EA',
      statusDone: '#17965B',
      statusOverdue: '#DD4545',
      statusCritical: '#0A8FA6',
    },
    avatarColors: [
      { fill: '#F8E0D0', label: '#7A3A14' },
      { fill: '#D8E7F9', label: '#1C4A7E' },
      { fill: '#F7DCEC', label: '#822659' },
      { fill: '#D3EEE3', label: '#17573F' },
      { fill: '#E3DFFB', label: '#45379A' },
      { fill: '#EFEAC4', label: '#5C5210' },
    ],
    floatingShadow: '0 4px 12px rgba(0, 0, 0, 0.2)',
  },
};

/** Returns the `#RRGGBB` `color` with an alpha channel; `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

/** Returns the 14% background of a tag or alert. Text keeps its contrast on layer0 and layer1. */
export function getTint(theme: Theme, token: ColorToken): string {
  return applyOpacity(theme.graphicColors[token], 0.14);
}

export const typography = {
  displayLarge: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.6 },
  headlineLarge: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4 },
  headlineSmall: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  titleLarge: { fontSize: 18, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  bodyLarge: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyMedium: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  labelLarge: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  labelMedium: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  labelSmall: { fontSize: 11, lineHeight: 14, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof typography;

/** The font scale limit for labels in cells that cannot grow, such as tabs and chart axes. */
export const COMPACT_FONT_SCALE_LIMIT = 1.2;

export const MIN_TARGET_SIZE = 44;

export const spacing = {
  screenMargin: 16,
  cardPadding: 14,
  cardGap: 8,
  sectionGap: 18,
} as const;

/** Spread into a style: `{ ...corners.medium }`. */
export const corners = {
  extraSmall: { borderRadius: 6, borderCurve: 'continuous' },
  small: { borderRadius: 10, borderCurve: 'continuous' },
  medium: { borderRadius: 12, borderCurve: 'continuous' },
  large: { borderRadius: 14, borderCurve: 'continuous' },
  extraLarge: { borderRadius: 16, borderCurve: 'continuous' },
  full: { borderRadius: 999 },
} as const;

/** Durations are in milliseconds. */
export const motion = {
  pressFeedback: { duration: 90 },
  crossfade: { duration: 160 },
  sheetEnter: { duration: 300, bezier: [0.2, 0.8, 0.2, 1] },
  sheetExit: { duration: 220 },
  snackbarEnter: { duration: 200 },
  dropSpring: { damping: 22, stiffness: 260, mass: 1 },
  rejectShake: { duration: 240, distance: 6 },
  skeletonPulse: { duration: 1200, delay: 200 },
} as const;
