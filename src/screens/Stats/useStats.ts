import { useCallback, useState } from 'react';
import type { MonthIndex } from '../../engine/calendar';
import { useActiveTabSelector } from '../../hooks/useActiveTabSelector';
import { useDelayedValue } from '../../hooks/useDelayedValue';
import type { RequestedMonth } from '../../store/selectors/monthSelectors';
import {
  selectMonthStats,
  type MonthStats,
} from '../../store/selectors/statsSelectors';

interface Stats {
  readonly stats: MonthStats;
  /** For the charts and History, so that a tap shows the totals first. */
  readonly delayedStats: MonthStats;
  setMonth(month: MonthIndex): void;
}

export function useStats(): Stats {
  const [requestedMonth, setRequestedMonth] = useState<RequestedMonth>(null);
  const stats = useActiveTabSelector(state =>
    selectMonthStats(state, requestedMonth),
  );
  const delayedStats = useDelayedValue(stats);

  // The tab stays mounted for weeks, so on the current month it follows the calendar.
  const currentMonth = stats.bounds.lastMonth;
  const setMonth = useCallback(
    (month: MonthIndex) =>
      setRequestedMonth(month === currentMonth ? null : month),
    [currentMonth],
  );

  return { stats, delayedStats, setMonth };
}
