import { createCloudKitSyncStore } from '../../../src/platform/ios/createCloudKitSyncStore';
import type { SyncStore } from '../../../src/services/SyncStore';
import {
  createCloudKitError,
  FakeCloudKitModule,
} from '../../support/FakeCloudKitModule';

function createRecord(updatedAt: number, key = 'item_a') {
  return { key, updatedAt, deleted: false, payload: '{}' };
}

let cloudKit: FakeCloudKitModule;
let store: SyncStore;

beforeEach(async () => {
  cloudKit = new FakeCloudKitModule();
  store = createCloudKitSyncStore(cloudKit);
  await store.requestAccess();
});

describe('account', () => {
  it('is identified by its user record', async () => {
    cloudKit.userRecordName = '_user2';

    expect(await store.getAccountId()).toBe('_user2');
  });

  it.each([
    ['noAccount', 'signedOut'],
    ['temporarilyUnavailable', 'signedOut'],
    ['restricted', 'unavailable'],
    ['couldNotDetermine', 'failed'],
  ] as const)('with status %s rejects as %s', async (status, code) => {
    cloudKit.accountStatus = status;

    await expect(store.requestAccess()).rejects.toMatchObject({ code });
    await expect(store.getAccountId()).rejects.toMatchObject({ code });
  });
});

describe('missing zone', () => {
  it.each(['zoneNotFound', 'userDeletedZone'] as const)(
    'is created by a pull from the start after %s',
    async nativeCode => {
      cloudKit.deleteZone(nativeCode);

      await store.pull(null);
      await store.push([createRecord(1)]);

      expect(cloudKit.listRecords()).toEqual([createRecord(1)]);
    },
  );

  it.each([
    ['zoneNotFound', 'cursorExpired'],
    ['userDeletedZone', 'cloudDataDeleted'],
  ] as const)(
    'with %s rejects an incremental pull and a push as %s',
    async (nativeCode, code) => {
      const { cursor } = await store.pull(null);
      cloudKit.deleteZone(nativeCode);

      await expect(store.pull(cursor)).rejects.toMatchObject({ code });
      await expect(store.push([createRecord(1)])).rejects.toMatchObject({
        code,
      });
    },
  );

  it('expires the cursor once another device has created it again', async () => {
    const { cursor } = await store.pull(null);
    cloudKit.deleteZone('userDeletedZone');
    await cloudKit.createZone();

    await expect(store.pull(cursor)).rejects.toMatchObject({
      code: 'cursorExpired',
    });
  });
});

describe('conflict', () => {
  function runBeforeRetry(action: () => void) {
    cloudKit.onBeforeSave = () => {
      if (cloudKit.savedBatchSizes.length === 1) {
        action();
      }
    };
  }

  beforeEach(() => cloudKit.putRecord(createRecord(1)));

  it('is not retried when the server has the same version', async () => {
    await store.push([createRecord(1)]);

    expect(cloudKit.savedBatchSizes).toEqual([1]);
  });

  it('retries only the records that won', async () => {
    await store.push([createRecord(2), createRecord(1, 'item_b')]);

    expect(cloudKit.savedBatchSizes).toEqual([2, 1]);
  });

  it('keeps a newer version that arrives before the retry', async () => {
    runBeforeRetry(() => cloudKit.putRecord(createRecord(3)));

    await store.push([createRecord(2)]);

    expect(cloudKit.listRecords()).toEqual([createRecord(3)]);
  });

  it('recreates a record that is removed before the retry', async () => {
    runBeforeRetry(() => cloudKit.deleteRecord('item_a'));

    await store.push([createRecord(2)]);

    expect(cloudKit.listRecords()).toEqual([createRecord(2)]);
  });

  it('rejects when it recurs on every attempt', async () => {
    cloudKit.onBeforeSave = () => cloudKit.putRecord(createRecord(1));

    await expect(store.push([createRecord(2)])).rejects.toMatchObject({
      code: 'failed',
    });
  });
});

describe('request limit', () => {
  it('halves a batch until it fits', async () => {
    const records = Array.from({ length: 10 }, (_, index) =>
      createRecord(1, `log_${index}`),
    );
    cloudKit.maxBatchSize = 3;

    await store.push(records);

    expect(cloudKit.savedBatchSizes).toEqual([3, 2, 3, 2]);
    expect(cloudKit.listRecords()).toEqual(records);
  });

  it('rejects a single record that exceeds it', async () => {
    cloudKit.maxBatchSize = 0;

    await expect(store.push([createRecord(1)])).rejects.toMatchObject({
      code: 'failed',
    });
  });
});

describe('errors', () => {
  it.each([
    ['networkUnavailable', 'offline'],
    ['notAuthenticated', 'signedOut'],
    ['zoneBusy', 'rateLimited'],
    ['unknown', 'failed'],
  ])('maps %s to %s', async (nativeCode, code) => {
    cloudKit.requestError = createCloudKitError(nativeCode);

    await expect(store.pull(null)).rejects.toMatchObject({
      name: 'SyncError',
      code,
      retryAfterMs: null,
    });
  });

  it('converts the retry delay to milliseconds', async () => {
    cloudKit.requestError = createCloudKitError('requestRateLimited', 2.5);

    await expect(store.pull(null)).rejects.toMatchObject({
      code: 'rateLimited',
      retryAfterMs: 2500,
    });
  });

  it('rejects a push whose records fail individually', async () => {
    cloudKit.isQuotaExceeded = true;

    await expect(store.push([createRecord(1)])).rejects.toMatchObject({
      code: 'quotaExceeded',
      retryAfterMs: 300_000,
    });
  });
});
