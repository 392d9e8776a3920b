import type { TimeZone } from '../../src/engine/calendar';
import type { Timestamp } from '../../src/engine/records';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '../../src/engine/timeUnits';

const OFFSET_PATTERN = /GMT([+-])(\d\d):(\d\d)/;
const zonesById = new Map<string, TimeZone>();

function readOffset(format: Intl.DateTimeFormat, at: Timestamp): number {
  const match = OFFSET_PATTERN.exec(format.format(at));
  if (match === null) {
    return 0; // A zero offset is formatted as "GMT".
  }
  const [, sign, hours, minutes] = match;
  const magnitude =
    Number(hours) * MS_PER_HOUR + Number(minutes) * MS_PER_MINUTE;
  return sign === '-' ? -magnitude : magnitude;
}

function buildTimeZone(id: string): TimeZone {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: id,
    timeZoneName: 'longOffset',
  });
  const offsetsByUtcDay = new Map<number, number>();

  function getMidnightOffset(utcDay: number): number {
    let offset = offsetsByUtcDay.get(utcDay);
    if (offset === undefined) {
      offset = readOffset(format, utcDay * MS_PER_DAY);
      offsetsByUtcDay.set(utcDay, offset);
    }
    return offset;
  }

  function getUtcOffset(at: Timestamp): number {
    const utcDay = Math.floor(at / MS_PER_DAY);
    const offset = getMidnightOffset(utcDay);
    const hasTransition = offset !== getMidnightOffset(utcDay + 1);
    return hasTransition ? readOffset(format, at) : offset;
  }

  return { id, getUtcOffset };
}

/** Returns the IANA zone `id`. Zones and their offsets are cached, because `Intl` is slow. */
export function createTimeZone(id: string): TimeZone {
  const zone = zonesById.get(id) ?? buildTimeZone(id);
  zonesById.set(id, zone);
  return zone;
}
