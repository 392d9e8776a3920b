import { getRemainingMs, isCooling } from './countdown';
import { compareIds } from './ledger';
import type { Timestamp } from './records';
import type { ItemState } from './replay';

export interface Sections {
  /** In order of creation. */
  readonly ready: readonly ItemState[];
  /** By soonest end. */
  readonly cooling: readonly ItemState[];
}

function compareCreation(
  { item: left }: ItemState,
  { item: right }: ItemState,
): number {
  return left.createdAt - right.createdAt || compareIds(left.id, right.id);
}

export function splitSections(
  states: readonly ItemState[],
  now: Timestamp,
): Sections {
  return {
    ready: states.filter(state => !isCooling(state, now)).sort(compareCreation),
    cooling: states
      .filter(state => isCooling(state, now))
      .sort(
        (left, right) =>
          getRemainingMs(left, now) - getRemainingMs(right, now) ||
          compareCreation(left, right),
      ),
  };
}
