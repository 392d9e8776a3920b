import {
  decodeHead,
  decodePage,
  encodeHead,
  encodePage,
  LOGS_PER_PAGE,
} from '../database/chunkCodec';
import { getChunkKey } from '../database/keys';
import type { LedgerIndex } from '../database/rootSchema';
import { hasSameElements } from '../engine/arrays';
import { createLedger } from '../engine/ledger';
import type { Ledger, UsageLog } from '../engine/records';
import type { KeyValueStorage } from '../services/KeyValueStorage';

/** A ledger and the chunks that hold exactly it. */
export interface StoredLedger {
  readonly ledger: Ledger;
  readonly index: LedgerIndex;
}

/** Reads every intact chunk of one ledger and lists the others. */
export function readLedger(
  storage: KeyValueStorage,
  [itemId, headChunkId, pageChunkIds]: LedgerIndex,
): { ledger: Ledger; corruptChunkIds: number[] } {
  const head = decodeHead(storage.getString(getChunkKey(headChunkId)));
  const corruptChunkIds = head === null ? [headChunkId] : [];
  const logs: UsageLog[] = [];
  for (const chunkId of pageChunkIds) {
    const page = decodePage(storage.getString(getChunkKey(chunkId)), itemId);
    if (page === null) {
      corruptChunkIds.push(chunkId);
    } else {
      logs.push(...page);
    }
  }
  return {
    ledger: { ...createLedger(itemId), ...head, logs },
    corruptChunkIds,
  };
}

function hasSameHead(left: Ledger, right: Ledger): boolean {
  return (
    left.item === right.item &&
    left.terms === right.terms &&
    left.restoredAt === right.restoredAt
  );
}

function getPage(ledger: Ledger, pageIndex: number): UsageLog[] {
  const start = pageIndex * LOGS_PER_PAGE;
  return ledger.logs.slice(start, start + LOGS_PER_PAGE);
}

function findUnchangedPage(
  page: readonly UsageLog[],
  pageIndex: number,
  previous: StoredLedger,
): number | undefined {
  const [, , pageChunkIds] = previous.index;
  const isUnchanged = hasSameElements(
    page,
    getPage(previous.ledger, pageIndex),
  );
  return isUnchanged ? pageChunkIds[pageIndex] : undefined;
}

function findUnchangedHead(
  ledger: Ledger,
  previous: StoredLedger,
): number | undefined {
  const [, headChunkId] = previous.index;
  return hasSameHead(ledger, previous.ledger) ? headChunkId : undefined;
}

/** Reuses each chunk of `previous` that holds the identical records, and writes the rest. */
export function writeLedger(
  ledger: Ledger,
  previous: StoredLedger | undefined,
  writeChunk: (json: string) => number,
): StoredLedger {
  if (previous?.ledger === ledger) {
    return previous;
  }
  const headChunkId =
    (previous && findUnchangedHead(ledger, previous)) ??
    writeChunk(encodeHead(ledger));
  const pageCount = Math.ceil(ledger.logs.length / LOGS_PER_PAGE);
  const pageChunkIds = Array.from({ length: pageCount }, (_, pageIndex) => {
    const page = getPage(ledger, pageIndex);
    return (
      (previous && findUnchangedPage(page, pageIndex, previous)) ??
      writeChunk(encodePage(page))
    );
  });
  return { ledger, index: [ledger.itemId, headChunkId, pageChunkIds] };
}
