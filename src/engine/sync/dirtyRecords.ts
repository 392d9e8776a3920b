import type { Ledger, LedgerRecord } from '../records';
import type { SkippedRecord } from './decodeCloudPage';
import { getCloudKey } from './payloadCodec';

export function listRecords({ item, terms, logs }: Ledger): LedgerRecord[] {
  const items: LedgerRecord[] = item === null ? [] : [item];
  return items.concat(terms, logs);
}

/** The dirty records, without those whose push would overwrite a skipped cloud record. */
export function listPushableRecords(
  ledgers: readonly Ledger[],
  skippedRecords: readonly SkippedRecord[],
): LedgerRecord[] {
  const skippedKeys = new Set(skippedRecords.map(skipped => skipped.key));
  return ledgers.flatMap(ledger =>
    listRecords(ledger).filter(
      record => record.dirty && !skippedKeys.has(getCloudKey(record)),
    ),
  );
}

/** Records and ledgers that do not match keep their identity, so they are not stored again. */
function setDirtyFlags(
  ledgers: readonly Ledger[],
  dirty: boolean,
  isMatch: (record: LedgerRecord) => boolean,
): Ledger[] {
  function updateRecord<T extends LedgerRecord>(record: T): T {
    return isMatch(record) ? { ...record, dirty } : record;
  }
  return ledgers.map(ledger =>
    listRecords(ledger).some(isMatch)
      ? {
          ...ledger,
          item: ledger.item && updateRecord(ledger.item),
          terms: ledger.terms.map(updateRecord),
          logs: ledger.logs.map(updateRecord),
        }
      : ledger,
  );
}

export function markAllDirty(ledgers: readonly Ledger[]): Ledger[] {
  return setDirtyFlags(ledgers, true, record => !record.dirty);
}

/** Matches by identity, so a record that was edited during its push stays dirty. */
export function clearDirtyFlags(
  ledgers: readonly Ledger[],
  pushedRecords: readonly LedgerRecord[],
): Ledger[] {
  const pushed = new Set(pushedRecords);
  return setDirtyFlags(ledgers, false, record => pushed.has(record));
}
