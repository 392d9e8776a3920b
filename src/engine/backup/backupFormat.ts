import type { RecordSet, Timestamp } from '../records';

export const BACKUP_FORMAT_NAME = 'bide-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 64;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export interface Backup extends RecordSet {
  readonly createdAt: Timestamp;
}

export type BackupErrorCode =
  | 'unreadable'
  | 'tooLarge'
  | 'empty'
  | 'truncated'
  | 'wrongEncoding'
  | 'notBackup'
  | 'newerVersion'
  | 'malformed'
  | 'invalidValue';

export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** The location of an invalid value, such as `logs[12].actualCost`. */
  readonly path: string | null;

  constructor(code: BackupErrorCode, path: string | null = null) {
    super(`Backup was rejected with code=${code} path=${path}`);
    this.name = 'BackupError';
    this.code = code;
    this.path = path;
  }
}
