import {
  getGaugeFraction,
  getRemainingMs,
  isCooling,
} from '../../../src/engine/countdown';
import type { Timestamp } from '../../../src/engine/records';
import { MS_PER_MINUTE } from '../../../src/engine/timeUnits';
import type { SnapshotItem } from '../../../src/engine/watch/snapshot';
import { durationFormatter } from '../../../src/utils/durationFormatter';

/** A Cooling item at one instant. */
export interface ItemCountdown {
  readonly item: SnapshotItem;
  /** Such as `2d 4h`. */
  readonly shortText: string;
  /** Such as `2 days 4 hours`. */
  readonly spokenText: string;
  readonly gaugeFraction: number;
}

/** `item` must be Cooling at `now`. `seconds` precision applies in the last hour, as on the phone. */
export function createCountdown(
  item: SnapshotItem,
  now: Timestamp,
  precision: 'minutes' | 'seconds',
): ItemCountdown {
  const remainingMs = getRemainingMs(item, now);
  const shownMs =
    precision === 'minutes'
      ? Math.ceil(remainingMs / MS_PER_MINUTE) * MS_PER_MINUTE
      : remainingMs;
  return {
    item,
    shortText: durationFormatter.formatTimeLeft(shownMs),
    spokenText: durationFormatter.formatSpokenTimeLeft(shownMs),
    gaugeFraction: getGaugeFraction(item, now),
  };
}

/** Returns the countdowns of the Cooling `items`, by soonest end. */
export function listCountdowns(
  items: readonly SnapshotItem[],
  now: Timestamp,
): ItemCountdown[] {
  return items
    .filter(item => isCooling(item, now))
    .sort(
      (left, right) => getRemainingMs(left, now) - getRemainingMs(right, now),
    )
    .map(item => createCountdown(item, now, 'minutes'));
}
