import * as v from 'valibot';
import type { CloudRecord } from '../../engine/cloudRecord';
import type { DriveClient, DriveFile } from './DriveClient';

// A segment is an immutable file with one `CloudRecord` a line. Many share each name.

export const RECORD_SEGMENT_NAME = 'records.jsonl';
/** Tombstones whose earlier versions, with their names and notes, await compaction. */
export const TOMBSTONE_SEGMENT_NAME = 'tombstones.jsonl';

/** In UTF-16 code units. Far below the 5 MB limit of a multipart upload. */
const TARGET_SEGMENT_LENGTH = 256 * 1024;

const lineSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    key: v.string(),
    updatedAt: v.number(),
    deleted: v.boolean(),
    payload: v.string(),
  }),
);

/** Returns null if `line` is corrupt. */
export function parseSegmentLine(line: string): CloudRecord | null {
  const result = v.safeParse(lineSchema, line);
  return result.success ? result.output : null;
}

/** Tombstones come first, so that a reader never takes a deleted version for the latest. */
export function filterSegments(files: readonly DriveFile[]): DriveFile[] {
  return [
    ...files.filter(file => file.name === TOMBSTONE_SEGMENT_NAME),
    ...files.filter(file => file.name === RECORD_SEGMENT_NAME),
  ];
}

/** Returns null if another device has compacted the segment since it was listed. */
export async function readSegmentLines(
  client: DriveClient,
  segment: DriveFile,
): Promise<string[] | null> {
  const text = await client.downloadFile(segment.id);
  return text === null ? null : text.split('\n').filter(line => line !== '');
}

export async function writeSegments(
  client: DriveClient,
  name: string,
  lines: readonly string[],
): Promise<void> {
  let text = '';
  for (const [index, line] of lines.entries()) {
    text += `${line}\n`;
    if (text.length >= TARGET_SEGMENT_LENGTH || index === lines.length - 1) {
      await client.createFile(name, text);
      text = '';
    }
  }
}
