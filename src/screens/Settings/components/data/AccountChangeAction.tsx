import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { ConfirmDialog } from '../../../../components/ConfirmDialog';
import { useCommand } from '../../../../hooks/useCommand';
import { useRuntime } from '../../../../hooks/useRuntime';
import { confirmAccountChange } from '../../../../store/commands/syncCommands';

interface AccountChangeActionProps {
  /** The cloud's display name. */
  readonly provider: string;
}

export function AccountChangeAction({
  provider,
}: AccountChangeActionProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const runtime = useRuntime();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function acceptAccount(): void {
    if (runCommand(confirmAccountChange()).ok) {
      runtime.sync();
    }
  }

  return (
    <>
      <Button
        label={t('sync.account.review')}
        variant="tonal"
        isCompact
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t('sync.account.title')}
        message={t('sync.account.message', { provider })}
        confirmLabel={t('sync.account.confirm')}
        cancelLabel={t('sync.account.cancel')}
        onConfirm={acceptAccount}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
