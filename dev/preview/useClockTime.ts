import { useEffect, useState } from 'react';
import type { Timestamp } from '../../src/engine/records';
import { MS_PER_SECOND } from '../../src/engine/timeUnits';
import type { Clock } from '../../src/services/Clock';

/** Returns the time of `clock`, refreshed each second and whenever it is set. */
export function useClockTime(clock: Clock): Timestamp {
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const refreshTime = (): void => setNow(clock.now());
    const interval = setInterval(refreshTime, MS_PER_SECOND);
    const unsubscribe = clock.subscribe(refreshTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock]);
  return now;
}
