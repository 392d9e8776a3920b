import { MS_PER_SECOND } from '../../engine/timeUnits';
import { useCountdown } from '../../hooks/useCountdown';
import type { Forecast } from '../../hooks/useForecast';

/** Milliseconds. Counts down for a use made now, and is constant for an earlier one. */
export function useTimeLeftAtUse({
  assessment,
  earlierTime,
}: Forecast): number {
  const isLive = earlierTime === null;
  const liveRemainingMs = useCountdown(
    isLive ? assessment.cooldownEndsAt : null,
  );
  return isLive ? liveRemainingMs : assessment.remainingSeconds * MS_PER_SECOND;
}
