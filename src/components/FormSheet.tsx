import { usePreventRemove } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { DiscardDialog } from './DiscardDialog';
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
      <DiscardDialog
        isOpen={dialogState === 'open'}

        onConfirm={() => setDialogState('confirmed')}
        onCancel={() => setDialogState('closed')}
        onClosed={dialogState === 'confirmed' ? onClose : undefined}
      />
    </Sheet>
  );
}
