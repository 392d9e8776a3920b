import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type PlayOffer = {
  productId: string;
  /** Null for a base plan. */
  offerId: string | null;
  /** ISO 8601 period of the last pricing phase, such as `P1M`. */
  billingPeriod: string;
  /** Price of the last pricing phase. */
  formattedPrice: string;
  offerToken: string;
};

export type PlayPurchase = {
  purchaseToken: string;
  productIds: string[];
  state: 'purchased' | 'pending' | 'unspecified';
  isAcknowledged: boolean;
  isAutoRenewing: boolean;
  isSuspended: boolean;
};

export type PlayReplacement = {
  oldProductId: string;
  oldPurchaseToken: string;
  mode: 'CHARGE_FULL_PRICE' | 'CHARGE_PRORATED_PRICE' | 'DEFERRED';
};

/** Rejects with the name of Play's `BillingResponseCode` as the code, such as `USER_CANCELED`. */
export interface Spec extends TurboModule {
  /** Omits products that Play could not fetch. */
  queryOffers(productIds: ReadonlyArray<string>): Promise<PlayOffer[]>;
  /** Includes pending and suspended subscriptions. */
  queryPurchases(): Promise<PlayPurchase[]>;
  /** The offer must come from `queryOffers`. Resolves when Play's sheet closes. */
  launchPurchaseFlow(
    productId: string,
    offerToken: string,
    replacement: PlayReplacement | null,
  ): Promise<PlayPurchase[]>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  openSubscriptionCenter(): Promise<void>;
  /** Emits the purchases that Play reports outside `launchPurchaseFlow`. */
  readonly onPurchasesChange: CodegenTypes.EventEmitter<PlayPurchase[]>;
}

export default TurboModuleRegistry.get<Spec>('NativePlayBillingAndroid');
