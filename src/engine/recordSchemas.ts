import * as v from 'valibot';
import {
  MAX_COOLDOWN_SECONDS,
  MAX_COST,
  MAX_TIMESTAMP,
  MIN_COOLDOWN_SECONDS,
  MIN_TIMESTAMP,
} from './limits';
import { CATEGORIES } from './records';

// The schemas omit `dirty`, so parsing a record yields the fields that leave the device.

/** In UTF-16 code units. Forms enforce the stricter limits in graphemes. */
export const MAX_TEXT_LENGTH = 4000;

function createIntegerSchema(
  minimum: number,
  maximum: number,
): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.integer(),
    v.minValue(minimum),
    v.maxValue(maximum),
  );
}

export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
export const timestampSchema = createIntegerSchema(
  MIN_TIMESTAMP,
  MAX_TIMESTAMP,
);
export const currencySchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));
const costSchema = createIntegerSchema(0, MAX_COST);
const textSchema = v.pipe(v.string(), v.maxLength(MAX_TEXT_LENGTH));

export const itemSchema = v.object({
  id: idSchema,
  name: textSchema,
  emoji: textSchema,
  category: v.picklist(CATEGORIES),
  currency: currencySchema,
  templateId: v.nullable(textSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: v.boolean(),
});

export const termsSchema = v.object({
  id: idSchema,
  itemId: idSchema,
  at: timestampSchema,
  cooldownSeconds: createIntegerSchema(
    MIN_COOLDOWN_SECONDS,
    MAX_COOLDOWN_SECONDS,
  ),
  costPerUse: costSchema,
  writtenAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const logSchema = v.object({
  id: idSchema,
  itemId: idSchema,
  usedAt: timestampSchema,
  kind: v.picklist(['kept', 'broken']),
  plannedCost: costSchema,
  actualCost: costSchema,
  note: v.nullable(textSchema),
  remainingSecondsAtUse: createIntegerSchema(0, MAX_COOLDOWN_SECONDS),
  writtenAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: v.boolean(),
});
