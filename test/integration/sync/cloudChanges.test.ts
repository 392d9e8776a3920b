import { START_TIME } from '../../../dev/fakes/FakeClock';
import { FakeSyncStore } from '../../../dev/fakes/FakeSyncStore';
import {
  encodeCloudRecord,
  PAYLOAD_VERSION,
} from '../../../src/engine/sync/payloadCodec';
import { MS_PER_HOUR } from '../../../src/engine/timeUnits';
import { deleteAllData } from '../../../src/store/commands/dataCommands';
import { editItem } from '../../../src/store/commands/itemCommands';
import {
  confirmAccountChange,
  updateSyncState,
} from '../../../src/store/commands/syncCommands';
import { selectSettings } from '../../../src/store/selectors/dataSelectors';
import {
  selectSyncProblem,
  selectSyncState,
} from '../../../src/store/selectors/syncSelectors';
import { createEnvelope } from '../../support/sync/cloudRecords';
import {
  getItemNames,
  startSyncedApp,
  startSyncedPair,
  syncInOrder,
  turnOnSync,
} from '../../support/sync/syncedApps';

const OTHER_ACCOUNT_ID = 'account-2';

describe.each([
  ['corrupt', '{"formatVersion":1,"rec'],
  ['from a newer version', `{"formatVersion":${PAYLOAD_VERSION + 1}}`],
])('a cloud record that is %s', (_kind, payload) => {
  async function startPairWithSkippedItem() {
    const pair = await startSyncedPair();
    const envelope = createEnvelope({
      key: `item_${pair.itemId}`,
      updatedAt: START_TIME + 1,
      payload,
    });
    pair.cloud.putRecords([envelope]);
    return { ...pair, envelope };
  }

  it('does not stop other records', async () => {
    const { first, second } = await startPairWithSkippedItem();
    await first.addItem({ name: 'Coffee' });
    await syncInOrder(first, second);
    expect(getItemNames(second)).toEqual(['Coffee', 'Takeout']);
  });

  it('is not overwritten by a later edit, even after a restart', async () => {
    const { cloud, first, itemId, envelope } = await startPairWithSkippedItem();
    await syncInOrder(first);
    await first.advanceTime(MS_PER_HOUR);
    await first.runCommand(editItem(itemId, { name: 'Noodles' }));
    await first.restart();
    expect(cloud.getRecords()).toContainEqual(envelope);
  });

  it('stops blocking edits once a readable version replaces it', async () => {
    const { cloud, first, second, itemId } = await startPairWithSkippedItem();
    await syncInOrder(first);
    await first.advanceTime(MS_PER_HOUR);
    await first.runCommand(editItem(itemId, { name: 'Noodles' }));
    const { item } = second.getItemState(itemId);
    cloud.putRecords([
      encodeCloudRecord({ ...item, updatedAt: START_TIME + 2 }),
    ]);
    await syncInOrder(first, second);
    expect(getItemNames(second)).toEqual(['Noodles']);
  });
});

it('pulls again what an earlier payload version skipped', async () => {
  const { first, second } = await startSyncedPair();
  await first.addItem({ name: 'Coffee' });
  await syncInOrder(first, first);
  const { cursor } = selectSyncState(first.getState());
  await second.runCommand(
    updateSyncState({ cursor, payloadVersion: PAYLOAD_VERSION - 1 }),
  );
  await second.restart();
  expect(getItemNames(second)).toEqual(['Coffee', 'Takeout']);
});

it('refills a cloud that was reset, and deletes nothing', async () => {
  const { cloud, second } = await startSyncedPair();
  const records = cloud.getRecords();
  cloud.eraseRecords();
  await syncInOrder(second);
  expect(getItemNames(second)).toEqual(['Takeout']);
  expect(cloud.getRecords()).toEqual(records);
});

describe('removing the cloud data in system settings', () => {
  async function startAppAfterRemoval() {
    const { cloud, first } = await startSyncedPair();
    cloud.eraseRecords();
    first.services.syncStore.setFailure('cloudDataDeleted');
    await syncInOrder(first);
    return { cloud, app: first };
  }

  it('turns sync off and keeps local data', async () => {
    const { app } = await startAppAfterRemoval();
    expect(selectSettings(app.getState()).syncEnabled).toBe(false);
    expect(getItemNames(app)).toEqual(['Takeout']);
  });

  it('is still reported after a restart', async () => {
    const { app } = await startAppAfterRemoval();
    await app.restart();
    expect(selectSyncProblem(app.getState())).toBe('cloudDataDeleted');
  });

  it('is undone only by turning sync on again', async () => {
    const { app, cloud } = await startAppAfterRemoval();
    expect(cloud.getRecords()).toHaveLength(0);
    await turnOnSync(app);
    expect(cloud.getRecords()).toHaveLength(2);
  });
});

describe('a changed account', () => {
  /** The other account holds the item "Coffee". */
  async function startAppOnOtherAccount() {
    const { cloud, first } = await startSyncedPair();
    const otherStore = new FakeSyncStore(cloud);
    otherStore.setAccountId(OTHER_ACCOUNT_ID);
    const otherApp = await startSyncedApp(otherStore);
    await otherApp.addItem({ name: 'Coffee' });
    first.services.syncStore.setAccountId(OTHER_ACCOUNT_ID);
    await first.addItem({ name: 'Books' });
    await syncInOrder(otherApp, first, otherApp);
    return { app: first, otherApp };
  }

  it('pauses sync before any record moves', async () => {
    const { app, otherApp } = await startAppOnOtherAccount();
    expect(selectSyncProblem(app.getState())).toBe('accountChanged');
    expect([app, otherApp].map(getItemNames)).toEqual([
      ['Books', 'Takeout'],
      ['Coffee'],
    ]);
  });

  it('merges both sides once it is confirmed', async () => {
    const { app, otherApp } = await startAppOnOtherAccount();
    await app.runCommand(confirmAccountChange());
    await syncInOrder(app, otherApp);
    for (const device of [app, otherApp]) {
      expect(getItemNames(device)).toEqual(['Books', 'Coffee', 'Takeout']);
    }
  });

  it('loses nothing to an earlier Delete all data', async () => {
    const { app, otherApp } = await startAppOnOtherAccount();
    await app.runCommand(deleteAllData());
    await app.runCommand(confirmAccountChange());
    await syncInOrder(app, otherApp);
    expect([app, otherApp].map(getItemNames)).toEqual([['Coffee'], ['Coffee']]);
  });
});
