import type { Entitlement } from '../../engine/entitlement';
import type { PaidTier } from '../../engine/tiers';
import { PRODUCT_IDS } from '../../services/Billing';
import type { StoreKitEntitlement } from '../specs/NativeStoreKitIOS';

const PAID_TIERS_DESCENDING: readonly PaidTier[] = ['pro', 'plus'];

/** StoreKit lists only active subscriptions, so `expiresAt` is never compared with the clock. */
export function findHighestEntitlement(
  candidates: readonly StoreKitEntitlement[],
): Entitlement | null {
  const valid = candidates.filter(isValid).map(dropUnverifiedRenewal);
  for (const tier of PAID_TIERS_DESCENDING) {
    const match = valid.find(candidate => grantsTier(candidate, tier));
    if (match) {
      return buildEntitlement(match, tier);
    }
  }
  return null;
}

function isValid({ transaction }: StoreKitEntitlement): boolean {
  return (
    transaction.isVerified &&
    !transaction.isUpgraded &&
    transaction.revokedAt === undefined
  );
}

function dropUnverifiedRenewal(
  candidate: StoreKitEntitlement,
): StoreKitEntitlement {
  return candidate.renewal?.isVerified
    ? candidate
    : { transaction: candidate.transaction };
}

/** An upgrade is immediate, but can appear in `nextProductId` minutes before its transaction. */
function grantsTier(
  { transaction, renewal }: StoreKitEntitlement,
  tier: PaidTier,
): boolean {
  return [transaction.productId, renewal?.nextProductId].includes(
    PRODUCT_IDS[tier],
  );
}

function findNextTier(
  renewal: StoreKitEntitlement['renewal'],
): PaidTier | null {
  // In a grace period the renewal has failed, and neither its success nor its date is known.
  if (!renewal?.willAutoRenew || renewal.gracePeriodEndsAt !== undefined) {
    return null;
  }
  return (
    PAID_TIERS_DESCENDING.find(
      tier => PRODUCT_IDS[tier] === renewal.nextProductId,
    ) ?? null
  );
}

function buildEntitlement(
  { transaction, renewal }: StoreKitEntitlement,
  tier: PaidTier,
): Entitlement {
  return {
    tier,
    expiresAt:
      transaction.expiresAt === undefined
        ? null
        : Math.max(transaction.expiresAt, renewal?.gracePeriodEndsAt ?? 0),
    // Subscriptions renew by default, so a missing status never shortens the offline cache.
    willRenew: renewal?.willAutoRenew ?? true,
    nextTier: findNextTier(renewal),
    purchaseId: transaction.transactionId,
  };
}
