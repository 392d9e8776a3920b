import { START_TIME } from '../../../dev/fakes/FakeClock';
import { FakeCloud } from '../../../dev/fakes/FakeCloud';
import { FakeSyncStore } from '../../../dev/fakes/FakeSyncStore';
import { createSample } from '../../../dev/samples/createSample';
import {
  deleteAllData,
  restoreRecords,
} from '../../../src/store/commands/dataCommands';
import { editItem } from '../../../src/store/commands/itemCommands';
import { setSyncEnabled } from '../../../src/store/commands/syncCommands';
import { selectLedgers } from '../../../src/store/selectors/dataSelectors';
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

describe('a push', () => {
  it('sends no record when nothing is new', async () => {
    const { first, second } = await startSyncedPair();
    const { calls } = first.services.syncStore;
    calls.length = 0;
    await syncInOrder(first, second);
    expect(calls).toEqual(['getAccountId', 'pull']);
    expect(second.services.syncStore.pushedRecordCount).toBe(0);
  });

  it('sends one record for a use', async () => {
    const { second, itemId } = await startSyncedPair();
    await second.logUse(itemId);
    await syncInOrder(second, second);
    expect(second.services.syncStore.pushedRecordCount).toBe(1);
  });

  it('sends a change that was made before a restart', async () => {
    const { first, second, itemId } = await startSyncedPair();
    await first.logUse(itemId);
    await first.restart();
    await syncInOrder(second);
    expect(second.getItemState(itemId).uses).toHaveLength(1);
  });

  it('is not repeated after a lost acknowledgement', async () => {
    const { second, itemId } = await startSyncedPair();
    await second.logUse(itemId);
    second.services.syncStore.loseNextAcknowledgement();
    await syncInOrder(second, second);
    expect(second.services.syncStore.pushedRecordCount).toBe(1);
  });

  it('leaves a record dirty if it is edited in flight', async () => {
    const { first, second, itemId } = await startSyncedPair();
    await first.runCommand(editItem(itemId, { name: 'Pizza' }));
    runDuringNextCall(first, 'push', () =>
      first.runCommand(editItem(itemId, { name: 'Curry' })),
    );
    await syncInOrder(first, first, second);
    expect(getItemNames(second)).toEqual(['Curry']);
  });

  it('sends no further batch once sync is turned off', async () => {
    const syncStore = new FakeSyncStore(new FakeCloud(), { maxPushSize: 1 });
    const app = await startSyncedApp(syncStore);
    await app.addCoolingItem();
    runDuringNextCall(app, 'push', () => app.runCommand(setSyncEnabled(false)));
    await syncInOrder(app);
    expect(syncStore.pushedRecordCount).toBe(1);
  });
});

describe('a pull', () => {
  it('stores nothing once sync is turned off', async () => {
    const { first, second } = await startSyncedPair();
    await first.addItem({ name: 'Coffee' });
    runDuringNextCall(second, 'pull', () =>
      second.runCommand(setSyncEnabled(false)),
    );
    await syncInOrder(first, second);
    expect(getItemNames(second)).toEqual(['Takeout']);
    expect(selectSyncProblem(second.getState())).toBeNull();
  });

  it('does not store its cursor over erased data when sync is on again', async () => {
    const { first } = await startSyncedPair();
    runDuringNextCall(first, 'pull', async () => {
      await first.runCommand(setSyncEnabled(false));
      await first.runCommand(deleteAllData());
      await first.runCommand(setSyncEnabled(true));
    });
    await syncInOrder(first, first);
    expect(getItemNames(first)).toEqual(['Takeout']);
  });

  it('keeps its cursor when the page cannot be stored', async () => {
    const { first, second } = await startSyncedPair();
    await first.addItem({ name: 'Coffee' });
    runDuringNextCall(second, 'pull', () =>
      second.services.storage.failWrite(1),
    );
    await syncInOrder(first, second);
    expect(selectSyncProblem(second.getState())).toBe('storageFailed');
    await second.restart();
    expect(getItemNames(second)).toEqual(['Coffee', 'Takeout']);
  });

  it('of 200 pages stores every record in a logarithmic number of commits', async () => {
    const cloud = new FakeCloud();
    const source = await startSyncedApp(new FakeSyncStore(cloud));
    await source.runCommand(
      restoreRecords(createSample('usual', START_TIME, 'USD')),
    );
    await syncInOrder(source);

    const app = await startProApp(new FakeSyncStore(cloud, { pageSize: 10 }));
    const storedCursors = new Set();
    app.runtime.store.subscribe(() =>
      storedCursors.add(selectSyncState(app.getState()).cursor),
    );
    await turnOnSync(app);
    expect(
      selectLedgers(app.getState()).flatMap(ledger => ledger.logs),
    ).toHaveLength(2000);
    expect(storedCursors.size).toBeLessThan(12);
  });
});
