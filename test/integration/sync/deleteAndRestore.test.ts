import { FakeSyncStore } from '../../../dev/fakes/FakeSyncStore';
import { MS_PER_HOUR } from '../../../src/engine/timeUnits';
import { deleteAllData } from '../../../src/store/commands/dataCommands';
import { deleteItem, editItem } from '../../../src/store/commands/itemCommands';
import { setSyncEnabled } from '../../../src/store/commands/syncCommands';
import {
  restoreBackupText,
  saveBackupText,
} from '../../support/sync/backupFiles';
import {
  getItemNames,
  startProApp,
  startSyncedPair,
  syncInOrder,
  turnOnSync,
} from '../../support/sync/syncedApps';

async function startPairWithBackup() {
  const pair = await startSyncedPair();
  await pair.first.logUse(pair.itemId, { note: 'birthday' });
  await syncInOrder(pair.first, pair.second);
  return { ...pair, backupText: await saveBackupText(pair.first) };
}

const RESTORED_STATE = {
  item: { name: 'Takeout' },
  uses: [{ note: 'birthday' }],
};

describe('Delete all data', () => {
  it('with sync on deletes on every device', async () => {
    const { first, second } = await startSyncedPair();
    await first.runCommand(deleteAllData());
    await syncInOrder(first, second);
    expect(getItemNames(second)).toEqual([]);
  });

  it('with sync on also deletes the records that the device had not pulled', async () => {
    const { cloud, first, second, itemId } = await startSyncedPair();
    await second.addItem({ name: 'Coffee' });
    await second.logUse(itemId, { note: 'birthday' });
    await syncInOrder(second);
    await first.runCommand(deleteAllData());
    await syncInOrder(first, second);
    expect([first, second].flatMap(getItemNames)).toEqual([]);
    expect(JSON.stringify(cloud.getRecords())).not.toMatch(/Coffee|birthday/);
  });

  it('keeps items that are added before the deletion has synced', async () => {
    const { first, second } = await startSyncedPair();
    await first.runCommand(deleteAllData());
    await first.addItem({ name: 'Books' });
    await second.advanceTime(MS_PER_HOUR);
    await second.addItem({ name: 'Coffee' });
    await syncInOrder(second, first);
    expect(getItemNames(first)).toEqual(['Books', 'Coffee']);
  });

  it('with sync off leaves no deletion to push later', async () => {
    const { first } = await startSyncedPair();
    await first.runCommand(setSyncEnabled(false));
    await first.runCommand(deleteAllData());
    await turnOnSync(first);
    expect(getItemNames(first)).toEqual(['Takeout']);
  });
});

describe('a restore', () => {
  it.each([
    ['after', true],
    ['before', false],
  ])(
    '%s Delete all data has synced restores every record',
    async (_order, isDeletionSynced) => {
      const { first, second, itemId, backupText } = await startPairWithBackup();
      await first.runCommand(deleteAllData());
      if (isDeletionSynced) {
        await syncInOrder(first, second);
      }
      await restoreBackupText(first, backupText);
      await syncInOrder(first, second, first);
      for (const app of [first, second]) {
        expect(app.getItemState(itemId)).toMatchObject(RESTORED_STATE);
      }
    },
  );

  it('survives the pull of a deletion that the device had not seen', async () => {
    const { cloud, first, itemId, backupText } = await startPairWithBackup();
    await first.runCommand(deleteAllData());
    await syncInOrder(first);
    const newPhone = await startProApp(new FakeSyncStore(cloud));
    await newPhone.advanceTime(MS_PER_HOUR);
    await restoreBackupText(newPhone, backupText);
    await turnOnSync(newPhone);
    await syncInOrder(first, newPhone);
    for (const app of [first, newPhone]) {
      expect(app.getItemState(itemId)).toMatchObject(RESTORED_STATE);
    }
  });

  it('survives an unseen deletion of the records that the device still had', async () => {
    const { first, second, itemId } = await startSyncedPair();
    await first.logUse(itemId, { note: 'birthday' });
    const backupText = await saveBackupText(first);
    await first.runCommand(deleteAllData());
    await syncInOrder(first);
    await second.advanceTime(MS_PER_HOUR);
    await restoreBackupText(second, backupText);
    await syncInOrder(second, first);
    for (const app of [first, second]) {
      expect(app.getItemState(itemId)).toMatchObject(RESTORED_STATE);
    }
  });

  it('does not outrank a later deletion', async () => {
    const { cloud, first, itemId, backupText } = await startPairWithBackup();
    const newPhone = await startProApp(new FakeSyncStore(cloud));
    await restoreBackupText(newPhone, backupText);
    await first.advanceTime(MS_PER_HOUR);
    await first.runCommand(deleteItem(itemId));
    await syncInOrder(first);
    await turnOnSync(newPhone);
    expect(getItemNames(newPhone)).toEqual([]);
  });

  it('does not outrank a newer edit in the cloud', async () => {
    const { cloud, first, itemId, backupText } = await startPairWithBackup();
    await first.runCommand(editItem(itemId, { name: 'Noodles' }));
    await syncInOrder(first);
    const newPhone = await startProApp(new FakeSyncStore(cloud));
    await newPhone.advanceTime(MS_PER_HOUR);
    await restoreBackupText(newPhone, backupText);
    await turnOnSync(newPhone);
    expect(getItemNames(newPhone)).toEqual(['Noodles']);
  });
});
