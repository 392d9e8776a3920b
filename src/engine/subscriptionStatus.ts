import { getEffectiveTier, type CachedEntitlement } from './entitlement';
import type { Timestamp } from './records';
import type { PaidTier } from './tiers';

export type SubscriptionStatus =
  | { readonly kind: 'free' }
  /** The cache of a paid tier has expired, and the store has not said that it ended. */
  | { readonly kind: 'unverified'; readonly tier: PaidTier }
  | {
      readonly kind: 'renewing' | 'ending';
      readonly tier: PaidTier;
      /** Null unless the store reported a date that is still in the future. */
      readonly periodEnd: Timestamp | null;
    };

export function getSubscriptionStatus(
  cached: CachedEntitlement | null,
  now: Timestamp,
): SubscriptionStatus {
  if (cached === null || cached.tier === 'free') {
    return { kind: 'free' };
  }
  const { tier, expiresAt, willRenew } = cached;
  const isPeriodOver = expiresAt !== null && expiresAt <= now;
  if (isPeriodOver && !willRenew) {
    return { kind: 'free' };
  }
  if (getEffectiveTier(cached, now) === 'free') {
    return { kind: 'unverified', tier };
  }
  return {
    kind: willRenew ? 'renewing' : 'ending',
    tier,
    periodEnd: isPeriodOver ? null : expiresAt,
  };
}
