import * as v from 'valibot';
import type { CloudRecord } from '../cloudRecord';
import type { LedgerRecord } from '../records';
import { itemSchema, logSchema, termsSchema } from '../recordSchemas';
import { isTombstone } from '../restore';

/** Raise it whenever a record schema changes. Devices then pull everything again. */
export const PAYLOAD_VERSION = 1;

const payloadSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    formatVersion: v.literal(PAYLOAD_VERSION),
    record: v.union([logSchema, termsSchema, itemSchema]),
  }),
);

const SORTED_FIELD_NAMES = Object.keys({
  ...itemSchema.entries,
  ...termsSchema.entries,
  ...logSchema.entries,
}).sort();

/** Sorts keys and omits `dirty`, so that equal records give equal text on every device. */
export function toCanonicalJson(record: LedgerRecord): string {
  return JSON.stringify(record, SORTED_FIELD_NAMES);
}

export function getCloudKey(record: LedgerRecord): string {
  if ('usedAt' in record) {
    return `log_${record.id}`;
  }
  return 'at' in record ? `terms_${record.id}` : `item_${record.id}`;
}

export function encodeCloudRecord(record: LedgerRecord): CloudRecord {
  return {
    key: getCloudKey(record),
    updatedAt: record.updatedAt,
    deleted: isTombstone(record),
    payload: `{"formatVersion":${PAYLOAD_VERSION},"record":${toCanonicalJson(record)}}`,
  };
}

/** Returns null if the payload is corrupt, has another version or contradicts its envelope. */
export function decodeCloudRecord(envelope: CloudRecord): LedgerRecord | null {
  const result = v.safeParse(payloadSchema, envelope.payload);
  if (!result.success) {
    return null;
  }
  const record = { ...result.output.record, dirty: false };
  const matchesEnvelope =
    getCloudKey(record) === envelope.key &&
    record.updatedAt === envelope.updatedAt &&
    isTombstone(record) === envelope.deleted;
  return matchesEnvelope ? record : null;
}
