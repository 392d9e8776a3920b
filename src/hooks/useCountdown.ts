import { useEffect, useReducer } from 'react';
import { getRemainingMs, getTickDelay } from '../engine/countdown';
import type { Timestamp } from '../engine/records';
import type { Clock } from '../services/Clock';
import { useFormatter } from './useFormatter';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

function readRemainingMs(endsAt: Timestamp | null, clock: Clock): number {
  return getRemainingMs({ cooldownEndsAt: endsAt }, clock.now());
}

/**
 * Returns the milliseconds until `endsAt`, or 0 if it is null or past. Re-renders the caller
 * only when the time-left text changes, and sets no timer in the background.
 */
export function useCountdown(endsAt: Timestamp | null): number {
  const { clock } = useServices();
  const { formatTimeLeft } = useFormatter();
  const isForeground = useIsForeground();
  const [renderCount, forceRender] = useReducer(
    (count: number) => count + 1,
    0,
  );
  const remainingMs = readRemainingMs(endsAt, clock);
  const renderedText = formatTimeLeft(remainingMs);

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;

    function checkTimeLeft(): void {
      clearTimeout(timer);
      const currentMs = readRemainingMs(endsAt, clock);
      if (formatTimeLeft(currentMs) !== renderedText) {
        forceRender();
      } else if (currentMs > 0) {
        timer = setTimeout(checkTimeLeft, getTickDelay(currentMs));
      }
    }

    checkTimeLeft();
    const unsubscribe = clock.subscribe(checkTimeLeft);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, endsAt, formatTimeLeft, isForeground, renderedText, renderCount]);

  return remainingMs;
}
