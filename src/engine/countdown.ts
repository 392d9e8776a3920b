import type { Timestamp } from './records';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from './timeUnits';

export interface Countdown {
  readonly cooldownEndsAt: Timestamp | null;
  readonly cooldownSeconds: number;
}

export interface TimeLeftPart {
  readonly unit: 'day' | 'hour' | 'minute' | 'second';
  readonly count: number;
}

export function getRemainingMs(
  countdown: Pick<Countdown, 'cooldownEndsAt'>,
  now: Timestamp,
): number {
  return Math.max(0, (countdown.cooldownEndsAt ?? now) - now);
}

export function isCooling(countdown: Countdown, now: Timestamp): boolean {
  return getRemainingMs(countdown, now) > 0;
}

/** 1 at the start of the cooldown and 0 at its end. */
export function getGaugeFraction(countdown: Countdown, now: Timestamp): number {
  const cooldownMs = countdown.cooldownSeconds * MS_PER_SECOND;
  return Math.min(1, getRemainingMs(countdown, now) / cooldownMs);
}

function getResolutionMs(remainingMs: number): number {
  return remainingMs > MS_PER_HOUR ? MS_PER_MINUTE : MS_PER_SECOND;
}

/** Milliseconds until `remainingMs` reaches the next whole minute, or second in the last hour. */
export function getTickDelay(remainingMs: number): number {
  const resolutionMs = getResolutionMs(remainingMs);
  return remainingMs % resolutionMs || resolutionMs;
}

/**
 * Returns the largest unit and, unless it is zero, the next one. Rounds up, so the
 * result is empty only when `remainingMs` is 0.
 */
export function splitTimeLeft(remainingMs: number): TimeLeftPart[] {
  const resolutionMs = getResolutionMs(remainingMs);
  const totalMs = Math.ceil(remainingMs / resolutionMs) * resolutionMs;
  const parts: TimeLeftPart[] = [
    { unit: 'day', count: Math.floor(totalMs / MS_PER_DAY) },
    { unit: 'hour', count: Math.floor((totalMs % MS_PER_DAY) / MS_PER_HOUR) },
    {
      unit: 'minute',
      count: Math.floor((totalMs % MS_PER_HOUR) / MS_PER_MINUTE),
    },
    { unit: 'second', count: (totalMs % MS_PER_MINUTE) / MS_PER_SECOND },
  ];
  const largestIndex = Math.max(
    0,
    parts.findIndex(part => part.count > 0),
  );
  return parts
    .slice(largestIndex, largestIndex + 2)
    .filter(part => part.count > 0);
}

export function roundUpToMinute(durationMs: number): number {
  return Math.ceil(durationMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}
