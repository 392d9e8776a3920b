import { useEffect, useEffectEvent, useState } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type ViewStyle,
} from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { tokens } from '../../theme';

const DISMISS_DISTANCE = 96;
/** Points per second. */
const DISMISS_VELOCITY = 800;
const EASE_OUT = Easing.out(Easing.cubic);

interface SheetMotionOptions {
  readonly isOpen: boolean;
  /** False while the sheet waits for a sibling to close. */
  readonly isPresented: boolean;
  readonly isCentered: boolean;
  onClose(): void;
  onClosed(): void;
}

interface SheetMotion {
  /** True while the sheet opens or closes. */
  readonly isMoving: boolean;
  readonly scrimStyle: AnimatedStyle<ViewStyle>;
  readonly panelStyle: AnimatedStyle<ViewStyle>;
  readonly dragGesture: PanGesture;
  measurePanel(event: LayoutChangeEvent): void;
}

export function useSheetMotion({
  isOpen,
  isPresented,
  isCentered,
  onClose,
  onClosed,
}: SheetMotionOptions): SheetMotion {
  const isMotionReduced = useReducedMotion();
  const openMs = isMotionReduced ? 0 : tokens.duration.normal;
  const closeMs = isMotionReduced ? 0 : tokens.duration.fast;
  const progress = useSharedValue(isMotionReduced ? 1 : 0);
  const dragOffset = useSharedValue(0);
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const [hasOpened, setHasOpened] = useState(isMotionReduced);
  const reportClosed = useEffectEvent(onClosed);

  useEffect(() => {
    if (!isOpen || !isPresented) {
      return undefined;
    }
    progress.set(withTiming(1, { duration: openMs, easing: EASE_OUT }));
    const timer = setTimeout(() => setHasOpened(true), openMs);
    return () => clearTimeout(timer);
  }, [isOpen, isPresented, openMs, progress]);

  useEffect(() => {
    if (isOpen) {
      return undefined;
    }
    progress.set(withTiming(0, { duration: closeMs }));
    const timer = setTimeout(() => reportClosed(), closeMs);
    return () => clearTimeout(timer);
  }, [isOpen, closeMs, progress]);

  const dragGesture = Gesture.Pan()
    .enabled(!isCentered)
    .activeOffsetY(tokens.spacing.sm)
    .onUpdate(event => {
      dragOffset.set(Math.max(0, event.translationY));
    })
    .onEnd(event => {
      // Always returns to 0, because `onClose` may keep the sheet open to ask about unsaved text.
      dragOffset.set(withTiming(0, { duration: openMs }));
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onClose);
      }
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => {
    const slideOffset =
      (1 - progress.get()) * panelHeight.get() + dragOffset.get();
    return {
      opacity: isCentered ? progress.get() : 1,
      transform: [{ translateY: isCentered ? 0 : slideOffset }],
    };
  });

  return {
    isMoving: !isOpen || !hasOpened,
    scrimStyle,
    panelStyle,
    dragGesture,
    measurePanel: event => panelHeight.set(event.nativeEvent.layout.height),
  };
}
