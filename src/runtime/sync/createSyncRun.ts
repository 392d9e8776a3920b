import { MS_PER_MINUTE } from '../../engine/timeUnits';
import { selectSyncState } from '../../store/selectors/syncSelectors';
import type { AppStore, Command, RootState } from '../../store/types';
import { awaitWithTimeout } from '../../utils/awaitWithTimeout';

/** Long, because one `SyncStore` call can make many requests. */
const CLOUD_CALL_TIMEOUT_MS = 5 * MS_PER_MINUTE;

class SyncCancelledError extends Error {
  constructor() {
    super('Sync was disabled or device.sync was replaced during the run');
    this.name = 'SyncCancelledError';
  }
}

/** One sync's access to the store and to the cloud's results. */
export interface SyncRun {
  isCancelled(): boolean;
  /** Rejects on timeout, and with `SyncCancelledError` if the run was cancelled meanwhile. */
  awaitCloudCall<T>(call: Promise<T>): Promise<T>;
  /** Throws `SyncCancelledError` once the run is cancelled. */
  getState(): RootState;
  /** Throws `SyncCancelledError` once the run is cancelled. */
  dispatch(command: Command): void;
}

/**
 * A run is cancelled once `canSync` returns false or anything else replaces `device.sync`,
 * which the sync toggle, "Delete all data" and a confirmed account change all do.
 */
export function createSyncRun(
  store: AppStore,
  canSync: () => boolean,
): SyncRun {
  let expectedSyncState = selectSyncState(store.getState());
  let wasCancelled = false;

  function isCancelled(): boolean {
    wasCancelled ||=
      !canSync() || selectSyncState(store.getState()) !== expectedSyncState;
    return wasCancelled;
  }

  function throwIfCancelled(): void {
    if (isCancelled()) {
      throw new SyncCancelledError();
    }
  }

  async function awaitCloudCall<T>(call: Promise<T>): Promise<T> {
    const result = await awaitWithTimeout(call, CLOUD_CALL_TIMEOUT_MS);
    throwIfCancelled();
    return result;
  }

  function getState(): RootState {
    throwIfCancelled();
    return store.getState();
  }

  function dispatch(command: Command): void {
    throwIfCancelled();
    store.dispatch(command);
    expectedSyncState = selectSyncState(store.getState());
  }

  return { isCancelled, awaitCloudCall, getState, dispatch };
}
