import { FakeCloud } from '../../../dev/fakes/FakeCloud';
import { FakeSyncStore } from '../../../dev/fakes/FakeSyncStore';
import { MS_PER_SECOND } from '../../../src/engine/timeUnits';
import { createCloudKitSyncStore } from '../../../src/platform/ios/createCloudKitSyncStore';
import type { SyncErrorCode } from '../../../src/services/SyncStore';
import {
  createCloudKitError,
  FakeCloudKitModule,
} from '../../support/FakeCloudKitModule';
import { describeSyncStoreContract } from '../../support/sync/describeSyncStoreContract';
import { createErrorResponse } from '../../support/sync/MockDriveServer';
import { startMockDrive } from '../../support/sync/startMockDrive';

describeSyncStoreContract('FakeSyncStore', () => {
  const cloud = new FakeCloud();
  const stores: FakeSyncStore[] = [];
  function failStores(code: SyncErrorCode, retryAfterMs?: number) {
    stores.forEach(store => store.setFailure(code, retryAfterMs));
  }
  return {
    createStore() {
      const store = new FakeSyncStore(cloud);
      stores.push(store);
      return store;
    },
    eraseCloud: () => cloud.eraseRecords(),
    goOffline: () => failStores('offline'),
    exceedQuota: () => failStores('quotaExceeded'),
    limitRate: seconds => failStores('rateLimited', seconds * MS_PER_SECOND),
  };
});

describeSyncStoreContract('Google Drive', async () => {
  const { server, createStore } = await startMockDrive();
  return {
    createStore,
    eraseCloud: () => server.files.clear(),
    goOffline: () => server.dropConnections(),
    exceedQuota() {
      server.intercept = () => createErrorResponse(403, 'storageQuotaExceeded');
    },
    limitRate(seconds) {
      server.intercept = () => ({
        ...createErrorResponse(429, 'rateLimitExceeded'),
        headers: { 'Retry-After': String(seconds) },
      });
    },
  };
});

describeSyncStoreContract('CloudKit', () => {
  const nativeModule = new FakeCloudKitModule();
  return {
    createStore: () => createCloudKitSyncStore(nativeModule),
    eraseCloud: () => nativeModule.deleteZone('zoneNotFound'),
    goOffline() {
      nativeModule.requestError = createCloudKitError('networkUnavailable');
    },
    exceedQuota() {
      nativeModule.isQuotaExceeded = true;
    },
    limitRate(seconds) {
      nativeModule.requestError = createCloudKitError(
        'requestRateLimited',
        seconds,
      );
    },
  };
});
