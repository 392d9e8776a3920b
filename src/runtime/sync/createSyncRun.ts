import { selectSyncState } from '../../store/selectors/syncSelectors';
import type { AppStore, Command, RootState } from '../../store/types';

class SyncCancelledError extends Error {
  constructor() {
    super('Sync was disabled or device.sync was replaced during the run');
    this.name = 'SyncCancelledError';
  }
}

/** One sync's access to the store. */
export interface SyncRun {
  isCancelled(): boolean;
  throwIfCancelled(): void;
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

  function getState(): RootState {
    throwIfCancelled();
    return store.getState();
  }

  function dispatch(command: Command): void {
    throwIfCancelled();
    store.dispatch(command);
    expectedSyncState = selectSyncState(store.getState());
  }

  return { isCancelled, throwIfCancelled, getState, dispatch };
}
