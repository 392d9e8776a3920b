import * as v from 'valibot';
import { idSchema, timestampSchema } from '../../../src/engine/recordSchemas';
import { PROTOCOL_VERSION } from '../../../src/engine/watch/messages';
import type { Snapshot } from '../../../src/engine/watch/snapshot';

/** Readers use the feature flags, so a new tier needs no new protocol version. */
export type ReceivedSnapshot = Omit<Snapshot, 'tier'>;

const MAX_SECONDS = 2 ** 31 - 1;

const secondsSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_SECONDS),
);

const itemSchema = v.object({
  id: idSchema,
  name: v.string(),
  emoji: v.string(),
  cooldownSeconds: v.pipe(secondsSchema, v.minValue(1)),
  cooldownEndsAt: v.nullable(timestampSchema),
});

const answerSchema = v.object({
  id: v.string(),
  itemId: v.string(),
  status: v.picklist(['logged', 'discarded', 'held', 'refused']),
  remainingSeconds: secondsSchema,
});

const snapshotSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(PROTOCOL_VERSION),
    generatedAt: timestampSchema,
    canShowWidgets: v.boolean(),
    canLogFromWatch: v.boolean(),
    items: v.array(itemSchema),
    answers: v.array(answerSchema),
  }),
);

/** Returns null if `json` is null, is malformed or has another version. */
export function parseSnapshot(json: string | null): ReceivedSnapshot | null {
  const result = v.safeParse(snapshotSchema, json);
  return result.success ? result.output : null;
}
