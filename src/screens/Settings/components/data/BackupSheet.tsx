import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../../components/Sheet';
import { BackupActions } from './BackupActions';
import { RestoreConfirmation } from './RestoreConfirmation';
import { RestoreError } from './RestoreError';
import { RestoreProgress } from './RestoreProgress';
import { useRestore } from './useRestore';

interface BackupSheetProps {
  readonly isOpen: boolean;
  onClose(): void;
  onClosed(): void;
}

const TITLE_KEYS = {
  idle: 'transfer.backup.title',
  picking: 'transfer.backup.title',
  checking: 'transfer.restore.checking',
  rejected: 'transfer.restore.errorTitle',
  opened: 'transfer.restore.previewTitle',
  restoring: 'transfer.restore.restoring',
} as const;

export function BackupSheet({
  isOpen,
  onClose,
  onClosed,
}: BackupSheetProps): ReactElement {
  const { t } = useTranslation();
  const { step, pickBackup, applyBackup } = useRestore(onClose);
  const { status } = step;
  const title = t(TITLE_KEYS[status]);
  const isFirstStep = status === 'idle' || status === 'picking';

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose} onClosed={onClosed}>
      {isFirstStep && (
        <BackupActions
          isPicking={status === 'picking'}
          onPick={pickBackup}
          onSaved={onClose}
        />
      )}
      {(status === 'checking' || status === 'restoring') && (
        <RestoreProgress label={title} fraction={step.fraction} />
      )}
      {status === 'rejected' && (
        <RestoreError error={step.error} onPick={pickBackup} />
      )}
      {status === 'opened' && (
        <RestoreConfirmation
          preview={step.preview}
          onConfirm={() => applyBackup(step.preview.backup)}
          onCancel={onClose}
        />
      )}
    </Sheet>
  );
}
