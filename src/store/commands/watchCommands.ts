import { applyWatchMessages } from '../../engine/watch/applyWatchMessages';
import {
  PROTOCOL_VERSION,
  type WatchMessage,
  type WatchTap,
} from '../../engine/watch/messages';
import type { Command } from '../types';
import { commitData } from './commit';

/** Stores any number of messages in one commit, and judges the held uses again. */
export function receiveWatchMessages(
  messages: readonly WatchMessage[],
): Command {
  return commitData(({ ledgers, device }, now) => {
    const next = applyWatchMessages(
      { ledgers, heldUses: device.heldUses },
      messages,
      now,
    );
    return {
      ledgers: next.ledgers,
      device:
        next.heldUses === device.heldUses
          ? device
          : { ...device, heldUses: next.heldUses },
    };
  });
}

/** Logs the held uses that no longer break a cooldown, and drops those of deleted items. */
export function reassessHeldUses(): Command {
  return receiveWatchMessages([]);
}

/** "Use anyway" on the phone. */
export function confirmHeldUse(use: WatchTap): Command {
  return receiveWatchMessages([
    { ...use, version: PROTOCOL_VERSION, type: 'use', warned: true },
  ]);
}

/** "Wait" on the phone. */
export function discardHeldUse(use: WatchTap): Command {
  return receiveWatchMessages([
    { ...use, version: PROTOCOL_VERSION, type: 'undo' },
  ]);
}
