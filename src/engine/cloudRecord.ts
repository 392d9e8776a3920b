import type { Timestamp } from './records';

/** The envelope that a cloud stores. Stores compare envelopes and never parse `payload`. */
export interface CloudRecord {
  /** `item_<id>`, `terms_<id>` or `log_<id>`; ASCII, at most 70 characters. */
  readonly key: string;
  readonly updatedAt: Timestamp;
  readonly deleted: boolean;
  /** Canonical JSON of the record and its format version. */
  readonly payload: string;
}

/** The last-writer-wins order, shared by devices and clouds so that they converge. */
export function isNewerVersion(
  candidate: CloudRecord,
  current: CloudRecord,
): boolean {
  if (candidate.updatedAt !== current.updatedAt) {
    return candidate.updatedAt > current.updatedAt;
  }
  if (candidate.deleted !== current.deleted) {
    return candidate.deleted;
  }
  return candidate.payload > current.payload;
}
