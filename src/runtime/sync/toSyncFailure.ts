import { StorageWriteError } from '../../database/errors';
import { SyncError } from '../../services/SyncStore';
import type { SyncFailure } from '../../store/slices/syncSlice';

export function toSyncFailure(error: unknown): SyncFailure {
  if (error instanceof SyncError) {
    return { reason: error.code };
  }
  return {
    reason: error instanceof StorageWriteError ? 'storageFailed' : 'failed',
  };
}
