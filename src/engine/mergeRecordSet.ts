import { createLedger } from './ledger';
import type { Item, Ledger, RecordSet, Terms, UsageLog } from './records';

interface MutableRecordSet {
  items: Item[];
  terms: Terms[];
  logs: UsageLog[];
}

function groupByItem(records: RecordSet): Map<string, RecordSet> {
  const groups = new Map<string, MutableRecordSet>();
  function getGroup(itemId: string): MutableRecordSet {
    let group = groups.get(itemId);
    if (group === undefined) {
      group = { items: [], terms: [], logs: [] };
      groups.set(itemId, group);
    }
    return group;
  }
  records.items.forEach(item => getGroup(item.id).items.push(item));
  records.terms.forEach(terms => getGroup(terms.itemId).terms.push(terms));
  records.logs.forEach(log => getGroup(log.itemId).logs.push(log));
  return groups;
}

/**
 * Calls `mergeLedger` once for each item in `records`, with that item's records only.
 * New ledgers are appended. Returns `ledgers` itself if none changed.
 */
export function mergeRecordSet(
  ledgers: readonly Ledger[],
  records: RecordSet,
  mergeLedger: (ledger: Ledger, itemRecords: RecordSet) => Ledger,
): readonly Ledger[] {
  const ledgersById = new Map(ledgers.map(ledger => [ledger.itemId, ledger]));
  let hasChanged = false;
  for (const [itemId, itemRecords] of groupByItem(records)) {
    const ledger = ledgersById.get(itemId) ?? createLedger(itemId);
    const merged = mergeLedger(ledger, itemRecords);
    if (merged !== ledger) {
      ledgersById.set(itemId, merged);
      hasChanged = true;
    }
  }
  return hasChanged ? [...ledgersById.values()] : ledgers;
}
