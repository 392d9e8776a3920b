import { MAX_SMALL_SEGMENT_COUNT } from '../../../src/platform/drive/compactSegments';
import {
  createEnvelope,
  createEnvelopes,
  pullAll,
} from '../../support/sync/cloudRecords';
import { createErrorResponse } from '../../support/sync/MockDriveServer';
import { startMockDrive } from '../../support/sync/startMockDrive';

const NOTE_RECORD = createEnvelope({ key: 'log_x', payload: 'private note' });
const TOMBSTONE = createEnvelope({ key: 'log_x', updatedAt: 2, deleted: true });

it('bounds the file count and keeps every record', async () => {
  const { store, server } = await startMockDrive();
  server.listPageSize = 100;
  const records = createEnvelopes(MAX_SMALL_SEGMENT_COUNT + 3);
  for (const record of records) {
    await store.push([record]);
  }
  expect(server.files.size).toBe(3);
  expect((await pullAll(store)).records).toEqual(records);
});

it('leaves a large segment in place unless it holds a superseded record', async () => {
  const { store, server } = await startMockDrive();
  await store.push(createEnvelopes(100, 1000));
  const [largeSegmentId] = server.files.keys();
  await store.push([NOTE_RECORD]);
  await store.push([TOMBSTONE]);
  expect(server.files.has(largeSegmentId)).toBe(true);
});

it('removes a deleted note from a large segment', async () => {
  const { store, server } = await startMockDrive();
  const records = createEnvelopes(100, 1000);
  await store.push([...records, NOTE_RECORD]);
  await store.push([TOMBSTONE]);
  expect(server.getAllText()).not.toContain('private note');
  expect((await pullAll(store)).records).toEqual([...records, TOMBSTONE]);
});

it.each([
  ['a corrupt line', 'records.jsonl', '{"key":"log_b","upd'],
  ['a file with an unknown name', 'records-v2.bin', 'newer format'],
])('keeps %s', async (_case, name, text) => {
  const { store, server } = await startMockDrive();
  server.addFile(name, text);
  await store.push([TOMBSTONE]);
  expect(server.getAllText()).toContain(text);
});

it.each([2, 3, 4, 5, 6, 7])(
  'is finished by a later pull when request %i of the push fails',
  async failingRequestNumber => {
    const { store, server } = await startMockDrive();
    await store.push([createEnvelope(), NOTE_RECORD]);
    let requestCount = 0;
    server.intercept = () =>
      ++requestCount === failingRequestNumber
        ? createErrorResponse(500, 'backendError')
        : undefined;
    await expect(store.push([TOMBSTONE])).rejects.toThrow('status=500');

    await pullAll(store, (await pullAll(store)).cursor);
    expect(server.getAllText()).not.toContain('private note');
    expect((await pullAll(store)).records).toEqual([
      createEnvelope(),
      TOMBSTONE,
    ]);
  },
);

it('loses nothing when three devices compact at once', async () => {
  const { store, createStore } = await startMockDrive();
  const records = createEnvelopes(8);
  for (const record of records) {
    await store.push([record]);
  }
  const tombstones = records
    .slice(0, 3)
    .map(record => ({ ...record, deleted: true }));
  await Promise.all(
    tombstones.map(tombstone => createStore().push([tombstone])),
  );
  expect((await pullAll(store)).records).toEqual([
    ...tombstones,
    ...records.slice(3),
  ]);
});

it('hides no record from a pull that listed the files before it', async () => {
  const { store, createStore, server } = await startMockDrive();
  await store.push([createEnvelope()]);
  server.intercept = async (_method, url) => {
    if (url.searchParams.get('alt') === 'media') {
      server.intercept = () => {};
      await createStore().push([TOMBSTONE]);
    }
  };
  expect((await pullAll(store)).records).toEqual([createEnvelope(), TOMBSTONE]);
});
