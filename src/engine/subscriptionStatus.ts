import {
  getEffectiveTier,
  isPeriodOver,
  type CachedEntitlement,
} from './entitlement';
import type { Timestamp } from './records';
import type { PaidTier } from './tiers';

interface ActivePeriod {
  readonly tier: PaidTier;
  /** Null unless the store reported a date that is still in the future. */
  readonly periodEnd: Timestamp | null;
}

export type SubscriptionStatus =
  | { readonly kind: 'free' }
  /** The cache of a paid tier has expired, and the store has not said that it ended. */
  | { readonly kind: 'unverified'; readonly tier: PaidTier }
  | (ActivePeriod & { readonly kind: 'renewing' | 'ending' | 'renewalUnknown' })
  | (ActivePeriod & { readonly kind: 'changing'; readonly nextTier: PaidTier });

export function getSubscriptionStatus(
  cached: CachedEntitlement | null,
  now: Timestamp,
): SubscriptionStatus {
  if (cached === null || cached.tier === 'free') {
    return { kind: 'free' };
  }
  const { expiresAt, willRenew, nextTier } = cached;
  if (isPeriodOver(cached, now) && !willRenew) {
    return { kind: 'free' };
  }
  const tier = getEffectiveTier(cached, now);
  if (tier === 'free') {
    return { kind: 'unverified', tier: cached.tier };
  }
  const periodEnd = isPeriodOver(cached, now) ? null : expiresAt;
  if (!willRenew) {
    return { kind: 'ending', tier, periodEnd };
  }
  if (nextTier === null) {
    return { kind: 'renewalUnknown', tier, periodEnd };
  }
  return nextTier === tier
    ? { kind: 'renewing', tier, periodEnd }
    : { kind: 'changing', tier, periodEnd, nextTier };
}
