import type { CloudRecord } from '../cloudRecord';
import type { LedgerRecord } from '../records';
import { decodeCloudRecord } from './payloadCodec';

/** A cloud record that this version cannot decode, and therefore must not overwrite. */
export type SkippedRecord = Pick<CloudRecord, 'key' | 'updatedAt'>;

export interface DecodedRecords {
  readonly records: readonly LedgerRecord[];
  /** Cumulative: includes those of earlier pages. */
  readonly skippedRecords: readonly SkippedRecord[];
}

/** A key stays skipped until a decodable record with a higher version replaces it. */
export function decodeCloudPage(
  envelopes: readonly CloudRecord[],
  previouslySkipped: readonly SkippedRecord[],
): DecodedRecords {
  const records: LedgerRecord[] = [];
  const skippedByKey = new Map(
    previouslySkipped.map(skipped => [skipped.key, skipped]),
  );
  for (const envelope of envelopes) {
    const { key, updatedAt } = envelope;
    const record = decodeCloudRecord(envelope);
    const skipped = skippedByKey.get(key);
    if (record !== null) {
      records.push(record);
    }
    if (skipped !== undefined && skipped.updatedAt >= updatedAt) {
      continue;
    }
    if (record === null) {
      skippedByKey.set(key, { key, updatedAt });
    } else {
      skippedByKey.delete(key);
    }
  }
  return { records, skippedRecords: [...skippedByKey.values()] };
}
