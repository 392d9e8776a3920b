import {
  BackupError,
  MAX_BACKUP_BYTES,
  type Backup,
} from '../../engine/backup/backupFormat';
import {
  countRestoreChanges,
  type RestoreChanges,
} from '../../engine/backup/countRestoreChanges';
import { parseBackup } from '../../engine/backup/parseBackup';
import { serializeBackup } from '../../engine/backup/serializeBackup';
import { selectLedgers } from '../../store/selectors/dataSelectors';
import { selectZone } from '../../store/selectors/environmentSelectors';
import { selectItemCount } from '../../store/selectors/itemSelectors';
import type { Command } from '../../store/types';
import { formatWallClock } from './formatWallClock';
import { saveFile, type SaveOutcome } from './saveFile';
import { yieldToEventLoop } from './yieldToEventLoop';

export interface RestorePreview {
  readonly backup: Backup;
  readonly changes: RestoreChanges;
}

export type OpenBackupResult =
  | { readonly status: 'cancelled' }
  | { readonly status: 'rejected'; readonly error: BackupError }
  | { readonly status: 'opened'; readonly preview: RestorePreview };

export function saveBackup(): Command<Promise<SaveOutcome>> {
  return async (_dispatch, getState, { services }) => {
    const state = getState();
    if (selectItemCount(state) === 0) {
      return 'empty';
    }
    const now = services.clock.now();
    return saveFile(services, {
      name: `bide-backup-${formatWallClock(now, selectZone(state)).date}.json`,
      mimeType: 'application/json',
      text: serializeBackup(selectLedgers(state), now),
    });
  };
}

function assertSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge');
  }
}

/** Picks and validates a file and writes nothing. `restoreRecords` applies the result. */
export function openBackup(
  onProgress: (fraction: number) => void,
): Command<Promise<OpenBackupResult>> {
  function reportProgress(fraction: number): Promise<void> {
    onProgress(fraction);
    return yieldToEventLoop();
  }

  return async (_dispatch, getState, { services }) => {
    try {
      const file = await services.files.pickFile();
      if (file === null) {
        return { status: 'cancelled' };
      }
      assertSize(file.sizeBytes);
      await reportProgress(0);
      const text = await file.readText();
      // Some document providers report no size.
      assertSize(text.length);
      const backup = await parseBackup(text, reportProgress);
      const ledgers = selectLedgers(getState());
      const changes = countRestoreChanges(
        ledgers,
        backup,
        services.clock.now(),
      );
      return { status: 'opened', preview: { backup, changes } };
    } catch (error) {
      if (error instanceof BackupError) {
        return { status: 'rejected', error };
      }
      services.logError('Reading the picked file failed', error);
      return { status: 'rejected', error: new BackupError('unreadable') };
    }
  };
}
