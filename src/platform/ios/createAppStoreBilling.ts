import { FREE_ENTITLEMENT, type Entitlement } from '../../engine/entitlement';
import { PAID_TIERS, compareTiers, type PaidTier } from '../../engine/tiers';
import type {
  Billing,
  BillingErrorCode,
  Product,
  PurchaseResult,
} from '../../services/Billing';
import { BillingError, PRODUCT_IDS } from '../../services/Billing';
import { Emitter } from '../../utils/Emitter';
import { readNativeFailure } from '../nativeFailure';
import type { Spec, StoreKitTransaction } from '../specs/NativeStoreKitIOS';
import { findHighestEntitlement } from './findHighestEntitlement';

/** Every other StoreKit error is worth a retry. */
const PERMANENT_ERROR_CODES: Readonly<
  Partial<Record<string, BillingErrorCode>>
> = {
  notAvailableInStorefront: 'unavailable',
  notEntitled: 'unavailable',
  purchaseError: 'refused',
};

export function createAppStoreBilling(nativeModule: Spec): Billing {
  const changes = new Emitter();

  async function getProducts(): Promise<readonly Product[]> {
    const products = await nativeModule.getProducts(Object.values(PRODUCT_IDS));
    return PAID_TIERS.map(tier => {
      const productId = PRODUCT_IDS[tier];
      const product = products.find(entry => entry.productId === productId);
      if (!product) {
        throw new BillingError(
          'unreachable',
          `the App Store did not return productId=${productId}`,
        );
      }
      return { tier, displayPrice: product.displayPrice };
    });
  }

  async function finishVerifiedTransactions(): Promise<void> {
    for (const transaction of await nativeModule.getUnfinishedTransactions()) {
      if (transaction.isVerified) {
        await nativeModule.finishTransaction(transaction.transactionId);
      }
    }
  }

  async function findActiveEntitlement(): Promise<Entitlement | null> {
    await finishVerifiedTransactions();
    return findHighestEntitlement(await nativeModule.getCurrentEntitlements());
  }

  async function getEntitlement(): Promise<Entitlement> {
    const entitlement = await findActiveEntitlement();
    if (entitlement) {
      return entitlement;
    }
    // Offline, StoreKit omits a subscription whose renewal it has not received. This request
    // then rejects, which keeps the cached entitlement.
    await getProducts();
    // StoreKit also lists nothing for a moment at each renewal, so read again after the request.
    return (await findActiveEntitlement()) ?? FREE_ENTITLEMENT;
  }

  async function purchaseTier(tier: PaidTier): Promise<PurchaseResult> {
    // StoreKit returns an unfinished transaction of the same product instead of selling it.
    await finishVerifiedTransactions();
    const result = await nativeModule
      .purchase(PRODUCT_IDS[tier])
      .catch(ignoreCancellation);
    if (result === null || result.status === 'userCancelled') {
      return { status: 'cancelled' };
    }
    if (result.status === 'pending') {
      return { status: 'pending' };
    }
    if (!result.transaction?.isVerified) {
      throw new BillingError(
        'refused',
        `purchase with status=${result.status} has no verified transaction`,
      );
    }
    return completePurchase(tier, result.transaction);
  }

  async function completePurchase(
    tier: PaidTier,
    transaction: StoreKitTransaction,
  ): Promise<PurchaseResult> {
    await nativeModule.finishTransaction(transaction.transactionId);
    // The current entitlements can lag behind the purchase.
    const current = await nativeModule.getCurrentEntitlements();
    const entitlement = findHighestEntitlement([...current, { transaction }]);
    if (entitlement === null || compareTiers(entitlement.tier, tier) < 0) {
      return { status: 'pending' };
    }
    return entitlement.tier === tier
      ? { status: 'purchased', ...entitlement }
      : { status: 'deferred' };
  }

  async function restorePurchases(): Promise<Entitlement | null> {
    await nativeModule.syncWithAppStore().catch(ignoreCancellation);
    return findActiveEntitlement();
  }

  async function openSubscriptionManagement(): Promise<void> {
    await nativeModule.showManageSubscriptions();
    // A downgrade or cancellation creates no transaction, and does not always emit a status.
    changes.notifyListeners();
  }

  nativeModule.onSubscriptionChange(() => changes.notifyListeners());

  return {
    getProducts: () => getProducts().catch(throwBillingError),
    purchase: (tier: PaidTier) => purchaseTier(tier).catch(throwBillingError),
    restore: () => restorePurchases().catch(throwBillingError),
    getEntitlement: () => getEntitlement().catch(throwBillingError),
    openSubscriptionManagement: () =>
      openSubscriptionManagement().catch(throwBillingError),
    subscribe: listener => changes.subscribe(listener),
  };
}

function ignoreCancellation(error: unknown): null {
  if (readNativeFailure(error).code !== 'userCancelled') {
    throw error;
  }
  return null;
}

function throwBillingError(error: unknown): never {
  if (error instanceof BillingError) {
    throw error;
  }
  const { code, message } = readNativeFailure(error);
  throw new BillingError(
    PERMANENT_ERROR_CODES[code] ?? 'unreachable',
    `StoreKit code=${code}: ${message}`,
  );
}
