import { useState } from 'react';
import type { MonthIndex } from '../../engine/calendar';
import { useActiveTabSelector } from '../../hooks/useActiveTabSelector';
import type { RequestedMonth } from '../../store/selectors/monthSelectors';
import {
  selectMonthStats,
  type MonthStats,
} from '../../store/selectors/statsSelectors';

export interface Stats extends MonthStats {
  setMonth(month: MonthIndex): void;
}

export function useStats(): Stats {
  const [requestedMonth, setRequestedMonth] = useState<RequestedMonth>(null);
  const stats = useActiveTabSelector(state =>
    selectMonthStats(state, requestedMonth),
  );

  /** The tab stays mounted for weeks, so on the current month it follows the calendar. */
  function setMonth(month: MonthIndex): void {
    setRequestedMonth(month === stats.bounds.lastMonth ? null : month);
  }

  return { ...stats, setMonth };
}
