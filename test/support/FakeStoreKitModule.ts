import type { EventSubscription } from 'react-native';
import type { PaidTier } from '../../src/engine/tiers';
import type {
  Spec,
  StoreKitEntitlement,
  StoreKitTransaction,
} from '../../src/platform/specs/NativeStoreKitIOS';
import { PRODUCT_IDS } from '../../src/services/Billing';
import { Emitter } from '../../src/utils/Emitter';

type Method = Exclude<keyof Spec, 'getConstants' | 'onSubscriptionChange'>;

export const EXPIRES_AT = Date.UTC(2027, 1, 8);

export function createTransaction(
  tier: PaidTier,
  overrides: Partial<StoreKitTransaction> = {},
) {
  return {
    transactionId: `transaction-${tier}`,
    productId: PRODUCT_IDS[tier],
    isVerified: true,
    isUpgraded: false,
    expiresAt: EXPIRES_AT,
    ...overrides,
  };
}

export function createEntitlement(
  tier: PaidTier,
  renewal: Partial<StoreKitEntitlement['renewal']> = {},
) {
  return {
    transaction: createTransaction(tier),
    renewal: { isVerified: true, willAutoRenew: true, ...renewal },
  };
}

/** The Swift module, answering with whatever a test says that StoreKit holds. */
export class FakeStoreKitModule implements Spec {
  products = [
    { productId: PRODUCT_IDS.pro, displayPrice: '3,99 €' },
    { productId: PRODUCT_IDS.plus, displayPrice: '1,99 €' },
  ];
  entitlements: StoreKitEntitlement[] = [];
  /** What the App Store knows and the device learns only from `syncWithAppStore`. */
  unsyncedEntitlements: StoreKitEntitlement[] = [];
  unfinishedTransactions: StoreKitTransaction[] = [];
  purchaseResult: Awaited<ReturnType<Spec['purchase']>> = { status: 'unknown' };
  /** The error code with which each method rejects. */
  failures: Partial<Record<Method, string>> = {};
  readonly calls: Method[] = [];
  readonly purchasedProductIds: string[] = [];
  readonly changes = new Emitter();

  async getProducts(productIds: readonly string[]) {
    this.beginCall('getProducts');
    return this.products.filter(entry => productIds.includes(entry.productId));
  }

  async purchase(productId: string) {
    this.beginCall('purchase');
    this.purchasedProductIds.push(productId);
    if (this.purchaseResult.transaction) {
      this.unfinishedTransactions.push(this.purchaseResult.transaction);
    }
    return this.purchaseResult;
  }

  async getCurrentEntitlements() {
    this.beginCall('getCurrentEntitlements');
    return this.entitlements;
  }

  async getUnfinishedTransactions() {
    this.beginCall('getUnfinishedTransactions');
    return this.unfinishedTransactions;
  }

  async finishTransaction(transactionId: string) {
    this.beginCall('finishTransaction');
    this.unfinishedTransactions = this.unfinishedTransactions.filter(
      transaction => transaction.transactionId !== transactionId,
    );
  }

  async syncWithAppStore() {
    this.beginCall('syncWithAppStore');
    this.entitlements.push(...this.unsyncedEntitlements.splice(0));
  }

  async showManageSubscriptions() {
    this.beginCall('showManageSubscriptions');
  }

  onSubscriptionChange(listener: () => void) {
    return { remove: this.changes.subscribe(listener) } as EventSubscription;
  }

  private beginCall(method: Method) {
    this.calls.push(method);
    const code = this.failures[method];
    if (code !== undefined) {
      throw Object.assign(new Error(`${method} failed`), {
        code,
        userInfo: {},
      });
    }
  }
}
