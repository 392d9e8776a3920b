import type { CloudRecord } from '../../engine/cloudRecord';
import type {
  PullPage,
  SyncErrorCode,
  SyncStore,
} from '../../services/SyncStore';
import { SyncError } from '../../services/SyncStore';
import type { Spec } from '../specs/NativeCloudKitIOS';
import { throwSyncError } from './cloudKitErrors';
import { readNativeFailure } from '../nativeFailure';
import { pushCloudKitRecords } from './pushCloudKitRecords';

/** Half of CloudKit's approximate limit of 400 records a request. */
const MAX_PUSH_SIZE = 200;

const MISSING_ZONE_CODES: readonly string[] = [
  'zoneNotFound',
  'userDeletedZone',
];

const ACCOUNT_ERROR_CODES = {
  noAccount: 'signedOut',
  temporarilyUnavailable: 'signedOut',
  restricted: 'unavailable',
  couldNotDetermine: 'failed',
} as const satisfies Record<string, SyncErrorCode>;

export function createCloudKitSyncStore(nativeModule: Spec): SyncStore {
  async function assertAccountAvailable(): Promise<void> {
    const status = await nativeModule.getAccountStatus();
    if (status !== 'available') {
      throw new SyncError(
        ACCOUNT_ERROR_CODES[status],
        `iCloud accountStatus=${status}`,
      );
    }
  }

  async function requestAccess(): Promise<void> {
    await assertAccountAvailable();
    await nativeModule.createZone();
  }

  async function getAccountId(): Promise<string> {
    await assertAccountAvailable();
    return nativeModule.getUserRecordName();
  }

  async function fetchPage(since: string | null): Promise<PullPage> {
    const { records, changeToken, moreComing } =
      await nativeModule.fetchChanges(since);
    return { records, cursor: changeToken, hasMore: moreComing };
  }

  async function pullPage(since: string | null): Promise<PullPage> {
    try {
      return await fetchPage(since);
    } catch (error) {
      // With a cursor, a missing zone means that records were lost, and the caller must know.
      const { code } = readNativeFailure(error);
      if (since !== null || !MISSING_ZONE_CODES.includes(code)) {
        throw error;
      }
      await nativeModule.createZone();
      return fetchPage(null);
    }
  }

  return {
    provider: 'iCloud',
    maxPushSize: MAX_PUSH_SIZE,
    requestAccess: () => requestAccess().catch(throwSyncError),
    getAccountId: () => getAccountId().catch(throwSyncError),
    pull: (since: string | null) => pullPage(since).catch(throwSyncError),
    push: (records: readonly CloudRecord[]) =>
      pushCloudKitRecords(nativeModule, records).catch(throwSyncError),
  };
}
