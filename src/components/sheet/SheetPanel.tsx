import type { ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoticeSnackbar } from '../notice/NoticeSnackbar';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { useStyles } from './SheetPanel.styles';
import { usePanelMotion } from './usePanelMotion';

interface SheetPanelProps extends SheetContentProps {
  readonly isCentered: boolean;
}

export function SheetPanel({
  isCentered,
  ...contentProps
}: SheetPanelProps): ReactElement {
  const { isOpen, isScrollable = true, onClose } = contentProps;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const motion = usePanelMotion({ isOpen, isCentered, onClose });

  return (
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
            !isScrollable && styles.fullHeight,
            motion.panelStyle,
          ]}
        >
          {!isCentered && <View style={styles.handle} />}
          <SheetContent {...contentProps} dragGesture={motion.dragGesture} />
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}
