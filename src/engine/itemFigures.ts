import type { Money, UsageLog } from './records';
import type { ItemState } from './replay';
import { getStreaks, type Streaks } from './streaks';
import { sumCredits } from './summary';

/** An item's figures over its whole history. */
export interface ItemFigures {
  readonly saved: Money;
  readonly creditCount: number;
  readonly streaks: Streaks;
  /** Null with fewer than two uses. */
  readonly usualWaitMs: number | null;
}

/** The median interval between consecutive uses, which one long pause does not skew. */
function getUsualWaitMs(uses: readonly UsageLog[]): number | null {
  const intervals = uses
    .flatMap((use, index) => {
      const next = uses[index + 1];
      return next === undefined ? [] : [next.usedAt - use.usedAt];
    })
    .sort((left, right) => left - right);
  const middleIndex = (intervals.length - 1) / 2;
  const lower = intervals[Math.floor(middleIndex)];
  const upper = intervals[Math.ceil(middleIndex)];
  return lower === undefined || upper === undefined
    ? null
    : (lower + upper) / 2;
}

export function getItemFigures({
  item,
  uses,
  credits,
}: ItemState): ItemFigures {
  return {
    saved: { amount: sumCredits(credits), currency: item.currency },
    creditCount: credits.length,
    streaks: getStreaks(uses),
    usualWaitMs: getUsualWaitMs(uses),
  };
}
