import * as v from 'valibot';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { CorruptRootError } from './errors';
import { ROOT_KEY, ROOT_MIRROR_KEY } from './keys';
import { migrateRoot, type MigrationContext } from './migrations';
import { rootSchema, type Root } from './rootSchema';

const versionedJsonSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({
    formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
  }),
);

function parseRoot(
  json: string | null,
  context: MigrationContext,
): Root | null {
  const versioned = v.safeParse(versionedJsonSchema, json);
  if (!versioned.success) {
    return null;
  }
  const root = v.safeParse(rootSchema, migrateRoot(versioned.output, context));
  return root.success ? root.output : null;
}

export function createEmptyRoot(context: MigrationContext): Root {
  return v.parse(rootSchema, migrateRoot({ formatVersion: 0 }, context));
}

/** Returns null if the root and its mirror are both missing or corrupt. */
export function findValidRoot(
  storage: KeyValueStorage,
  context: MigrationContext,
): Root | null {
  return (
    parseRoot(storage.getString(ROOT_KEY), context) ??
    parseRoot(storage.getString(ROOT_MIRROR_KEY), context)
  );
}

/** Returns the root in the current format. Throws rather than mistake stored records for none. */
export function readRoot(
  storage: KeyValueStorage,
  chunkCount: number,
  context: MigrationContext,
): Root {
  const root = findValidRoot(storage, context);
  if (root !== null) {
    return root;
  }
  if (chunkCount > 0) {
    throw new CorruptRootError(chunkCount);
  }
  return createEmptyRoot(context);
}
