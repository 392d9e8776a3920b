import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

type StoreKitProduct = {
  productId: string;
  displayPrice: string;
};

type StoreKitRenewal = {
  isVerified: boolean;
  willAutoRenew: boolean;
  nextProductId?: string;
  gracePeriodEndsAt?: number;
};

/** Times are epoch milliseconds. */
export type StoreKitTransaction = {
  transactionId: string;
  productId: string;
  isVerified: boolean;
  isUpgraded: boolean;
  expiresAt?: number;
  revokedAt?: number;
};

export type StoreKitEntitlement = {
  transaction: StoreKitTransaction;
  /** Absent when the subscription status cannot be loaded. */
  renewal?: StoreKitRenewal;
};

type StoreKitPurchase = {
  status: 'success' | 'userCancelled' | 'pending' | 'unknown';
  /** Present when `status` is `success`. */
  transaction?: StoreKitTransaction;
};

/** Rejects with the name of a `StoreKitError` case as the code, or `purchaseError`. */
export interface Spec extends TurboModule {
  /** Omits ids that the App Store does not know. */
  getProducts(productIds: ReadonlyArray<string>): Promise<StoreKitProduct[]>;
  /** Leaves the transaction unfinished. */
  purchase(productId: string): Promise<StoreKitPurchase>;
  getCurrentEntitlements(): Promise<StoreKitEntitlement[]>;
  getUnfinishedTransactions(): Promise<StoreKitTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Prompts for credentials. */
  syncWithAppStore(): Promise<void>;
  /** Resolves when the sheet is dismissed. */
  showManageSubscriptions(): Promise<void>;
  /** Emits on renewals, refunds, approvals and purchases made elsewhere. */
  readonly onSubscriptionChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('NativeStoreKitIOS');
