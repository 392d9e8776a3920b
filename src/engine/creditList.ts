import type { TimeRange } from './calendar';
import { compareIds } from './ledger';
import type { Item, SavingsCredit } from './records';
import type { ItemState } from './replay';
import { sliceCredits } from './summary';

export interface CreditEntry {
  readonly item: Item;
  readonly credit: SavingsCredit;
}

export interface CreditList {
  /** Newest first. */
  readonly earned: readonly CreditEntry[];
  /** Soonest first. */
  readonly upcoming: readonly CreditEntry[];
}

function compareEntries(
  { credit: left }: CreditEntry,
  { credit: right }: CreditEntry,
): number {
  return left.earnedAt - right.earnedAt || compareIds(left.id, right.id);
}

export function listCredits(
  states: readonly ItemState[],
  range: TimeRange,
): CreditList {
  function listOldestFirst(
    field: 'credits' | 'upcomingCredits',
  ): CreditEntry[] {
    return states
      .flatMap(state =>
        sliceCredits(state[field], range).map(credit => ({
          item: state.item,
          credit,
        })),
      )
      .sort(compareEntries);
  }
  return {
    earned: listOldestFirst('credits').reverse(),
    upcoming: listOldestFirst('upcomingCredits'),
  };
}
