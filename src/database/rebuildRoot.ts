import type { KeyValueStorage } from '../services/KeyValueStorage';
import { decodeHead } from './chunkCodec';
import { getChunkId, getChunkKey } from './keys';
import type { MigrationContext } from './migrations';
import { createEmptyRoot } from './readRoot';
import type { Root } from './rootSchema';

/**
 * Builds a root from the newest head of each item, and quarantines every other chunk.
 * A page does not name its item, so no log can be recovered.
 */
export function rebuildRoot(
  storage: KeyValueStorage,
  chunkKeys: readonly string[],
  context: MigrationContext,
): Root {
  const chunkIds = chunkKeys
    .map(getChunkId)
    .filter(Number.isInteger)
    .sort((left, right) => left - right);
  const headIdsByItemId = new Map<string, number>();
  for (const chunkId of chunkIds) {
    const item = decodeHead(storage.getString(getChunkKey(chunkId)))?.item;
    if (item) {
      headIdsByItemId.set(item.id, chunkId);
    }
  }

  const headIds = new Set(headIdsByItemId.values());
  const emptyRoot = createEmptyRoot(context);
  return {
    ...emptyRoot,
    nextChunkId: Math.max(0, ...chunkIds) + 1,
    device: {
      ...emptyRoot.device,
      quarantinedChunkIds: chunkIds.filter(chunkId => !headIds.has(chunkId)),
      hasCorruptionNotice: true,
    },
    ledgers: Array.from(headIdsByItemId, ([itemId, headId]) => [
      itemId,
      headId,
      [],
    ]),
  };
}
