import * as v from 'valibot';
import { TIERS } from '../../src/engine/tiers';
import { SAMPLE_NAMES } from '../samples/createSample';

const flagSchema = v.pipe(
  v.optional(v.string(), 'false'),
  v.transform(value => value !== 'false'),
);

const parametersSchema = v.object({
  bare: flagSchema,
  rtl: flagSchema,
  frozen: flagSchema,
  unreadable: flagSchema,
  corrupt: flagSchema,
  secondPhone: flagSchema,
  tier: v.optional(v.picklist(TIERS)),
  sample: v.optional(v.picklist(SAMPLE_NAMES)),
  notifications: v.optional(v.picklist(['granted', 'denied'])),
  currency: v.optional(
    v.pipe(v.string(), v.toUpperCase(), v.regex(/^[A-Z]{3}$/)),
    'USD',
  ),
  now: v.optional(v.pipe(v.string(), v.transform(Date.parse), v.number())),
  textScale: v.optional(
    v.pipe(v.string(), v.transform(Number), v.number(), v.minValue(0.5)),
    '1',
  ),
  theme: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  window: v.optional(v.picklist(['small', 'phone', 'tablet', 'wide']), 'phone'),
});

export type AddressParameters = v.InferOutput<typeof parametersSchema>;
export type ThemeName = AddressParameters['theme'];

/** Throws on an invalid value, naming the parameter. */
export function parseParameters(search: string): AddressParameters {
  const result = v.safeParse(
    parametersSchema,
    Object.fromEntries(new URLSearchParams(search)),
  );
  if (!result.success) {
    throw new Error(`Invalid address parameter: ${v.summarize(result.issues)}`);
  }
  return result.output;
}
