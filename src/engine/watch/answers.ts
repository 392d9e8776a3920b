import { findLedger, findLog, getLiveItem } from '../ledger';
import { assessUse } from '../logChanges';
import type { WatchState } from './applyWatchMessages';

const MAX_ANSWERS = 200;

/** Sentinel `itemId` of a message that could not be parsed. */
export const REFUSED_ITEM_ID = '';

/** Identifies a received message that the snapshot answers. */
export interface Receipt {
  readonly id: string;
  readonly itemId: string;
}

export interface WatchAnswer extends Receipt {
  readonly status: 'logged' | 'discarded' | 'held' | 'refused';
  readonly remainingSeconds: number;
}

/** Keeps the most recent receipts, one per id. The watch resends what goes unanswered. */
export function appendReceipts(
  existing: readonly Receipt[],
  received: readonly Receipt[],
): Receipt[] {
  const receiptsById = new Map<string, Receipt>();
  for (const receipt of [...existing, ...received]) {
    receiptsById.delete(receipt.id);
    receiptsById.set(receipt.id, receipt);
  }
  return [...receiptsById.values()].slice(-MAX_ANSWERS);
}

export function getWatchAnswer(
  { id, itemId }: Receipt,
  { ledgers, heldUses }: WatchState,
): WatchAnswer {
  if (itemId === REFUSED_ITEM_ID) {
    return { id, itemId, status: 'refused', remainingSeconds: 0 };
  }
  const ledger = findLedger(ledgers, itemId);
  if (ledger === undefined || getLiveItem(ledger) === null) {
    return { id, itemId, status: 'discarded', remainingSeconds: 0 };
  }
  const log = findLog(ledger, id);
  const heldUse = heldUses.find(use => use.id === id);
  if (log === undefined && heldUse !== undefined) {
    const { remainingSeconds } = assessUse(ledger, heldUse.tappedAt);
    return { id, itemId, status: 'held', remainingSeconds };
  }
  const status = log === undefined || log.deleted ? 'discarded' : 'logged';
  return { id, itemId, status, remainingSeconds: 0 };
}
