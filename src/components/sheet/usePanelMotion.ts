import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type ViewStyle,
} from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { tokens } from '../../theme';
import { useOpenProgress, useSheetDuration } from './useOpenProgress';

const DISMISS_DISTANCE = 96;
/** Points per second. */
const DISMISS_VELOCITY = 800;

interface PanelMotionOptions {
  readonly isOpen: boolean;
  readonly isCentered: boolean;
  onClose(): void;
}

interface PanelMotion {
  readonly panelStyle: AnimatedStyle<ViewStyle>;
  readonly dragGesture: PanGesture;
  measurePanel(event: LayoutChangeEvent): void;
}

export function usePanelMotion({
  isOpen,
  isCentered,
  onClose,
}: PanelMotionOptions): PanelMotion {
  const duration = useSheetDuration(isOpen);
  const progress = useOpenProgress(isOpen);
  const dragOffset = useSharedValue(0);
  const panelHeight = useSharedValue(useWindowDimensions().height);

  const dragGesture = Gesture.Pan()
    .enabled(!isCentered)
    .activeOffsetY(tokens.spacing.sm)
    .onUpdate(event => {
      dragOffset.set(Math.max(0, event.translationY));
    })
    .onEnd(event => {
      // Always returns to 0, because `onClose` may keep the sheet open to ask about unsaved text.
      dragOffset.set(withTiming(0, { duration }));
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onClose);
      }
    });

  const panelStyle = useAnimatedStyle(() => {
    const slideOffset =
      (1 - progress.get()) * panelHeight.get() + dragOffset.get();
    return {
      opacity: isCentered ? progress.get() : 1,
      transform: [{ translateY: isCentered ? 0 : slideOffset }],
    };
  });

  return {
    panelStyle,
    dragGesture,
    measurePanel: event => panelHeight.set(event.nativeEvent.layout.height),
  };
}
