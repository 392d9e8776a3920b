import { FREE_ENTITLEMENT, type Entitlement } from '../../engine/entitlement';
import { PAID_TIERS, compareTiers, type PaidTier } from '../../engine/tiers';
import { PRODUCT_IDS } from '../../services/Billing';
import type {
  PlayPurchase,
  PlayReplacement,
} from '../specs/NativePlayBillingAndroid';

export interface Subscription extends PlayPurchase {
  readonly tier: PaidTier;
}

/** Returns the purchases of Bide's products, highest tier first. */
export function listSubscriptions(
  purchases: readonly PlayPurchase[],
): Subscription[] {
  return PAID_TIERS.flatMap(tier =>
    purchases
      .filter(purchase => purchase.productIds.includes(PRODUCT_IDS[tier]))
      .map(purchase => ({ ...purchase, tier })),
  ).sort((left, right) => compareTiers(right.tier, left.tier));
}

/** Play lists a subscription for as long as it is paid or in grace, and reports no expiry. */
export function deriveEntitlement(
  subscriptions: readonly Subscription[],
): Entitlement {
  const active = subscriptions.find(
    ({ state, isSuspended }) => state === 'purchased' && !isSuspended,
  );
  if (active === undefined) {
    return FREE_ENTITLEMENT;
  }
  const { tier, isAutoRenewing, purchaseToken } = active;
  return {
    tier,
    expiresAt: null,
    willRenew: isAutoRenewing,
    // Play lists Pro identically with and without a deferred downgrade. Plus cannot have one.
    nextTier: isAutoRenewing && tier === 'plus' ? tier : null,
    purchaseId: purchaseToken,
  };
}

/** Without a replacement Play bills both tiers, also once a suspended one recovers. */
export function findReplacement(
  subscriptions: readonly Subscription[],
  newTier: PaidTier,
): PlayReplacement | null {
  const current = subscriptions.find(
    ({ state, tier }) => state === 'purchased' && tier !== newTier,
  );
  if (current === undefined) {
    return null;
  }
  return {
    oldProductId: PRODUCT_IDS[current.tier],
    oldPurchaseToken: current.purchaseToken,
    mode: getReplacementMode(current, newTier),
  };
}

function getReplacementMode(
  current: Subscription,
  newTier: PaidTier,
): PlayReplacement['mode'] {
  if (current.isSuspended) {
    // No paid time remains to prorate or to defer.
    return 'CHARGE_FULL_PRICE';
  }
  const isUpgrade = compareTiers(newTier, current.tier) > 0;
  return isUpgrade ? 'CHARGE_PRORATED_PRICE' : 'DEFERRED';
}
