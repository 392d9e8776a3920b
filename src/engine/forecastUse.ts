import {
  getMonthIndex,
  getMonthRange,
  type MonthIndex,
  type TimeZone,
} from './calendar';
import { MIN_TIMESTAMP } from './limits';
import {
  applyUse,
  assessUse,
  findPreviousUse,
  type UseAssessment,
} from './logChanges';
import type { Hundredths, Ledger, Timestamp } from './records';
import { replayLedger, type ItemState } from './replay';
import { getComplianceRate, summarizeItem, sumUseCounts } from './summary';

export interface UseForecast {
  readonly assessment: UseAssessment;
  /** When the item would be Ready again. In the past for a use dated long enough ago. */
  readonly readyAt: Timestamp;
  /** The earned or upcoming saving that the use would cancel, or 0. */
  readonly forfeitedAmount: Hundredths;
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

/** The earned or upcoming credit of the cycle that `logId` opened, or 0. */
function getCreditAmount(
  { credits, upcomingCredits }: ItemState,
  logId: string | undefined,
): Hundredths {
  return (
    [...credits, ...upcomingCredits].find(({ id }) => id === logId)?.amount ?? 0
  );
}

/**
 * Applies the use to a copy of `ledger`, so a sheet shows exactly what confirming
 * will do. Returns null if the item is deleted.
 */
export function forecastUse({
  ledger,
  states,
  usedAt: requestedTime,
  now,
  zone,
}: ForecastInput): UseForecast | null {
  // A date picker can report a time that no log can hold.
  const usedAt = Math.max(requestedTime, MIN_TIMESTAMP);
  const result = applyUse(
    ledger,
    { id: FORECAST_LOG_ID, usedAt, warned: true },
    now,
  );
  const stateBefore = replayLedger(ledger, now);
  const stateAfter = replayLedger(result.ledger, now);
  if (
    stateBefore === null ||
    stateAfter === null ||
    stateAfter.cooldownEndsAt === null
  ) {
    return null;
  }
  const previousUseId = findPreviousUse(ledger, usedAt)?.id;
  const month = getMonthIndex(usedAt, zone);
  const range = getMonthRange(month, zone);
  const summariesBefore = states.map(state => summarizeItem(state, range));
  const summariesAfter = summariesBefore.map(summary =>
    summary.state.item.id === ledger.itemId
      ? summarizeItem(stateAfter, range)
      : summary,
  );

  return {
    assessment: assessUse(ledger, usedAt),
    readyAt: stateAfter.cooldownEndsAt,
    forfeitedAmount:
      getCreditAmount(stateBefore, previousUseId) -
      getCreditAmount(stateAfter, previousUseId),
    month,
    rateBefore: getComplianceRate(sumUseCounts(summariesBefore)),
    rateAfter: getComplianceRate(sumUseCounts(summariesAfter)),
  };
}
