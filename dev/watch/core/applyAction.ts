import type { Timestamp } from '../../../src/engine/records';
import {
  PROTOCOL_VERSION,
  type WatchMessage,
} from '../../../src/engine/watch/messages';
import type { SnapshotItem } from '../../../src/engine/watch/snapshot';
import { resolveRoute, resolveScreen } from './resolveScreen';
import {
  isHeld,
  putEntry,
  receiveSnapshot,
  type QueueEntry,
} from './watchQueue';
import {
  ROOT_ROUTE,
  type Route,
  type WatchAction,
  type WatchScreen,
  type WatchState,
} from './watchState';

interface WatchTransition {
  readonly state: WatchState;
  readonly messageToSend?: WatchMessage;
}

/** Returns the use that a result screen or a held warning is about. */
function getShownEntry(state: WatchState, now: Timestamp): QueueEntry {
  const { queue } = state;
  const route = resolveRoute(state, now);
  const shownEntry =
    route.name === 'result'
      ? route.entry
      : queue.entries.find(entry => isHeld(queue, entry));
  if (shownEntry === undefined) {
    throw new Error(`No use is shown on route=${route.name}`);
  }
  return shownEntry;
}

function createUseEntry(
  id: string,
  item: SnapshotItem,
  tappedAt: Timestamp,
): QueueEntry {
  return {
    message: {
      version: PROTOCOL_VERSION,
      type: 'use',
      id,
      itemId: item.id,
      tappedAt,
      warned: false,
    },
    itemBeforeUse: item,
  };
}

function toWarnedUse(entry: QueueEntry): QueueEntry {
  return { ...entry, message: { ...entry.message, type: 'use', warned: true } };
}

function toUndo(entry: QueueEntry): QueueEntry {
  const { version, id, itemId, tappedAt } = entry.message;
  return { ...entry, message: { version, type: 'undo', id, itemId, tappedAt } };
}

function openRoute(state: WatchState, route: Route): WatchTransition {
  return { state: { ...state, route } };
}

function sendEntry(
  state: WatchState,
  entry: QueueEntry,
  route: Route,
): WatchTransition {
  return {
    state: { queue: putEntry(state.queue, entry), route },
    messageToSend: entry.message,
  };
}

function sendUndo(state: WatchState, now: Timestamp): WatchTransition {
  return sendEntry(state, toUndo(getShownEntry(state, now)), ROOT_ROUTE);
}

// Use anyway meets `confirm` if the cooldown ended between the last redraw and the tap.
function applyUse(
  state: WatchState,
  screen: WatchScreen,
  useId: string,
  now: Timestamp,
): WatchTransition {
  const sendUse = (entry: QueueEntry): WatchTransition =>
    sendEntry(state, entry, { name: 'result', entry, sentAt: now });
  switch (screen.name) {
    case 'confirm':
      return sendUse(createUseEntry(useId, screen.item, now));
    case 'warning':
      return sendUse(
        toWarnedUse(createUseEntry(useId, screen.countdown.item, now)),
      );
    case 'heldWarning':
      return sendUse(toWarnedUse(getShownEntry(state, now)));
    default:
      return { state };
  }
}

function applyWait(
  state: WatchState,
  screen: WatchScreen,
  now: Timestamp,
): WatchTransition {
  switch (screen.name) {
    case 'confirm':
    case 'warning':
      return openRoute(state, ROOT_ROUTE);
    case 'heldWarning':
      return sendUndo(state, now);
    default:
      return { state };
  }
}

export function applyAction(
  state: WatchState,
  action: WatchAction,
  now: Timestamp,
): WatchTransition {
  const screen = resolveScreen(state, now);
  switch (action.type) {
    case 'receiveSnapshot':
      return {
        state: {
          ...state,
          queue: receiveSnapshot(state.queue, action.json, now),
        },
      };
    case 'selectItem':
      return screen.name === 'itemList'
        ? openRoute(state, { name: 'item', itemId: action.itemId })
        : { state };
    case 'useNow':
      return screen.name === 'confirm'
        ? applyUse(state, screen, action.useId, now)
        : { state };
    case 'useAnyway':
      return applyUse(state, screen, action.useId, now);
    case 'wait':
      return applyWait(state, screen, now);
    case 'undo':
      return screen.name === 'logged' || screen.name === 'savedOnWatch'
        ? sendUndo(state, now)
        : { state };
    case 'dismiss':
      return openRoute(state, ROOT_ROUTE);
  }
}
