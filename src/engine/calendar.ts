import type { Timestamp } from './records';
import { MS_PER_DAY } from './timeUnits';

// Hermes caches the device's zone, so local `Date` getters are wrong after travel.
// All calendar arithmetic shifts by the zone's offset and uses the UTC getters.

export interface TimeZone {
  /** IANA name, such as `Asia/Tokyo`. */
  readonly id: string;
  /** Milliseconds east of UTC at the instant `at`. */
  getUtcOffset(at: Timestamp): number;
}

/** `year * 12 + zeroBasedMonth`, so that adjacent months differ by 1. */
export type MonthIndex = number;

/** Local days since 1970-01-01. */
export type DayIndex = number;

/** The half-open interval `[start, end)`. */
export interface TimeRange {
  readonly start: Timestamp;
  readonly end: Timestamp;
}

const MONTHS_PER_YEAR = 12;

/** Returns a `Date` whose UTC fields are the wall-clock fields of `at` in `zone`. */
export function toWallClock(at: Timestamp, zone: TimeZone): Date {
  return new Date(at + zone.getUtcOffset(at));
}

/**
 * Inverts `toWallClock`. A repeated wall-clock time resolves to its first
 * occurrence, and a skipped one moves forward by the length of the gap.
 */
export function fromWallClock(wallClock: Date, zone: TimeZone): Timestamp {
  const wallTime = wallClock.getTime();
  const withEarlierOffset = wallTime - zone.getUtcOffset(wallTime - MS_PER_DAY);
  const withLaterOffset = wallTime - zone.getUtcOffset(wallTime + MS_PER_DAY);
  const match = [withEarlierOffset, withLaterOffset].find(
    candidate => candidate + zone.getUtcOffset(candidate) === wallTime,
  );
  return match ?? withEarlierOffset;
}

export function getDayIndex(at: Timestamp, zone: TimeZone): DayIndex {
  return Math.floor(toWallClock(at, zone).getTime() / MS_PER_DAY);
}

export function getDayStart(day: DayIndex, zone: TimeZone): Timestamp {
  return fromWallClock(new Date(day * MS_PER_DAY), zone);
}

export function getMonthIndex(at: Timestamp, zone: TimeZone): MonthIndex {
  const wallClock = toWallClock(at, zone);
  return wallClock.getUTCFullYear() * MONTHS_PER_YEAR + wallClock.getUTCMonth();
}

export function getFirstDayOfMonth(month: MonthIndex): DayIndex {
  const year = Math.floor(month / MONTHS_PER_YEAR);
  return Date.UTC(year, month % MONTHS_PER_YEAR) / MS_PER_DAY;
}

export function getMonthRange(month: MonthIndex, zone: TimeZone): TimeRange {
  return {
    start: getDayStart(getFirstDayOfMonth(month), zone),
    end: getDayStart(getFirstDayOfMonth(month + 1), zone),
  };
}
