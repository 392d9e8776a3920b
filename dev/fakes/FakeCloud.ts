import { isNewerVersion, type CloudRecord } from '../../src/engine/cloudRecord';
import type { PullPage } from '../../src/services/SyncStore';
import { StatefulFake } from './StatefulFake';

export const DEFAULT_ACCOUNT_ID = 'account-1';

interface Change {
  readonly sequence: number;
  readonly record: CloudRecord;
}

interface Account {
  /** Cursors of an earlier generation are expired. */
  readonly generation: number;
  readonly lastSequence: number;
  /** The latest change of each key, in ascending `sequence` order. */
  readonly changes: ReadonlyMap<string, Change>;
}

interface CloudState {
  accounts: Readonly<Record<string, Account>>;
}

const EMPTY_ACCOUNT: Account = {
  generation: 0,
  lastSequence: 0,
  changes: new Map(),
};

/** The server side, shared by one `FakeSyncStore` per device. */
export class FakeCloud extends StatefulFake<CloudState> {
  private deviceCount = 0;

  constructor() {
    super({ accounts: {} });
  }

  /** Returns a device number that is unique in this cloud, starting at 1. */
  registerDevice(): number {
    this.deviceCount += 1;
    return this.deviceCount;
  }

  getRecords(accountId: string = DEFAULT_ACCOUNT_ID): CloudRecord[] {
    return Array.from(
      this.getAccount(accountId).changes.values(),
      change => change.record,
    );
  }

  /** Stores each record unless the cloud holds the same or a newer version. */
  putRecords(
    records: readonly CloudRecord[],
    accountId: string = DEFAULT_ACCOUNT_ID,
  ): void {
    const account = this.getAccount(accountId);
    const changes = new Map(account.changes);
    let { lastSequence } = account;
    for (const record of records) {
      const current = changes.get(record.key);
      if (current === undefined || isNewerVersion(record, current.record)) {
        lastSequence += 1;
        // Deleting first moves the key to the end of the iteration order.
        changes.delete(record.key);
        changes.set(record.key, { sequence: lastSequence, record });
      }
    }
    this.updateAccount(accountId, { changes, lastSequence });
  }

  /** Returns null if `since` is expired or belongs to another account. */
  readPage(
    accountId: string,
    since: string | null,
    pageSize: number,
  ): PullPage | null {
    const { generation, changes } = this.getAccount(accountId);
    const cursorPrefix = `${accountId}/${generation}/`;
    if (since !== null && !since.startsWith(cursorPrefix)) {
      return null;
    }
    const sinceSequence =
      since === null ? 0 : Number(since.slice(cursorPrefix.length));
    const unread = Array.from(changes.values()).filter(
      change => change.sequence > sinceSequence,
    );
    const page = unread.slice(0, pageSize);
    return {
      records: page.map(change => change.record),
      cursor: `${cursorPrefix}${page.at(-1)?.sequence ?? sinceSequence}`,
      hasMore: unread.length > page.length,
    };
  }

  /** Removes every record of the account and expires its cursors. */
  eraseRecords(accountId: string = DEFAULT_ACCOUNT_ID): void {
    const generation = this.getAccount(accountId).generation + 1;
    this.updateAccount(accountId, { ...EMPTY_ACCOUNT, generation });
  }

  private getAccount(accountId: string): Account {
    return this.state.accounts[accountId] ?? EMPTY_ACCOUNT;
  }

  private updateAccount(accountId: string, fields: Partial<Account>): void {
    const account = { ...this.getAccount(accountId), ...fields };
    this.setState({
      accounts: { ...this.state.accounts, [accountId]: account },
    });
  }
}
