import * as v from 'valibot';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../engine/timeUnits';
import { SyncError, type SyncErrorCode } from '../../services/SyncStore';

export interface DriveResponse {
  readonly ok: boolean;
  readonly status: number;
  readonly retryAfter: string | null;
  readonly text: string;
}

export const HTTP_UNAUTHORIZED = 401;
export const HTTP_NOT_FOUND = 404;
const HTTP_TOO_MANY_REQUESTS = 429;
const HTTP_FIRST_SERVER_ERROR = 500;

const INITIAL_BACKOFF_MS = 5 * MS_PER_SECOND;
const MAX_BACKOFF_MS = 15 * MS_PER_MINUTE;

/** Drive answers all of these with HTTP 403. */
const CODES_BY_REASON: ReadonlyMap<unknown, SyncErrorCode> = new Map([
  ['dailyLimitExceeded', 'rateLimited'],
  ['domainPolicy', 'unavailable'],
  ['insufficientPermissions', 'consentRequired'],
  ['rateLimitExceeded', 'rateLimited'],
  ['storageQuotaExceeded', 'quotaExceeded'],
  ['userRateLimitExceeded', 'rateLimited'],
]);

const errorBodySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    error: v.object({ errors: v.array(v.object({ reason: v.string() })) }),
  }),
);

const authRejectionSchema = v.object({
  code: v.picklist(['unavailable', 'consentRequired', 'offline']),
});

function getErrorCode(status: number, reason?: string): SyncErrorCode {
  if (status === HTTP_UNAUTHORIZED) {
    return 'consentRequired';
  }
  if (status === HTTP_TOO_MANY_REQUESTS || status >= HTTP_FIRST_SERVER_ERROR) {
    return 'rateLimited';
  }
  return CODES_BY_REASON.get(reason) ?? 'failed';
}

/** Exponential with jitter, and no shorter than a `Retry-After` in seconds. */
function getBackoffMs(retryAfter: string | null, failureCount: number): number {
  const baseMs = Math.min(
    INITIAL_BACKOFF_MS * 2 ** failureCount,
    MAX_BACKOFF_MS,
  );
  const requestedMs = (Number(retryAfter) || 0) * MS_PER_SECOND;
  return Math.max(requestedMs, Math.round(baseMs * (1 + Math.random())));
}

/** `failureCount` is the number of consecutive failed responses before this one. */
export function createResponseError(
  { status, retryAfter, text }: DriveResponse,
  failureCount: number,
): SyncError {
  const body = v.safeParse(errorBodySchema, text);
  const reason = body.success ? body.output.error.errors[0]?.reason : undefined;
  const code = getErrorCode(status, reason);
  return new SyncError(
    code,
    `Drive status=${status} reason=${reason}`,
    code === 'rateLimited' ? getBackoffMs(retryAfter, failureCount) : null,
  );
}

export function throwAuthError(error: unknown): never {
  const code = v.is(authRejectionSchema, error) ? error.code : 'failed';
  throw new SyncError(code, String(error));
}
