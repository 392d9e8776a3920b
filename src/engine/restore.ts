import { getNextVersion, upsertRecords } from './ledger';
import type { Ledger, LedgerRecord, RecordSet, Timestamp } from './records';

export function isTombstone(record: LedgerRecord): boolean {
  return 'deleted' in record && record.deleted;
}

function getRestoredRecords<T extends LedgerRecord>(
  localRecords: readonly T[],
  backupRecords: readonly T[],
  version: Timestamp,
): T[] {
  const localById = new Map(localRecords.map(record => [record.id, record]));
  const restored: T[] = [];
  for (const record of backupRecords.filter(
    candidate => !isTombstone(candidate),
  )) {
    const local = localById.get(record.id);
    if (local === undefined || record.updatedAt > local.updatedAt) {
      // Keeps its version, so that a newer edit in the cloud still wins.
      restored.push({ ...record, dirty: true });
    } else if (isTombstone(local)) {
      restored.push({ ...record, updatedAt: version, dirty: true });
    } else if (!local.dirty) {
      // Only a dirty record survives the pull of a deletion that predates the restore.
      restored.push({ ...local, dirty: true });
    }
  }
  return restored;
}

/**
 * Restores the records of one item that are missing, deleted or older in `ledger`.
 * Never deletes. Ids within `backup` must be unique.
 */
export function applyRestore(
  ledger: Ledger,
  backup: RecordSet,
  now: Timestamp,
): Ledger {
  const version = getNextVersion(ledger, now);
  const [item] = getRestoredRecords(
    ledger.item ? [ledger.item] : [],
    backup.items,
    version,
  );
  const terms = getRestoredRecords(ledger.terms, backup.terms, version);
  const logs = getRestoredRecords(ledger.logs, backup.logs, version);
  if (item === undefined && terms.length === 0 && logs.length === 0) {
    return ledger;
  }
  return {
    ...upsertRecords(ledger, { item, terms, logs }),
    restoredAt: version,
  };
}
