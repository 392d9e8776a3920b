import type { SyncState } from '../../database/rootSchema';
import type { Timestamp } from '../../engine/records';
import type { SyncFailure } from '../slices/syncSlice';
import type { RootState } from '../types';
import { selectDeviceState, selectSettings } from './dataSelectors';
import { selectNow } from './environmentSelectors';
import { selectHasFeature } from './tierSelectors';

export type SyncProblem = SyncFailure['reason'] | 'subscriptionEnded';

export function selectSyncState(state: RootState): SyncState {
  return selectDeviceState(state).sync;
}

export function selectCanSync(state: RootState): boolean {
  return (
    selectSettings(state).syncEnabled && selectHasFeature(state, 'cloudSync')
  );
}

export function selectIsSyncRunning(state: RootState): boolean {
  return state.sync.isRunning;
}

/** False before the backoff's start too, so that a clock set back cannot prolong it. */
export function selectIsBackingOff(
  state: RootState,
  now: Timestamp = selectNow(state),
): boolean {
  const { backoff } = selectSyncState(state);
  return backoff !== null && now >= backoff.start && now < backoff.end;
}

/** Why sync is paused or, while it is off, why it could not be turned on or stay on. */
export function selectSyncProblem(state: RootState): SyncProblem | null {
  const reason = state.sync.failure?.reason;
  if (!selectSettings(state).syncEnabled) {
    const { wasCloudDataDeleted } = selectSyncState(state);
    return reason ?? (wasCloudDataDeleted ? 'cloudDataDeleted' : null);
  }
  if (!selectHasFeature(state, 'cloudSync')) {
    return 'subscriptionEnded';
  }
  return reason ?? (selectIsBackingOff(state) ? 'rateLimited' : null);
}
