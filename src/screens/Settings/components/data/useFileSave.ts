import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../../hooks/useAppDispatch';
import { useNotice } from '../../../../hooks/useNotice';
import { saveBackup } from '../../../../runtime/transfer/backupCommands';
import { exportHistory } from '../../../../runtime/transfer/exportHistory';
import type { SaveOutcome } from '../../../../runtime/transfer/saveFile';
import { yieldToEventLoop } from '../../../../runtime/transfer/yieldToEventLoop';

const SAVE_COMMANDS = { backup: saveBackup, export: exportHistory };

interface FileSave {
  readonly isSaving: boolean;
  startSave(): Promise<SaveOutcome>;
}

/** Saves the file and reports the outcome in a notice. */
export function useFileSave(fileKind: keyof typeof SAVE_COMMANDS): FileSave {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const [isSaving, setIsSaving] = useState(false);

  async function startSave(): Promise<SaveOutcome> {
    setIsSaving(true);
    await yieldToEventLoop();
    const outcome = await dispatch(SAVE_COMMANDS[fileKind]());
    setIsSaving(false);
    if (outcome === 'failed') {
      showNotice({ message: t('transfer.saveFailed') });
    } else if (outcome !== 'cancelled') {
      showNotice({ message: t(`transfer.${fileKind}.${outcome}`) });
    }
    return outcome;
  }

  return { isSaving, startSave };
}
