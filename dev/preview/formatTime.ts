import type { Timestamp } from '../../src/engine/records';
import type { Clock } from '../../src/services/Clock';

export function formatTime(
  at: Timestamp,
  clock: Clock,
  options: Intl.DateTimeFormatOptions = {},
): string {
  const timeZone = clock.getTimeZone().id;
  return new Date(at).toLocaleString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
    ...options,
  });
}

export function formatDateTime(at: Timestamp, clock: Clock): string {
  return formatTime(at, clock, {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  });
}
