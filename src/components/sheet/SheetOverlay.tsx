import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStyles } from './SheetOverlay.styles';
import { useOpenProgress, useSheetDuration } from './useOpenProgress';

/** Above 0, so that the first frame after a tap shows a change. */
const INITIAL_SCRIM_OPACITY = 0.2;

interface SheetOverlayProps extends PropsWithChildren {
  readonly isOpen: boolean;
  onClose(): void;
}

/** The scrim under `children`. Both ignore touches while they move, such as the second of a double tap. */
export function SheetOverlay({
  isOpen,
  children,
  onClose,
}: SheetOverlayProps): ReactElement {
  const styles = useStyles();
  const opacity = useOpenProgress(isOpen, INITIAL_SCRIM_OPACITY);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const openDuration = useSheetDuration(true);
  const [hasOpened, setHasOpened] = useState(openDuration === 0);
  useEffect(() => {
    const timer = setTimeout(() => setHasOpened(true), openDuration);
    return () => clearTimeout(timer);
  }, [openDuration]);

  return (
    <GestureHandlerRootView
      style={[styles.root, !(isOpen && hasOpened) && styles.inert]}
    >
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
      />
      {children}
    </GestureHandlerRootView>
  );
}
