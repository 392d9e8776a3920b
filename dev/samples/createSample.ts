import type { RecordSet, Timestamp } from '../../src/engine/records';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  SECONDS_PER_DAY,
} from '../../src/engine/timeUnits';
import { getCatalogEntries } from './catalog';
import { createRandom } from './createRandom';
import { generatePlannedRecords, generateRecords } from './generateRecords';

export const SAMPLE_NAMES = ['demo', 'usual', 'large'] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

const SEED = 1;
const SAMPLE_SIZES = {
  usual: { itemCount: 10, useCount: 2_000 },
  large: { itemCount: 50, useCount: 20_000 },
};

const DEMO_ITEM_COUNT = 5;
const DEMO_HISTORY_DAYS = 150;
/** The other demo items became Ready a day ago. */
const DEMO_REMAINING_MS: Readonly<Record<string, number>> = {
  'Fancy coffee': 42 * MS_PER_MINUTE + 10 * MS_PER_SECOND,
  Takeout: 2 * MS_PER_DAY + 4 * MS_PER_HOUR,
  'New clothes': 23 * MS_PER_DAY + 9 * MS_PER_HOUR,
};

function createDemo(now: Timestamp, currency: string): RecordSet {
  const plans = getCatalogEntries(DEMO_ITEM_COUNT).map(entry => {
    const endsAt = now + (DEMO_REMAINING_MS[entry.name] ?? -MS_PER_DAY);
    return {
      entry,
      currency,
      cooldownSeconds: entry.days * SECONDS_PER_DAY,
      useCount: Math.round(DEMO_HISTORY_DAYS / entry.days),
      lastUsedAt: endsAt - entry.days * MS_PER_DAY,
    };
  });
  return generatePlannedRecords(plans, createRandom(SEED));
}

export function createSample(
  name: SampleName,
  now: Timestamp,
  currency: string,
): RecordSet {
  return name === 'demo'
    ? createDemo(now, currency)
    : generateRecords({ ...SAMPLE_SIZES[name], seed: SEED, now, currency });
}
