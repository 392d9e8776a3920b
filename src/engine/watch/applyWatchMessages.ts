import { hasSameElements } from '../arrays';
import { findLedger, replaceLedger } from '../ledger';
import { applyUse, applyUseCancellation } from '../logChanges';
import type { Ledger, Timestamp } from '../records';
import type { WatchMessage, WatchTap } from './messages';

export interface WatchState {
  readonly ledgers: readonly Ledger[];
  /** Uses that would break a cooldown and await the warning, oldest first. */
  readonly heldUses: readonly WatchTap[];
}

function getDistinctTaps(taps: readonly WatchTap[]): WatchTap[] {
  const tapsById = new Map(
    taps.map(({ id, itemId, tappedAt }) => [id, { id, itemId, tappedAt }]),
  );
  return [...tapsById.values()].sort(
    (left, right) => left.tappedAt - right.tappedAt,
  );
}

function hasSameIds(
  left: readonly WatchTap[],
  right: readonly WatchTap[],
): boolean {
  return hasSameElements(
    left.map(tap => tap.id),
    right.map(tap => tap.id),
  );
}

/**
 * Applies undos first and then uses in tap order, so the order of delivery does not
 * affect how a use is judged. Held uses are judged again. Unchanged fields keep their identity.
 */
export function applyWatchMessages(
  state: WatchState,
  messages: readonly WatchMessage[],
  now: Timestamp,
): WatchState {
  let { ledgers } = state;
  const undos = messages.filter(message => message.type === 'undo');
  const uses = messages.filter(message => message.type === 'use');
  const warnedIds = new Set(uses.filter(use => use.warned).map(use => use.id));

  for (const { id, itemId, tappedAt } of undos) {
    const ledger = findLedger(ledgers, itemId);
    if (ledger !== undefined) {
      ledgers = replaceLedger(
        ledgers,
        applyUseCancellation(ledger, { id, usedAt: tappedAt }, now),
      );
    }
  }

  const heldUses: WatchTap[] = [];
  for (const tap of getDistinctTaps([...state.heldUses, ...uses])) {
    const ledger = findLedger(ledgers, tap.itemId);
    if (ledger === undefined) {
      continue;
    }
    const result = applyUse(
      ledger,
      { id: tap.id, usedAt: tap.tappedAt, warned: warnedIds.has(tap.id) },
      now,
    );
    ledgers = replaceLedger(ledgers, result.ledger);
    if (result.status === 'warningRequired') {
      heldUses.push(tap);
    }
  }

  return {
    ledgers,
    heldUses: hasSameIds(heldUses, state.heldUses) ? state.heldUses : heldUses,
  };
}
