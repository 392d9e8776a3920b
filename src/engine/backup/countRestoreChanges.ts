import { mergeRecordSet } from '../mergeRecordSet';
import type { Ledger, LedgerRecord, RecordSet, Timestamp } from '../records';
import { applyRestore } from '../restore';
import { listRecords } from '../sync/dirtyRecords';

export interface RestoreChanges {
  /** Items that are added, or whose details, cooldown or cost are updated. */
  readonly itemCount: number;
  readonly useCount: number;
}

/** Compares versions, because a restore also marks unchanged records dirty. */
function listChangedRecords(before: Ledger, after: Ledger): LedgerRecord[] {
  const versionsById = new Map(
    listRecords(before).map(record => [record.id, record.updatedAt]),
  );
  return listRecords(after).filter(
    record => versionsById.get(record.id) !== record.updatedAt,
  );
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
    const changed = listChangedRecords(ledger, restored);
    const logCount = changed.filter(record => 'usedAt' in record).length;
    useCount += logCount;
    if (changed.length > logCount) {
      itemCount += 1;
    }
    return ledger;
  });
  return { itemCount, useCount };
}
