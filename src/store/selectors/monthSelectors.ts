import {
  getDayIndex,
  getDayStart,
  type DayIndex,
  type MonthIndex,
} from '../../engine/calendar';
import type { Timestamp } from '../../engine/records';
import { getFirstHistoryMonth } from '../../engine/tiers';
import type { RootState } from '../types';
import { createAppSelector } from './createAppSelector';
import {
  selectCurrentMonth,
  selectNow,
  selectZone,
} from './environmentSelectors';
import { selectTier } from './tierSelectors';

/** The month that the user stepped to, or null to follow the current month. */
export type RequestedMonth = MonthIndex | null;

export const selectToday: (state: RootState) => DayIndex = createAppSelector(
  [selectNow, selectZone],
  getDayIndex,
);

/** A `now` for formatting dates that, unlike `selectNow`, is stable across commands. */
export const selectTodayStart: (state: RootState) => Timestamp =
  createAppSelector([selectToday, selectZone], getDayStart);

/** Never after the current month, which travel or a clock change can move back. */
export function selectShownMonth(
  state: RootState,
  requestedMonth: RequestedMonth,
): MonthIndex {
  return Math.min(requestedMonth ?? Infinity, selectCurrentMonth(state));
}

/** Whether the tier hides the month's History, credits and calendar. */
export function selectIsMonthLocked(
  state: RootState,
  requestedMonth: RequestedMonth,
): boolean {
  const firstMonth = getFirstHistoryMonth(
    selectTier(state),
    selectCurrentMonth(state),
  );
  return (
    firstMonth !== null && selectShownMonth(state, requestedMonth) < firstMonth
  );
}
