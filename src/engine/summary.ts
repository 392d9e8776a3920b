import type { TimeRange } from './calendar';
import type {
  Category,
  Hundredths,
  Money,
  SavingsCredit,
  UsageLog,
} from './records';
import type { ItemState } from './replay';
import { findPartitionIndex } from './arrays';

export interface UseCounts {
  readonly keptCount: number;
  readonly brokenCount: number;
}

export interface ItemSummary extends UseCounts {
  readonly state: ItemState;
  readonly creditCount: number;
  readonly saved: Hundredths;
  readonly upcoming: Hundredths;
  readonly spent: Hundredths;
}

export interface CategorySummary extends UseCounts {
  readonly category: Category;
}

/** Money lists hold one non-zero total per currency, ordered by currency code. */
export interface PeriodSummary extends UseCounts {
  readonly creditCount: number;
  readonly saved: readonly Money[];
  /** What the running cooldowns that end in the period will add. */
  readonly upcoming: readonly Money[];
  readonly spent: readonly Money[];
  readonly items: readonly ItemSummary[];
}

export function getUseCount({ keptCount, brokenCount }: UseCounts): number {
  return keptCount + brokenCount;
}

/** A whole percentage, or null without uses. */
export function getComplianceRate(counts: UseCounts): number | null {
  const useCount = getUseCount(counts);
  return useCount === 0
    ? null
    : Math.round((100 * counts.keptCount) / useCount);
}

export function sliceUses(
  uses: readonly UsageLog[],
  { start, end }: TimeRange,
): UsageLog[] {
  return uses.slice(
    findPartitionIndex(uses, use => use.usedAt < start),
    findPartitionIndex(uses, use => use.usedAt < end),
  );
}

export function sliceCredits(
  credits: readonly SavingsCredit[],
  { start, end }: TimeRange,
): SavingsCredit[] {
  return credits.slice(
    findPartitionIndex(credits, credit => credit.earnedAt < start),
    findPartitionIndex(credits, credit => credit.earnedAt < end),
  );
}

function sumBy<T>(
  elements: readonly T[],
  getValue: (element: T) => number,
): number {
  return elements.reduce((sum, element) => sum + getValue(element), 0);
}

export function sumCredits(credits: readonly SavingsCredit[]): Hundredths {
  return sumBy(credits, credit => credit.amount);
}

export function summarizeItem(state: ItemState, range: TimeRange): ItemSummary {
  const uses = sliceUses(state.uses, range);
  const credits = sliceCredits(state.credits, range);
  const keptCount = sumBy(uses, use => Number(use.kind === 'kept'));
  return {
    state,
    keptCount,
    brokenCount: uses.length - keptCount,
    creditCount: credits.length,
    saved: sumCredits(credits),
    upcoming: sumCredits(sliceCredits(state.upcomingCredits, range)),
    spent: sumBy(uses, use => use.actualCost),
  };
}

function sumByCurrency(
  items: readonly ItemSummary[],
  getAmount: (summary: ItemSummary) => Hundredths,
): Money[] {
  const totals = new Map<string, Hundredths>();
  for (const summary of items) {
    const amount = getAmount(summary);
    if (amount > 0) {
      const { currency } = summary.state.item;
      totals.set(currency, (totals.get(currency) ?? 0) + amount);
    }
  }
  return Array.from(totals, ([currency, amount]) => ({
    amount,
    currency,
  })).sort((left, right) => (left.currency < right.currency ? -1 : 1));
}

export function sumUseCounts(counts: readonly UseCounts[]): UseCounts {
  return {
    keptCount: sumBy(counts, count => count.keptCount),
    brokenCount: sumBy(counts, count => count.brokenCount),
  };
}

export function summarizePeriod(items: readonly ItemSummary[]): PeriodSummary {
  return {
    creditCount: sumBy(items, summary => summary.creditCount),
    saved: sumByCurrency(items, summary => summary.saved),
    upcoming: sumByCurrency(items, summary => summary.upcoming),
    spent: sumByCurrency(items, summary => summary.spent),
    items,
    ...sumUseCounts(items),
  };
}

/** One summary for each category that has an item, with or without uses. */
export function summarizeCategories(
  items: readonly ItemSummary[],
): CategorySummary[] {
  const categories = new Set(items.map(summary => summary.state.item.category));
  return Array.from(categories, category => ({
    category,
    ...sumUseCounts(
      items.filter(summary => summary.state.item.category === category),
    ),
  }));
}
