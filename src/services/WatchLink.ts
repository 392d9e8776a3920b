import type { SnapshotChannel } from './SnapshotChannel';
import type { Subscribable } from './Subscribable';

export interface InboxEntry {
  /** Unique per delivery, so a repeated message has a new `entryId`. */
  readonly entryId: string;
  readonly json: string;
}

/** `unavailable`: the device cannot pair a watch. `notInstalled`: no watch has Bide. */
export type WatchStatus = 'unavailable' | 'notInstalled' | 'installed';

/** Notifies when the inbox gains an entry. */
export interface WatchLink extends SnapshotChannel, Subscribable {
  getStatus(): Promise<WatchStatus>;
  readInbox(): Promise<readonly InboxEntry[]>;
  removeInboxEntries(entryIds: readonly string[]): Promise<void>;
}
