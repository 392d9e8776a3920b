import { useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useNotice } from '../../hooks/useNotice';
import { useRuntime } from '../../hooks/useRuntime';
import { recoverStorage } from '../../store/commands/dataCommands';
import { FailureScreen } from './FailureScreen';
import { RetryButton } from './RetryButton';

export function CorruptStorageScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isRecovering, startRecovery] = useTransition();

  async function recoverAndOpenStorage(): Promise<void> {
    try {
      await dispatch(recoverStorage());
      await runtime.start();
    } catch (error) {
      runtime.services.logError('Recovering storage failed', error);
      showNotice({ message: t('failure.corruptRoot.failed') });
    }
  }

  return (
    <>
      <FailureScreen
        icon="database-alert-outline"
        title={t('failure.corruptRoot.title')}
        message={t('failure.corruptRoot.message')}
      >
        <RetryButton />
        <Button
          label={t('failure.corruptRoot.startOver')}
          variant="dangerText"
          onPress={() => setIsDialogOpen(true)}
        />
      </FailureScreen>
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t('failure.corruptRoot.dialog.title')}
        message={t('failure.corruptRoot.dialog.message')}
        confirmLabel={t('failure.corruptRoot.dialog.confirm')}
        isDanger
        isBusy={isRecovering}
        onConfirm={() => startRecovery(recoverAndOpenStorage)}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
