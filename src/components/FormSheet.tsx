import { usePreventRemove } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';

interface FormSheetProps extends ComponentProps<typeof Sheet> {
  readonly hasUnsavedChanges: boolean;
}

/** A sheet route that asks before a gesture or a navigation action discards typed text. */
export function FormSheet({
  hasUnsavedChanges,
  children,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [dialogState, setDialogState] = useState<
    'closed' | 'open' | 'confirmed'
  >('closed');

  function openDialog(): void {
    Keyboard.dismiss();
    setDialogState('open');
  }
  usePreventRemove(hasUnsavedChanges && sheetProps.isOpen, openDialog);

  // The dialog closes first: on iOS, dismissing a modal that presents another removes only the inner one.
  return (
    <Sheet {...sheetProps} onClose={hasUnsavedChanges ? openDialog : onClose}>
      {children}
      <ConfirmDialog
        isDanger
        isOpen={dialogState === 'open'}
        title={t('itemForm.discard.title')}
        message={t('itemForm.discard.message')}
        confirmLabel={t('itemForm.discard.confirm')}
        cancelLabel={t('itemForm.discard.cancel')}
        onConfirm={() => setDialogState('confirmed')}
        onCancel={() => setDialogState('closed')}
        onClosed={dialogState === 'confirmed' ? onClose : undefined}
      />
    </Sheet>
  );
}
