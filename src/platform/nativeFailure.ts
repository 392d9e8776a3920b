import * as v from 'valibot';

export interface NativeFailure {
  readonly code: string;
  readonly message: string;
  readonly retryAfterSeconds?: number;
}

const rejectionSchema = v.object({
  code: v.string(),
  message: v.string(),
  userInfo: v.nullish(v.object({ retryAfterSeconds: v.optional(v.number()) })),
});

/** Reads the rejection of a native module's promise. Any other error has the code `unknown`. */
export function readNativeFailure(error: unknown): NativeFailure {
  if (!v.is(rejectionSchema, error)) {
    return { code: 'unknown', message: String(error) };
  }
  const { code, message, userInfo } = error;
  return { code, message, retryAfterSeconds: userInfo?.retryAfterSeconds };
}
