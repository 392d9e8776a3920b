import type { Clock } from '../services/Clock';
import NativeClock from './specs/NativeClock';
import { toUnsubscribe } from './toUnsubscribe';

export const systemClock: Clock = {
  now: () => Date.now(),
  getTimeZone: () => ({
    id: NativeClock.getTimeZoneId(),
    getUtcOffset: at => NativeClock.getUtcOffset(at),
  }),
  subscribe: listener => toUnsubscribe(NativeClock.onTimeChange(listener)),
};
