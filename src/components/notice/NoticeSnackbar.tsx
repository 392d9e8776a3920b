import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useLayout } from '../../hooks/useLayout';
import { NoticeContext } from '../../hooks/useNotice';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useIsCoveredBySheet } from '../sheet/SheetQueue';
import { Touchable } from '../Touchable';
import { styles } from './NoticeSnackbar.styles';

interface NoticeSnackbarProps {
  /** Skips the notice that was showing at mount, which belongs to the screen underneath. */
  readonly isInSheet?: boolean;
}

/** Every screen and sheet has one, and only the topmost shows the current notice. */
export function NoticeSnackbar({
  isInSheet = false,
}: NoticeSnackbarProps): ReactElement | null {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const store = useRequiredContext(NoticeContext, 'NoticeProvider');
  const notice = useSyncExternalStore(store.subscribe, store.getValue);
  const isCovered = useIsCoveredBySheet();
  const [skippedNotice] = useState(isInSheet ? notice : null);
  if (notice === null || notice === skippedNotice || isCovered) {
    return null;
  }

  const dismissNotice = (): void => store.setValue(null);
  const undoAction = (): void => {
    // Dismiss first, because `onUndo` can show a notice of its own.
    dismissNotice();
    notice.onUndo?.();
  };

  // NoticeProvider owns the timeout. The buttons are children so that they can stack.
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={dismissNotice}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
      contentStyle={styles.content}
    >
      <View style={!isLargeText && styles.inline}>
        <AppText variant="small" color="onSnackbar" style={styles.message}>
          {notice.message}
        </AppText>
        <View style={styles.actions}>
          {notice.onUndo && (
            <Touchable onPress={undoAction} style={styles.undoButton}>
              <AppText variant="smallStrong" color="snackbarAction">
                {t('common.undo')}
              </AppText>
            </Touchable>
          )}
          <IconButton
            icon="close"
            color="onSnackbar"
            accessibilityLabel={t('common.dismiss')}
            onPress={dismissNotice}
          />
        </View>
      </View>
    </Snackbar>
  );
}
