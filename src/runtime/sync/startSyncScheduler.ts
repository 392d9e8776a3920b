import { listPushableRecords } from '../../engine/sync/dirtyRecords';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../engine/timeUnits';
import type { Services } from '../../services/Services';
import { selectData } from '../../store/selectors/dataSelectors';
import {
  selectCanSync,
  selectIsBackingOff,
  selectIsSyncRunning,
} from '../../store/selectors/syncSelectors';
import { syncEnded, syncStarted } from '../../store/slices/syncSlice';
import type { AppStore, RootState } from '../../store/types';
import { createSerialTask } from '../createSerialTask';
import { createSyncRun } from './createSyncRun';
import { runSync } from './runSync';

export const SYNC_DEBOUNCE_MS = 2 * MS_PER_SECOND;
/** No cloud notifies the app, so an open app polls. A poll also retries a failed sync. */
export const SYNC_POLL_INTERVAL_MS = MS_PER_MINUTE;

export interface SyncScheduler {
  /** Never rejects. Does nothing while sync is off, locked or backing off. */
  sync(): Promise<void>;
  stop(): void;
}

function hasPendingChanges(state: RootState): boolean {
  const { ledgers, device } = selectData(state);
  const { cursor, deletedAllAt, skippedRecords } = device.sync;
  return (
    cursor === null ||
    deletedAllAt !== null ||
    listPushableRecords(ledgers, skippedRecords).length > 0
  );
}

/** Decides when to sync `store`, which must be loaded. Starts no timer in the background. */
export function startSyncScheduler(
  store: AppStore,
  services: Services,
): SyncScheduler {
  const { clock, lifecycle } = services;
  let previousState = store.getState();
  let isStopped = false;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  function canSync(): boolean {
    return !isStopped && selectCanSync(store.getState());
  }

  function clearTimers(): void {
    clearTimeout(debounceTimer);
    clearTimeout(pollTimer);
  }

  function syncPendingChanges(): void {
    if (canSync() && hasPendingChanges(store.getState())) {
      sync();
    }
  }

  function schedulePendingChanges(): void {
    clearTimeout(debounceTimer);
    if (lifecycle.isForeground()) {
      debounceTimer = setTimeout(syncPendingChanges, SYNC_DEBOUNCE_MS);
    } else {
      syncPendingChanges();
    }
  }

  function schedulePoll(): void {
    if (canSync() && lifecycle.isForeground()) {
      pollTimer = setTimeout(sync, SYNC_POLL_INTERVAL_MS);
    }
  }

  const sync = createSerialTask(async () => {
    clearTimers();
    if (canSync() && !selectIsBackingOff(store.getState(), clock.now())) {
      store.dispatch(syncStarted());
      const failure = await runSync(createSyncRun(store, canSync), services);
      store.dispatch(syncEnded(failure));
      // Covers changes made during the run. After a failure they wait for the retry.
      if (failure === null && canSync()) {
        schedulePendingChanges();
      }
    }
    schedulePoll();
  });

  function handleStoreChange(): void {
    const state = store.getState();
    const couldSync = selectCanSync(previousState);
    const hasDataChanged = selectData(state) !== selectData(previousState);
    previousState = state;
    if (!canSync()) {
      clearTimers();
    } else if (!couldSync) {
      sync();
    } else if (hasDataChanged && !selectIsSyncRunning(state)) {
      schedulePendingChanges();
    }
  }

  function handleLifecycleChange(): void {
    if (!lifecycle.isForeground()) {
      clearTimers();
      syncPendingChanges();
    }
  }

  const subscriptions = [
    store.subscribe(handleStoreChange),
    lifecycle.subscribe(handleLifecycleChange),
  ];

  function stop(): void {
    isStopped = true;
    clearTimers();
    subscriptions.forEach(unsubscribe => unsubscribe());
  }

  return { sync, stop };
}
