import type { Timestamp } from '../../../src/engine/records';
import type { SnapshotItem } from '../../../src/engine/watch/snapshot';
import type { ItemCountdown } from './itemCountdown';
import type { QueueEntry, WatchQueue } from './watchQueue';

// The state machine of ios/BideCore and android/core, described in docs/watch-protocol.md.

export type Route =
  | { readonly name: 'root' }
  | { readonly name: 'item'; readonly itemId: string }
  | {
      readonly name: 'result';
      readonly entry: QueueEntry;
      readonly sentAt: Timestamp;
    };

export interface WatchState {
  readonly queue: WatchQueue;
  readonly route: Route;
}

export interface WatchRow {
  readonly item: SnapshotItem;
  /** Null while the item is Ready. */
  readonly countdown: ItemCountdown | null;
  /** Whether the phone has accepted every message about the item. */
  readonly delivery: 'delivered' | 'pending' | 'refused';
}

export type WatchScreen = Readonly<
  | { name: 'notConnected' | 'empty' | 'locked' }
  | { name: 'itemList'; rows: readonly WatchRow[] }
  | {
      name: 'confirm' | 'sending' | 'savedOnWatch' | 'refused' | 'discarded';
      item: SnapshotItem;
    }
  | { name: 'warning'; countdown: ItemCountdown }
  | { name: 'heldWarning'; countdown: ItemCountdown; tappedAt: Timestamp }
  | { name: 'logged'; item: SnapshotItem; readyAt: Timestamp }
>;

/** An action that the current screen does not accept changes nothing. */
export type WatchAction = Readonly<
  | { type: 'receiveSnapshot'; json: string }
  | { type: 'selectItem'; itemId: string }
  | { type: 'useNow' | 'useAnyway'; useId: string }
  | { type: 'wait' | 'undo' | 'dismiss' }
>;

export const ROOT_ROUTE: Route = { name: 'root' };

/** Returns the state at launch. Only the queue survives a restart. */
export function restoreState(
  queue: WatchQueue = { snapshot: null, entries: [] },
): WatchState {
  return { queue, route: ROOT_ROUTE };
}
