import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../theme';

export function SavingsGradient(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id="savings" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.savingsStart} />
            <Stop offset="1" stopColor={colors.savingsEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill="url(#savings)" />
      </Svg>
    </View>
  );
}
