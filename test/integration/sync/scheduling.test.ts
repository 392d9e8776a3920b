import { START_TIME } from '../../../dev/fakes/FakeClock';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../../src/engine/timeUnits';
import {
  SYNC_DEBOUNCE_MS,
  SYNC_POLL_INTERVAL_MS,
} from '../../../src/runtime/sync/startSyncScheduler';
import { selectSettings } from '../../../src/store/selectors/dataSelectors';
import {
  selectSyncProblem,
  selectSyncState,
} from '../../../src/store/selectors/syncSelectors';
import {
  getItemNames,
  runDuringNextCall,
  startProApp,
  startSyncedApp,
  startSyncedPair,
  syncInOrder,
  turnOnSync,
} from '../../support/sync/syncedApps';
import { startTestApp } from '../../support/TestApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

describe('the cloud is not contacted', () => {
  it('until sync is turned on', async () => {
    const app = await startProApp();
    await app.addItem();
    await jest.advanceTimersByTimeAsync(SYNC_POLL_INTERVAL_MS);
    expect(app.services.syncStore.calls).toEqual([]);
  });

  it('below Pro', async () => {
    const app = await startTestApp();
    await turnOnSync(app);
    expect(app.services.syncStore.calls).toEqual([]);
  });
});

it('stays off with a reason when consent is declined', async () => {
  const app = await startProApp();
  app.services.syncStore.setFailure('consentRequired');
  await turnOnSync(app);
  expect(selectSettings(app.getState()).syncEnabled).toBe(false);
  expect(selectSyncProblem(app.getState())).toBe('consentRequired');
});

describe('in the foreground', () => {
  it('a burst of changes causes one sync', async () => {
    const app = await startSyncedApp();
    const { calls } = app.services.syncStore;
    calls.length = 0;
    await app.addCoolingItem();
    await app.addCoolingItem();
    await jest.advanceTimersByTimeAsync(5 * SYNC_DEBOUNCE_MS);
    expect(calls).toEqual(['getAccountId', 'pull', 'push']);
  });

  it("a poll receives another device's change", async () => {
    const { first, second } = await startSyncedPair();
    await first.addItem({ name: 'Coffee' });
    await jest.advanceTimersByTimeAsync(SYNC_POLL_INTERVAL_MS);
    expect(getItemNames(second)).toEqual(['Coffee', 'Takeout']);
  });

  it('a paused sync is retried on return', async () => {
    const app = await startSyncedApp();
    app.services.syncStore.setFailure('offline');
    await syncInOrder(app);
    expect(selectSyncProblem(app.getState())).toBe('offline');
    app.services.syncStore.setFailure(null);
    app.services.lifecycle.reenterForeground();
    await flushPromises();
    expect(selectSyncProblem(app.getState())).toBeNull();
  });
});

describe('in the background', () => {
  it('a pending change is pushed at once', async () => {
    const { second, itemId } = await startSyncedPair();
    await second.logUse(itemId);
    second.services.lifecycle.setForeground(false);
    await flushPromises();
    expect(second.services.syncStore.pushedRecordCount).toBe(1);
  });

  it('a change made during a sync is pushed after it', async () => {
    const { second, itemId } = await startSyncedPair();
    second.services.lifecycle.setForeground(false);
    runDuringNextCall(second, 'push', () => second.logUse(itemId));
    await second.logUse(itemId);
    await flushPromises();
    expect(second.services.syncStore.pushedRecordCount).toBe(2);
  });

  it.each([null, 'offline'] as const)(
    'no timer runs after a sync with failure %s',
    async failure => {
      const app = await startSyncedApp();
      app.services.syncStore.setFailure(failure);
      await app.addCoolingItem();
      app.services.lifecycle.setForeground(false);
      await app.runtime.start();
      expect(jest.getTimerCount()).toBe(0);
    },
  );

  it('start resolves once a pulled use has its reminders and snapshot', async () => {
    const { first, second, itemId } = await startSyncedPair();
    second.services.lifecycle.setForeground(false);
    await first.logUse(itemId);
    await syncInOrder(first);
    await second.runtime.start();
    const endsAt = START_TIME + 7 * MS_PER_DAY;
    expect(second.getReminderTimes()).toEqual([
      START_TIME + 3.5 * MS_PER_DAY,
      endsAt,
    ]);
    expect(second.services.watch.state.snapshot).toContain(String(endsAt));
  });
});

describe('a retry delay', () => {
  const RETRY_AFTER_MS = 10 * MS_PER_MINUTE;

  async function startRateLimitedApp() {
    const app = await startSyncedApp();
    const { syncStore } = app.services;
    syncStore.setFailure('rateLimited', RETRY_AFTER_MS);
    await syncInOrder(app);
    syncStore.setFailure(null);
    syncStore.calls.length = 0;
    return app;
  }

  it('holds across changes, foregrounds and restarts', async () => {
    const app = await startRateLimitedApp();
    await app.advanceTime(RETRY_AFTER_MS - 1);
    await app.addItem();
    app.services.lifecycle.reenterForeground();
    await jest.advanceTimersByTimeAsync(SYNC_POLL_INTERVAL_MS);
    await app.restart();
    expect(app.services.syncStore.calls).toEqual([]);
    expect(selectSyncProblem(app.getState())).toBe('rateLimited');
  });

  it.each([
    ['it has passed', RETRY_AFTER_MS],
    ['the clock is set back', -MS_PER_DAY],
  ])('ends once %s', async (_condition, offsetMs) => {
    const app = await startRateLimitedApp();
    await app.advanceTime(offsetMs);
    await jest.advanceTimersByTimeAsync(SYNC_POLL_INTERVAL_MS);
    expect(selectSyncState(app.getState()).lastSyncedAt).toBe(
      START_TIME + offsetMs,
    );
  });
});

describe('when Pro has ended', () => {
  async function startLapsedApp() {
    const app = await startSyncedApp();
    app.services.billing.expireSubscription();
    await syncInOrder(app);
    await app.addItem();
    await jest.advanceTimersByTimeAsync(SYNC_POLL_INTERVAL_MS);
    return app;
  }

  it('sync pauses with that reason', async () => {
    const app = await startLapsedApp();
    expect(selectSyncProblem(app.getState())).toBe('subscriptionEnded');
    expect(app.services.syncStore.pushedRecordCount).toBe(0);
  });

  it('a renewal resumes sync', async () => {
    const app = await startLapsedApp();
    app.services.billing.setTier('pro');
    await flushPromises();
    expect(app.services.syncStore.pushedRecordCount).toBe(2);
  });
});
