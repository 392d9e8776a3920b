import { decodeHead, decodePage } from '../../../src/database/chunkCodec';
import { getChunkKey, ROOT_KEY } from '../../../src/database/keys';
import type { LedgerIndex, Root } from '../../../src/database/rootSchema';
import { simulateLiveEvents } from '../../support/NaiveItemModel';

// Shares only the storage codec with the app: no engine, store or formatter code.

export interface DeviceDump {
  storage: Record<string, string>;
  now: number;
  timeZone: string;
}

interface Amount {
  hundredths: number;
  currency: string;
}

function simulateItem(
  [itemId, headChunkId, pageChunkIds]: LedgerIndex,
  { storage, now }: DeviceDump,
) {
  const { item, terms } = decodeHead(storage[getChunkKey(headChunkId)])!;
  if (item === null || item.deleted) {
    return [];
  }
  const logs = pageChunkIds
    .flatMap(chunkId => decodePage(storage[getChunkKey(chunkId)], itemId)!)
    .filter(log => !log.deleted);
  const events = [
    ...terms.map(record => ({
      type: 'terms' as const,
      date: record.at,
      sequence: record.writtenAt,
      lengthMs: record.cooldownSeconds * 1000,
      cost: record.costPerUse,
    })),
    ...logs.map(log => ({
      type: 'use' as const,
      date: log.usedAt,
      sequence: log.writtenAt,
      id: log.id,
      isBroken: log.kind === 'broken',
      isDeleted: false,
    })),
  ].sort((left, right) => left.sequence - right.sequence);
  const { uses, credits } = simulateLiveEvents(events, now);
  const { currency } = item;
  return {
    name: item.name,
    credits: credits.map(credit => ({
      date: credit.earnedAt,
      hundredths: credit.amount,
      currency,
    })),
    uses: uses.map(use => ({
      date: use.usedAt,
      kind: use.kind,
      hundredths: logs.find(log => log.id === use.id)!.actualCost,
      currency,
    })),
  };
}

function simulateItems(device: DeviceDump) {
  const root: Root = JSON.parse(device.storage[ROOT_KEY]);
  return root.ledgers.flatMap(index => simulateItem(index, device));
}

/** One total per currency, in hundredths, ascending and without zeros. */
function sumByCurrency(amounts: Amount[]) {
  const totals = new Map<string, number>();
  for (const { currency, hundredths } of amounts) {
    totals.set(currency, (totals.get(currency) ?? 0) + hundredths);
  }
  return [...totals.values()]
    .filter(total => total > 0)
    .sort((left, right) => left - right);
}

/** `month` has the form `January 2027`, and defaults to the device's current month. */
export function computeMonthTotals(device: DeviceDump, month?: string) {
  const { format } = new Intl.DateTimeFormat('en-US', {
    month: 'long',
    year: 'numeric',
    timeZone: device.timeZone,
  });
  const isInMonth = ({ date }) =>
    format(date) === (month ?? format(device.now));
  const items = simulateItems(device);
  const uses = items.flatMap(item => item.uses).filter(isInMonth);
  const keptCount = uses.filter(use => use.kind === 'kept').length;
  return {
    saved: sumByCurrency(items.flatMap(item => item.credits).filter(isInMonth)),
    spent: sumByCurrency(uses),
    compliancePercent:
      uses.length === 0 ? null : Math.round((100 * keptCount) / uses.length),
  };
}

/** Returns the total savings of each item called `name`. */
export function computeItemSavings(device: DeviceDump, name: string) {
  return simulateItems(device)
    .filter(item => item.name === name)
    .map(item => sumByCurrency(item.credits));
}
