import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import {
  GestureHandlerRootView,
  type PanGesture,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoticeSnackbar } from '../notice/NoticeSnackbar';
import { ModalWindow } from './ModalWindow';
import { useStyles } from './SheetModal.styles';
import { SheetQueue, useIsFirstInQueue } from './SheetQueue';
import { useSheetMotion } from './useSheetMotion';

interface SheetModalProps {
  readonly isOpen: boolean;
  readonly isCentered: boolean;
  readonly isFullHeight: boolean;
  readonly accessibilityLabel: string;
  children(dragGesture: PanGesture): ReactNode;
  onClose(): void;
  onClosed(): void;
}

/** The scrim and the panel. Both ignore touches while they move, such as the second of a double tap. */
export function SheetModal({
  isOpen,
  isCentered,
  isFullHeight,
  accessibilityLabel,
  children,
  onClose,
  onClosed,
}: SheetModalProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFirstInQueue = useIsFirstInQueue();
  const motion = useSheetMotion({
    isOpen,
    isPresented: isFirstInQueue,
    isCentered,
    onClose,
    onClosed,
  });
  if (!isFirstInQueue) {
    return null;
  }

  return (
    <SheetQueue>
      <ModalWindow accessibilityLabel={accessibilityLabel} onClose={onClose}>
        <GestureHandlerRootView
          style={[styles.root, motion.isMoving && styles.inert]}
        >
          <Animated.View
            aria-hidden
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            style={[StyleSheet.absoluteFill, styles.scrim, motion.scrimStyle]}
          />
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={styles.layer}
          >
            <View
              style={[
                styles.layer,
                isCentered ? styles.alignCenter : styles.alignBottom,
                { paddingTop: insets.top },
                isCentered && { paddingBottom: insets.bottom },
              ]}
            >
              {isOpen && <NoticeSnackbar isInSheet />}
              <Animated.View
                onAccessibilityEscape={onClose}
                onLayout={motion.measurePanel}
                style={[
                  styles.panel,
                  isCentered ? styles.dialog : { paddingBottom: insets.bottom },
                  isFullHeight && styles.fullHeight,
                  motion.panelStyle,
                ]}
              >
                {!isCentered && <View style={styles.handle} />}
                {children(motion.dragGesture)}
              </Animated.View>
            </View>
          </KeyboardAvoidingView>
        </GestureHandlerRootView>
      </ModalWindow>
    </SheetQueue>
  );
}
