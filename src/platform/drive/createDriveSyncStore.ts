import * as v from 'valibot';
import type { CloudRecord } from '../../engine/cloudRecord';
import {
  SyncError,
  type PullPage,
  type SyncStore,
} from '../../services/SyncStore';
import type { Spec as DriveAuth } from '../specs/NativeDriveAuthAndroid';
import { compactSegmentsIfDue } from './compactSegments';
import { DriveClient, type DriveFile } from './DriveClient';
import {
  filterSegments,
  parseSegmentLine,
  readSegmentLines,
  RECORD_SEGMENT_NAME,
  TOMBSTONE_SEGMENT_NAME,
  writeSegments,
} from './segments';

const GOOGLE_APIS_URL = 'https://www.googleapis.com';
/** High, because a push splits itself into segments and can end with a compaction. */
const MAX_PUSH_SIZE = 25_000;
const SEGMENTS_PER_PAGE = 8;
/** Never deleted by the app, so its absence means that the folder was emptied. */
const MARKER_NAME = 'marker';

const cursorSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ markerId: v.string(), readIds: v.array(v.string()) }),
);

type Cursor = v.InferOutput<typeof cursorSchema>;

interface DriveSyncStoreOptions {
  readonly auth: DriveAuth;
  readonly baseUrl?: string;
}

function parseCursor(since: string, files: readonly DriveFile[]): Cursor {
  const cursor = v.safeParse(cursorSchema, since);
  if (cursor.success && files.some(({ id }) => id === cursor.output.markerId)) {
    return cursor.output;
  }
  throw new SyncError('cursorExpired', 'since names no existing marker file');
}

/**
 * Drive has no conditional write, and Auto Backup can clone any stored installation id onto a
 * second phone. So no device owns or updates a file: each push creates immutable segments.
 */
export function createDriveSyncStore({
  auth,
  baseUrl = GOOGLE_APIS_URL,
}: DriveSyncStoreOptions): SyncStore {
  const client = new DriveClient(auth, baseUrl);

  async function requestAccess(): Promise<void> {
    await client.refreshAccessToken({ isInteractive: true });
  }

  async function getAccountId(): Promise<string> {
    await client.refreshAccessToken();
    return client.getAccountId();
  }

  async function createCursor(files: readonly DriveFile[]): Promise<Cursor> {
    const markerId =
      files.find(file => file.name === MARKER_NAME)?.id ??
      (await client.createFile(MARKER_NAME, MARKER_NAME));
    return { markerId, readIds: [] };
  }

  async function pull(since: string | null): Promise<PullPage> {
    const files = await client.listFiles();
    const cursor =
      since === null ? await createCursor(files) : parseCursor(since, files);
    const segments = filterSegments(files);
    const readIds = new Set(cursor.readIds);
    const unread = segments.filter(({ id }) => !readIds.has(id));
    if (unread.length === 0) {
      // Finishes the compaction of a push that was interrupted.
      await compactSegmentsIfDue(client, segments);
    }

    const page = unread.slice(0, SEGMENTS_PER_PAGE);
    const contents = await Promise.all(
      page.map(segment => readSegmentLines(client, segment)),
    );
    page.forEach(({ id }) => readIds.add(id));
    const nextCursor: Cursor = {
      markerId: cursor.markerId,
      readIds: segments.map(({ id }) => id).filter(id => readIds.has(id)),
    };
    return {
      records: contents
        .flatMap(lines => lines ?? [])
        .flatMap(line => parseSegmentLine(line) ?? []),
      cursor: JSON.stringify(nextCursor),
      // A segment that has vanished was compacted into one that is not listed yet.
      hasMore: unread.length > page.length || contents.includes(null),
    };
  }

  async function push(records: readonly CloudRecord[]): Promise<void> {
    const liveLines: string[] = [];
    const tombstoneLines: string[] = [];
    for (const record of records) {
      const lines = record.deleted ? tombstoneLines : liveLines;
      lines.push(JSON.stringify(record));
    }
    await writeSegments(client, TOMBSTONE_SEGMENT_NAME, tombstoneLines);
    await writeSegments(client, RECORD_SEGMENT_NAME, liveLines);
    await compactSegmentsIfDue(
      client,
      filterSegments(await client.listFiles()),
    );
  }

  return {
    provider: 'googleDrive',
    maxPushSize: MAX_PUSH_SIZE,
    requestAccess,
    getAccountId,
    pull,
    push,
  };
}
