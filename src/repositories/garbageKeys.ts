import { getChunkKey } from '../database/keys';
import type { LedgerIndex, Root } from '../database/rootSchema';

function listReferencedKeys(
  ledgers: readonly LedgerIndex[],
  { device }: Root,
): string[] {
  const chunkIds = [...device.quarantinedChunkIds];
  for (const [, headChunkId, pageChunkIds] of ledgers) {
    chunkIds.push(headChunkId, ...pageChunkIds);
  }
  return chunkIds.map(getChunkKey);
}

function subtractKeys(
  keys: readonly string[],
  excludedKeys: readonly string[],
): string[] {
  const excluded = new Set(excludedKeys);
  return keys.filter(key => !excluded.has(key));
}

/** Skips the ledgers that both roots share, so a save costs only what it changed. */
function listUnsharedKeys(root: Root, other: Root): string[] {
  return listReferencedKeys(
    root.ledgers.filter((entry, index) => entry !== other.ledgers[index]),
    root,
  );
}

/** The chunks that `previous` references and `next` does not. */
export function listReplacedKeys(previous: Root, next: Root): string[] {
  return subtractKeys(
    listUnsharedKeys(previous, next),
    listUnsharedKeys(next, previous),
  );
}

/** The `chunkKeys` that `root` does not reference, which interrupted saves leave behind. */
export function listOrphanedKeys(
  chunkKeys: readonly string[],
  root: Root,
): string[] {
  return subtractKeys(chunkKeys, listReferencedKeys(root.ledgers, root));
}
