import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { DiscardDialog } from '../../../components/DiscardDialog';

interface DiscardGuardProps {
  readonly hasChanges: boolean;
  isCommitted(): boolean;
}

/** Holds any navigation action that would remove the screen until the user confirms it. */
export function DiscardGuard({
  hasChanges,
  isCommitted,
}: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({ data }) => {
    if (isCommitted()) {
      navigation.dispatch(data.action);
      return;
    }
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
    <DiscardDialog
      isOpen={pendingAction !== null}

      onConfirm={discardChanges}
      onCancel={() => setPendingAction(null)}
    />
  );
}
