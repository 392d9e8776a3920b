import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStyles } from './SheetOverlay.styles';
import { useHasJustChanged } from './useHasJustChanged';
import { useOpenProgress } from './useOpenProgress';

/** Above 0, so that the first frame after a tap shows a change. */
const INITIAL_SCRIM_OPACITY = 0.2;

interface SheetOverlayProps extends PropsWithChildren {
  readonly isOpen: boolean;
  onClose(): void;
}

/** The scrim under `children`. Both ignore the second tap of a double tap, and any while closing. */
export function SheetOverlay({
  isOpen,
  children,
  onClose,
}: SheetOverlayProps): ReactElement {
  const styles = useStyles();
  const opacity = useOpenProgress(isOpen, INITIAL_SCRIM_OPACITY);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const hasJustOpened = useHasJustChanged(isOpen, false);

  // On Android, GestureHandlerRootView itself ignores `pointerEvents`.
  return (
    <GestureHandlerRootView>
      <View style={[styles.root, (!isOpen || hasJustOpened) && styles.inert]}>
        <Animated.View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
        />
        {children}
      </View>
    </GestureHandlerRootView>
  );
}
