import { isCooling } from '../../../src/engine/countdown';
import type { Timestamp } from '../../../src/engine/records';
import { MS_PER_HOUR, MS_PER_SECOND } from '../../../src/engine/timeUnits';
import type { SnapshotItem } from '../../../src/engine/watch/snapshot';
import {
  createCountdown,
  listCountdowns,
  type ItemCountdown,
} from './itemCountdown';
import {
  findAnswer,
  getReadyTime,
  isHeld,
  listItems,
  type QueueEntry,
  type WatchQueue,
} from './watchQueue';
import type { Route, WatchRow, WatchScreen, WatchState } from './watchState';

/** Gives the phone time to answer, and keeps the second tap of a double tap off Undo. */
export const SENDING_DURATION_MS = MS_PER_SECOND;

/** A suspended app resumes at the list, not at the Undo of an old use. */
const RESULT_TIMEOUT_MS = MS_PER_HOUR;

export function resolveRoute({ route }: WatchState, now: Timestamp): Route {
  const isExpired =
    route.name === 'result' && now >= route.sentAt + RESULT_TIMEOUT_MS;
  return isExpired ? { name: 'root' } : route;
}

function findItem(queue: WatchQueue, itemId: string): SnapshotItem | undefined {
  return listItems(queue).find(item => item.id === itemId);
}

/** The snapshot lacks an item that was deleted or that did not fit. */
function findCurrentItem(queue: WatchQueue, entry: QueueEntry): SnapshotItem {
  return findItem(queue, entry.message.itemId) ?? entry.itemBeforeUse;
}

function resolveHeldWarning(queue: WatchQueue, entry: QueueEntry): WatchScreen {
  const { tappedAt } = entry.message;
  const remainingSeconds = findAnswer(queue, entry)?.remainingSeconds ?? 0;
  const itemAtTap = {
    ...findCurrentItem(queue, entry),
    cooldownEndsAt: tappedAt + Math.max(remainingSeconds, 1) * MS_PER_SECOND,
  };
  const countdown = createCountdown(itemAtTap, tappedAt, 'seconds');
  return { name: 'heldWarning', countdown, tappedAt };
}

function createRow(
  queue: WatchQueue,
  item: SnapshotItem,
  countdown: ItemCountdown | null,
): WatchRow {
  const entries = queue.entries.filter(
    ({ message }) => message.itemId === item.id,
  );
  if (entries.length === 0) {
    return { item, countdown, delivery: 'delivered' };
  }
  const isRefused = entries.some(
    entry => findAnswer(queue, entry)?.status === 'refused',
  );
  return { item, countdown, delivery: isRefused ? 'refused' : 'pending' };
}

function resolveRootScreen(queue: WatchQueue, now: Timestamp): WatchScreen {
  if (queue.snapshot === null) {
    return { name: 'notConnected' };
  }
  const heldEntry = queue.entries.find(entry => isHeld(queue, entry));
  if (heldEntry !== undefined) {
    return resolveHeldWarning(queue, heldEntry);
  }
  const items = listItems(queue);
  const rows = [
    ...items
      .filter(item => !isCooling(item, now))
      .map(item => createRow(queue, item, null)),
    ...listCountdowns(items, now).map(countdown =>
      createRow(queue, countdown.item, countdown),
    ),
  ];
  return rows.length === 0 ? { name: 'empty' } : { name: 'itemList', rows };
}

function resolveItemScreen(
  queue: WatchQueue,
  itemId: string,
  now: Timestamp,
): WatchScreen {
  const item = findItem(queue, itemId);
  if (item === undefined) {
    return resolveRootScreen(queue, now);
  }
  if (!queue.snapshot?.canLogFromWatch) {
    return { name: 'locked' };
  }
  return isCooling(item, now)
    ? { name: 'warning', countdown: createCountdown(item, now, 'seconds') }
    : { name: 'confirm', item };
}

function resolveResultScreen(
  queue: WatchQueue,
  entry: QueueEntry,
): WatchScreen {
  const item = findCurrentItem(queue, entry);
  const status = findAnswer(queue, entry)?.status;
  if (queue.entries.some(({ message }) => message.id === entry.message.id)) {
    if (isHeld(queue, entry)) {
      return resolveHeldWarning(queue, entry);
    }
    return { name: status === 'refused' ? 'refused' : 'savedOnWatch', item };
  }
  return status === 'logged'
    ? { name: 'logged', item, readyAt: getReadyTime(item, entry) }
    : { name: 'discarded', item };
}

export function resolveScreen(state: WatchState, now: Timestamp): WatchScreen {
  const { queue } = state;
  const route = resolveRoute(state, now);
  switch (route.name) {
    case 'root':
      return resolveRootScreen(queue, now);
    case 'item':
      return resolveItemScreen(queue, route.itemId, now);
    case 'result':
      return now >= route.sentAt && now < route.sentAt + SENDING_DURATION_MS
        ? { name: 'sending', item: route.entry.itemBeforeUse }
        : resolveResultScreen(queue, route.entry);
  }
}
