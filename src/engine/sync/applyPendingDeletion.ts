import { applyItemDeletion } from '../itemChanges';
import type { Ledger, Timestamp } from '../records';

function predatesDeletion(
  { item, restoredAt }: Ledger,
  deletedAllAt: Timestamp,
): boolean {
  if (item === null) {
    return false;
  }
  // A live item that is dirty or restored was put on this device after the deletion.
  const isPulled = !item.dirty && restoredAt < deletedAllAt;
  return item.deleted || (isPulled && item.updatedAt <= deletedAllAt);
}

/** Extends "Delete all data" to the items and logs that the device had not pulled by then. */
export function applyPendingDeletion(
  ledgers: readonly Ledger[],
  deletedAllAt: Timestamp,
): Ledger[] {
  return ledgers.map(ledger =>
    predatesDeletion(ledger, deletedAllAt)
      ? applyItemDeletion(ledger, deletedAllAt)
      : ledger,
  );
}
