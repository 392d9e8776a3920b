import type { CloudRecord } from '../../src/engine/cloudRecord';
import {
  SyncError,
  type PullPage,
  type SyncErrorCode,
  type SyncStore,
} from '../../src/services/SyncStore';
import { DEFAULT_ACCOUNT_ID, FakeCloud } from './FakeCloud';
import { simulateLatency } from './simulateLatency';
import { StatefulFake } from './StatefulFake';

interface FakeSyncStoreOptions {
  readonly provider?: SyncStore['provider'];
  readonly maxPushSize?: number;
  readonly pageSize?: number;
}

interface SyncStoreState {
  accountId: string;
  failureCode: SyncErrorCode | null;
  retryAfterMs: number | null;
  latencyMs: number;
}

type SyncMethod = 'requestAccess' | 'getAccountId' | 'pull' | 'push';

/** These reject the next `pull` only. Other codes reject every call until cleared. */
const ONE_TIME_CODES: readonly SyncErrorCode[] = [
  'cursorExpired',
  'cloudDataDeleted',
];

/** One device's connection to a `FakeCloud`. */
export class FakeSyncStore
  extends StatefulFake<SyncStoreState>
  implements SyncStore
{
  readonly cloud: FakeCloud;
  readonly deviceNumber: number;
  readonly provider: SyncStore['provider'];
  readonly maxPushSize: number;
  readonly calls: SyncMethod[] = [];
  /** Records that reached the cloud, including those it already held. */
  pushedRecordCount = 0;
  private readonly pageSize: number;
  private nextPushLimit: number | null = null;

  constructor(
    cloud: FakeCloud = new FakeCloud(),
    {
      provider = 'iCloud',
      maxPushSize = 400,
      pageSize = 400,
    }: FakeSyncStoreOptions = {},
  ) {
    super({
      accountId: DEFAULT_ACCOUNT_ID,
      failureCode: null,
      retryAfterMs: null,
      latencyMs: 0,
    });
    this.cloud = cloud;
    this.deviceNumber = cloud.registerDevice();
    this.provider = provider;
    this.maxPushSize = maxPushSize;
    this.pageSize = pageSize;
  }

  async requestAccess(): Promise<void> {
    await this.beginCall('requestAccess');
  }

  async getAccountId(): Promise<string> {
    await this.beginCall('getAccountId');
    return this.state.accountId;
  }

  async pull(since: string | null): Promise<PullPage> {
    await this.beginCall('pull');
    const page = this.cloud.readPage(
      this.state.accountId,
      since,
      this.pageSize,
    );
    if (page === null) {
      throw new SyncError('cursorExpired', `since=${since}`);
    }
    return page;
  }

  async push(records: readonly CloudRecord[]): Promise<void> {
    await this.beginCall('push');
    if (records.length > this.maxPushSize) {
      throw new SyncError(
        'failed',
        `records.length=${records.length} exceeds maxPushSize=${this.maxPushSize}`,
      );
    }
    const limit = this.nextPushLimit;
    this.nextPushLimit = null;
    const delivered = records.slice(0, limit ?? records.length);
    this.cloud.putRecords(delivered, this.state.accountId);
    this.pushedRecordCount += delivered.length;
    if (limit !== null) {
      throw new SyncError(
        'offline',
        `simulated disconnect after ${delivered.length} records`,
      );
    }
  }

  /** Pass null to clear the failure. */
  setFailure(
    failureCode: SyncErrorCode | null,
    retryAfterMs: number | null = null,
  ): void {
    this.setState({ failureCode, retryAfterMs });
  }

  setAccountId(accountId: string): void {
    this.setState({ accountId });
  }

  setLatency(latencyMs: number): void {
    this.setState({ latencyMs });
  }

  /** The next push stores its first `storedCount` records and then rejects. */
  interruptNextPush(storedCount: number): void {
    this.nextPushLimit = storedCount;
  }

  /** The next push stores every record and then rejects. */
  loseNextAcknowledgement(): void {
    this.interruptNextPush(Infinity);
  }

  private async beginCall(method: SyncMethod): Promise<void> {
    this.calls.push(method);
    await simulateLatency(this.state.latencyMs);
    const { failureCode, retryAfterMs } = this.state;
    if (failureCode === null) {
      return;
    }
    if (ONE_TIME_CODES.includes(failureCode)) {
      if (method !== 'pull') {
        return;
      }
      this.setFailure(null);
    }
    throw new SyncError(
      failureCode,
      `simulated failure of ${method}`,
      retryAfterMs,
    );
  }
}
