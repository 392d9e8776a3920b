import { MS_PER_HOUR } from '../../../src/engine/timeUnits';
import { deleteAllData } from '../../../src/store/commands/dataCommands';
import { deleteItem, editItem } from '../../../src/store/commands/itemCommands';
import {
  restoreBackupText,
  saveBackupText,
} from '../../support/sync/backupFiles';
import { startSyncedPair, syncInOrder } from '../../support/sync/syncedApps';

describe('a use that syncs while its item is deleted', () => {
  it('keeps its note when an unsynced restore had undeleted the item', async () => {
    const { first, second, itemId } = await startSyncedPair();
    const backupText = await saveBackupText(first);
    await first.runCommand(deleteItem(itemId));
    await syncInOrder(first);
    await restoreBackupText(first, backupText);
    await second.advanceTime(MS_PER_HOUR);
    await second.logUse(itemId, { note: 'birthday' });
    await syncInOrder(second, first, second);
    for (const app of [first, second]) {
      expect(app.getItemState(itemId).uses).toMatchObject([
        { note: 'birthday' },
      ]);
    }
  });

  it('keeps its note when an unsynced rename outranks the deletion', async () => {
    const { first, second, itemId } = await startSyncedPair();
    await second.logUse(itemId, { note: 'birthday' });
    await syncInOrder(second);
    await first.advanceTime(MS_PER_HOUR);
    await first.runCommand(deleteItem(itemId));
    await second.advanceTime(2 * MS_PER_HOUR);
    await second.runCommand(editItem(itemId, { name: 'Noodles' }));
    await syncInOrder(first, second, first);
    for (const app of [first, second]) {
      expect(app.getItemState(itemId).uses).toMatchObject([
        { note: 'birthday' },
      ]);
    }
  });

  it('loses its note everywhere on Delete all data', async () => {
    const { cloud, first, second, itemId } = await startSyncedPair();
    await first.runCommand(deleteItem(itemId));
    await second.logUse(itemId, { note: 'birthday' });
    await syncInOrder(first, second, first);
    await first.runCommand(deleteAllData());
    await syncInOrder(first, second);
    expect(
      JSON.stringify([
        ...cloud.getRecords(),
        ...first.services.storage.entries,
        ...second.services.storage.entries,
      ]),
    ).not.toContain('birthday');
  });
});
