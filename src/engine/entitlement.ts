import type { Timestamp } from './records';
import type { PaidTier, Tier } from './tiers';
import { MS_PER_DAY } from './timeUnits';

export interface Entitlement {
  readonly tier: Tier;
  /** Null on the free tier and on Google Play, which reports no expiry. */
  readonly expiresAt: Timestamp | null;
  readonly willRenew: boolean;
  /** The tier after the next renewal. Null if there is no renewal or the store does not say. */
  readonly nextTier: PaidTier | null;
  /** StoreKit's transaction id or Play's purchase token. */
  readonly purchaseId: string | null;
}

export interface CachedEntitlement extends Entitlement {
  /** When the store last answered. */
  readonly checkedAt: Timestamp;
}

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  expiresAt: null,
  willRenew: false,
  nextTier: null,
  purchaseId: null,
};

const CACHE_TTL_MS = 7 * MS_PER_DAY;

/**
 * Returns `reported`, with the cached `nextTier` if the store omits it for the same purchase.
 * On Google Play only the purchase flow reveals it, and each plan change issues a new token.
 */
export function mergeEntitlement(
  cached: Entitlement | null,
  reported: Entitlement,
): Entitlement {
  const isSamePurchase =
    cached !== null &&
    cached.purchaseId === reported.purchaseId &&
    cached.tier === reported.tier &&
    cached.expiresAt === reported.expiresAt;
  return isSamePurchase && reported.willRenew
    ? { ...reported, nextTier: reported.nextTier ?? cached.nextTier }
    : reported;
}

export function isPeriodOver(
  { expiresAt }: Entitlement,
  now: Timestamp,
): boolean {
  return expiresAt !== null && expiresAt <= now;
}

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
  if (!isValid) {
    return 'free';
  }
  return cached.nextTier !== null && isPeriodOver(cached, now)
    ? cached.nextTier
    : cached.tier;
}
