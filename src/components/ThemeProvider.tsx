import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import {
  PaperProvider,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { darkTheme, lightTheme } from '../theme';
import { createPaperTheme } from './libraryThemes';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(
    () => createPaperTheme(theme, isMotionReduced),
    [theme, isMotionReduced],
  );

  // PaperProvider resets `animation.scale` to 1, so the theme is provided again inside it.
  return (
    <PaperProvider theme={paperTheme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </PaperProvider>
  );
}
