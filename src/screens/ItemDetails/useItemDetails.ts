import { useMemo, useState } from 'react';
import type { MonthIndex } from '../../engine/calendar';
import { getMonthBounds, type MonthBounds } from '../../engine/history';
import {
  buildItemCalendar,
  type ItemCalendar,
} from '../../engine/itemCalendar';
import { getItemFigures, type ItemFigures } from '../../engine/itemFigures';
import type { ItemState } from '../../engine/replay';
import {
  getSavingsTrends,
  getTrendEndMonth,
  type SavingsTrend,
} from '../../engine/savingsTrend';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDelayedValue } from '../../hooks/useDelayedValue';
import { useHasFeature } from '../../hooks/useHasFeature';
import { usePreferences } from '../../hooks/usePreferences';
import {
  selectCurrentMonth,
  selectZone,
} from '../../store/selectors/environmentSelectors';
import {
  selectIsMonthLocked,
  selectShownMonth,
  type RequestedMonth,
} from '../../store/selectors/monthSelectors';

interface ItemDetails {
  readonly month: MonthIndex;
  readonly bounds: MonthBounds;
  /** Null if the tier locks figures by item. */
  readonly figures: ItemFigures | null;
  /** Undefined if it is locked or has no savings. */
  readonly trend: SavingsTrend | undefined;
  /** Follows `month` one frame late. Null if the tier locks the month. */
  readonly calendar: ItemCalendar | null;
  setMonth(month: MonthIndex): void;
}

export function useItemDetails(itemState: ItemState): ItemDetails {
  const [requestedMonth, setMonth] = useState<RequestedMonth>(null);
  const { firstWeekday } = usePreferences();
  const zone = useAppSelector(selectZone);
  const currentMonth = useAppSelector(selectCurrentMonth);
  const month = useAppSelector(state =>
    selectShownMonth(state, requestedMonth),
  );
  const isMonthLocked = useAppSelector(state =>
    selectIsMonthLocked(state, month),
  );
  const hasItemStats = useHasFeature('itemStats');

  const figures = useMemo(
    () => (hasItemStats ? getItemFigures(itemState) : null),
    [hasItemStats, itemState],
  );
  const calendar = useMemo(
    () =>
      isMonthLocked
        ? null
        : buildItemCalendar(itemState, month, zone, firstWeekday),
    [firstWeekday, isMonthLocked, itemState, month, zone],
  );
  const delayedCalendar = useDelayedValue(calendar);
  const [trend] = hasItemStats
    ? getSavingsTrends([itemState], getTrendEndMonth(month, currentMonth), zone)
    : [];

  return {
    month,
    bounds: getMonthBounds([itemState], currentMonth, zone),
    figures,
    trend,
    calendar: delayedCalendar,
    setMonth,
  };
}
