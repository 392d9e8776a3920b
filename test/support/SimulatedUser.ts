import { pickElement, type Random } from '../../dev/samples/createRandom';
import type { FakeWatch } from '../../dev/watch/FakeWatch';
import { logUse } from '../../src/store/commands/logCommands';
import {
  confirmHeldUse,
  discardHeldUse,
} from '../../src/store/commands/watchCommands';
import { selectHeldUses } from '../../src/store/selectors/dataSelectors';
import type { TestApp } from './TestApp';

interface IntendedUse {
  readonly id: string;
  readonly itemId: string;
  readonly usedAt: number;
  isWarned: boolean;
  isCancelled: boolean;
}

/** Presses random buttons, and records the intent from the screens alone, never from messages. */
export class SimulatedUser {
  /** Oldest first. */
  readonly uses: IntendedUse[] = [];
  readonly seenScreens = new Set<string>();
  private lastSentUse: IntendedUse | undefined;

  constructor(
    private readonly app: TestApp,
    private readonly watch: FakeWatch,
    private readonly random: Random,
  ) {}

  pressWatchButton() {
    const screen = this.watch.getScreen();
    const shouldProceed = this.random(0, 1) < 0.7;
    this.seenScreens.add(screen.name);
    switch (screen.name) {
      case 'itemList': {
        const { item } = pickElement(this.random, screen.rows);
        return this.watch.dispatchAction({
          type: 'selectItem',
          itemId: item.id,
        });
      }
      case 'confirm':
        return this.pressUse('useNow', this.recordUse(screen.item.id));
      case 'warning':
        return shouldProceed
          ? this.pressUse('useAnyway', this.recordUse(screen.countdown.item.id))
          : this.watch.dispatchAction({ type: 'wait' });
      case 'heldWarning':
        return shouldProceed
          ? this.pressUse('useAnyway', this.findUse(screen.tappedAt))
          : this.pressCancel('wait', this.findUse(screen.tappedAt));
      case 'logged':
      case 'savedOnWatch':
        return shouldProceed
          ? this.watch.dispatchAction({ type: 'dismiss' })
          : this.pressCancel('undo', this.lastSentUse!);
      default:
        return this.watch.dispatchAction({ type: 'dismiss' });
    }
  }

  /** Accepts the warning if the phone shows one. */
  async logUseOnPhone(itemId: string) {
    const use = this.recordUse(itemId);
    const status = await this.app.runCommand(
      logUse({ id: use.id, itemId, warned: false }),
    );
    if (status === 'warningRequired') {
      use.isWarned = true;
      await this.app.runCommand(logUse({ id: use.id, itemId, warned: true }));
    }
  }

  async answerHeldUseOnPhone() {
    const [tap] = selectHeldUses(this.app.getState());
    if (tap === undefined) {
      return;
    }
    if (this.random(0, 1) < 0.5) {
      this.findUse(tap.tappedAt).isWarned = true;
      await this.app.runCommand(confirmHeldUse(tap));
    } else {
      this.findUse(tap.tappedAt).isCancelled = true;
      await this.app.runCommand(discardHeldUse(tap));
    }
  }

  private recordUse(itemId: string) {
    const { clock, createId } = this.app.services;
    const use = {
      id: createId(),
      itemId,
      usedAt: clock.now(),
      isWarned: false,
      isCancelled: false,
    };
    this.uses.push(use);
    return use;
  }

  /** Time advances between any two presses, so `usedAt` is unique. */
  private findUse(usedAt: number) {
    return this.uses.find(use => use.usedAt === usedAt)!;
  }

  private pressUse(type: 'useNow' | 'useAnyway', use: IntendedUse) {
    use.isWarned ||= type === 'useAnyway';
    this.lastSentUse = use;
    this.watch.dispatchAction({ type, useId: use.id });
  }

  private pressCancel(type: 'wait' | 'undo', use: IntendedUse) {
    use.isCancelled = true;
    this.watch.dispatchAction({ type });
  }
}
