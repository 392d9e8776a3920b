import type { EventSubscription } from 'react-native';
import type {
  PlayOffer,
  PlayPurchase,
  PlayReplacement,
  Spec,
} from '../../src/platform/specs/NativePlayBillingAndroid';
import { PRODUCT_IDS } from '../../src/services/Billing';

type Method = Exclude<keyof Spec, 'getConstants' | 'onPurchasesChange'>;
type PurchasesListener = (purchases: PlayPurchase[]) => void | Promise<void>;

export function createPlayOffer(
  productId: string,
  overrides: Partial<PlayOffer>,
): PlayOffer {
  return {
    productId,
    offerId: null,
    billingPeriod: 'P1M',
    formattedPrice: '$0.99',
    offerToken: `offer:${productId}`,
    ...overrides,
  };
}

export function createPlayPurchase(
  productId: string,
  overrides: Partial<PlayPurchase> = {},
): PlayPurchase {
  return {
    purchaseToken: `purchase:${productId}`,
    productIds: [productId],
    state: 'purchased',
    isAcknowledged: true,
    isAutoRenewing: true,
    isSuspended: false,
    ...overrides,
  };
}

/** The Kotlin module and the Play Store behind it, as Play Billing's documentation describes them. */
export class FakePlayBillingModule implements Spec {
  offers = [
    createPlayOffer(PRODUCT_IDS.pro, { formattedPrice: '$3.99' }),
    createPlayOffer(PRODUCT_IDS.plus, { formattedPrice: '$1.99' }),
  ];
  purchases: PlayPurchase[] = [];
  /** The state in which the purchase flow leaves a new purchase. */
  newPurchaseState: PlayPurchase['state'] = 'purchased';
  /** The response name with which each method rejects. */
  failures: Partial<Record<Method, string>> = {};
  readonly flows: {
    offerToken: string;
    replacement: PlayReplacement | null;
  }[] = [];
  readonly acknowledgedTokens: string[] = [];
  isSubscriptionCenterOpen = false;
  private readonly listeners = new Set<PurchasesListener>();

  async queryOffers(productIds: readonly string[]) {
    this.throwIfFailing('queryOffers');
    return this.offers.filter(offer => productIds.includes(offer.productId));
  }

  async queryPurchases() {
    this.throwIfFailing('queryPurchases');
    return this.purchases;
  }

  async launchPurchaseFlow(
    productId: string,
    offerToken: string,
    replacement: PlayReplacement | null,
  ) {
    this.flows.push({ offerToken, replacement });
    this.throwIfFailing('launchPurchaseFlow');
    // A deferred replacement issues a new token that names the old product until renewal.
    const purchase = createPlayPurchase(
      replacement?.mode === 'DEFERRED' ? replacement.oldProductId : productId,
      {
        purchaseToken: `flow:${this.flows.length}`,
        state: this.newPurchaseState,
        isAcknowledged: false,
      },
    );
    this.purchases = this.purchases
      .filter(
        ({ purchaseToken }) => purchaseToken !== replacement?.oldPurchaseToken,
      )
      .concat(purchase);
    return [purchase];
  }

  async acknowledgePurchase(purchaseToken: string) {
    this.throwIfFailing('acknowledgePurchase');
    this.acknowledgedTokens.push(purchaseToken);
    this.purchases = this.purchases.map(purchase =>
      purchase.purchaseToken === purchaseToken
        ? { ...purchase, isAcknowledged: true }
        : purchase,
    );
  }

  async openSubscriptionCenter() {
    this.throwIfFailing('openSubscriptionCenter');
    this.isSubscriptionCenterOpen = true;
  }

  onPurchasesChange(listener: PurchasesListener) {
    this.listeners.add(listener);
    const remove = () => {
      this.listeners.delete(listener);
    };
    return { remove } as EventSubscription;
  }

  async emitPurchases(purchases: PlayPurchase[]) {
    this.purchases = purchases;
    await Promise.all([...this.listeners].map(listener => listener(purchases)));
  }

  private throwIfFailing(method: Method) {
    const code = this.failures[method];
    if (code !== undefined) {
      throw Object.assign(new Error(`${method} failed`), { code });
    }
  }
}
