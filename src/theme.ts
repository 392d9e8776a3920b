import { StyleSheet, type TextStyle } from 'react-native';
import { useTheme as usePaperTheme } from 'react-native-paper';

const savingsColors = {
  savingsStart: '#4f46e5',
  savingsEnd: '#3730a3',
  onSavings: '#ffffff',
  onSavingsSecondary: '#e0e3ff',
  savingsTrack: 'rgba(255, 255, 255, 0.24)',
};

const lightColors = {
  ...savingsColors,
  background: '#f6f7fb',
  card: '#ffffff',
  text: '#111827',
  textSecondary: '#565e6e',
  accent: '#4f46e5',
  onAccent: '#ffffff',
  accentTint: '#eef0ff',
  accentRipple: 'rgba(79, 70, 229, 0.08)',
  success: '#047857',
  successTint: '#e3f7ee',
  successTrack: '#b4dccd',
  warning: '#9a4508',
  warningTint: '#fef3dc',
  error: '#b91c1c',
  onError: '#ffffff',
  errorTint: '#fdecec',
  track: '#e3e6ef',
  outline: '#7d8596',
  scrim: 'rgba(14, 17, 32, 0.55)',
  snackbar: '#1a1e31',
  onSnackbar: '#f3f4f6',
  snackbarAction: '#a5b4fc',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...savingsColors,
  background: '#0e1120',
  card: '#1a1e31',
  text: '#f3f4f6',
  textSecondary: '#a9b0c2',
  accent: '#a5b4fc',
  onAccent: '#1e1b4b',
  accentTint: '#282c52',
  accentRipple: 'rgba(165, 180, 252, 0.08)',
  success: '#6ee7b7',
  successTint: '#12352d',
  successTrack: '#35655c',
  warning: '#fcd34d',
  warningTint: '#3a2e12',
  error: '#fca5a5',
  onError: '#450a0a',
  errorTint: '#3d1d28',
  track: '#31374f',
  outline: '#7a829a',
  scrim: 'rgba(0, 0, 0, 0.66)',
  snackbar: '#31374f',
  onSnackbar: '#f3f4f6',
  snackbarAction: '#c7d2fe',
};

/** A foreground colour and the tint on which it keeps a contrast of 4.5. */
export const TONES = {
  accent: { color: 'accent', tint: 'accentTint' },
  success: { color: 'success', tint: 'successTint' },
  warning: { color: 'warning', tint: 'warningTint' },
  error: { color: 'error', tint: 'errorTint' },
  neutral: { color: 'textSecondary', tint: 'track' },
} as const satisfies Record<string, { color: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;

const typography = {
  display: { fontSize: 38, lineHeight: 46, fontWeight: '700' },
  headline: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  subtitle: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  small: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  smallStrong: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '500',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The values that are the same in light and dark. */
export const tokens = {
  typography,
  spacing: { xxs: 2, xs: 4, sm: 8, smd: 12, md: 16, lg: 24, xl: 32 },
  radius: { field: 8, card: 12, sheet: 24, pill: 999 },
  borderWidth: { thin: 1, thick: 2 },
  iconSize: { sm: 16, md: 20, lg: 24, xl: 40 },
  size: {
    touchTarget: 44,
    control: 52,
    row: 56,
    dialogWidth: 440,
    formWidth: 600,
    pageWidth: 1120,
  },
  opacity: { disabled: 0.45 },
  /** Milliseconds. */
  duration: { fast: 180, normal: 280, glide: 450, slow: 700 },
  shadow: {
    card: '0 1px 2px rgba(17, 24, 39, 0.06)',
    raised: '0 4px 12px rgba(17, 24, 39, 0.24)',
  },
} as const;

export type Theme = typeof tokens & {
  readonly isDark: boolean;
  readonly colors: Readonly<Record<ColorName, string>>;
};

export const lightTheme: Theme = {
  ...tokens,
  isDark: false,
  colors: lightColors,
};
export const darkTheme: Theme = { ...tokens, isDark: true, colors: darkColors };

export function useTheme(): Theme {
  return usePaperTheme().dark ? darkTheme : lightTheme;
}

/**
 * Returns a hook that gives the styles of the current theme, built once per theme:
 * `export const useStyles = createStyles(theme => ({ ... }))`.
 */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
