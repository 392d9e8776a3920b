import {
  getMonthRange,
  type MonthIndex,
  type TimeRange,
} from '../../engine/calendar';
import type { ItemState } from '../../engine/replay';
import {
  summarizeItem,
  summarizePeriod,
  type ItemSummary,
  type PeriodSummary,
} from '../../engine/summary';
import type { RootState } from '../types';
import { createAppSelector } from './createAppSelector';
import { selectCurrentMonth, selectZone } from './environmentSelectors';
import { selectItemStates } from './itemSelectors';

type MonthSummarySelector = (
  state: RootState,
  month: MonthIndex,
) => PeriodSummary;

/** Each instance caches one month, per item, so a use summarises only its own item again. */
export function createMonthSummarySelector(): MonthSummarySelector {
  const cache = new WeakMap<
    ItemState,
    { range: TimeRange; summary: ItemSummary }
  >();

  function getItemSummary(state: ItemState, range: TimeRange): ItemSummary {
    let cached = cache.get(state);
    if (cached?.range !== range) {
      cached = { range, summary: summarizeItem(state, range) };
      cache.set(state, cached);
    }
    return cached.summary;
  }

  const selectRange = createAppSelector(
    [(_state: RootState, month: MonthIndex) => month, selectZone],
    getMonthRange,
  );
  return createAppSelector([selectItemStates, selectRange], (states, range) =>
    summarizePeriod(states.map(state => getItemSummary(state, range))),
  );
}

const selectHomeMonthSummary = createMonthSummarySelector();

export function selectCurrentMonthSummary(state: RootState): PeriodSummary {
  return selectHomeMonthSummary(state, selectCurrentMonth(state));
}
