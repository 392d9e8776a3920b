import { getLiveItem } from '../ledger';
import type { Ledger, LedgerRecord, Timestamp } from '../records';
import { toCanonicalJson } from '../sync/payloadCodec';
import { BACKUP_FORMAT_NAME, BACKUP_FORMAT_VERSION } from './backupFormat';

/** One record a line is readable in an editor, and smaller than indented JSON. */
function serializeRecords(records: readonly LedgerRecord[]): string {
  return `[\n${records.map(toCanonicalJson).join(',\n')}\n]`;
}

/** Omits deleted items and logs, because a restore never deletes. */
export function serializeBackup(
  ledgers: readonly Ledger[],
  createdAt: Timestamp,
): string {
  const liveLedgers = ledgers.filter(ledger => getLiveItem(ledger) !== null);
  const items = liveLedgers.flatMap(ledger => ledger.item ?? []);
  const terms = liveLedgers.flatMap(ledger => ledger.terms);
  const logs = liveLedgers.flatMap(ledger =>
    ledger.logs.filter(log => !log.deleted),
  );
  const fields = [
    `"format": "${BACKUP_FORMAT_NAME}"`,
    `"formatVersion": ${BACKUP_FORMAT_VERSION}`,
    `"createdAt": ${createdAt}`,
    `"items": ${serializeRecords(items)}`,
    `"terms": ${serializeRecords(terms)}`,
    `"logs": ${serializeRecords(logs)}`,
  ];
  return `{\n${fields.join(',\n')}\n}\n`;
}
