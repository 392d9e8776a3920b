import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useCommand } from '../../../hooks/useCommand';
import { useNotice } from '../../../hooks/useNotice';
import { deleteAllData } from '../../../store/commands/dataCommands';
import { DeletionScopeBanner } from './DeletionScopeBanner';

export function DeleteAllRow(): ReactElement {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const showNotice = useNotice();
  const [step, setStep] = useState<'closed' | 'first' | 'second'>('closed');
  const closeDialog = (): void => setStep('closed');

  function confirmDeletion(): void {
    if (runCommand(deleteAllData()).ok) {
      closeDialog();
      showNotice({ message: t('settings.deleteAll.done') });
    }
  }

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        title={t('settings.deleteAll.title')}
        isDanger
        onPress={() => setStep('first')}
      />
      <ConfirmDialog
        isOpen={step === 'first'}
        title={t('settings.deleteAll.first.title')}
        message={t('settings.deleteAll.first.message')}
        confirmLabel={t('settings.deleteAll.first.confirm')}
        isDanger
        onConfirm={() => setStep('second')}
        onCancel={closeDialog}
      >
        <DeletionScopeBanner />
      </ConfirmDialog>
      {/* The buttons are in reverse order, so that a double tap cannot confirm twice. */}
      <Sheet
        isDialog
        isOpen={step === 'second'}
        title={t('settings.deleteAll.second.title')}
        onClose={closeDialog}
        footer={
          <>
            <Button
              label={t('settings.deleteAll.second.keep')}
              onPress={closeDialog}
            />
            <Button
              label={t('settings.deleteAll.second.confirm')}
              variant="dangerText"
              onPress={confirmDeletion}
            />
          </>
        }
      >
        <AppText color="textSecondary">
          {t('settings.deleteAll.second.message')}
        </AppText>
        <DeletionScopeBanner />
      </Sheet>
    </>
  );
}
