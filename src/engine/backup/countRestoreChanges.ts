import { mergeRecordSet } from '../mergeRecordSet';
import type { Ledger, RecordSet, Timestamp } from '../records';
import { applyRestore } from '../restore';

export interface RestoreChanges {
  /** Items that are added, or whose details, cooldown or cost are updated. */
  readonly itemCount: number;
  readonly useCount: number;
}

/** A dry run of restoring `backup`. */
export function countRestoreChanges(
  ledgers: readonly Ledger[],
  backup: RecordSet,
  now: Timestamp,
): RestoreChanges {
  let itemCount = 0;
  let useCount = 0;
  mergeRecordSet(ledgers, backup, (ledger, records) => {
    const restored = applyRestore(ledger, records, now);
    if (restored.item !== ledger.item || restored.terms !== ledger.terms) {
      itemCount += 1;
    }
    const currentLogs = new Set(ledger.logs);
    useCount += restored.logs.filter(log => !currentLogs.has(log)).length;
    return ledger;
  });
  return { itemCount, useCount };
}
