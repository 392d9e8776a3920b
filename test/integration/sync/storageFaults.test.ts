import { startSyncedPair, syncInOrder } from '../../support/sync/syncedApps';

it('does not contact the cloud while storage is unreadable', async () => {
  const { first } = await startSyncedPair();
  const { storage, syncStore } = first.services;
  syncStore.calls.length = 0;
  storage.failReads();
  await first.restart();
  expect(syncStore.calls).toEqual([]);
});

it('pulls back the logs of a corrupt stored page', async () => {
  const { first, itemId } = await startSyncedPair();
  const logId = await first.logUse(itemId);
  await syncInOrder(first, first);
  const { entries } = first.services.storage;
  const [key, value] = [...entries].find(([, json]) => json.includes(logId))!;
  entries.set(key, value.slice(0, 10));
  await first.restart();
  expect(first.getItemState(itemId).uses).toMatchObject([{ id: logId }]);
});
