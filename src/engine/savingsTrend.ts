import { getMonthRange, type MonthIndex, type TimeZone } from './calendar';
import type { Hundredths } from './records';
import type { ItemState } from './replay';
import { summarizeItem, summarizePeriod } from './summary';

const TREND_MONTH_COUNT = 6;

interface MonthlySavings {
  readonly month: MonthIndex;
  readonly amount: Hundredths;
}

export interface SavingsTrend {
  readonly currency: string;
  /** Oldest first. */
  readonly months: readonly MonthlySavings[];
}

/**
 * Trends are pages of six months, counted back from `currentMonth`, so that selecting
 * a bar does not move it. Returns the last month of the page that holds `month`.
 */
export function getTrendEndMonth(
  month: MonthIndex,
  currentMonth: MonthIndex,
): MonthIndex {
  return month + ((currentMonth - month) % TREND_MONTH_COUNT);
}

/** One trend for each currency with savings in the six months to `endMonth`, ordered by code. */
export function getSavingsTrends(
  states: readonly ItemState[],
  endMonth: MonthIndex,
  zone: TimeZone,
): SavingsTrend[] {
  const totals = Array.from({ length: TREND_MONTH_COUNT }, (_, index) => {
    const month = endMonth - TREND_MONTH_COUNT + 1 + index;
    const range = getMonthRange(month, zone);
    const { saved } = summarizePeriod(
      states.map(state => summarizeItem(state, range)),
    );
    return { month, saved };
  });
  const currencies = new Set(
    totals.flatMap(({ saved }) => saved.map(money => money.currency)),
  );
  return [...currencies].sort().map(currency => ({
    currency,
    months: totals.map(({ month, saved }) => ({
      month,
      amount: saved.find(money => money.currency === currency)?.amount ?? 0,
    })),
  }));
}
