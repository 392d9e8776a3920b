import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryEntry } from '../engine/history';
import { deleteLog, restoreLog } from '../store/commands/logCommands';
import { useCommand } from './useCommand';
import { useNotice } from './useNotice';

/** Returns `deleteEntry`, which deletes the entry's log and offers Undo. */
export function useDeleteEntry(): (entry: HistoryEntry) => void {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const showNotice = useNotice();
  return useCallback(
    ({ item, log }: HistoryEntry) => {
      const result = runCommand(deleteLog(item.id, log.id));
      const deletedLog = result.ok ? result.value : null;
      if (deletedLog !== null) {
        showNotice({
          message: t('stats.history.deleted', { name: item.name }),
          onUndo: () => runCommand(restoreLog(deletedLog)),
        });
      }
    },
    [runCommand, showNotice, t],
  );
}
