import type { MonthIndex } from '../../engine/calendar';
import type { Money } from '../../engine/records';
import type { Sections } from '../../engine/sections';
import { getComplianceRate } from '../../engine/summary';
import { orderTotals, putCurrencyFirst } from '../../engine/totals';
import type { WatchTap } from '../../engine/watch/messages';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectHasCorruptionNotice,
  selectHeldUses,
  selectSettings,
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

interface Home {
  readonly hasItems: boolean;
  readonly hasCorruptionNotice: boolean;
  /** The first watch use that awaits an answer. */
  readonly heldUse: WatchTap | undefined;
  readonly sections: Sections;
  readonly figures: MonthFigures;
}

export function useHome(): Home {
  const sections = useAppSelector(selectSections);
  const month = useAppSelector(selectCurrentMonth);
  const summary = useAppSelector(selectCurrentMonthSummary);
  const { currency } = useAppSelector(selectSettings);
  const hasCorruptionNotice = useAppSelector(selectHasCorruptionNotice);
  const [heldUse] = useAppSelector(selectHeldUses);
  return {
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
  };
}
