import type { Countdown } from './countdown';
import {
  buildCycles,
  getEffectiveTerms,
  getLastTerms,
  type Cycle,
} from './cycles';
import { compareWriteOrder, getLiveItem } from './ledger';
import type {
  Hundredths,
  Item,
  Ledger,
  SavingsCredit,
  Terms,
  Timestamp,
  UsageLog,
} from './records';
import { findPartitionIndex } from './arrays';

/** What an item's records amount to at one instant. Lists are oldest first. */
export interface ItemState extends Countdown {
  readonly item: Item;
  readonly costPerUse: Hundredths;
  readonly lastUsedAt: Timestamp | null;
  /** The logs that count, each with the kind that it counts as. */
  readonly uses: readonly UsageLog[];
  /** Live logs dated after now, which only a wrong clock produces. May overlap `uses`. */
  readonly futureLogs: readonly UsageLog[];
  readonly credits: readonly SavingsCredit[];
  /** What waiting will earn. The last one belongs to the running cooldown. */
  readonly upcomingCredits: readonly SavingsCredit[];
  /** The first instant at which the same records give another state, or Infinity. */
  readonly validUntil: Timestamp;
}

function getRecordDate(record: Terms | UsageLog): Timestamp {
  return 'usedAt' in record ? record.usedAt : record.at;
}

/**
 * Records dated after the horizon are ignored. It reaches the last-written record so
 * that a clock set back forgets nothing, and no further so that a use made under a
 * clock set ahead does not outrank the next real one.
 */
function getHorizon(
  liveLogs: readonly UsageLog[],
  allTerms: readonly Terms[],
  now: Timestamp,
): Timestamp {
  const latestRecords = [...allTerms.slice(-1), ...liveLogs.slice(-1)];
  if (latestRecords.every(record => getRecordDate(record) <= now)) {
    return now;
  }
  const lastWritten = [...allTerms, ...liveLogs].reduce((latest, record) =>
    compareWriteOrder(record, latest) > 0 ? record : latest,
  );
  return Math.max(now, getRecordDate(lastWritten));
}

/** A broken log counts as kept once no cycle covers it. Kept never turns broken. */
function getCountedUse({ log }: Cycle, previous: Cycle | undefined): UsageLog {
  const isInsideCycle = previous !== undefined && log.usedAt < previous.endsAt;
  return log.kind === 'broken' && !isInsideCycle
    ? { ...log, kind: 'kept', remainingSecondsAtUse: 0 }
    : log;
}

/** One credit for each cycle that no use interrupts, whether or not it has ended. */
function getCredits(cycles: readonly Cycle[]): SavingsCredit[] {
  const credits: SavingsCredit[] = [];
  cycles.forEach(({ log, terms, endsAt }, index) => {
    const next = cycles[index + 1];
    if (next === undefined || endsAt <= next.log.usedAt) {
      credits.push({
        id: log.id,
        itemId: log.itemId,
        earnedAt: endsAt,
        amount: terms.costPerUse,
      });
    }
  });
  return credits;
}

/** Returns null if the ledger has no live item. */
export function replayLedger(ledger: Ledger, now: Timestamp): ItemState | null {
  const item = getLiveItem(ledger);
  if (item === null) {
    return null;
  }
  const liveLogs = ledger.logs.filter(log => !log.deleted);
  const horizon = getHorizon(liveLogs, ledger.terms, now);
  const effectiveTerms = getEffectiveTerms(ledger.terms, horizon);
  const cycles = buildCycles(
    liveLogs.slice(
      0,
      findPartitionIndex(liveLogs, log => log.usedAt <= horizon),
    ),
    effectiveTerms,
  );
  const lastCycle = cycles[cycles.length - 1];
  const { cooldownSeconds, costPerUse } = getLastTerms(effectiveTerms);

  const credits = getCredits(cycles);
  const earnedCount = findPartitionIndex(
    credits,
    credit => credit.earnedAt <= now,
  );
  const upcomingCredits = credits.slice(earnedCount);
  const futureLogs = liveLogs.slice(
    findPartitionIndex(liveLogs, log => log.usedAt <= now),
  );

  return {
    item,
    cooldownSeconds,
    costPerUse,
    lastUsedAt: lastCycle?.log.usedAt ?? null,
    cooldownEndsAt: lastCycle?.endsAt ?? null,
    uses: cycles.map((cycle, index) =>
      getCountedUse(cycle, index > 0 ? cycles[index - 1] : undefined),
    ),
    futureLogs,
    credits: credits.slice(0, earnedCount),
    upcomingCredits,
    validUntil: Math.min(
      upcomingCredits[0]?.earnedAt ?? Infinity,
      futureLogs[0]?.usedAt ?? Infinity,
      ledger.terms.find(terms => terms.at > now)?.at ?? Infinity,
    ),
  };
}
