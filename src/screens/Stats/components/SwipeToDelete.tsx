import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import {
  BUTTON_WIDTH,
  MAX_LABEL_FONT_SCALE,
  useStyles,
} from './SwipeToDelete.styles';
import { useSwipeReveal, type OpenRowRef } from './useSwipeReveal';

interface SwipeToDeleteProps {
  readonly rowId: string;
  readonly openRowRef: OpenRowRef;
  children(isRevealed: boolean): ReactNode;
  onDelete(): void;
}

/** A swipe reveals Delete. A tap on the open row closes it. */
export function SwipeToDelete({
  rowId,
  openRowRef,
  children,
  onDelete,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRevealed, gesture, slideStyle, closeRow } = useSwipeReveal(
    rowId,
    BUTTON_WIDTH,
    openRowRef,
  );

  return (
    <View>
      {isRevealed && (
        <Touchable onPress={() => onDelete()} style={styles.deleteButton}>
          <Icon name="trash-can-outline" color="onError" />
          <AppText
            variant="smallStrong"
            color="onError"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {t('common.delete')}
          </AppText>
        </Touchable>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.row, slideStyle]}>
          {children(isRevealed)}
          {isRevealed && (
            <View
              onStartShouldSetResponder={() => true}
              onResponderRelease={closeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
