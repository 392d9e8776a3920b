import { hasSameElements } from '../../engine/arrays';
import type { Ledger, Timestamp } from '../../engine/records';
import { replayLedger, type ItemState } from '../../engine/replay';
import { splitSections, type Sections } from '../../engine/sections';
import type { RootState } from '../types';
import { createAppSelector } from './createAppSelector';
import { selectLedgers } from './dataSelectors';
import { selectNow } from './environmentSelectors';

const replayCache = new WeakMap<
  Ledger,
  { state: ItemState | null; replayedAt: Timestamp }
>();

function getCachedItemState(ledger: Ledger, now: Timestamp): ItemState | null {
  const cached = replayCache.get(ledger);
  if (
    cached !== undefined &&
    now >= cached.replayedAt &&
    now < (cached.state?.validUntil ?? Infinity)
  ) {
    return cached.state;
  }
  const state = replayLedger(ledger, now);
  replayCache.set(ledger, { state, replayedAt: now });
  return state;
}

/** Live items. The array and each element keep their identity while they are unchanged. */
export const selectItemStates = createAppSelector(
  [selectLedgers, selectNow],
  (ledgers, now): readonly ItemState[] =>
    ledgers
      .map(ledger => getCachedItemState(ledger, now))
      .filter(state => state !== null),
  { memoizeOptions: { resultEqualityCheck: hasSameElements } },
);

/** Undefined once the item is deleted. */
export function selectItemState(
  state: RootState,
  itemId: string,
): ItemState | undefined {
  return selectItemStates(state).find(({ item }) => item.id === itemId);
}

export function selectItemCount(state: RootState): number {
  return selectItemStates(state).length;
}

function hasSameSections(left: Sections, right: Sections): boolean {
  return (
    hasSameElements(left.ready, right.ready) &&
    hasSameElements(left.cooling, right.cooling)
  );
}

export const selectSections = createAppSelector(
  [selectItemStates, selectNow],
  splitSections,
  { memoizeOptions: { resultEqualityCheck: hasSameSections } },
);

export function selectIsTemplateAdded(
  state: RootState,
  templateId: string,
): boolean {
  return selectItemStates(state).some(
    ({ item }) => item.templateId === templateId,
  );
}
