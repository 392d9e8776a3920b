import { corruptRoots } from '../../../dev/fakes/corruptRoots';
import { recoverStorage } from '../../../src/store/commands/dataCommands';
import {
  startSyncedPair,
  syncInOrder,
  turnOnSync,
} from '../../support/sync/syncedApps';

it('does not contact the cloud while storage is unreadable', async () => {
  const { first } = await startSyncedPair();
  const { storage, syncStore } = first.services;
  syncStore.calls.length = 0;
  storage.failReads();
  await first.restart();
  expect(syncStore.calls).toEqual([]);
});

it('re-downloads the logs of a corrupt stored page', async () => {
  const { first, itemId } = await startSyncedPair();
  const logId = await first.logUse(itemId);
  await syncInOrder(first, first);
  const { entries } = first.services.storage;
  const [key, value] = [...entries].find(([, json]) => json.includes(logId))!;
  entries.set(key, value.slice(0, 10));
  await first.restart();
  expect(first.getItemState(itemId).uses).toMatchObject([{ id: logId }]);
});

it('re-downloads the logs after recovery from a corrupt root and mirror', async () => {
  const { first, itemId } = await startSyncedPair();
  const logId = await first.logUse(itemId);
  await syncInOrder(first);
  corruptRoots(first.services.storage);
  await first.restart();
  await first.runCommand(recoverStorage());
  await first.runtime.start();
  await turnOnSync(first);
  expect(first.getItemState(itemId).uses).toMatchObject([{ id: logId }]);
});
