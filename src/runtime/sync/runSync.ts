import type { Timestamp } from '../../engine/records';
import type { Services } from '../../services/Services';
import { SyncError } from '../../services/SyncStore';
import {
  setSyncEnabled,
  updateSyncState,
} from '../../store/commands/syncCommands';
import { selectSyncState } from '../../store/selectors/syncSelectors';
import type { SyncFailure } from '../../store/slices/syncSlice';
import type { SyncRun } from './createSyncRun';
import { exchangeRecords } from './exchangeRecords';
import { toSyncFailure } from './toSyncFailure';

/** Stores the consequences of `error` that must survive a restart. */
function persistSyncError(
  run: SyncRun,
  error: SyncError,
  now: Timestamp,
): void {
  if (error.code === 'cloudDataDeleted') {
    run.dispatch(
      setSyncEnabled(false, {
        cursor: null,
        lastSyncedAt: null,
        wasCloudDataDeleted: true,
      }),
    );
  } else if (error.retryAfterMs !== null) {
    const backoff = { start: now, end: now + error.retryAfterMs };
    run.dispatch(updateSyncState({ backoff }));
  }
}

async function syncAccount(
  run: SyncRun,
  { clock, syncStore }: Services,
): Promise<SyncFailure | null> {
  try {
    const accountId = await run.awaitCloudCall(syncStore.getAccountId());
    const knownAccountId = selectSyncState(run.getState()).accountId;
    if (knownAccountId === null) {
      run.dispatch(updateSyncState({ accountId }));
    } else if (accountId !== knownAccountId) {
      return { reason: 'accountChanged', accountId };
    }
    await exchangeRecords(run, syncStore);
    run.dispatch(updateSyncState({ lastSyncedAt: clock.now(), backoff: null }));
    return null;
  } catch (error) {
    if (error instanceof SyncError) {
      persistSyncError(run, error, clock.now());
    }
    throw error;
  }
}

/** Never rejects. Returns null if the run succeeded or was cancelled. */
export async function runSync(
  run: SyncRun,
  services: Services,
): Promise<SyncFailure | null> {
  try {
    return await syncAccount(run, services);
  } catch (error) {
    if (run.isCancelled()) {
      return null;
    }
    services.logError('Sync failed', error);
    return toSyncFailure(error);
  }
}
