import { createIdGenerator } from '../../dev/fakes/createIdGenerator';
import { createItemLedger } from '../../src/engine/itemChanges';
import { applyUse } from '../../src/engine/logChanges';
import type { ItemInput } from '../../src/engine/records';
import { replayLedger } from '../../src/engine/replay';
import { TAKEOUT } from './takeout';

export const JANUARY_2027 = 2027 * 12;

interface ItemStateOptions extends Partial<ItemInput> {
  currency?: string;
  now?: string;
}

const createId = createIdGenerator('id-');

/** Replays Takeout with one use per ISO date, written in the order of `useDates`. */
export function createItemState(
  useDates: string[],
  { now = '2027-01-21', ...overrides }: ItemStateOptions = {},
) {
  let ledger = createItemLedger(
    { ...TAKEOUT, currency: 'USD', templateId: null, ...overrides },
    0,
    createId,
  );
  for (const usedAt of useDates.map(Date.parse)) {
    ledger = applyUse(
      ledger,
      { id: createId(), usedAt, warned: true },
      usedAt,
    ).ledger;
  }
  return replayLedger(ledger, Date.parse(now))!;
}
