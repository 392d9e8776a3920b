import {
  getMonthIndex,
  getMonthRange,
  type MonthIndex,
  type TimeZone,
} from './calendar';
import { applyUse, assessUse, type UseAssessment } from './logChanges';
import type { Ledger, Timestamp } from './records';
import { replayLedger, type ItemState } from './replay';
import { getComplianceRate, summarizeItem, summarizePeriod } from './summary';

export interface UseForecast {
  readonly assessment: UseAssessment;
  /** When the item would be Ready again. In the past for a use dated long enough ago. */
  readonly readyAt: Timestamp;
  /** The month of the use, which the two rates describe. */
  readonly month: MonthIndex;
  readonly rateBefore: number | null;
  readonly rateAfter: number | null;
}

interface ForecastInput {
  readonly ledger: Ledger;
  /** The states of all live items. */
  readonly states: readonly ItemState[];
  readonly usedAt: Timestamp;
  readonly now: Timestamp;
  readonly zone: TimeZone;
}

const FORECAST_LOG_ID = 'forecast';

/**
 * Applies the use to a copy of `ledger`, so a sheet shows exactly what confirming
 * will do. Returns null if the item is deleted.
 */
export function forecastUse({
  ledger,
  states,
  usedAt,
  now,
  zone,
}: ForecastInput): UseForecast | null {
  const result = applyUse(
    ledger,
    { id: FORECAST_LOG_ID, usedAt, warned: true },
    now,
  );
  const stateAfter = replayLedger(result.ledger, now);
  if (stateAfter === null || stateAfter.cooldownEndsAt === null) {
    return null;
  }
  const month = getMonthIndex(usedAt, zone);
  const range = getMonthRange(month, zone);

  function getRate(itemStates: readonly ItemState[]): number | null {
    return getComplianceRate(
      summarizePeriod(itemStates.map(state => summarizeItem(state, range))),
    );
  }

  return {
    assessment: assessUse(ledger, usedAt),
    readyAt: stateAfter.cooldownEndsAt,
    month,
    rateBefore: getRate(states),
    rateAfter: getRate(
      states.map(state =>
        state.item.id === ledger.itemId ? stateAfter : state,
      ),
    ),
  };
}
