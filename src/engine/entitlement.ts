import type { Timestamp } from './records';
import type { Tier } from './tiers';
import { MS_PER_DAY } from './timeUnits';

export interface Entitlement {
  readonly tier: Tier;
  /** Null on the free tier and on Google Play, which reports no expiry. */
  readonly expiresAt: Timestamp | null;
  readonly willRenew: boolean;
}

export interface CachedEntitlement extends Entitlement {
  /** When the store last answered. */
  readonly checkedAt: Timestamp;
}

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  expiresAt: null,
  willRenew: false,
};

const CACHE_TTL_MS = 7 * MS_PER_DAY;

/** A renewing subscription outlives `expiresAt`, because a renewal is invisible offline. */
export function getCacheExpiry(cached: CachedEntitlement): Timestamp {
  const ttlEnd = cached.checkedAt + CACHE_TTL_MS;
  return cached.willRenew || cached.expiresAt === null
    ? ttlEnd
    : Math.min(ttlEnd, cached.expiresAt);
}

export function getEffectiveTier(
  cached: CachedEntitlement | null,
  now: Timestamp,
): Tier {
  if (cached === null) {
    return 'free';
  }
  // The lower bound stops a clock set far back from extending the cache indefinitely.
  const isValid =
    now > cached.checkedAt - CACHE_TTL_MS && now < getCacheExpiry(cached);
  return isValid ? cached.tier : 'free';
}
