import { getMonthRange } from '../../engine/calendar';
import { listCredits } from '../../engine/creditList';
import { getMonthBounds, listHistory } from '../../engine/history';
import { getSavingsTrends, getTrendEndMonth } from '../../engine/savingsTrend';
import type { PeriodSummary } from '../../engine/summary';
import { putCurrencyFirst } from '../../engine/totals';
import type { RootState } from '../types';
import { createAppSelector } from './createAppSelector';
import { selectCurrency } from './dataSelectors';
import { selectCurrentMonth, selectZone } from './environmentSelectors';
import { selectItemStates } from './itemSelectors';
import {
  selectIsMonthLocked,
  selectShownMonth,
  type RequestedMonth,
} from './monthSelectors';
import { createMonthSummarySelector } from './summarySelectors';

const selectMonthSummary = createMonthSummarySelector();

function selectSummary(
  state: RootState,
  requestedMonth: RequestedMonth,
): PeriodSummary {
  return selectMonthSummary(state, selectShownMonth(state, requestedMonth));
}

function selectHasLogs(state: RootState): boolean {
  return selectItemStates(state).some(
    ({ uses, futureLogs }) => uses.length > 0 || futureLogs.length > 0,
  );
}

const selectMonthBounds = createAppSelector(
  [selectItemStates, selectCurrentMonth, selectZone],
  getMonthBounds,
);

const selectTrendEndMonth = createAppSelector(
  [selectShownMonth, selectCurrentMonth],
  getTrendEndMonth,
);

const selectTrends = createAppSelector(
  [selectItemStates, selectTrendEndMonth, selectZone, selectCurrency],
  (states, endMonth, zone, currency) =>
    putCurrencyFirst(getSavingsTrends(states, endMonth, zone), currency),
);

const selectHistory = createAppSelector(
  [
    selectItemStates,
    selectShownMonth,
    selectCurrentMonth,
    selectZone,
    selectIsMonthLocked,
  ],
  (states, month, currentMonth, zone, isLocked) =>
    isLocked
      ? null
      : listHistory(states, getMonthRange(month, zone), month === currentMonth),
);

const selectCredits = createAppSelector(
  [selectItemStates, selectShownMonth, selectZone, selectIsMonthLocked],
  (states, month, zone, isLocked) =>
    isLocked ? null : listCredits(states, getMonthRange(month, zone)),
);

/** `history` is null if the tier locks the month. */
export const selectMonthStats = createAppSelector(
  [
    selectShownMonth,
    selectMonthBounds,
    selectHasLogs,
    selectSummary,
    selectTrends,
    selectHistory,
  ],
  (month, bounds, hasLogs, summary, trends, history) => ({
    month,
    bounds,
    hasLogs,
    summary,
    trends,
    history,
  }),
);

/** `credits` is null if the tier locks the month. */
export const selectMonthSavings = createAppSelector(
  [selectShownMonth, selectMonthBounds, selectSummary, selectCredits],
  (month, bounds, summary, credits) => ({ month, bounds, summary, credits }),
);

export type MonthStats = ReturnType<typeof selectMonthStats>;
export type MonthSavings = ReturnType<typeof selectMonthSavings>;
