import { MS_PER_MINUTE } from '../engine/timeUnits';
import type { AppData } from '../repositories/DataRepository';
import type { Services } from '../services/Services';
import {
  refreshEnvironment,
  refreshPermissions,
} from '../store/commands/environmentCommands';
import { selectData } from '../store/selectors/dataSelectors';
import { selectItemCount } from '../store/selectors/itemSelectors';
import type { AppStore, RootState } from '../store/types';
import { createSerialTask } from './createSerialTask';
import { drainWatchInbox } from './drainWatchInbox';
import { getNextReconcileTime } from './getNextReconcileTime';
import { reconcileReminders } from './reconcileReminders';
import { reconcileSnapshot } from './reconcileSnapshot';
import { removeStaleDeliveredReminders } from './removeStaleDeliveredReminders';

const RETRY_DELAY_MS = MS_PER_MINUTE;

export interface Reconciler {
  /** Never rejects: a failed step is logged, and the next run retries it. */
  reconcile(): Promise<void>;
  /** Resolves once every commit so far is reconciled. */
  flushChanges(): Promise<void>;
  stop(): void;
}

/** Reconciles the watch inbox, reminders and snapshots with `store`, which must be loaded. */
export function startReconciler(
  store: AppStore,
  services: Services,
): Reconciler {
  const { clock, reminders, watch, widgets } = services;
  let reconciledData: AppData | null = null;
  let hasExternalChange = false;
  let hasFailedStep = false;
  let hasRequestedPermission = false;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runStep<T>(name: string, step: Promise<T>): Promise<T | null> {
    try {
      return await step;
    } catch (error) {
      services.logError(`Reconcile step "${name}" failed`, error);
      hasFailedStep = true;
      return null;
    }
  }

  /** Sequential, because a pending reminder can be delivered just before it is cancelled. */
  async function runReminderSteps(state: RootState): Promise<void> {
    await runStep('reminders', reconcileReminders(services, state));
    await runStep(
      'delivered reminders',
      removeStaleDeliveredReminders(reminders, state),
    );
  }

  /** Not awaited, because the prompt stays open until the user answers it. */
  function requestPermissionIfDue(state: RootState): void {
    const { isForeground, notificationPermission } = state.environment;
    if (
      !hasRequestedPermission &&
      isForeground &&
      notificationPermission === 'notAsked' &&
      selectItemCount(state) > 0
    ) {
      hasRequestedPermission = true;
      runStep('permission request', reminders.requestPermission()).then(
        reconcile,
      );
    }
  }

  function scheduleNextRun(state: RootState): void {
    clearTimeout(timer);
    if (state.environment.isForeground && !isStopped) {
      const delayMs = getNextReconcileTime(state) - clock.now();
      timer = setTimeout(
        reconcile,
        hasFailedStep ? Math.min(delayMs, RETRY_DELAY_MS) : delayMs,
      );
    }
  }

  const runIfStale = createSerialTask(async () => {
    const isStale =
      hasExternalChange || selectData(store.getState()) !== reconciledData;
    if (isStopped || !isStale) {
      return;
    }
    hasExternalChange = false;
    hasFailedStep = false;
    store.dispatch(refreshEnvironment());
    await runStep('permissions', store.dispatch(refreshPermissions()));
    const receipts = await runStep(
      'watch inbox',
      drainWatchInbox(watch, store.dispatch),
    );

    const state = store.getState();
    reconciledData = selectData(state);
    await Promise.all([
      runReminderSteps(state),
      runStep(
        'watch snapshot',
        reconcileSnapshot(watch, state, receipts ?? []),
      ),
      runStep('widget snapshot', reconcileSnapshot(widgets, state, [])),
    ]);
    requestPermissionIfDue(state);
    scheduleNextRun(state);
  });

  function reconcile(): Promise<void> {
    hasExternalChange = true;
    return runIfStale();
  }

  const subscriptions = [
    store.subscribe(runIfStale),
    clock.subscribe(reconcile),
    watch.subscribe(reconcile),
    services.lifecycle.subscribe(reconcile),
    services.systemPreferences.subscribe(reconcile),
  ];

  function stop(): void {
    isStopped = true;
    clearTimeout(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  }

  return { reconcile, flushChanges: runIfStale, stop };
}
