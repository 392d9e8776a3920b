import { isNewerVersion, type CloudRecord } from '../../engine/cloudRecord';
import type { DriveClient, DriveFile } from './DriveClient';
import {
  parseSegmentLine,
  readSegmentLines,
  RECORD_SEGMENT_NAME,
  TOMBSTONE_SEGMENT_NAME,
  writeSegments,
} from './segments';

const SMALL_SEGMENT_BYTES = 64 * 1024;
export const MAX_SMALL_SEGMENT_COUNT = 32;

interface Entry {
  readonly segment: DriveFile;
  readonly line: string;
  readonly record: CloudRecord | null;
}

function isSmall(segment: DriveFile): boolean {
  return segment.size < SMALL_SEGMENT_BYTES;
}

function hasPendingTombstones(segment: DriveFile): boolean {
  return segment.name === TOMBSTONE_SEGMENT_NAME;
}

/** Groups lines by record key. A corrupt line is its own key, so that it is carried over. */
async function readVersionGroups(
  client: DriveClient,
  segments: readonly DriveFile[],
): Promise<Entry[][]> {
  const groups = new Map<string, Entry[]>();
  for (const segment of segments) {
    for (const line of (await readSegmentLines(client, segment)) ?? []) {
      const record = parseSegmentLine(line);
      const key = record?.key ?? line;
      groups.set(key, [...(groups.get(key) ?? []), { segment, line, record }]);
    }
  }
  return [...groups.values()];
}

function getNewerEntry(left: Entry, right: Entry): Entry {
  const isRightNewer =
    left.record && right.record && isNewerVersion(right.record, left.record);
  return isRightNewer ? right : left;
}

/**
 * Rewrites the segments that are small or share a key, keeping the latest version of each
 * record. It writes before it deletes, so interrupted and concurrent runs only leave duplicates.
 */
async function compactSegments(
  client: DriveClient,
  segments: readonly DriveFile[],
): Promise<void> {
  const groups = await readVersionGroups(client, segments);
  const overlapping = new Set(
    groups
      .filter(versions => versions.length > 1)
      .flatMap(versions => versions.map(entry => entry.segment)),
  );
  const replaced = new Set(
    segments.filter(
      segment =>
        isSmall(segment) ||
        hasPendingTombstones(segment) ||
        overlapping.has(segment),
    ),
  );
  const lines = groups
    .map(versions => versions.reduce(getNewerEntry))
    .filter(entry => replaced.has(entry.segment))
    .map(entry => entry.line);

  await writeSegments(client, RECORD_SEGMENT_NAME, lines);
  // Tombstone segments go last, so that an interrupted compaction stays due.
  for (const segment of [...replaced].reverse()) {
    await client.deleteFile(segment.id);
  }
}

/** `segments` must be in the order of `filterSegments`. */
export async function compactSegmentsIfDue(
  client: DriveClient,
  segments: readonly DriveFile[],
): Promise<void> {
  if (
    segments.some(hasPendingTombstones) ||
    segments.filter(isSmall).length > MAX_SMALL_SEGMENT_COUNT
  ) {
    await compactSegments(client, segments);
  }
}
