import { FakeWatchLink } from '../../dev/fakes/FakeWatchLink';

/** Fails the calls that follow a commit, which leaves the same state as killing the app there. */
export class UnreliableWatchLink extends FakeWatchLink {
  private readonly shouldFail: () => boolean;

  constructor(shouldFail: () => boolean) {
    super();
    this.shouldFail = shouldFail;
  }

  publishSnapshot(json: string) {
    return this.runOrFail(() => super.publishSnapshot(json));
  }

  removeInboxEntries(entryIds: readonly string[]) {
    return this.runOrFail(() => super.removeInboxEntries(entryIds));
  }

  private runOrFail(call: () => Promise<void>) {
    return this.shouldFail()
      ? Promise.reject(new Error('Simulated WatchLink failure'))
      : call();
  }
}
