import { MS_PER_MINUTE } from '../../src/engine/timeUnits';
import { deleteItem } from '../../src/store/commands/itemCommands';
import { selectSyncProblem } from '../../src/store/selectors/syncSelectors';
import { selectTier } from '../../src/store/selectors/tierSelectors';
import { deferCall } from '../support/deferCall';
import {
  getItemNames,
  startSyncedApp,
  startSyncedPair,
  syncInOrder,
} from '../support/sync/syncedApps';
import { startTestApp } from '../support/TestApp';

/** Longer than every service timeout. */
const RECOVERY_MS = 10 * MS_PER_MINUTE;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(['readInbox', 'readSnapshot', 'publishSnapshot'] as const)(
  'a use gets its reminders after WatchLink.%s never resolves',
  async method => {
    const app = await startTestApp();
    const itemId = await app.addItem();
    deferCall(app.services.watch, method);
    app.addItem({ name: 'Coffee' });
    await jest.advanceTimersByTimeAsync(0);

    app.logUse(itemId);
    await jest.advanceTimersByTimeAsync(RECOVERY_MS);

    expect(app.getReminderTimes()).toHaveLength(2);
  },
);

test.each(['getPermission', 'listPending', 'schedule'] as const)(
  'a deleted item leaves the widgets after Reminders.%s never resolves',
  async method => {
    const app = await startTestApp();
    const itemId = await app.addItem();
    await jest.advanceTimersByTimeAsync(0);
    deferCall(app.services.reminders, method);
    app.logUse(itemId);
    await jest.advanceTimersByTimeAsync(0);

    app.runCommand(deleteItem(itemId));
    await jest.advanceTimersByTimeAsync(RECOVERY_MS);

    expect(app.services.widgets.state.snapshot).not.toContain('Takeout');
  },
);

test('a call that resolves after its timeout schedules no outdated reminder', async () => {
  const app = await startTestApp();
  const itemId = await app.addItem();
  await jest.advanceTimersByTimeAsync(0);
  const releaseResult = deferCall(app.services.reminders, 'listPending');
  app.logUse(itemId);
  await jest.advanceTimersByTimeAsync(RECOVERY_MS);
  app.runCommand(deleteItem(itemId));
  await jest.advanceTimersByTimeAsync(0);

  releaseResult();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.getReminderTimes()).toEqual([]);
});

describe('an entitlement query that never resolves', () => {
  test('does not block later queries', async () => {
    const app = await startTestApp();
    deferCall(app.services.billing, 'getEntitlement');
    app.runtime.start();
    await jest.advanceTimersByTimeAsync(0);

    app.services.billing.setTier('pro');
    await jest.advanceTimersByTimeAsync(RECOVERY_MS);

    expect(selectTier(app.getState())).toBe('pro');
  });

  test('does not delay the sync at launch', async () => {
    const { first, second } = await startSyncedPair();
    await first.addItem({ name: 'Coffee' });
    await syncInOrder(first);
    deferCall(second.services.billing, 'getEntitlement');

    second.restart();
    await jest.advanceTimersByTimeAsync(0);

    expect(getItemNames(second)).toEqual(['Coffee', 'Takeout']);
  });
});

test.each(['getAccountId', 'pull', 'push'] as const)(
  'sync resumes after SyncStore.%s never resolves',
  async method => {
    const app = await startSyncedApp();
    deferCall(app.services.syncStore, method);
    await app.addItem();
    app.runtime.sync();
    await jest.advanceTimersByTimeAsync(0);

    await app.addItem({ name: 'Coffee' });
    await jest.advanceTimersByTimeAsync(RECOVERY_MS);

    expect(app.services.syncStore.pushedRecordCount).toBe(4);
    expect(selectSyncProblem(app.getState())).toBeNull();
  },
);
