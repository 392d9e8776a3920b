import * as v from 'valibot';
import { currencySchema, idSchema } from '../engine/recordSchemas';
import { PAID_TIERS, TIERS } from '../engine/tiers';
import { watchTapSchema } from '../engine/watch/messages';

const chunkIdSchema = v.pipe(v.number(), v.integer());

const deviceStateSchema = v.object({
  settings: v.object({
    notifyHalf: v.boolean(),
    notifyEnd: v.boolean(),
    syncEnabled: v.boolean(),
    currency: currencySchema,
  }),
  entitlement: v.nullable(
    v.object({
      tier: v.picklist(TIERS),
      expiresAt: v.nullable(v.number()),
      willRenew: v.boolean(),
      nextTier: v.nullable(v.picklist(PAID_TIERS)),
      purchaseId: v.nullable(v.string()),
      checkedAt: v.number(),
    }),
  ),
  sync: v.object({
    cursor: v.nullable(v.string()),
    accountId: v.nullable(v.string()),
    lastSyncedAt: v.nullable(v.number()),
    /** The `PAYLOAD_VERSION` that read the cloud up to `cursor`. */
    payloadVersion: v.number(),
    skippedRecords: v.pipe(
      v.array(v.object({ key: v.string(), updatedAt: v.number() })),
      v.readonly(),
    ),
    /** The cloud asked for no request within this range. */
    backoff: v.nullable(v.object({ start: v.number(), end: v.number() })),
    /** Set by "Delete all data" until a pull has extended it to the whole cloud. */
    deletedAllAt: v.nullable(v.number()),
    /** Stored, because sync can disable itself in a background task, which has no screen. */
    wasCloudDataDeleted: v.boolean(),
  }),
  heldUses: v.pipe(v.array(watchTapSchema), v.readonly()),
  /** Corrupt values stay under their keys until the user deletes all data. */
  quarantinedChunkIds: v.pipe(v.array(chunkIdSchema), v.readonly()),
  /** Stored, because a background task, which has no screen, can detect the corruption. */
  hasCorruptionNotice: v.boolean(),
});

const ledgerIndexSchema = v.tuple([
  idSchema,
  chunkIdSchema,
  v.array(chunkIdSchema),
]);

export const rootSchema = v.object({
  formatVersion: v.number(),
  nextChunkId: chunkIdSchema,
  device: deviceStateSchema,
  ledgers: v.array(ledgerIndexSchema),
});

/** What stays on this device: never synced and never in a backup file. */
export type DeviceState = Readonly<v.InferOutput<typeof deviceStateSchema>>;
export type Settings = Readonly<DeviceState['settings']>;
export type SyncState = Readonly<DeviceState['sync']>;
export type LedgerIndex = [
  itemId: string,
  headChunkId: number,
  pageChunkIds: number[],
];
export type Root = v.InferOutput<typeof rootSchema>;
