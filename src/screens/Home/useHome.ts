import type { MonthIndex } from '../../engine/calendar';
import type { Money } from '../../engine/records';
import type { Sections } from '../../engine/sections';
import { getComplianceRate } from '../../engine/summary';
import { orderTotals, putCurrencyFirst } from '../../engine/totals';
import type { WatchTap } from '../../engine/watch/messages';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDelayedValue } from '../../hooks/useDelayedValue';
import { useLayout } from '../../hooks/useLayout';
import { createAppSelector } from '../../store/selectors/createAppSelector';
import {
  selectCurrency,
  selectHasCorruptionNotice,
  selectHeldUses,
} from '../../store/selectors/dataSelectors';
import { selectCurrentMonth } from '../../store/selectors/environmentSelectors';
import { selectSections } from '../../store/selectors/itemSelectors';
import { selectCurrentMonthSummary } from '../../store/selectors/summarySelectors';

export interface MonthFigures {
  readonly month: MonthIndex;
  /** One total per currency, and at least one. */
  readonly savings: readonly Money[];
  /** What the cooldowns that end this month will add. */
  readonly pendingSavings: readonly Money[];
  readonly compliancePercent: number | null;
}

export interface Home {
  readonly hasItems: boolean;
  readonly hasCorruptionNotice: boolean;
  /** The first watch use that awaits an answer. */
  readonly heldUse: WatchTap | undefined;
  readonly sections: Sections;
  readonly figures: MonthFigures;
}

const selectHome = createAppSelector(
  [
    selectSections,
    selectCurrentMonth,
    selectCurrentMonthSummary,
    selectCurrency,
    selectHasCorruptionNotice,
    selectHeldUses,
  ],
  (
    sections,
    month,
    summary,
    currency,
    hasCorruptionNotice,
    [heldUse],
  ): Home => ({
    hasItems: summary.items.length > 0,
    hasCorruptionNotice,
    heldUse,
    sections,
    figures: {
      month,
      savings: orderTotals(summary.saved, currency),
      pendingSavings: putCurrencyFirst(summary.upcoming, currency),
      compliancePercent: getComplianceRate(summary),
    },
  }),
);

/**
 * Lags by one frame, so that a sheet starts to close before the rows move. A row that
 * mounts, as a first item or in another column, must be there when the focus returns to it.
 */
export function useHome(): Home {
  const { isWide } = useLayout();
  const home = useAppSelector(selectHome);
  const delayedHome = useDelayedValue(home);
  return isWide || home.hasItems !== delayedHome.hasItems ? home : delayedHome;
}
