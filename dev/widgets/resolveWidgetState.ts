import type { Timestamp } from '../../src/engine/records';
import {
  listCountdowns,
  type ItemCountdown,
} from '../watch/core/itemCountdown';
import type { ReceivedSnapshot } from '../watch/core/parseSnapshot';

export type IdleStateName =
  'noSnapshot' | 'locked' | 'noItems' | 'nothingCooling';

/** By soonest end. Small widgets show the first. */
export type WidgetCountdowns = readonly [ItemCountdown, ...ItemCountdown[]];

export type WidgetState = Readonly<
  { name: IdleStateName } | { name: 'cooling'; countdowns: WidgetCountdowns }
>;

const MAX_COUNTDOWN_COUNT = 3;

export function resolveWidgetState(
  snapshot: ReceivedSnapshot | null,
  now: Timestamp,
): WidgetState {
  if (snapshot === null) {
    return { name: 'noSnapshot' };
  }
  if (!snapshot.canShowWidgets) {
    return { name: 'locked' };
  }
  if (snapshot.items.length === 0) {
    return { name: 'noItems' };
  }
  const [soonest, ...later] = listCountdowns(snapshot.items, now).slice(
    0,
    MAX_COUNTDOWN_COUNT,
  );
  return soonest === undefined
    ? { name: 'nothingCooling' }
    : { name: 'cooling', countdowns: [soonest, ...later] };
}
