import { START_TIME } from '../../../dev/fakes/FakeClock';
import { FakeCloud } from '../../../dev/fakes/FakeCloud';
import { FakeSyncStore } from '../../../dev/fakes/FakeSyncStore';
import {
  createRandom,
  pickElement,
  type Random,
} from '../../../dev/samples/createRandom';
import type { UsageLog } from '../../../src/engine/records';
import type { WatchMessage } from '../../../src/engine/watch/messages';
import { setSyncEnabled } from '../../../src/store/commands/syncCommands';
import { confirmHeldUse } from '../../../src/store/commands/watchCommands';
import { selectHeldUses } from '../../../src/store/selectors/dataSelectors';
import type { TestApp } from '../TestApp';
import { startSyncedApp, syncInOrder } from './syncedApps';

const DEVICE_COUNT = 3;

/** Three devices on one cloud, the first paired with a watch, and a record of what the user did. */
export class SyncSimulation {
  readonly cloud = new FakeCloud();
  readonly apps: TestApp[] = [];
  /** Every message that the watch has sent. Any of them can be delivered again. */
  readonly watchMessages: WatchMessage[] = [];

  readonly itemIds = new Set<string>();
  readonly itemIdsByLogId = new Map<string, string>();
  /** Items and logs that some device deleted. */
  readonly deletedIds = new Set<string>();
  /** Items and logs that some device edited or restored, which can outrank a deletion. */
  readonly rewrittenIds = new Set<string>();
  readonly deletedLogs: UsageLog[] = [];

  private readonly random: Random;
  private trueTime = START_TIME;

  constructor(seed: number) {
    this.random = createRandom(seed);
  }

  /** Returns an integer in `[minimum, maximum]`. */
  pickInteger(minimum: number, maximum: number) {
    return Math.floor(this.random(minimum, maximum + 1));
  }

  pickElement<Element>(elements: readonly Element[]) {
    return pickElement(this.random, elements);
  }

  async startApps() {
    while (this.apps.length < DEVICE_COUNT) {
      const syncStore = new FakeSyncStore(this.cloud, {
        maxPushSize: this.pickInteger(1, 6),
        pageSize: this.pickInteger(1, 6),
      });
      this.apps.push(await startSyncedApp(syncStore));
    }
  }

  advanceTime(durationMs: number) {
    this.trueTime += durationMs;
    this.apps.forEach(app =>
      app.services.clock.advanceTimeSilently(durationMs),
    );
  }

  setClockSkew(app: TestApp, skewMs: number) {
    app.services.clock.setTime(this.trueTime + skewMs);
  }

  deliverWatchMessage(message: WatchMessage) {
    this.apps[0].services.watch.receiveMessage(JSON.stringify(message));
  }

  /** Ends every fault, delivers the watch's messages and syncs until all is exchanged. */
  async convergeApps() {
    for (const app of this.apps) {
      app.services.syncStore.setFailure(null);
      this.setClockSkew(app, 0);
      await app.runCommand(setSyncEnabled(true));
    }
    const [pairedApp] = this.apps;
    this.watchMessages.forEach(message => this.deliverWatchMessage(message));
    await pairedApp.runtime.reconcile();
    for (const heldUse of selectHeldUses(pairedApp.getState())) {
      await pairedApp.runCommand(confirmHeldUse(heldUse));
    }
    // One round can still meet an armed push fault, the next pushes, and the last pulls.
    await syncInOrder(...this.apps, ...this.apps, ...this.apps);
  }
}
