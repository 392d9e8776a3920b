import { isNewerVersion } from '../cloudRecord';
import { incrementVersion, upsertRecords } from '../ledger';
import { mergeRecordSet } from '../mergeRecordSet';
import type { Ledger, LedgerRecord, RecordSet, Timestamp } from '../records';
import { isTombstone } from '../restore';
import { encodeCloudRecord } from './payloadCodec';

/** A restore keeps a record's old version when the device has not yet seen its deletion. */
function isRestoredAfterDeletion(
  local: LedgerRecord,
  pulled: LedgerRecord,
  restoredAt: Timestamp,
): boolean {
  return (
    local.dirty &&
    !isTombstone(local) &&
    isTombstone(pulled) &&
    pulled.updatedAt <= restoredAt
  );
}

function resolveConflict<T extends LedgerRecord>(
  local: T,
  pulled: T,
  restoredAt: Timestamp,
): T {
  const localEnvelope = encodeCloudRecord(local);
  const pulledEnvelope = encodeCloudRecord(pulled);
  if (isNewerVersion(localEnvelope, pulledEnvelope)) {
    return local;
  }
  if (isRestoredAfterDeletion(local, pulled, restoredAt)) {
    return { ...local, updatedAt: incrementVersion(restoredAt) };
  }
  // An identical pulled record acknowledges a dirty one.
  return local.dirty || isNewerVersion(pulledEnvelope, localEnvelope)
    ? pulled
    : local;
}

function getChangedRecords<T extends LedgerRecord>(
  localRecords: readonly T[],
  pulledRecords: readonly T[],
  restoredAt: Timestamp,
): T[] {
  const localById = new Map(localRecords.map(record => [record.id, record]));
  const changedById = new Map<string, T>();
  for (const pulled of pulledRecords) {
    const local = changedById.get(pulled.id) ?? localById.get(pulled.id);
    const winner = local ? resolveConflict(local, pulled, restoredAt) : pulled;
    if (winner !== local) {
      changedById.set(winner.id, winner);
    }
  }
  return [...changedById.values()];
}

function mergeLedger(ledger: Ledger, pulled: RecordSet): Ledger {
  const { restoredAt } = ledger;
  const localItems = ledger.item ? [ledger.item] : [];
  const items = getChangedRecords(localItems, pulled.items, restoredAt);
  const terms = getChangedRecords(ledger.terms, pulled.terms, restoredAt);
  const logs = getChangedRecords(ledger.logs, pulled.logs, restoredAt);
  return items.length + terms.length + logs.length === 0
    ? ledger
    : upsertRecords(ledger, { item: items[0], terms, logs });
}

/**
 * Merges by last-writer-wins. `records` may be in any order and hold several versions
 * of a record. Returns `ledgers` itself if nothing changes.
 */
export function mergePulledRecords(
  ledgers: readonly Ledger[],
  records: readonly LedgerRecord[],
): readonly Ledger[] {
  const recordSet: RecordSet = {
    items: records.filter(record => 'name' in record),
    terms: records.filter(record => 'at' in record),
    logs: records.filter(record => 'usedAt' in record),
  };
  return mergeRecordSet(ledgers, recordSet, mergeLedger);
}
