import { CorruptRootError, NewerFormatError } from '../../database/errors';
import { applyItemDeletion } from '../../engine/itemChanges';
import { mergeRecordSet } from '../../engine/mergeRecordSet';
import type { RecordSet, Timestamp } from '../../engine/records';
import { applyRestore } from '../../engine/restore';
import type { AppData } from '../../repositories/DataRepository';
import {
  dataStored,
  loadFailed,
  type StorageFailure,
} from '../slices/dataSlice';
import type { Command } from '../types';
import { commitData, commitDeviceState } from './commit';

function toStorageFailure(error: unknown): StorageFailure {
  if (error instanceof CorruptRootError) {
    return 'corrupt';
  }
  return error instanceof NewerFormatError ? 'newerFormat' : 'unreadable';
}

export function loadData(): Command<Promise<void>> {
  return async (dispatch, _getState, { services, repository }) => {
    try {
      const data = await repository.loadData({
        deviceCurrency: services.systemPreferences.getPreferences().currency,
      });
      dispatch(dataStored({ data, now: services.clock.now() }));
    } catch (error) {
      services.logError('Loading stored data failed', error);
      dispatch(loadFailed(toStorageFailure(error)));
    }
  };
}

/** Lets the next `loadData` open corrupt storage, with its items but no logs or settings. */
export function recoverStorage(): Command<Promise<void>> {
  return (_dispatch, _getState, { services, repository }) =>
    repository.recoverRoot({
      deviceCurrency: services.systemPreferences.getPreferences().currency,
    });
}

export function dismissCorruptionNotice(): Command {
  return commitDeviceState({ hasCorruptionNotice: false });
}

/** `records` must be validated and have unique ids. Ignores the item limit. */
export function restoreRecords(records: RecordSet): Command {
  return commitData(({ ledgers }, now) => ({
    ledgers: mergeRecordSet(ledgers, records, (ledger, itemRecords) =>
      applyRestore(ledger, itemRecords, now),
    ),
  }));
}

function clearData({ ledgers, device }: AppData, now: Timestamp): AppData {
  const clearedDevice = {
    ...device,
    heldUses: [],
    quarantinedChunkIds: [],
    hasCorruptionNotice: false,
  };
  if (device.settings.syncEnabled) {
    return {
      ledgers: ledgers.map(ledger => applyItemDeletion(ledger, now)),
      device: { ...clearedDevice, sync: { ...device.sync, deletedAllAt: now } },
    };
  }
  const sync = {
    ...device.sync,
    cursor: null,
    accountId: null,
    lastSyncedAt: null,
  };
  return { ledgers: [], device: { ...clearedDevice, sync } };
}

/**
 * With sync on, leaves tombstones for the other devices. With sync off, erases this
 * device only. The reconcile that follows empties the watch inbox, reminders and snapshots.
 */
export function deleteAllData(): Command {
  return commitData(clearData);
}
