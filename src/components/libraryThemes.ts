import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import type { Theme } from '../theme';

export function createPaperTheme(
  { colors, isDark }: Theme,
  isMotionReduced: boolean,
): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: configureFonts({ config: { letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      onSecondary: colors.onAccent,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accent,
      tertiary: colors.success,
      onTertiary: colors.card,
      tertiaryContainer: colors.successTint,
      onTertiaryContainer: colors.success,
      error: colors.error,
      onError: colors.onError,
      errorContainer: colors.errorTint,
      onErrorContainer: colors.error,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.track,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.track,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.track,
      inverseSurface: colors.snackbar,
      inverseOnSurface: colors.onSnackbar,
      inversePrimary: colors.snackbarAction,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}

export function createNavigationTheme({
  colors,
  isDark,
}: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.track,
      notification: colors.error,
    },
  };
}
