import type { SnapshotChannel } from '../../src/services/SnapshotChannel';
import { StatefulFake } from './StatefulFake';

interface SnapshotState {
  /** The last published JSON. */
  snapshot: string | null;
  /** If true, `publishSnapshot` rejects. */
  isFailing: boolean;
}

export class FakeSnapshotChannel
  extends StatefulFake<SnapshotState>
  implements SnapshotChannel
{
  publishCount = 0;

  constructor() {
    super({ snapshot: null, isFailing: false });
  }

  async readSnapshot(): Promise<string | null> {
    return this.state.snapshot;
  }

  async publishSnapshot(json: string): Promise<void> {
    if (this.state.isFailing) {
      throw new Error('Simulated failure of publishSnapshot');
    }
    this.publishCount += 1;
    this.setState({ snapshot: json });
  }
}
