import type { LedgerRecord } from '../../engine/records';
import { decodeCloudPage } from '../../engine/sync/decodeCloudPage';
import { listPushableRecords } from '../../engine/sync/dirtyRecords';
import {
  encodeCloudRecord,
  PAYLOAD_VERSION,
} from '../../engine/sync/payloadCodec';
import { SyncError, type SyncStore } from '../../services/SyncStore';
import {
  acknowledgeRecords,
  completePendingDeletion,
  prepareFullSync,
  storePulledRecords,
} from '../../store/commands/syncCommands';
import { selectData } from '../../store/selectors/dataSelectors';
import { selectSyncState } from '../../store/selectors/syncSelectors';
import type { SyncRun } from './createSyncRun';

/**
 * A commit rewrites the ledgers that it touches, so one commit a page would take quadratic
 * time. Pages are buffered until they double the records stored by this pull.
 */
async function pullRecords(run: SyncRun, syncStore: SyncStore): Promise<void> {
  let { cursor, skippedRecords } = selectSyncState(run.getState());
  let records: LedgerRecord[] = [];
  let storedCount = 0;
  let hasMore = true;
  while (hasMore) {
    const page = await run.awaitCloudCall(syncStore.pull(cursor));
    const decoded = decodeCloudPage(page.records, skippedRecords);
    decoded.records.forEach(record => records.push(record));
    skippedRecords = decoded.skippedRecords;
    cursor = page.cursor;
    hasMore = page.hasMore;
    if (!hasMore || records.length >= storedCount) {
      run.dispatch(storePulledRecords({ records, skippedRecords }, cursor));
      storedCount += records.length;
      records = [];
    }
  }
}

/** Acknowledges in one commit. If the app is killed first, the next pull clears the flags. */
async function pushRecords(run: SyncRun, syncStore: SyncStore): Promise<void> {
  const { ledgers, device } = selectData(run.getState());
  const records = listPushableRecords(ledgers, device.sync.skippedRecords);
  let pushedCount = 0;
  try {
    while (pushedCount < records.length) {
      const batch = records.slice(
        pushedCount,
        pushedCount + syncStore.maxPushSize,
      );
      await run.awaitCloudCall(syncStore.push(batch.map(encodeCloudRecord)));
      pushedCount += batch.length;
    }
  } finally {
    run.dispatch(acknowledgeRecords(records.slice(0, pushedCount)));
  }
}

async function pullThenPush(run: SyncRun, syncStore: SyncStore): Promise<void> {
  await pullRecords(run, syncStore);
  run.dispatch(completePendingDeletion());
  await pushRecords(run, syncStore);
}

/** Starts over, once, if the cloud reports that it lost records or the cursor. */
export async function exchangeRecords(
  run: SyncRun,
  syncStore: SyncStore,
): Promise<void> {
  const { cursor, payloadVersion } = selectSyncState(run.getState());
  if (cursor === null || payloadVersion !== PAYLOAD_VERSION) {
    run.dispatch(prepareFullSync());
  }
  try {
    await pullThenPush(run, syncStore);
  } catch (error) {
    if (!(error instanceof SyncError && error.code === 'cursorExpired')) {
      throw error;
    }
    run.dispatch(prepareFullSync());
    await pullThenPush(run, syncStore);
  }
}
