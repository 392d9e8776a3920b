import {
  useLayoutEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { FakeSystemPreferences } from '../fakes/FakeSystemPreferences';
import { useFakeState } from '../preview/useFakeState';
import { mirrorTextAlignment } from './mirrorTextAlignment';

interface RootViewProps extends PropsWithChildren {
  readonly systemPreferences: FakeSystemPreferences;
}

/** Fills the window and follows the device's layout direction. */
export function RootView({
  systemPreferences,
  children,
}: RootViewProps): ReactElement {
  const dir = useFakeState(systemPreferences).isRightToLeft ? 'rtl' : 'ltr';
  useLayoutEffect(() => {
    document.body.dir = dir; // Modals render outside the root view.
    return dir === 'rtl' ? mirrorTextAlignment() : undefined;
  }, [dir]);

  // react-native-web takes the layout direction from `dir`, which React Native's types lack.
  const directionProps = { dir };
  return (
    <View style={StyleSheet.absoluteFill} {...directionProps}>
      {children}
    </View>
  );
}
