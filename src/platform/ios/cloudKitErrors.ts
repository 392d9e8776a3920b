import { MS_PER_SECOND } from '../../engine/timeUnits';
import type { SyncErrorCode } from '../../services/SyncStore';
import { SyncError } from '../../services/SyncStore';
import type { NativeFailure } from '../nativeFailure';
import { readNativeFailure } from '../nativeFailure';

/** Keyed by `CKError.Code`. */
const SYNC_ERROR_CODES: Readonly<Partial<Record<string, SyncErrorCode>>> = {
  accountTemporarilyUnavailable: 'signedOut',
  changeTokenExpired: 'cursorExpired',
  managedAccountRestricted: 'unavailable',
  networkFailure: 'offline',
  networkUnavailable: 'offline',
  notAuthenticated: 'signedOut',
  quotaExceeded: 'quotaExceeded',
  requestRateLimited: 'rateLimited',
  serverResponseLost: 'offline',
  serviceUnavailable: 'rateLimited',
  userDeletedZone: 'cloudDataDeleted',
  zoneBusy: 'rateLimited',
  zoneNotFound: 'cursorExpired',
};

export function createSyncError({
  code,
  message,
  retryAfterSeconds,
}: NativeFailure): SyncError {
  return new SyncError(
    SYNC_ERROR_CODES[code] ?? 'failed',
    `CloudKit code=${code}: ${message}`,
    retryAfterSeconds === undefined
      ? null
      : Math.ceil(retryAfterSeconds * MS_PER_SECOND),
  );
}

export function throwSyncError(error: unknown): never {
  throw error instanceof SyncError
    ? error
    : createSyncError(readNativeFailure(error));
}
