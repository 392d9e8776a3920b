import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  Backup,
  BackupError,
} from '../../../../engine/backup/backupFormat';
import { useAppDispatch } from '../../../../hooks/useAppDispatch';
import { useCommand } from '../../../../hooks/useCommand';
import { useNotice } from '../../../../hooks/useNotice';
import {
  openBackup,
  type RestorePreview,
} from '../../../../runtime/transfer/backupCommands';
import { yieldToEventLoop } from '../../../../runtime/transfer/yieldToEventLoop';
import { restoreRecords } from '../../../../store/commands/dataCommands';

type RestoreStep =
  | { readonly status: 'idle' | 'picking' }
  | { readonly status: 'checking' | 'restoring'; readonly fraction?: number }
  | { readonly status: 'rejected'; readonly error: BackupError }
  | { readonly status: 'opened'; readonly preview: RestorePreview };

interface RestoreFlow {
  readonly step: RestoreStep;
  pickBackup(): Promise<void>;
  applyBackup(backup: Backup): Promise<void>;
}

const IDLE_STEP: RestoreStep = { status: 'idle' };

export function useRestore(onRestored: () => void): RestoreFlow {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runCommand = useCommand();
  const showNotice = useNotice();
  const [step, setStep] = useState(IDLE_STEP);

  async function pickBackup(): Promise<void> {
    setStep({ status: 'picking' });
    const result = await dispatch(
      openBackup(fraction => setStep({ status: 'checking', fraction })),
    );
    setStep(result.status === 'cancelled' ? IDLE_STEP : result);
  }

  async function applyBackup(backup: Backup): Promise<void> {
    const previewStep = step;
    setStep({ status: 'restoring' });
    await yieldToEventLoop();
    if (runCommand(restoreRecords(backup)).ok) {
      onRestored();
      showNotice({ message: t('transfer.restore.restored') });
    } else {
      setStep(previewStep);
    }
  }

  return { step, pickBackup, applyBackup };
}
