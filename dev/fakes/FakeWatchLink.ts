import type { Unsubscribe } from '../../src/services/Subscribable';
import type {
  InboxEntry,
  WatchLink,
  WatchStatus,
} from '../../src/services/WatchLink';
import { Emitter } from '../../src/utils/Emitter';
import { StatefulFake } from './StatefulFake';

interface WatchLinkState {
  status: WatchStatus;
  /** The last published JSON. */
  snapshot: string | null;
  inbox: readonly InboxEntry[];
  deliveryCount: number;
}

export class FakeWatchLink
  extends StatefulFake<WatchLinkState>
  implements WatchLink
{
  publishCount = 0;
  private readonly snapshots = new Emitter<string>();

  constructor() {
    super({ status: 'installed', snapshot: null, inbox: [], deliveryCount: 0 });
  }

  async getStatus(): Promise<WatchStatus> {
    return this.state.status;
  }

  async readSnapshot(): Promise<string | null> {
    return this.state.snapshot;
  }

  async publishSnapshot(json: string): Promise<void> {
    this.publishCount += 1;
    this.setState({ snapshot: json });
    this.snapshots.notifyListeners(json);
  }

  async readInbox(): Promise<readonly InboxEntry[]> {
    return this.state.inbox;
  }

  async removeInboxEntries(entryIds: readonly string[]): Promise<void> {
    this.setState({
      inbox: this.state.inbox.filter(
        entry => !entryIds.includes(entry.entryId),
      ),
    });
  }

  /** Delivers a message from the watch, whether or not the app is running. */
  receiveMessage(json: string): void {
    const deliveryCount = this.state.deliveryCount + 1;
    const entry = { entryId: `entry-${deliveryCount}`, json };
    this.setState({ deliveryCount, inbox: [...this.state.inbox, entry] });
    this.notifyListeners();
  }

  subscribeToSnapshots(listener: (json: string) => void): Unsubscribe {
    return this.snapshots.subscribe(listener);
  }
}
