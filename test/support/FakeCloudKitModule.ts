import type {
  CloudKitRecord,
  CloudKitSaveFailure,
  CloudKitVersionedRecord,
  Spec,
} from '../../src/platform/specs/NativeCloudKitIOS';

interface StoredRecord {
  record: CloudKitRecord;
  /** The change tag, and the record's position in the zone's change log. */
  revision: number;
}

export function createCloudKitError(code: string, retryAfterSeconds?: number) {
  return Object.assign(new Error(`simulated ${code}`), {
    code,
    userInfo: { retryAfterSeconds },
  });
}

/** The Swift module and one account's zone. Like CloudKit, it compares change tags, never content. */
export class FakeCloudKitModule implements Spec {
  accountStatus: Awaited<ReturnType<Spec['getAccountStatus']>> = 'available';
  userRecordName = '_user1';
  pageSize = 200;
  maxBatchSize = 400;
  isQuotaExceeded = false;
  /** Rejects every network request while set. */
  requestError: Error | null = null;
  /** Runs before each `saveRecords`, to simulate a concurrent device. */
  onBeforeSave = () => {};
  readonly savedBatchSizes: number[] = [];

  private zoneState: 'exists' | 'zoneNotFound' | 'userDeletedZone' =
    'zoneNotFound';
  private readonly recordsByKey = new Map<string, StoredRecord>();
  private lastRevision = 0;
  private oldestValidToken = 0;

  async getAccountStatus() {
    return this.accountStatus;
  }

  async getUserRecordName() {
    this.beginRequest();
    return this.userRecordName;
  }

  async createZone() {
    this.beginRequest();
    this.zoneState = 'exists';
  }

  async fetchChanges(changeToken: string | null) {
    this.beginZoneRequest();
    const since = Number(changeToken ?? this.oldestValidToken);
    if (Number.isNaN(since) || since < this.oldestValidToken) {
      throw createCloudKitError('changeTokenExpired');
    }
    const changes = [...this.recordsByKey.values()]
      .filter(stored => stored.revision > since)
      .sort((left, right) => left.revision - right.revision);
    const page = changes.slice(0, this.pageSize);
    return {
      records: page.map(stored => stored.record),
      changeToken: String(page[page.length - 1]?.revision ?? since),
      moreComing: changes.length > page.length,
    };
  }

  async saveRecords(records: readonly CloudKitVersionedRecord[]) {
    this.onBeforeSave();
    this.beginZoneRequest();
    if (records.length > this.maxBatchSize) {
      throw createCloudKitError('limitExceeded');
    }
    this.savedBatchSizes.push(records.length);
    return records.flatMap(version => this.saveRecord(version) ?? []);
  }

  listRecords() {
    return [...this.recordsByKey.values()].map(stored => stored.record);
  }

  putRecord(record: CloudKitRecord) {
    this.recordsByKey.set(record.key, {
      record,
      revision: ++this.lastRevision,
    });
  }

  deleteRecord(key: string) {
    this.recordsByKey.delete(key);
  }

  deleteZone(reportedCode: 'zoneNotFound' | 'userDeletedZone') {
    this.zoneState = reportedCode;
    this.recordsByKey.clear();
    this.oldestValidToken = ++this.lastRevision;
  }

  private saveRecord({
    record,
    systemFields,
  }: CloudKitVersionedRecord): CloudKitSaveFailure | null {
    const failure = { key: record.key, message: 'simulated failure' };
    const stored = this.recordsByKey.get(record.key);
    if (this.isQuotaExceeded) {
      return { ...failure, code: 'quotaExceeded', retryAfterSeconds: 300 };
    }
    if (!stored && systemFields !== undefined) {
      return { ...failure, code: 'unknownItem' };
    }
    if (stored && systemFields !== String(stored.revision)) {
      const serverVersion = {
        record: stored.record,
        systemFields: String(stored.revision),
      };
      return { ...failure, code: 'serverRecordChanged', serverVersion };
    }
    this.putRecord(record);
    return null;
  }

  private beginRequest() {
    if (this.requestError) {
      throw this.requestError;
    }
  }

  private beginZoneRequest() {
    this.beginRequest();
    if (this.zoneState !== 'exists') {
      throw createCloudKitError(this.zoneState);
    }
  }
}
