import {
  getDayIndex,
  getFirstDayOfMonth,
  toWallClock,
  type DayIndex,
  type MonthIndex,
  type TimeZone,
} from '../engine/calendar';
import type { Timestamp } from '../engine/records';
import { DAYS_PER_WEEK, MS_PER_DAY } from '../engine/timeUnits';
import { i18n } from '../locales/i18n';
import { memoizeByKey } from './memoizeByKey';

type WeekdayWidth = 'narrow' | 'short' | 'long';

/** Methods that take `now` add the year when it differs from that of `now`. */
export interface DateFormatter {
  /** `13:41`, `1:41 PM`. */
  formatTime(at: Timestamp): string;
  /** `Feb 13`. */
  formatDate(at: Timestamp, now: Timestamp): string;
  /** `Thu, Feb 4`. */
  formatWeekdayDate(at: Timestamp, now: Timestamp): string;
  /** `Feb 7, 2027`. */
  formatFullDate(at: Timestamp): string;
  /** `Today 10:23`, `Yesterday 10:23`, `Feb 13, 10:23`. */
  formatDateTime(at: Timestamp, now: Timestamp): string;
  /** `Today 10:23`, `Sat 13:41` within the next six days, otherwise `Feb 13`. */
  formatEndLabel(at: Timestamp, now: Timestamp): string;
  /** To follow "until": `10:23 today`, `Saturday 13:41`, `Feb 13`. */
  formatEndPhrase(at: Timestamp, now: Timestamp): string;
  /** `January`. */
  formatMonth(month: MonthIndex): string;
  /** `Jan`. */
  formatShortMonth(month: MonthIndex): string;
  /** `January 2027`. */
  formatMonthYear(month: MonthIndex): string;
  /** `S`, `Sun` or `Sunday` for weekday 0. */
  formatWeekday(weekday: number, width: WeekdayWidth): string;
  /** `Saturday, January 16`. */
  formatDay(day: DayIndex): string;
}

const PATTERNS = {
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  date: { month: 'short', day: 'numeric' },
  dateWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
  weekdayDate: { weekday: 'short', month: 'short', day: 'numeric' },
  weekdayDateWithYear: {
    weekday: 'short',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  },
  longDate: { weekday: 'long', month: 'long', day: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthWithYear: { year: 'numeric', month: 'long' },
  narrowWeekday: { weekday: 'narrow' },
  shortWeekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type Pattern = keyof typeof PATTERNS;

const FIRST_SUNDAY: DayIndex = 3;
const RELATIVE_DAYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

export function createDateFormatter(
  locale: string,
  uses24HourClock: boolean,
  zone: TimeZone,
): DateFormatter {
  // Months are Gregorian in the engine, so their names must be too. Hermes on iOS ignores
  // `calendar: 'gregory'`, so the calendar is set through the locale's Unicode extension.
  const gregorianLocale = `${locale.split('-u-')[0]}-u-ca-gregory`;
  // Named zones fail in Hermes, so instants are shifted and formatted as UTC.
  const getFormat = memoizeByKey(
    (pattern: Pattern) =>
      new Intl.DateTimeFormat(gregorianLocale, {
        ...PATTERNS[pattern],
        timeZone: 'UTC',
      }),
  );

  function formatInstant(pattern: Pattern, at: Timestamp): string {
    return getFormat(pattern).format(toWallClock(at, zone));
  }

  function formatDayIndex(pattern: Pattern, day: DayIndex): string {
    return getFormat(pattern).format(day * MS_PER_DAY);
  }

  function getYear(at: Timestamp): number {
    return toWallClock(at, zone).getUTCFullYear();
  }

  function getDayOffset(at: Timestamp, now: Timestamp): number {
    return getDayIndex(at, zone) - getDayIndex(now, zone);
  }

  function formatTime(at: Timestamp): string {
    return formatInstant(uses24HourClock ? 'time24' : 'time12', at);
  }

  function formatDate(at: Timestamp, now: Timestamp): string {
    const isSameYear = getYear(at) === getYear(now);
    return formatInstant(isSameYear ? 'date' : 'dateWithYear', at);
  }

  function formatUpcomingDate(
    at: Timestamp,
    now: Timestamp,
    width: WeekdayWidth,
  ): string {
    const dayOffset = getDayOffset(at, now);
    if (dayOffset < 0 || dayOffset >= DAYS_PER_WEEK) {
      return formatDate(at, now);
    }
    return i18n.t('format.weekdayTime', {
      weekday: formatInstant(`${width}Weekday`, at),
      time: formatTime(at),
    });
  }

  return {
    formatTime,
    formatDate,
    formatWeekdayDate(at: Timestamp, now: Timestamp): string {
      const isSameYear = getYear(at) === getYear(now);
      const pattern = isSameYear ? 'weekdayDate' : 'weekdayDateWithYear';
      return formatInstant(pattern, at);
    },
    formatFullDate(at: Timestamp): string {
      return formatInstant('dateWithYear', at);
    },
    formatDateTime(at: Timestamp, now: Timestamp): string {
      const relativeDay = RELATIVE_DAYS.get(getDayOffset(at, now));
      const time = formatTime(at);
      return relativeDay === undefined
        ? i18n.t('format.dateTime', { date: formatDate(at, now), time })
        : i18n.t(`format.label.${relativeDay}`, { time });
    },
    formatEndLabel(at: Timestamp, now: Timestamp): string {
      return getDayOffset(at, now) === 0
        ? i18n.t('format.label.today', { time: formatTime(at) })
        : formatUpcomingDate(at, now, 'short');
    },
    formatEndPhrase(at: Timestamp, now: Timestamp): string {
      const relativeDay = RELATIVE_DAYS.get(getDayOffset(at, now));
      return relativeDay === undefined
        ? formatUpcomingDate(at, now, 'long')
        : i18n.t(`format.phrase.${relativeDay}`, { time: formatTime(at) });
    },
    formatMonth(month: MonthIndex): string {
      return formatDayIndex('month', getFirstDayOfMonth(month));
    },
    formatShortMonth(month: MonthIndex): string {
      return formatDayIndex('shortMonth', getFirstDayOfMonth(month));
    },
    formatMonthYear(month: MonthIndex): string {
      return formatDayIndex('monthWithYear', getFirstDayOfMonth(month));
    },
    formatWeekday(weekday: number, width: WeekdayWidth): string {
      return formatDayIndex(`${width}Weekday`, FIRST_SUNDAY + weekday);
    },
    formatDay(day: DayIndex): string {
      return formatDayIndex('longDate', day);
    },
  };
}
