import { MIN_COOLDOWN_SECONDS } from '../../src/engine/limits';
import type { RecordSet, Timestamp } from '../../src/engine/records';
import {
  MS_PER_DAY,
  MS_PER_SECOND,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
} from '../../src/engine/timeUnits';
import { getCatalogEntries } from './catalog';
import { createRandom, type Random } from './createRandom';
import {
  generateItemRecords,
  MAX_INTERVAL_RATIO,
  type ItemPlan,
} from './generateItemRecords';

interface GeneratorOptions {
  readonly itemCount: number;
  readonly useCount: number;
  readonly seed: number;
  readonly now: Timestamp;
  readonly currency: string;
}

const EARLIEST_USE: Timestamp = Date.UTC(2003, 0);

export function generatePlannedRecords(
  plans: readonly ItemPlan[],
  random: Random,
): RecordSet {
  const recordSets = plans.map(plan => generateItemRecords(plan, random));
  return {
    items: recordSets.flatMap(records => records.items),
    terms: recordSets.flatMap(records => records.terms),
    logs: recordSets.flatMap(records => records.logs),
  };
}

/**
 * Returns exactly `useCount` logs, divided so that every item's history spans about the
 * same period. Cooldowns are shortened if that period could start before `EARLIEST_USE`.
 */
export function generateRecords({
  itemCount,
  useCount,
  seed,
  now,
  currency,
}: GeneratorOptions): RecordSet {
  const random = createRandom(seed);
  const entries = getCatalogEntries(itemCount);
  const usesPerDay = entries.reduce((sum, entry) => sum + 1 / entry.days, 0);
  const historyDays = useCount / usesPerDay;
  const maxHistoryDays = (now - EARLIEST_USE) / MS_PER_DAY / MAX_INTERVAL_RATIO;
  const cooldownRatio = Math.min(1, maxHistoryDays / historyDays);

  // Rounding the running total, not each share, makes the shares add up to `useCount`.
  let runningTotal = 0;
  const plans = entries.map((entry): ItemPlan => {
    const allocatedCount = Math.round(runningTotal);
    runningTotal += historyDays / entry.days;
    const hours = Math.floor(
      (entry.days * SECONDS_PER_DAY * cooldownRatio) / SECONDS_PER_HOUR,
    );
    const cooldownSeconds = Math.max(
      MIN_COOLDOWN_SECONDS,
      hours * SECONDS_PER_HOUR,
    );
    return {
      entry,
      currency,
      cooldownSeconds,
      useCount: Math.round(runningTotal) - allocatedCount,
      lastUsedAt:
        now - Math.round(cooldownSeconds * random(0.05, 1.5)) * MS_PER_SECOND,
    };
  });
  return generatePlannedRecords(plans, random);
}
