import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { createNavigationTheme } from '../components/libraryThemes';
import { NoticeProvider } from '../components/notice/NoticeProvider';
import { SheetQueue } from '../components/sheet/SheetQueue';
import { usePreferences } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../theme';
import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './types';

export function AppNavigation(): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const { homeLink } = useServices();
  const { isRightToLeft } = usePreferences();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  // A form with unsaved text intercepts this action and asks before it closes.
  useEffect(
    () =>
      homeLink.subscribe(() =>
        navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Home' })),
      ),
    [homeLink, navigationRef],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={isRightToLeft ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
    >
      <NoticeProvider>
        <SheetQueue>
          <RootNavigator />
        </SheetQueue>
      </NoticeProvider>
    </NavigationContainer>
  );
}
