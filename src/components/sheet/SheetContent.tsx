import {
  memo,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { AfterFirstFrame } from '../AfterFirstFrame';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { LiveRegion } from '../LiveRegion';
import { styles } from './SheetContent.styles';
import { useHasJustChanged } from './useHasJustChanged';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** In a shorter window, the keyboard and a pinned footer leave no room for the focused field. */
const MIN_PINNED_FOOTER_WINDOW_HEIGHT = 660;

export interface SheetContentProps {
  readonly isOpen: boolean;
  /** Also the sheet's accessible name. */
  readonly title: string;
  /** For content that shows the title itself. */
  readonly isTitleHidden?: boolean;
  /** False gives a full-height sheet whose child is a list that scrolls, and pads, itself. */
  readonly isScrollable?: boolean;
  /** Buttons that stay above the keyboard. Where room is short they scroll with the content. */
  readonly footer?: ReactNode;
  readonly children?: ReactNode;
  /** Asks to close: the close button, the scrim, a drag, Escape or Back. */
  onClose(): void;
}

function LiveSheetContent({
  title,
  isTitleHidden = false,
  isScrollable = true,
  footer,
  children,
  dragGesture,
  onClose,
}: SheetContentProps & { readonly dragGesture: PanGesture }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText, isShortLandscape } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortWindow =
    useWindowDimensions().height < MIN_PINNED_FOOTER_WINDOW_HEIGHT;
  const isHeadingScrolling = isScrollable && isLargeText;
  const isFooterScrolling =
    isScrollable && (isLargeText || (isShortWindow && isKeyboardVisible));

  useAnnouncement(title);
  // A tap meant for the previous step must not reach the button that replaced it.
  const isNewStep = useHasJustChanged(title);
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (isNewStep) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [isNewStep]);

  const heading = !isTitleHidden && (
    <LiveRegion>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
    </LiveRegion>
  );
  const buttons = Boolean(footer) && (
    <View
      style={[
        styles.buttons,
        isShortLandscape && !isLargeText && styles.inlineButtons,
        isNewStep && styles.inert,
      ]}
    >
      {footer}
    </View>
  );

  return (
    <>
      <GestureDetector gesture={dragGesture}>
        <View
          collapsable={false}
          style={[styles.header, isTitleHidden && styles.overlappingHeader]}
        >
          <View style={styles.title}>{!isHeadingScrolling && heading}</View>
          <IconButton
            icon="close"
            color="textSecondary"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
          />
        </View>
      </GestureDetector>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {isHeadingScrolling && heading}
          {children}
          {isFooterScrolling && buttons}
        </ScrollView>
      ) : (
        <View style={styles.fill}>
          <AfterFirstFrame>{children}</AfterFirstFrame>
        </View>
      )}
      {!isFooterScrolling && buttons && (
        <View style={styles.footer}>{buttons}</View>
      )}
    </>
  );
}

/** Ignores new props while closing, so that the sheet leaves looking as it did when open. */
export const SheetContent = memo(
  LiveSheetContent,
  (_previous, next) => !next.isOpen,
);
