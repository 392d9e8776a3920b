import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../../../components/ConfirmDialog';

interface DiscardGuardProps {
  readonly isEnabled: boolean;
}

/** Holds any navigation action that would remove the screen until the user confirms it. */
export function DiscardGuard({ isEnabled }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  function discardChanges(): void {
    setPendingAction(null);
    if (pendingAction !== null) {
      navigation.dispatch(pendingAction);
    }
  }

  return (
    <ConfirmDialog
      isDanger
      isOpen={pendingAction !== null}
      title={t('itemForm.discard.title')}
      message={t('itemForm.discard.message')}
      confirmLabel={t('itemForm.discard.confirm')}
      cancelLabel={t('itemForm.discard.cancel')}
      onConfirm={discardChanges}
      onCancel={() => setPendingAction(null)}
    />
  );
}
