import { toWallClock, type TimeZone } from '../../engine/calendar';
import type { Timestamp } from '../../engine/records';

/** `2027-01-21` and `09:41:00` in `zone`. Spreadsheets read these in every locale. */
export function formatWallClock(
  at: Timestamp,
  zone: TimeZone,
): { date: string; time: string } {
  const [date = '', time = ''] = toWallClock(at, zone)
    .toISOString()
    .split(/[T.]/);
  return { date, time };
}
