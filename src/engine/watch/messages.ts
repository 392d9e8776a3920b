import * as v from 'valibot';
import { idSchema, timestampSchema } from '../recordSchemas';

export const PROTOCOL_VERSION = 1;

export const watchTapSchema = v.object({
  id: idSchema,
  itemId: idSchema,
  tappedAt: timestampSchema,
});

const envelopeEntries = {
  version: v.literal(PROTOCOL_VERSION),
  ...watchTapSchema.entries,
};

const messageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({
      ...envelopeEntries,
      type: v.literal('use'),
      warned: v.boolean(),
    }),
    v.object({ ...envelopeEntries, type: v.literal('undo') }),
  ]),
);

const messageIdSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ id: idSchema }),
);

export type WatchTap = v.InferOutput<typeof watchTapSchema>;
export type WatchMessage = v.InferOutput<typeof messageSchema>;

/** Returns null if `json` is malformed or has another protocol version. */
export function parseWatchMessage(json: string): WatchMessage | null {
  const result = v.safeParse(messageSchema, json);
  return result.success ? result.output : null;
}

/** Extracts the id of a refused message, so that the refusal can be answered. */
export function parseWatchMessageId(json: string): string | null {
  const result = v.safeParse(messageIdSchema, json);
  return result.success ? result.output.id : null;
}
