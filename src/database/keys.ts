/** Lists the live chunks. Writing it commits a change. */
export const ROOT_KEY = 'root';

/** A copy of the root, so that one corrupt value cannot orphan every chunk. */
export const ROOT_MIRROR_KEY = 'root.mirror';

export function getChunkKey(chunkId: number): string {
  return `chunk.${chunkId}`;
}

export function isChunkKey(key: string): boolean {
  return key.startsWith('chunk.');
}
