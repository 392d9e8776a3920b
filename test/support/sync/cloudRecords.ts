import {
  isNewerVersion,
  type CloudRecord,
} from '../../../src/engine/cloudRecord';
import type { SyncStore } from '../../../src/services/SyncStore';

export function createEnvelope(
  overrides: Partial<CloudRecord> = {},
): CloudRecord {
  return {
    key: 'log_a',
    updatedAt: 1,
    deleted: false,
    payload: '{}',
    ...overrides,
  };
}

/** In ascending key order. */
export function createEnvelopes(count: number, payloadLength = 2) {
  return Array.from({ length: count }, (_, index) =>
    createEnvelope({
      key: `log_${String(index).padStart(6, '0')}`,
      payload: 'x'.repeat(payloadLength),
    }),
  );
}

/** Pulls every page. `records` holds the latest version of each key, in key order. */
export async function pullAll(store: SyncStore, since: string | null = null) {
  const latestByKey = new Map<string, CloudRecord>();
  let cursor = since;
  let pageCount = 0;
  let hasMore = true;
  while (hasMore) {
    const page = await store.pull(cursor);
    for (const record of page.records) {
      const latest = latestByKey.get(record.key);
      if (latest === undefined || isNewerVersion(record, latest)) {
        latestByKey.set(record.key, record);
      }
    }
    ({ cursor, hasMore } = page);
    pageCount += 1;
  }
  const records = [...latestByKey.keys()]
    .sort()
    .map(key => latestByKey.get(key)!);
  return { records, cursor, pageCount };
}
