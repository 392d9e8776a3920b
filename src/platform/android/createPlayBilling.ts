import type { Entitlement } from '../../engine/entitlement';
import { PAID_TIERS, type PaidTier } from '../../engine/tiers';
import {
  BillingError,
  PRODUCT_IDS,
  type Billing,
  type Product,
  type PurchaseResult,
} from '../../services/Billing';
import type { Unsubscribe } from '../../services/Subscribable';
import { readNativeFailure } from '../nativeFailure';
import type {
  PlayOffer,
  PlayPurchase,
  PlayReplacement,
  Spec,
} from '../specs/NativePlayBillingAndroid';
import { rethrowAsBillingError } from './playErrors';
import {
  deriveEntitlement,
  findReplacement,
  listSubscriptions,
  type Subscription,
} from './playPurchases';

const MONTHLY_PERIOD = 'P1M';

function getMonthlyPlan(
  offers: readonly PlayOffer[],
  tier: PaidTier,
): PlayOffer {
  const plan = offers.find(
    offer =>
      offer.productId === PRODUCT_IDS[tier] &&
      offer.offerId === null &&
      offer.billingPeriod === MONTHLY_PERIOD,
  );
  if (plan === undefined) {
    throw new BillingError(
      'unavailable',
      `no monthly base plan for productId=${PRODUCT_IDS[tier]}`,
    );
  }
  return plan;
}

export function createPlayBilling(nativeModule: Spec): Billing {
  /** Play refunds a purchase that is unacknowledged after three days. The next query retries a failure. */
  async function acknowledgePurchases(
    purchases: readonly PlayPurchase[],
  ): Promise<void> {
    await Promise.allSettled(
      listSubscriptions(purchases)
        .filter(
          ({ state, isAcknowledged }) =>
            state === 'purchased' && !isAcknowledged,
        )
        .map(({ purchaseToken }) =>
          nativeModule.acknowledgePurchase(purchaseToken),
        ),
    );
  }

  async function querySubscriptions(): Promise<Subscription[]> {
    const purchases = await nativeModule
      .queryPurchases()
      .catch(rethrowAsBillingError);
    await acknowledgePurchases(purchases);
    return listSubscriptions(purchases);
  }

  function queryOffers(): Promise<PlayOffer[]> {
    return nativeModule
      .queryOffers(Object.values(PRODUCT_IDS))
      .catch(rethrowAsBillingError);
  }

  async function getProducts(): Promise<readonly Product[]> {
    const offers = await queryOffers();
    return PAID_TIERS.map(tier => ({
      tier,
      displayPrice: getMonthlyPlan(offers, tier).formattedPrice,
    }));
  }

  async function getEntitlement(): Promise<Entitlement> {
    return deriveEntitlement(await querySubscriptions());
  }

  async function restore(): Promise<Entitlement | null> {
    const entitlement = await getEntitlement();
    return entitlement.tier === 'free' ? null : entitlement;
  }

  async function runPurchaseFlow(
    plan: PlayOffer,
    tier: PaidTier,
    replacement: PlayReplacement | null,
  ): Promise<PurchaseResult> {
    const purchases = await nativeModule.launchPurchaseFlow(
      plan.productId,
      plan.offerToken,
      replacement,
    );
    await acknowledgePurchases(purchases);
    if (replacement?.mode === 'DEFERRED') {
      return { status: 'deferred' };
    }
    const entitlement = deriveEntitlement(listSubscriptions(purchases));
    if (entitlement.tier !== tier) {
      return { status: 'pending' };
    }
    // This token has no deferred downgrade, and a later one would replace the token.
    const nextTier = entitlement.willRenew ? tier : null;
    return { status: 'purchased', ...entitlement, nextTier };
  }

  async function handlePurchaseFlowError(
    error: unknown,
    tier: PaidTier,
  ): Promise<PurchaseResult> {
    const { code, message } = readNativeFailure(error);
    if (code === 'USER_CANCELED') {
      return { status: 'cancelled' };
    }
    if (code === 'BILLING_UNAVAILABLE') {
      // The queries before the flow succeeded, so here it means a declined payment.
      throw new BillingError('refused', message);
    }
    if (code === 'ITEM_ALREADY_OWNED') {
      // Play's purchase cache was stale, and this response refreshes it.
      const entitlement = await getEntitlement();
      if (entitlement.tier === tier) {
        return { status: 'purchased', ...entitlement };
      }
    }
    return rethrowAsBillingError(error);
  }

  async function purchase(tier: PaidTier): Promise<PurchaseResult> {
    const subscriptions = await querySubscriptions();
    const entitlement = deriveEntitlement(subscriptions);
    if (entitlement.tier === tier) {
      return { status: 'purchased', ...entitlement };
    }
    // A pending purchase cannot be replaced, so a second one would bill both.
    if (subscriptions.some(({ state }) => state === 'pending')) {
      return { status: 'pending' };
    }
    const plan = getMonthlyPlan(await queryOffers(), tier);
    try {
      return await runPurchaseFlow(
        plan,
        tier,
        findReplacement(subscriptions, tier),
      );
    } catch (error) {
      return handlePurchaseFlowError(error, tier);
    }
  }

  function openSubscriptionManagement(): Promise<void> {
    return nativeModule.openSubscriptionCenter().catch(rethrowAsBillingError);
  }

  function subscribe(listener: () => void): Unsubscribe {
    const subscription = nativeModule.onPurchasesChange(() => listener());
    return () => subscription.remove();
  }

  nativeModule.onPurchasesChange(acknowledgePurchases);

  return {
    getProducts,
    purchase,
    restore,
    getEntitlement,
    openSubscriptionManagement,
    subscribe,
  };
}
