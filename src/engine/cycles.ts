import { compareWriteOrder } from './ledger';
import type { Terms, Timestamp, UsageLog } from './records';
import { MS_PER_SECOND } from './timeUnits';

/** The cooldown that one use opened. */
export interface Cycle {
  readonly log: UsageLog;
  /** The last terms that took effect while the cycle was open. */
  readonly terms: Terms;
  readonly endsAt: Timestamp;
}

/**
 * Returns the terms dated up to `horizon`, without those that later-written terms
 * predate. The earliest terms apply at any `horizon`.
 */
export function getEffectiveTerms(
  allTerms: readonly Terms[],
  horizon: Timestamp,
): Terms[] {
  const effectiveTerms: Terms[] = [];
  for (const terms of allTerms) {
    const previous = effectiveTerms[effectiveTerms.length - 1];
    if (
      previous === undefined ||
      (terms.at <= horizon && terms.writtenAt >= previous.writtenAt)
    ) {
      effectiveTerms.push(terms);
    }
  }
  return effectiveTerms;
}

export function getLastTerms(effectiveTerms: readonly Terms[]): Terms {
  const terms = effectiveTerms[effectiveTerms.length - 1];
  if (terms === undefined) {
    throw new RangeError('effectiveTerms is empty, but a live item has terms');
  }
  return terms;
}

function createCycle(log: UsageLog, terms: Terms): Cycle {
  return {
    log,
    terms,
    endsAt: log.usedAt + terms.cooldownSeconds * MS_PER_SECOND,
  };
}

function isBeforeTerms(log: UsageLog, terms: Terms): boolean {
  return (log.usedAt - terms.at || compareWriteOrder(log, terms)) < 0;
}

/** Merges `logs` and `effectiveTerms`, both in ledger order, into one cycle per log. */
export function buildCycles(
  logs: readonly UsageLog[],
  effectiveTerms: readonly Terms[],
): Cycle[] {
  const cycles: Cycle[] = [];
  effectiveTerms.forEach((terms, termsIndex) => {
    const lastCycle = cycles[cycles.length - 1];
    if (lastCycle !== undefined && terms.at < lastCycle.endsAt) {
      cycles[cycles.length - 1] = createCycle(lastCycle.log, terms);
    }

    const nextTerms = effectiveTerms[termsIndex + 1];
    let log = logs[cycles.length];
    while (
      log !== undefined &&
      (nextTerms === undefined || isBeforeTerms(log, nextTerms))
    ) {
      cycles.push(createCycle(log, terms));
      log = logs[cycles.length];
    }
  });
  return cycles;
}
