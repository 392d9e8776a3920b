import { useRecyclingState } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, type RefObject } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePreferences } from '../../../hooks/usePreferences';
import { tokens } from '../../../theme';

const ACTIVATION_DISTANCE = tokens.spacing.smd;
/** A released row is projected this far along its velocity to decide where it rests. */
const PROJECTION_SECONDS = 0.05;

/** Holds the `closeRow` of the row that opened last, so that a list has one open row at most. */
export type OpenRowRef = RefObject<(() => void) | null>;

interface SwipeReveal {
  /** True from the start of a swipe until the row has slid back. */
  readonly isRevealed: boolean;
  readonly gesture: PanGesture;
  readonly slideStyle: AnimatedStyle<ViewStyle>;
  closeRow(): void;
}

/**
 * Slides a FlashList row towards its start edge by up to `revealWidth`. Gesture Handler's
 * Swipeable keeps its actions mounted, and so focusable, under every closed row.
 */
export function useSwipeReveal(
  rowId: string,
  revealWidth: number,
  openRowRef: OpenRowRef,
): SwipeReveal {
  const { isRightToLeft, isReduceMotionEnabled } = usePreferences();
  const direction = isRightToLeft ? 1 : -1;
  const duration = isReduceMotionEnabled ? 0 : tokens.duration.fast;
  const distance = useSharedValue(0);

  // FlashList reuses the row for another `rowId`, which must start closed.
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [rowId]);
  useLayoutEffect(() => distance.set(0), [distance, rowId]);

  const closeRow = useCallback(() => {
    distance.set(
      withTiming(0, { duration }, isFinished => {
        if (isFinished) {
          scheduleOnRN(setIsRevealed, false);
        }
      }),
    );
  }, [distance, duration, setIsRevealed]);

  const gesture = useMemo(() => {
    function revealRow(): void {
      if (openRowRef.current !== closeRow) {
        openRowRef.current?.();
        openRowRef.current = closeRow;
      }
      setIsRevealed(true);
    }

    return Gesture.Pan()
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onStart(() => scheduleOnRN(revealRow))
      .onChange(({ changeX }) => {
        distance.set(
          clamp(distance.get() + direction * changeX, 0, revealWidth),
        );
      })
      .onEnd(({ velocityX }) => {
        const projectedDistance =
          distance.get() + direction * velocityX * PROJECTION_SECONDS;
        if (projectedDistance > revealWidth / 2) {
          distance.set(withTiming(revealWidth, { duration }));
        } else {
          scheduleOnRN(closeRow);
        }
      });
  }, [
    closeRow,
    direction,
    distance,
    duration,
    openRowRef,
    revealWidth,
    setIsRevealed,
  ]);

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: direction * distance.get() }],
  }));

  return { isRevealed, gesture, slideStyle, closeRow };
}
