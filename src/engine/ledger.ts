import { findPartitionIndex } from './arrays';
import { MAX_TIMESTAMP } from './limits';
import type { Item, Ledger, Terms, Timestamp, UsageLog } from './records';

export function createLedger(itemId: string): Ledger {
  return { itemId, item: null, terms: [], logs: [], restoredAt: 0 };
}

export function findLedger(
  ledgers: readonly Ledger[],
  itemId: string,
): Ledger | undefined {
  return ledgers.find(ledger => ledger.itemId === itemId);
}

export function findLog(ledger: Ledger, logId: string): UsageLog | undefined {
  return ledger.logs.find(log => log.id === logId);
}

/** Returns null if the item is deleted, or sync has yet to deliver it or its terms. */
export function getLiveItem({ item, terms }: Ledger): Item | null {
  return item === null || item.deleted || terms.length === 0 ? null : item;
}

/** Orders by code unit, which unlike `localeCompare` is the same on every device. */
export function compareIds(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

export function compareWriteOrder(
  left: Terms | UsageLog,
  right: Terms | UsageLog,
): number {
  return left.writtenAt - right.writtenAt || compareIds(left.id, right.id);
}

export function compareLogs(left: UsageLog, right: UsageLog): number {
  return left.usedAt - right.usedAt || compareWriteOrder(left, right);
}

function compareTerms(left: Terms, right: Terms): number {
  return left.at - right.at || compareWriteOrder(left, right);
}

/** Saturates, so that a received record at `MAX_TIMESTAMP` cannot make later writes invalid. */
export function incrementVersion(version: Timestamp): Timestamp {
  return Math.min(version + 1, MAX_TIMESTAMP);
}

/** The `updatedAt` of the next write: above every record in `ledger`, even if `now` is lower. */
export function getNextVersion(ledger: Ledger, now: Timestamp): Timestamp {
  let newest = ledger.item?.updatedAt ?? 0;
  for (const terms of ledger.terms) {
    newest = Math.max(newest, terms.updatedAt);
  }
  for (const log of ledger.logs) {
    newest = Math.max(newest, log.updatedAt);
  }
  return Math.max(now, incrementVersion(newest));
}

function upsertSorted<T extends Terms | UsageLog>(
  existing: readonly T[],
  changed: readonly T[],
  compare: (left: T, right: T) => number,
): readonly T[] {
  if (changed.length === 0) {
    return existing;
  }
  const changedIds = new Set(changed.map(record => record.id));
  return existing
    .filter(record => !changedIds.has(record.id))
    .concat(changed)
    .sort(compare);
}

/** Inserts or replaces records by id. Ids within `changes` must be unique. */
export function upsertRecords(
  ledger: Ledger,
  changes: Partial<Pick<Ledger, 'item' | 'terms' | 'logs'>>,
): Ledger {
  return {
    ...ledger,
    item: changes.item ?? ledger.item,
    terms: upsertSorted(ledger.terms, changes.terms ?? [], compareTerms),
    logs: upsertSorted(ledger.logs, changes.logs ?? [], compareLogs),
  };
}

/** Unlike `upsertRecords`, neither scans nor sorts. `ledger` must not hold `log.id`. */
export function insertLog(ledger: Ledger, log: UsageLog): Ledger {
  const logs = [...ledger.logs];
  const index = findPartitionIndex(logs, other => compareLogs(other, log) < 0);
  logs.splice(index, 0, log);
  return { ...ledger, logs };
}

/** Replaces the ledger with the same `itemId`. Returns `ledgers` itself if it holds `changed`. */
export function replaceLedger(
  ledgers: readonly Ledger[],
  changed: Ledger,
): readonly Ledger[] {
  return ledgers.includes(changed)
    ? ledgers
    : ledgers.map(ledger =>
        ledger.itemId === changed.itemId ? changed : ledger,
      );
}
