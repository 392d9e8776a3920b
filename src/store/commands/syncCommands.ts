import type { DeviceState, SyncState } from '../../database/rootSchema';
import type { LedgerRecord } from '../../engine/records';
import { applyPendingDeletion } from '../../engine/sync/applyPendingDeletion';
import type { DecodedRecords } from '../../engine/sync/decodeCloudPage';
import { clearDirtyFlags, markAllDirty } from '../../engine/sync/dirtyRecords';
import { mergePulledRecords } from '../../engine/sync/mergePulledRecords';
import { PAYLOAD_VERSION } from '../../engine/sync/payloadCodec';
import { syncEnded } from '../slices/syncSlice';
import type { Command } from '../types';
import { commitData } from './commit';

function mergeSyncState(
  device: DeviceState,
  changes: Partial<SyncState>,
): DeviceState {
  return { ...device, sync: { ...device.sync, ...changes } };
}

export function updateSyncState(changes: Partial<SyncState>): Command {
  return commitData(({ device }) => ({
    device: mergeSyncState(device, changes),
  }));
}

/** Turning sync on requires access to the cloud, so screens call `enableSync`. */
export function setSyncEnabled(
  syncEnabled: boolean,
  changes: Partial<SyncState> = {},
): Command {
  return dispatch => {
    dispatch(
      commitData(({ device }) => ({
        device: mergeSyncState(
          { ...device, settings: { ...device.settings, syncEnabled } },
          { deletedAllAt: null, wasCloudDataDeleted: false, ...changes },
        ),
      })),
    );
    dispatch(syncEnded(null));
  };
}

/** Accepts the account that paused the last sync. Its cloud then receives every record. */
export function confirmAccountChange(): Command {
  return (dispatch, getState) => {
    const { failure } = getState().sync;
    if (failure?.reason === 'accountChanged') {
      const { accountId } = failure;
      dispatch(
        updateSyncState({
          accountId,
          cursor: null,
          lastSyncedAt: null,
          deletedAllAt: null,
        }),
      );
      dispatch(syncEnded(null));
    }
  };
}

/**
 * Assumes that the cloud holds nothing. The pull that follows clears the dirty flag of
 * each record that it does hold, which leaves exactly the missing ones to push.
 */
export function prepareFullSync(): Command {
  return commitData(({ ledgers, device }) => ({
    ledgers: markAllDirty(ledgers),
    device: mergeSyncState(device, {
      cursor: null,
      payloadVersion: PAYLOAD_VERSION,
      skippedRecords: [],
    }),
  }));
}

/** One commit, so that `cursor` is never ahead of the stored records. */
export function storePulledRecords(
  { records, skippedRecords }: DecodedRecords,
  cursor: string,
): Command {
  return commitData(({ ledgers, device }) => ({
    ledgers: mergePulledRecords(ledgers, records),
    device: mergeSyncState(device, { cursor, skippedRecords }),
  }));
}

/** Requires a complete pull, because logs can arrive ahead of their restored item. */
export function completePendingDeletion(): Command {
  return commitData(({ ledgers, device }) => {
    const { deletedAllAt } = device.sync;
    if (deletedAllAt === null) {
      return {};
    }
    return {
      ledgers: applyPendingDeletion(ledgers, deletedAllAt),
      device: mergeSyncState(device, { deletedAllAt: null }),
    };
  });
}

export function acknowledgeRecords(records: readonly LedgerRecord[]): Command {
  return commitData(({ ledgers }) =>
    records.length === 0 ? {} : { ledgers: clearDirtyFlags(ledgers, records) },
  );
}
