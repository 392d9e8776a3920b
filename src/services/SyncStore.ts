import type { CloudRecord } from '../engine/cloudRecord';

export type SyncErrorCode =
  /** The device has no personal cloud, such as Android without Google services. */
  | 'unavailable'
  | 'signedOut'
  /** Consent is missing, revoked or declined. */
  | 'consentRequired'
  | 'offline'
  | 'quotaExceeded'
  | 'rateLimited'
  /** The cursor is invalid or the cloud lost records: pull from null and push everything. */
  | 'cursorExpired'
  /** The user removed Bide's cloud data in system settings. Reported once. */
  | 'cloudDataDeleted'
  | 'failed';

export class SyncError extends Error {
  readonly code: SyncErrorCode;
  readonly retryAfterMs: number | null;

  constructor(
    code: SyncErrorCode,
    detail: string,
    retryAfterMs: number | null = null,
  ) {
    super(`Sync failed with code=${code}: ${detail}`);
    this.name = 'SyncError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export interface PullPage {
  readonly records: readonly CloudRecord[];
  /** Opaque. The `since` of the next pull. */
  readonly cursor: string;
  readonly hasMore: boolean;
}

/** Rejects with `SyncError`. */
export interface SyncStore {
  readonly provider: 'iCloud' | 'googleDrive';
  /** The most records that one `push` accepts. */
  readonly maxPushSize: number;
  /** May show a consent screen. Called only from the sync toggle. */
  requestAccess(): Promise<void>;
  /** Never prompts. Called at the start of every sync. */
  getAccountId(): Promise<string>;
  pull(since: string | null): Promise<PullPage>;
  /**
   * Resolves once the cloud holds each record or a newer version of it. After a
   * rejection any subset may be stored; pushing again is idempotent.
   */
  push(records: readonly CloudRecord[]): Promise<void>;
}
