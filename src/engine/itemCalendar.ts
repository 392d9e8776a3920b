import {
  getDayStart,
  getFirstDayOfMonth,
  getMonthRange,
  type DayIndex,
  type MonthIndex,
  type TimeRange,
  type TimeZone,
} from './calendar';
import type { ItemState } from './replay';
import { summarizeItem, type UseCounts } from './summary';
import { DAYS_PER_WEEK, MS_PER_DAY } from './timeUnits';

export interface CalendarDay extends UseCounts {
  readonly dayIndex: DayIndex;
  readonly dayOfMonth: number;
}

export interface ItemCalendar extends UseCounts {
  /** The weekday of each column. 0 is Sunday. */
  readonly weekdays: readonly number[];
  /** Rows of seven cells. A cell outside the month is null. */
  readonly weeks: readonly (readonly (CalendarDay | null)[])[];
}

function countUses(state: ItemState, range: TimeRange): UseCounts {
  const { keptCount, brokenCount } = summarizeItem(state, range);
  return { keptCount, brokenCount };
}

export function buildItemCalendar(
  state: ItemState,
  month: MonthIndex,
  zone: TimeZone,
  firstWeekday: number,
): ItemCalendar {
  const weekdays = Array.from(
    { length: DAYS_PER_WEEK },
    (_, columnIndex) => (firstWeekday + columnIndex) % DAYS_PER_WEEK,
  );
  const firstDay = getFirstDayOfMonth(month);
  const dayCount = getFirstDayOfMonth(month + 1) - firstDay;
  const leadingCellCount = weekdays.indexOf(
    new Date(firstDay * MS_PER_DAY).getUTCDay(),
  );
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);

  function createCell(cellIndex: number): CalendarDay | null {
    const dayOffset = cellIndex - leadingCellCount;
    if (dayOffset < 0 || dayOffset >= dayCount) {
      return null;
    }
    const dayIndex = firstDay + dayOffset;
    const range = {
      start: getDayStart(dayIndex, zone),
      end: getDayStart(dayIndex + 1, zone),
    };
    return { dayIndex, dayOfMonth: dayOffset + 1, ...countUses(state, range) };
  }

  return {
    weekdays,
    weeks: Array.from({ length: weekCount }, (_, weekIndex) =>
      weekdays.map((_weekday, columnIndex) =>
        createCell(weekIndex * DAYS_PER_WEEK + columnIndex),
      ),
    ),
    ...countUses(state, getMonthRange(month, zone)),
  };
}
