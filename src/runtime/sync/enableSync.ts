import { setSyncEnabled } from '../../store/commands/syncCommands';
import { selectHasFeature } from '../../store/selectors/tierSelectors';
import { syncEnded } from '../../store/slices/syncSlice';
import type { Command } from '../../store/types';
import { toSyncFailure } from './toSyncFailure';

/**
 * The only path to the cloud's consent screen. Never rejects: without access, sync
 * stays off and `selectSyncProblem` gives the reason.
 */
export function enableSync(): Command<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (!selectHasFeature(getState(), 'cloudSync')) {
      return;
    }
    try {
      await services.syncStore.requestAccess();
      dispatch(setSyncEnabled(true));
    } catch (error) {
      services.logError('Enabling sync failed', error);
      dispatch(syncEnded(toSyncFailure(error)));
    }
  };
}
