import type { Clock } from '../../src/services/Clock';
import type { Unsubscribe } from '../../src/services/Subscribable';
import type { FakeWatchLink } from '../fakes/FakeWatchLink';
import { StatefulFake } from '../fakes/StatefulFake';
import { restoreState } from './core/watchState';
import { FakeWatch } from './FakeWatch';

/** Pairs a watch with a phone's link. While out of reach, nothing passes either way. */
export class FakeWatchConnection extends StatefulFake<{
  isReachable: boolean;
}> {
  readonly watch: FakeWatch;
  private readonly link: FakeWatchLink;

  constructor(clock: Clock, link: FakeWatchLink) {
    super({ isReachable: true });
    this.link = link;
    this.watch = new FakeWatch(clock, json => {
      if (this.state.isReachable) {
        link.receiveMessage(json);
      }
    });
  }

  /** Delivers snapshots until the returned function is called. */
  startDelivery(): Unsubscribe {
    this.exchangeBacklog();
    return this.link.subscribeToSnapshots(json => this.deliverSnapshot(json));
  }

  setReachable(isReachable: boolean): void {
    this.setState({ isReachable });
    this.exchangeBacklog();
  }

  reinstallWatchApp(): void {
    this.watch.setState(restoreState());
    this.exchangeBacklog();
  }

  private exchangeBacklog(): void {
    this.deliverSnapshot(this.link.state.snapshot);
    this.watch.resendMessages();
  }

  private deliverSnapshot(json: string | null): void {
    if (this.state.isReachable && json !== null) {
      this.watch.dispatchAction({ type: 'receiveSnapshot', json });
    }
  }
}
