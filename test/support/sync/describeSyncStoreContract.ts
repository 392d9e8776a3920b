import { SyncError, type SyncStore } from '../../../src/services/SyncStore';
import { createEnvelope, createEnvelopes, pullAll } from './cloudRecords';

/** One account's cloud. */
interface CloudHarness {
  /** Returns the store of one more device. */
  createStore(): SyncStore;
  eraseCloud(): void;
  goOffline(): void;
  exceedQuota(): void;
  limitRate(retryAfterSeconds: number): void;
}

/** What the sync runner requires of every `SyncStore`. */
export function describeSyncStoreContract(
  name: string,
  createHarness: () => CloudHarness | Promise<CloudHarness>,
) {
  describe(`SyncStore contract: ${name}`, () => {
    let harness: CloudHarness;
    let writer: SyncStore;
    let reader: SyncStore;

    beforeEach(async () => {
      harness = await createHarness();
      writer = harness.createStore();
      reader = harness.createStore();
      await writer.requestAccess();
      await reader.requestAccess();
    });

    it('gives two devices the same account id', async () => {
      const accountId = await writer.getAccountId();
      expect(accountId).not.toBe('');
      expect(await reader.getAccountId()).toBe(accountId);
    });

    it('pulls nothing from an empty cloud', async () => {
      expect(await reader.pull(null)).toMatchObject({
        records: [],
        hasMore: false,
      });
    });

    it('delivers a payload unchanged', async () => {
      const record = createEnvelope({ payload: 'Кофе ☕ 👨‍👩‍👧‍👦 "\\\r\n\r\n--' });
      await writer.push([record]);
      expect((await pullAll(reader)).records).toEqual([record]);
    });

    it('pulls nothing again from the last cursor', async () => {
      await writer.push([createEnvelope()]);
      const { cursor } = await pullAll(reader);
      expect((await pullAll(reader, cursor)).records).toEqual([]);
    });

    it('delivers a late push whose version is older than those already pulled', async () => {
      await writer.push([createEnvelope({ key: 'log_a', updatedAt: 100 })]);
      const { cursor } = await pullAll(reader);
      const lateRecord = createEnvelope({ key: 'log_b', updatedAt: 1 });
      await writer.push([lateRecord]);
      expect((await pullAll(reader, cursor)).records).toEqual([lateRecord]);
    });

    it('accepts a cursor after a restart', async () => {
      await writer.push([createEnvelope()]);
      const { cursor } = await pullAll(reader);
      expect((await pullAll(harness.createStore(), cursor)).records).toEqual(
        [],
      );
    });

    it('pages a large pull without losing a record', async () => {
      const records = createEnvelopes(600, 5000);
      for (let start = 0; start < records.length; start += writer.maxPushSize) {
        await writer.push(records.slice(start, start + writer.maxPushSize));
      }
      const pulled = await pullAll(reader);
      expect(pulled.pageCount).toBeGreaterThan(1);
      expect(pulled.records).toEqual(records);
    });

    describe.each([
      ['the higher version', { updatedAt: 2 }, { updatedAt: 1, deleted: true }],
      [
        'a tombstone on a tie',
        { deleted: true, payload: 'a' },
        { payload: 'b' },
      ],
      ['the greater payload on a tie', { payload: 'b' }, { payload: 'a' }],
    ])('keeps %s', (_rule, winnerFields, loserFields) => {
      const winner = createEnvelope(winnerFields);
      const loser = createEnvelope(loserFields);

      it.each([
        ['first', [winner, loser]],
        ['last', [loser, winner]],
      ])('when it is pushed %s', async (_order, records) => {
        await writer.push([records[0]]);
        await reader.push([records[1]]);
        expect((await pullAll(reader)).records).toEqual([winner]);
      });
    });

    it('accepts the same push twice', async () => {
      await writer.push([createEnvelope()]);
      await writer.push([createEnvelope()]);
      expect((await pullAll(reader)).records).toEqual([createEnvelope()]);
    });

    it('keeps both of two concurrent pushes', async () => {
      const records = createEnvelopes(2);
      await Promise.all([writer.push([records[0]]), reader.push([records[1]])]);
      expect((await pullAll(reader)).records).toEqual(records);
    });

    it('retains no earlier version of a record that another device deleted', async () => {
      await writer.push([createEnvelope({ payload: 'private note' })]);
      const tombstone = createEnvelope({ updatedAt: 2, deleted: true });
      await reader.push([tombstone]);
      expect(await reader.pull(null)).toMatchObject({
        records: [tombstone],
        hasMore: false,
      });
    });

    it('expires a cursor once the cloud is erased, even if it has filled again', async () => {
      await writer.push([createEnvelope()]);
      const { cursor } = await pullAll(reader);
      harness.eraseCloud();
      await pullAll(writer);
      await writer.push(createEnvelopes(3));
      await expect(reader.pull(cursor)).rejects.toMatchObject({
        code: 'cursorExpired',
      });
    });

    it('expires a malformed cursor', async () => {
      await expect(reader.pull('malformed')).rejects.toMatchObject({
        code: 'cursorExpired',
      });
    });

    it('rejects with a SyncError when offline', async () => {
      harness.goOffline();
      const error = await reader.pull(null).catch(rejection => rejection);
      expect(error).toBeInstanceOf(SyncError);
      expect(error.code).toBe('offline');
    });

    it('reports full storage', async () => {
      harness.exceedQuota();
      await expect(writer.push([createEnvelope()])).rejects.toMatchObject({
        code: 'quotaExceeded',
      });
    });

    it('reports the retry delay of a rate limit', async () => {
      harness.limitRate(120);
      await expect(reader.pull(null)).rejects.toMatchObject({
        code: 'rateLimited',
        retryAfterMs: 120_000,
      });
    });
  });
}
