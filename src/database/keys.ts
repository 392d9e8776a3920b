/** Lists the live chunks. Writing it commits a change. */
export const ROOT_KEY = 'root';

/** A copy of the root, so that one corrupt value cannot orphan every chunk. */
export const ROOT_MIRROR_KEY = 'root.mirror';

const CHUNK_KEY_PREFIX = 'chunk.';

export function getChunkKey(chunkId: number): string {
  return `${CHUNK_KEY_PREFIX}${chunkId}`;
}

export function getChunkId(chunkKey: string): number {
  return Number(chunkKey.slice(CHUNK_KEY_PREFIX.length));
}

export function isChunkKey(key: string): boolean {
  return key.startsWith(CHUNK_KEY_PREFIX);
}
