import {
  validateUseTime,
  type UseTimeError,
} from '../../engine/input/validateUseTime';
import { findLog } from '../../engine/ledger';
import {
  applyLogCorrection,
  applyLogDeletion,
  applyLogRestore,
  applyUse,
  type LogDetails,
  type UseRequest,
  type UseStatus,
} from '../../engine/logChanges';
import type { Timestamp, UsageLog } from '../../engine/records';
import { selectLedger } from '../selectors/dataSelectors';
import type { Command } from '../types';
import { commitLedger } from './commit';

export interface LogUseRequest extends Omit<UseRequest, 'usedAt'> {
  readonly itemId: string;
  /** Defaults to now. */
  readonly usedAt?: Timestamp;
}

export type LogUseStatus = UseStatus | UseTimeError;

/** A sheet creates `request.id` once, when it opens, so that a double tap logs once. */
export function logUse(request: LogUseRequest): Command<LogUseStatus> {
  return (dispatch, getState, { services }) => {
    const now = services.clock.now();
    const { itemId, usedAt = now } = request;
    const timeError = validateUseTime(usedAt, now);
    if (timeError !== null) {
      return timeError;
    }
    const ledger = selectLedger(getState(), itemId);
    if (ledger === undefined) {
      return 'ignored';
    }
    const result = applyUse(ledger, { ...request, usedAt }, now);
    dispatch(commitLedger(itemId, () => result.ledger));
    return result.status;
  };
}

/** Returns the log as it was stored, for `restoreLog`, or null if it was not live. */
export function deleteLog(
  itemId: string,
  logId: string,
): Command<UsageLog | null> {
  return (dispatch, getState) => {
    const ledger = selectLedger(getState(), itemId);
    const log = ledger && findLog(ledger, logId);
    dispatch(
      commitLedger(itemId, (current, now) =>
        applyLogDeletion(current, logId, now),
      ),
    );
    return log === undefined || log.deleted ? null : log;
  };
}

export function restoreLog(log: UsageLog): Command {
  return commitLedger(log.itemId, (ledger, now) =>
    applyLogRestore(ledger, log, now),
  );
}

export function correctLog(
  itemId: string,
  logId: string,
  details: LogDetails,
): Command {
  return commitLedger(itemId, (ledger, now) =>
    applyLogCorrection(ledger, logId, details, now),
  );
}
