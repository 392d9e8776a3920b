import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { AfterFirstFrame } from './AfterFirstFrame';
import { AppText } from './AppText';
import { ModalHeader } from './ModalHeader';
import { ScreenNotice } from './notice/ScreenNotice';
import { useStyles } from './Screen.styles';

interface ScreenProps {
  readonly title?: string;
  /** Gives a `ModalHeader` with this button. Omit it for a tab's large title. */
  readonly leading?: 'close' | 'back';
  readonly headerActions?: ReactNode;
  /** False when the child is a list that scrolls, and pads, itself. */
  readonly isScrollable?: boolean;
  /** How wide the content grows in a wide window. */
  readonly maxWidth?: 'form' | 'page';
  /** Stays under the content and above the keyboard. */
  readonly footer?: ReactNode;
  /** Floats in the bottom corner, under any notice. */
  readonly floatingAction?: ReactNode;
  readonly contentStyle?: StyleProp<ViewStyle>;
  readonly scrollRef?: Ref<ScrollView>;
  readonly children: ReactNode;
}

/** The frame of every full-screen route. Scrolling content has 16 points of padding and gaps of 8. */
export function Screen({
  title,
  leading,
  headerActions,
  isScrollable = true,
  maxWidth = 'page',
  footer,
  floatingAction,
  contentStyle,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const column = [styles.column, styles[maxWidth], isWide && styles.wideColumn];
  const safeArea = {
    marginTop: insets.top,
    marginBottom: insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };

  // Android does not resize an edge-to-edge window for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      collapsable={false}
      onAccessibilityEscape={leading && navigation.goBack}
      style={styles.screen}
    >
      <View role="main" style={[styles.fill, safeArea]}>
        <View style={column}>
          {leading ? (
            <ModalHeader
              leading={leading}
              title={title}
              actions={headerActions}
            />
          ) : (
            <View style={styles.tabHeader}>
              <AppText role="heading" variant="headline">
                {title}
              </AppText>
              {headerActions}
            </View>
          )}
        </View>
        <AfterFirstFrame>
          <View style={styles.fill}>
            {isScrollable ? (
              <ScrollView
                ref={scrollRef}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.grow, column]}
              >
                <View style={[styles.grow, styles.content, contentStyle]}>
                  {children}
                </View>
              </ScrollView>
            ) : (
              <View style={[styles.fill, column, contentStyle]}>
                {children}
              </View>
            )}
            <View style={styles.overlay}>
              <ScreenNotice />
              {Boolean(floatingAction) && (
                <View style={styles.floatingAction}>{floatingAction}</View>
              )}
            </View>
          </View>
          {Boolean(footer) && (
            <View style={column}>
              <View style={styles.footer}>{footer}</View>
            </View>
          )}
        </AfterFirstFrame>
      </View>
    </KeyboardAvoidingView>
  );
}
