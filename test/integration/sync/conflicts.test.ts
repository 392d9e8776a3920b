import { START_TIME } from '../../../dev/fakes/FakeClock';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../src/engine/timeUnits';
import { deleteItem, editItem } from '../../../src/store/commands/itemCommands';
import { deleteLog, restoreLog } from '../../../src/store/commands/logCommands';
import {
  getItemNames,
  startSyncedPair,
  syncInOrder,
} from '../../support/sync/syncedApps';

it('credits a cycle once when two offline devices see it end', async () => {
  const { first, second, itemId } = await startSyncedPair();
  await first.logUse(itemId);
  await syncInOrder(first, second);
  await first.advanceTime(8 * MS_PER_DAY);
  await second.advanceTime(8 * MS_PER_DAY);
  await syncInOrder(first, second, first);
  for (const app of [first, second]) {
    expect(app.getMonthSummary().saved).toEqual([
      { amount: 2500, currency: 'USD' },
    ]);
  }
});

it('keeps a use from one device and a rename from another', async () => {
  const { first, second, itemId } = await startSyncedPair();
  await first.logUse(itemId);
  await second.runCommand(editItem(itemId, { name: 'Noodles' }));
  await syncInOrder(first, second, first);
  for (const app of [first, second]) {
    expect(app.getItemState(itemId)).toMatchObject({
      item: { name: 'Noodles' },
      cooldownEndsAt: START_TIME + 7 * MS_PER_DAY,
    });
  }
});

it('keeps an item deleted when an offline device uses it later', async () => {
  const { first, second, itemId } = await startSyncedPair();
  await first.runCommand(deleteItem(itemId));
  await second.advanceTime(MS_PER_HOUR);
  await second.logUse(itemId);
  expect(second.getReminderTimes()).toHaveLength(2);
  await syncInOrder(first, second, first);
  for (const app of [first, second]) {
    expect(getItemNames(app)).toEqual([]);
    expect(app.getReminderTimes()).toEqual([]);
  }
});

it('removes the delivered reminders of an item that another device deleted', async () => {
  const { first, second, itemId } = await startSyncedPair();
  await second.logUse(itemId);
  await second.advanceTime(4 * MS_PER_DAY);
  expect(second.services.reminders.getDelivered()).toHaveLength(1);
  await first.runCommand(deleteItem(itemId));
  await syncInOrder(first, second);
  expect(second.services.reminders.getDelivered()).toEqual([]);
});

it('receives a use that is pushed after a later sync', async () => {
  const { first, second, itemId } = await startSyncedPair();
  const logId = await second.logUse(itemId);
  await first.advanceTime(MS_PER_HOUR);
  await syncInOrder(first, second, first);
  expect(first.getItemState(itemId).uses).toMatchObject([{ id: logId }]);
});

it('lets an edit outrank one that it saw from a fast clock', async () => {
  const { first, second, itemId } = await startSyncedPair();
  await first.advanceTime(MS_PER_HOUR);
  await first.runCommand(editItem(itemId, { costPerUse: 3000 }));
  await syncInOrder(first, second);
  await second.runCommand(editItem(itemId, { costPerUse: 2000 }));
  await syncInOrder(second, first);
  for (const app of [first, second]) {
    expect(app.getItemState(itemId).costPerUse).toBe(2000);
  }
});

it('picks the same winner on both devices for renames with equal versions', async () => {
  const { first, second, itemId } = await startSyncedPair();
  await first.runCommand(editItem(itemId, { name: 'Pizza' }));
  await second.runCommand(editItem(itemId, { name: 'Curry' }));
  await syncInOrder(first, second, first);
  expect([first, second].map(getItemNames)).toEqual([['Pizza'], ['Pizza']]);
});

it('propagates the undo of a deletion that had already synced', async () => {
  const { first, second, itemId } = await startSyncedPair();
  const logId = await first.logUse(itemId, { note: 'birthday' });
  const log = await first.runCommand(deleteLog(itemId, logId));
  await syncInOrder(first, second);
  await first.runCommand(restoreLog(log!));
  await syncInOrder(first, second);
  expect(second.getItemState(itemId).uses).toMatchObject([
    { note: 'birthday' },
  ]);
});

it('leaves no name or note of a deleted item in the cloud', async () => {
  const { cloud, first, itemId } = await startSyncedPair();
  await first.logUse(itemId, { note: 'birthday' });
  await syncInOrder(first);
  expect(JSON.stringify(cloud.getRecords())).toMatch(/Takeout.*birthday/);
  await first.runCommand(deleteItem(itemId));
  await syncInOrder(first);
  expect(JSON.stringify(cloud.getRecords())).not.toMatch(/Takeout|birthday/);
});
