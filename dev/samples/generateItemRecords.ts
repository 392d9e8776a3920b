import { urlAlphabet } from 'nanoid';
import { MIN_COOLDOWN_SECONDS } from '../../src/engine/limits';
import type {
  Item,
  RecordSet,
  Terms,
  Timestamp,
  UsageLog,
} from '../../src/engine/records';
import { scaleCost } from '../../src/engine/templates/scaleCost';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  SECONDS_PER_DAY,
} from '../../src/engine/timeUnits';
import { ID_LENGTH } from '../fakes/createIdGenerator';
import { NOTES, type CatalogEntry } from './catalog';
import { pickElement, type Random } from './createRandom';

export interface ItemPlan {
  readonly entry: CatalogEntry;
  readonly currency: string;
  readonly cooldownSeconds: number;
  readonly useCount: number;
  readonly lastUsedAt: Timestamp;
}

/** No interval between two uses exceeds this multiple of the cooldown. */
export const MAX_INTERVAL_RATIO = 2;

const EARLY_USE_PROBABILITY = 0.17;
const NOTE_PROBABILITY = 0.6;
const MIN_USES_FOR_TERMS_CHANGE = 12;
const ORIGINAL_COST_RATIO = 0.8;
/** From this UTC hour until midnight, people in both the Americas and Europe are awake. */
const DAYTIME_START_MS = 14 * MS_PER_HOUR;

/** Returns `at`, or a time less than a day before it. */
function moveToDaytime(at: Timestamp, random: Random): Timestamp {
  const timeOfDay = at % MS_PER_DAY;
  const previousDayStart = at - timeOfDay - MS_PER_DAY;
  return timeOfDay >= DAYTIME_START_MS
    ? at
    : previousDayStart + random(DAYTIME_START_MS, MS_PER_DAY);
}

function pickPreviousUseTime(
  usedAt: Timestamp,
  cooldownSeconds: number,
  random: Random,
): Timestamp {
  const cooldownMs = cooldownSeconds * MS_PER_SECOND;
  const isEarly = random(0, 1) < EARLY_USE_PROBABILITY;
  const at =
    usedAt - cooldownMs * (isEarly ? random(0.3, 0.8) : random(1, 1.3));
  return Math.floor(
    cooldownMs >= 2 * MS_PER_DAY ? moveToDaytime(at, random) : at,
  );
}

function generateId(random: Random): string {
  return Array.from({ length: ID_LENGTH }, () =>
    pickElement(random, urlAlphabet),
  ).join('');
}

function generateLog(
  plan: ItemPlan,
  terms: Terms,
  usedAt: Timestamp,
  previousUsedAt: Timestamp,
  random: Random,
): UsageLog {
  const elapsedSeconds = (usedAt - previousUsedAt) / MS_PER_SECOND;
  const remainingSeconds = Math.max(
    0,
    Math.ceil(terms.cooldownSeconds - elapsedSeconds),
  );
  const isBroken = remainingSeconds > 0;
  return {
    id: generateId(random),
    itemId: terms.itemId,
    usedAt,
    kind: isBroken ? 'broken' : 'kept',
    plannedCost: terms.costPerUse,
    actualCost: isBroken
      ? scaleCost(plan.entry.dollars * random(0.9, 1.5), plan.currency)
      : terms.costPerUse,
    note:
      isBroken && random(0, 1) < NOTE_PROBABILITY
        ? pickElement(random, NOTES)
        : null,
    remainingSecondsAtUse: remainingSeconds,
    writtenAt: usedAt,
    updatedAt: usedAt,
    deleted: false,
    dirty: true,
  };
}

/** An item with enough uses starts cheaper and shorter, and takes the plan's terms a third of the way in. */
export function generateItemRecords(plan: ItemPlan, random: Random): RecordSet {
  const { entry, currency, cooldownSeconds, useCount } = plan;
  const hasTermsChange = useCount >= MIN_USES_FOR_TERMS_CHANGE;
  const lastOriginalIndex = hasTermsChange
    ? Math.floor(useCount / 3)
    : Infinity;
  const current = {
    cooldownSeconds,
    costPerUse: scaleCost(entry.dollars, currency),
  };
  const original = hasTermsChange
    ? {
        cooldownSeconds: Math.max(
          MIN_COOLDOWN_SECONDS,
          cooldownSeconds - SECONDS_PER_DAY,
        ),
        costPerUse: scaleCost(entry.dollars * ORIGINAL_COST_RATIO, currency),
      }
    : current;

  const useTimes: Timestamp[] = [];
  let earliestAt = plan.lastUsedAt;
  for (let index = useCount - 1; index >= 0; index -= 1) {
    useTimes.push(earliestAt);
    const values = index > lastOriginalIndex ? current : original;
    earliestAt = pickPreviousUseTime(
      earliestAt,
      values.cooldownSeconds,
      random,
    );
  }
  useTimes.reverse();

  const { name, emoji, category } = entry;
  const item: Item = {
    id: generateId(random),
    name,
    emoji,
    category,
    currency,
    templateId: null,
    createdAt: earliestAt,
    updatedAt: earliestAt,
    deleted: false,
    dirty: true,
  };
  const createTerms = (
    values: typeof current,
    at: Timestamp,
    writtenAt: Timestamp,
  ): Terms => ({
    id: generateId(random),
    itemId: item.id,
    at,
    ...values,
    writtenAt,
    updatedAt: writtenAt,
    dirty: true,
  });

  let activeTerms = createTerms(original, 0, item.createdAt + 1);
  const terms = [activeTerms];
  const logs: UsageLog[] = [];
  useTimes.forEach((usedAt, index) => {
    logs.push(
      generateLog(
        plan,
        activeTerms,
        usedAt,
        useTimes[index - 1] ?? -Infinity,
        random,
      ),
    );
    if (index === lastOriginalIndex) {
      const changedAt = usedAt + MS_PER_MINUTE;
      activeTerms = createTerms(current, changedAt, changedAt);
      terms.push(activeTerms);
    }
  });
  return { items: [item], terms, logs };
}
