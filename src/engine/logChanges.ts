import * as v from 'valibot';
import { getRemainingMs, type Countdown } from './countdown';
import { buildCycles, getEffectiveTerms, getLastTerms } from './cycles';
import {
  findLog,
  getLiveItem,
  getNextVersion,
  insertLog,
  upsertRecords,
} from './ledger';
import type {
  Hundredths,
  Ledger,
  Timestamp,
  UsageLog,
  UseKind,
} from './records';
import { logSchema } from './recordSchemas';
import { findPartitionIndex } from './arrays';
import { MS_PER_SECOND } from './timeUnits';

/** How a use at one instant is judged. The countdown is the one that it would interrupt. */
export interface UseAssessment extends Countdown {
  readonly kind: UseKind;
  readonly costPerUse: Hundredths;
  readonly remainingSeconds: number;
}

export type LogDetails = Partial<Pick<UsageLog, 'note' | 'actualCost'>>;

export interface UseRequest extends LogDetails {
  /** The id of the log. Makes the request idempotent. */
  readonly id: string;
  readonly usedAt: Timestamp;
  /** Whether the user saw and accepted the break warning. */
  readonly warned: boolean;
}

/** `ignored`: the id is already stored or the item is deleted. */
export type UseStatus = 'logged' | 'warningRequired' | 'ignored';

/** The last live log dated no later than `usedAt`. */
export function findPreviousUse(
  ledger: Ledger,
  usedAt: Timestamp,
): UsageLog | undefined {
  let index = findPartitionIndex(ledger.logs, log => log.usedAt <= usedAt) - 1;
  while (ledger.logs[index]?.deleted) {
    index -= 1;
  }
  return ledger.logs[index];
}

/** Judges from the records dated no later than `usedAt`. Requires a live item. */
export function assessUse(ledger: Ledger, usedAt: Timestamp): UseAssessment {
  const effectiveTerms = getEffectiveTerms(ledger.terms, usedAt);
  const previousUse = findPreviousUse(ledger, usedAt);
  const [cycle] = buildCycles(previousUse ? [previousUse] : [], effectiveTerms);
  const { cooldownSeconds, costPerUse } = getLastTerms(effectiveTerms);
  const cooldownEndsAt = cycle?.endsAt ?? null;
  const remainingMs = getRemainingMs({ cooldownEndsAt }, usedAt);
  return {
    kind: remainingMs > 0 ? 'broken' : 'kept',
    cooldownEndsAt,
    cooldownSeconds,
    costPerUse,
    remainingSeconds: Math.ceil(remainingMs / MS_PER_SECOND),
  };
}

function createLog(
  ledger: Ledger,
  request: Omit<UseRequest, 'warned'>,
  now: Timestamp,
): UsageLog {
  const { kind, costPerUse, remainingSeconds } = assessUse(
    ledger,
    request.usedAt,
  );
  const version = getNextVersion(ledger, now);
  return {
    id: request.id,
    itemId: ledger.itemId,
    usedAt: request.usedAt,
    kind,
    plannedCost: costPerUse,
    actualCost: request.actualCost ?? costPerUse,
    note: request.note ?? null,
    remainingSecondsAtUse: remainingSeconds,
    writtenAt: version,
    updatedAt: version,
    deleted: false,
    dirty: true,
  };
}

function upsertLog(ledger: Ledger, log: UsageLog): Ledger {
  v.assert(logSchema, log);
  return upsertRecords(ledger, { logs: [log] });
}

function rewriteLog(ledger: Ledger, log: UsageLog, now: Timestamp): Ledger {
  return upsertLog(ledger, {
    ...log,
    updatedAt: getNextVersion(ledger, now),
    dirty: true,
  });
}

export function toLogTombstone(log: UsageLog, updatedAt: Timestamp): UsageLog {
  return { ...log, note: null, updatedAt, deleted: true, dirty: true };
}

/** The one path by which the sheets and the watch log a use. */
export function applyUse(
  ledger: Ledger,
  request: UseRequest,
  now: Timestamp,
): { status: UseStatus; ledger: Ledger } {
  if (getLiveItem(ledger) === null || findLog(ledger, request.id)) {
    return { status: 'ignored', ledger };
  }
  const log = createLog(ledger, request, now);
  if (log.kind === 'broken' && !request.warned) {
    return { status: 'warningRequired', ledger };
  }
  v.assert(logSchema, log);
  return { status: 'logged', ledger: insertLog(ledger, log) };
}

export function applyLogDeletion(
  ledger: Ledger,
  logId: string,
  now: Timestamp,
): Ledger {
  const log = findLog(ledger, logId);
  return log === undefined || log.deleted
    ? ledger
    : upsertLog(ledger, toLogTombstone(log, getNextVersion(ledger, now)));
}

/** Deletes the log, or stores a tombstone ahead of it so that the use is ignored on arrival. */
export function applyUseCancellation(
  ledger: Ledger,
  use: Pick<UseRequest, 'id' | 'usedAt'>,
  now: Timestamp,
): Ledger {
  if (getLiveItem(ledger) === null || findLog(ledger, use.id)) {
    return applyLogDeletion(ledger, use.id, now);
  }
  const log = createLog(ledger, use, now);
  return upsertLog(ledger, toLogTombstone(log, log.updatedAt));
}

/** Reverts a deletion. `log` is the record as it was before, since a tombstone has no note. */
export function applyLogRestore(
  ledger: Ledger,
  log: UsageLog,
  now: Timestamp,
): Ledger {
  const isRestorable =
    getLiveItem(ledger) !== null && findLog(ledger, log.id)?.deleted;
  return isRestorable ? rewriteLog(ledger, log, now) : ledger;
}

export function applyLogCorrection(
  ledger: Ledger,
  logId: string,
  details: LogDetails,
  now: Timestamp,
): Ledger {
  const log = findLog(ledger, logId);
  if (log === undefined || log.deleted) {
    return ledger;
  }
  const { note = log.note, actualCost = log.actualCost } = details;
  return note === log.note && actualCost === log.actualCost
    ? ledger
    : rewriteLog(ledger, { ...log, note, actualCost }, now);
}
