import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { tokens } from '../../theme';

const EASE_OUT = Easing.out(Easing.cubic);

/** The length of the animation that leads to `isOpen`, in milliseconds. */
export function useSheetDuration(isOpen: boolean): number {
  const duration = isOpen ? tokens.duration.normal : tokens.duration.fast;
  return useReducedMotion() ? 0 : duration;
}

/** Animates from `initialProgress` to 1 while `isOpen`, and to 0 otherwise. */
export function useOpenProgress(
  isOpen: boolean,
  initialProgress = 0,
): SharedValue<number> {
  const duration = useSheetDuration(isOpen);
  const progress = useSharedValue(duration === 0 ? 1 : initialProgress);
  useEffect(() => {
    progress.set(
      isOpen
        ? withTiming(1, { duration, easing: EASE_OUT })
        : withTiming(0, { duration }),
    );
  }, [duration, isOpen, progress]);
  return progress;
}
