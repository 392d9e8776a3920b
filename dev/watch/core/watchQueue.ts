import type { Timestamp } from '../../../src/engine/records';
import { MS_PER_SECOND } from '../../../src/engine/timeUnits';
import type { WatchAnswer } from '../../../src/engine/watch/answers';
import type { WatchMessage } from '../../../src/engine/watch/messages';
import type { SnapshotItem } from '../../../src/engine/watch/snapshot';
import { parseSnapshot, type ReceivedSnapshot } from './parseSnapshot';

export interface QueueEntry {
  readonly message: WatchMessage;
  /** The item as the watch showed it before the use, which is what an undo restores. */
  readonly itemBeforeUse: SnapshotItem;
}

/** The watch's persistent data: the latest snapshot and the messages that await an answer. */
export interface WatchQueue {
  readonly snapshot: ReceivedSnapshot | null;
  /** Oldest first, at most one for each use id. */
  readonly entries: readonly QueueEntry[];
}

export function findAnswer(
  queue: WatchQueue,
  { message }: QueueEntry,
): WatchAnswer | undefined {
  return queue.snapshot?.answers.find(answer => answer.id === message.id);
}

/** True while the phone holds the use and the user has not answered the warning on the watch. */
export function isHeld(queue: WatchQueue, entry: QueueEntry): boolean {
  const { message } = entry;
  return (
    message.type === 'use' &&
    !message.warned &&
    findAnswer(queue, entry)?.status === 'held'
  );
}

/** Returns what to send again at launch and when the phone becomes reachable. */
export function listMessagesToResend(queue: WatchQueue): WatchMessage[] {
  return queue.entries
    .filter(entry => !isHeld(queue, entry))
    .map(entry => entry.message);
}

/** Replaces any entry with the same use id. */
export function putEntry(queue: WatchQueue, entry: QueueEntry): WatchQueue {
  const otherEntries = queue.entries.filter(
    ({ message }) => message.id !== entry.message.id,
  );
  return { ...queue, entries: [...otherEntries, entry] };
}

function isAcknowledged(queue: WatchQueue, entry: QueueEntry): boolean {
  const status = findAnswer(queue, entry)?.status;
  return (
    status === 'discarded' ||
    (status === 'logged' && entry.message.type === 'use')
  );
}

export function receiveSnapshot(
  queue: WatchQueue,
  json: string,
  now: Timestamp,
): WatchQueue {
  const snapshot = parseSnapshot(json);
  const currentGeneratedAt = queue.snapshot?.generatedAt ?? 0;
  // A snapshot dated in the future came from a wrong clock and must not block later ones.
  if (
    snapshot === null ||
    (snapshot.generatedAt < currentGeneratedAt && currentGeneratedAt <= now)
  ) {
    return queue;
  }
  const entries = queue.entries.filter(
    entry => !isAcknowledged({ ...queue, snapshot }, entry),
  );
  return { snapshot, entries };
}

function getCooldownEnd(
  item: SnapshotItem,
  { message }: QueueEntry,
): Timestamp {
  return message.tappedAt + item.cooldownSeconds * MS_PER_SECOND;
}

/** Returns when `item` is Ready once the use of `entry` is counted. */
export function getReadyTime(item: SnapshotItem, entry: QueueEntry): Timestamp {
  return Math.max(item.cooldownEndsAt ?? 0, getCooldownEnd(item, entry));
}

function applyEntries(queue: WatchQueue, item: SnapshotItem): SnapshotItem {
  const entries = queue.entries.filter(
    entry => entry.message.itemId === item.id && !isHeld(queue, entry),
  );
  const undos = entries.filter(({ message }) => message.type === 'undo');
  const uses = entries.filter(({ message }) => message.type === 'use');
  const result = { ...item };
  // An undo rolls back only the cooldown that its own use started.
  for (const undo of undos.reverse()) {
    if (result.cooldownEndsAt === getCooldownEnd(item, undo)) {
      result.cooldownEndsAt = undo.itemBeforeUse.cooldownEndsAt;
    }
  }
  for (const use of uses) {
    result.cooldownEndsAt = getReadyTime(result, use);
  }
  return result;
}

/** Returns the snapshot's items as they will be once the phone has applied the queue. */
export function listItems(queue: WatchQueue): SnapshotItem[] {
  return queue.snapshot?.items.map(item => applyEntries(queue, item)) ?? [];
}
