import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { usePreferences } from '../hooks/usePreferences';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { tokens } from '../theme';
import { THUMB_TRAVEL, useStyles } from './SwitchIndicator.styles';

interface SwitchIndicatorProps {
  readonly isOn: boolean;
}

/** Decorative: the control that contains it carries the role and the state. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactElement {
  const styles = useStyles();
  const duration = useReducedMotion() ? 0 : tokens.duration.fast;
  const direction = usePreferences().isRightToLeft ? -1 : 1;
  const offset = isOn ? direction * THUMB_TRAVEL : 0;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration }) }],
  }));
  return (
    <View aria-hidden style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]}
      />
    </View>
  );
}
