import * as v from 'valibot';
import { NewerFormatError } from './errors';

export interface MigrationContext {
  readonly deviceCurrency: string;
}

/** `root` is unvalidated. Throwing on a corrupt one would prevent the fallback to its mirror. */
type Migration = (root: object, context: MigrationContext) => object;

const rootWithEntitlementSchema = v.object({
  device: v.object({ entitlement: v.object({}) }),
});

function addEntitlementRenewalFields(root: object): object {
  if (!v.is(rootWithEntitlementSchema, root)) {
    return root;
  }
  const entitlement = {
    ...root.device.entitlement,
    nextTier: null,
    purchaseId: null,
  };
  return { ...root, device: { ...root.device, entitlement } };
}

/**
 * The migration at index N upgrades a root of format N, where 0 is an empty store.
 * Released migrations never change: append one, and add a fixture of its format.
 */
const MIGRATIONS: readonly Migration[] = [
  (_emptyRoot, { deviceCurrency }) => ({
    nextChunkId: 1,
    device: {
      settings: {
        notifyHalf: true,
        notifyEnd: true,
        syncEnabled: false,
        currency: deviceCurrency,
      },
      entitlement: null,
      sync: {
        cursor: null,
        accountId: null,
        lastSyncedAt: null,
        payloadVersion: 1,
        skippedRecords: [],
        backoff: null,
        deletedAllAt: null,
        wasCloudDataDeleted: false,
      },
      heldUses: [],
      quarantinedChunkIds: [],
      hasCorruptionNotice: false,
    },
    ledgers: [],
  }),
  addEntitlementRenewalFields,
];

export const FORMAT_VERSION = MIGRATIONS.length;

export function migrateRoot(
  root: { readonly formatVersion: number },
  context: MigrationContext,
): object {
  if (root.formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(root.formatVersion, FORMAT_VERSION);
  }
  let migratedRoot: object = root;
  for (const migrate of MIGRATIONS.slice(root.formatVersion)) {
    migratedRoot = migrate(migratedRoot, context);
  }
  return { ...migratedRoot, formatVersion: FORMAT_VERSION };
}
