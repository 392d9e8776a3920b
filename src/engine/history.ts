import {
  getMonthIndex,
  type MonthIndex,
  type TimeRange,
  type TimeZone,
} from './calendar';
import { compareLogs } from './ledger';
import type { Item, UsageLog } from './records';
import type { ItemState } from './replay';
import { sliceUses } from './summary';

export interface HistoryEntry {
  readonly item: Item;
  /** Has the kind that it counts as, which can differ from the stored kind. */
  readonly log: UsageLog;
  readonly isFuture: boolean;
}

/** Both ends are inclusive. */
export interface MonthBounds {
  readonly firstMonth: MonthIndex;
  readonly lastMonth: MonthIndex;
}

function createEntry(state: ItemState, log: UsageLog): HistoryEntry {
  const firstFutureTime = state.futureLogs[0]?.usedAt ?? Infinity;
  return { item: state.item, log, isFuture: log.usedAt >= firstFutureTime };
}

/** The future logs that replay ignores, because they are dated after its horizon. */
function getUncountedLogs({ futureLogs, lastUsedAt }: ItemState): UsageLog[] {
  return futureLogs.filter(log => log.usedAt > (lastUsedAt ?? -Infinity));
}

function listEntries(
  states: readonly ItemState[],
  getLogs: (state: ItemState) => UsageLog[],
): HistoryEntry[] {
  return states
    .flatMap(state => getLogs(state).map(log => createEntry(state, log)))
    .sort((left, right) => compareLogs(right.log, left.log));
}

/** Newest first. The current month also lists every future log, so that it can be deleted. */
export function listHistory(
  states: readonly ItemState[],
  monthRange: TimeRange,
  isCurrentMonth: boolean,
): HistoryEntry[] {
  if (!isCurrentMonth) {
    return listEntries(states, state => sliceUses(state.uses, monthRange));
  }
  return listEntries(states, state => [
    ...sliceUses(state.uses, { start: monthRange.start, end: Infinity }),
    ...getUncountedLogs(state),
  ]);
}

export function findHistoryEntry(
  state: ItemState,
  logId: string,
): HistoryEntry | undefined {
  const log =
    state.uses.find(({ id }) => id === logId) ??
    state.futureLogs.find(({ id }) => id === logId);
  return log && createEntry(state, log);
}

/** From the month of the earliest use, which precedes every credit, to `currentMonth`. */
export function getMonthBounds(
  states: readonly ItemState[],
  currentMonth: MonthIndex,
  zone: TimeZone,
): MonthBounds {
  const firstUseMonths = states
    .flatMap(state => state.uses.slice(0, 1))
    .map(use => getMonthIndex(use.usedAt, zone));
  return {
    firstMonth: Math.min(currentMonth, ...firstUseMonths),
    lastMonth: currentMonth,
  };
}
