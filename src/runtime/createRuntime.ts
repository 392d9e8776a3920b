import type { Services } from '../services/Services';
import { refreshEntitlement } from '../store/commands/billingCommands';
import { loadData } from '../store/commands/dataCommands';
import { createAppStore } from '../store/createAppStore';
import { selectStorageStatus } from '../store/selectors/dataSelectors';
import type { AppStore } from '../store/types';
import { createSerialTask } from './createSerialTask';
import { startReconciler, type Reconciler } from './startReconciler';
import { subscribeToDayChange } from './subscribeToDayChange';
import {
  startSyncScheduler,
  type SyncScheduler,
} from './sync/startSyncScheduler';

/** The app without its screens. Background tasks run the same instance as the open app. */
export interface Runtime {
  readonly store: AppStore;
  readonly services: Services;
  /**
   * Opens storage unless it is open, then brings everything up to date. Idempotent, and
   * never rejects: launch, foreground, retry and background tasks all call it.
   */
  start(): Promise<void>;
  /** Updates the watch inbox, reminders and snapshots. Does nothing until storage is open. */
  reconcile(): Promise<void>;
  /** Syncs now if sync is on, then reconciles what arrived. Never rejects. */
  sync(): Promise<void>;
  stop(): void;
}

export function createRuntime(services: Services): Runtime {
  const store = createAppStore(services);
  let reconciler: Reconciler | null = null;
  let syncScheduler: SyncScheduler | null = null;

  const openStorage = createSerialTask(async () => {
    if (reconciler !== null) {
      return;
    }
    await store.dispatch(loadData());
    if (selectStorageStatus(store.getState()) === 'ready') {
      reconciler = startReconciler(store, services);
      syncScheduler = startSyncScheduler(store, services);
    }
  });

  const checkEntitlement = createSerialTask(async () => {
    if (reconciler === null) {
      return;
    }
    try {
      await store.dispatch(refreshEntitlement());
    } catch (error) {
      services.logError('Refreshing the entitlement failed', error);
    }
  });

  async function reconcile(): Promise<void> {
    await reconciler?.reconcile();
  }

  async function sync(): Promise<void> {
    await syncScheduler?.sync();
    await reconciler?.flushChanges();
  }

  async function start(): Promise<void> {
    await openStorage();
    // Sync starts on the cached tier, so that a slow billing query cannot delay it.
    await Promise.all([checkEntitlement(), reconcile().then(sync)]);
    await reconciler?.flushChanges();
  }

  const subscriptions = [
    services.billing.subscribe(checkEntitlement),
    // Otherwise the cache expires in an app that stays open, or when the clock is set.
    subscribeToDayChange(store, checkEntitlement),
    services.lifecycle.subscribe(() => {
      if (services.lifecycle.isForeground()) {
        start();
      }
    }),
  ];

  function stop(): void {
    subscriptions.forEach(unsubscribe => unsubscribe());
    reconciler?.stop();
    syncScheduler?.stop();
  }

  return { store, services, start, reconcile, sync, stop };
}
