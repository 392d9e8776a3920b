import { MIN_TIMESTAMP } from '../limits';
import type { Timestamp } from '../records';

export type UseTimeError = 'inFuture' | 'tooEarly';

export function validateUseTime(
  usedAt: Timestamp,
  now: Timestamp,
): UseTimeError | null {
  if (usedAt > now) {
    return 'inFuture';
  }
  return usedAt < MIN_TIMESTAMP ? 'tooEarly' : null;
}
