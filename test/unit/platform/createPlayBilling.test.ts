import { FREE_ENTITLEMENT } from '../../../src/engine/entitlement';
import { createPlayBilling } from '../../../src/platform/android/createPlayBilling';
import { PRODUCT_IDS, type Billing } from '../../../src/services/Billing';
import {
  createPlayOffer,
  createPlayPurchase,
  FakePlayBillingModule,
} from '../../support/FakePlayBillingModule';

const { plus: PLUS, pro: PRO } = PRODUCT_IDS;
const PRO_ENTITLEMENT = {
  tier: 'pro',
  expiresAt: null,
  willRenew: true,
  nextTier: null,
  purchaseId: `purchase:${PRO}`,
};
const PRO_ALREADY_OWNED = { status: 'purchased', ...PRO_ENTITLEMENT };
const PRO_PURCHASED = {
  ...PRO_ALREADY_OWNED,
  nextTier: 'pro',
  purchaseId: 'flow:1',
};

let play: FakePlayBillingModule;
let billing: Billing;

beforeEach(() => {
  play = new FakePlayBillingModule();
  billing = createPlayBilling(play);
});

describe('getProducts', () => {
  it('returns the monthly base plan price of each tier', async () => {
    play.offers.unshift(
      createPlayOffer(PLUS, { offerId: 'introductory' }),
      createPlayOffer(PRO, { billingPeriod: 'P1Y' }),
    );

    expect(await billing.getProducts()).toEqual([
      { tier: 'plus', displayPrice: '$1.99' },
      { tier: 'pro', displayPrice: '$3.99' },
    ]);
  });

  it('rejects as unavailable when Play does not sell the products', async () => {
    play.offers = [];

    await expect(billing.getProducts()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});

describe('getEntitlement', () => {
  it.each([
    ['no purchase', []],
    ['a pending purchase', [createPlayPurchase(PRO, { state: 'pending' })]],
    ['a suspended purchase', [createPlayPurchase(PRO, { isSuspended: true })]],
    ['an unknown product', [createPlayPurchase('app.bide.unknown')]],
  ])('is free with %s', async (_, purchases) => {
    play.purchases = purchases;

    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it('grants the higher of two active tiers', async () => {
    play.purchases = [createPlayPurchase(PLUS), createPlayPurchase(PRO)];

    expect(await billing.getEntitlement()).toEqual(PRO_ENTITLEMENT);
  });

  it('reports that Plus renews as Plus', async () => {
    play.purchases = [createPlayPurchase(PLUS)];

    expect(await billing.getEntitlement()).toMatchObject({ nextTier: 'plus' });
  });

  it('grants a cancelled subscription while Play lists it', async () => {
    play.purchases = [createPlayPurchase(PRO, { isAutoRenewing: false })];

    expect(await billing.getEntitlement()).toEqual({
      ...PRO_ENTITLEMENT,
      willRenew: false,
    });
  });

  it('acknowledges a purchase made just before the app was killed, and invents no expiry', async () => {
    play.purchases = [createPlayPurchase(PRO, { isAcknowledged: false })];

    expect(await billing.getEntitlement()).toEqual(PRO_ENTITLEMENT);
    expect(play.purchases).toMatchObject([{ isAcknowledged: true }]);
  });

  it.each([
    ['BILLING_UNAVAILABLE', 'unavailable'],
    ['FEATURE_NOT_SUPPORTED', 'unavailable'],
    ['NETWORK_ERROR', 'unreachable'],
    ['SERVICE_DISCONNECTED', 'unreachable'],
    ['SERVICE_UNAVAILABLE', 'unreachable'],
    ['ERROR', 'unreachable'],
    ['DEVELOPER_ERROR', 'refused'],
  ])('rejects %s as %s', async (responseName, code) => {
    play.failures.queryPurchases = responseName;

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code });
  });
});

describe('purchase', () => {
  it('grants and acknowledges a completed purchase', async () => {
    expect(await billing.purchase('pro')).toEqual(PRO_PURCHASED);
    expect(play.flows).toEqual([
      { offerToken: `offer:${PRO}`, replacement: null },
    ]);
    expect(play.acknowledgedTokens).toEqual(['flow:1']);
  });

  it('acknowledges a purchase only once', async () => {
    await billing.purchase('pro');
    await billing.getEntitlement();

    expect(play.acknowledgedTokens).toHaveLength(1);
  });

  it('grants a purchase whose acknowledgement fails, and retries at the next query', async () => {
    play.failures.acknowledgePurchase = 'NETWORK_ERROR';
    expect(await billing.purchase('pro')).toEqual(PRO_PURCHASED);

    play.failures = {};
    await billing.getEntitlement();
    expect(play.acknowledgedTokens).toEqual(['flow:1']);
  });

  it('does not acknowledge a pending purchase', async () => {
    play.newPurchaseState = 'pending';

    expect(await billing.purchase('pro')).toEqual({ status: 'pending' });
    expect(play.acknowledgedTokens).toEqual([]);
  });

  it('starts no second purchase while one is pending', async () => {
    play.purchases = [createPlayPurchase(PLUS, { state: 'pending' })];

    expect(await billing.purchase('pro')).toEqual({ status: 'pending' });
    expect(play.flows).toEqual([]);
  });

  it('starts no purchase of the active tier', async () => {
    play.purchases = [createPlayPurchase(PRO)];

    expect(await billing.purchase('pro')).toEqual(PRO_ALREADY_OWNED);
    expect(play.flows).toEqual([]);
  });

  it('reports a cancellation without an error', async () => {
    play.failures.launchPurchaseFlow = 'USER_CANCELED';

    expect(await billing.purchase('pro')).toEqual({ status: 'cancelled' });
  });

  it('grants an owned subscription that a stale cache omitted', async () => {
    play.purchases = [createPlayPurchase(PRO)];
    jest.spyOn(play, 'queryPurchases').mockResolvedValueOnce([]);
    play.failures.launchPurchaseFlow = 'ITEM_ALREADY_OWNED';

    expect(await billing.purchase('pro')).toEqual(PRO_ALREADY_OWNED);
  });

  it.each([
    ['BILLING_UNAVAILABLE', 'refused'],
    ['ITEM_ALREADY_OWNED', 'refused'],
    ['NETWORK_ERROR', 'unreachable'],
  ])('rejects %s from the purchase flow as %s', async (responseName, code) => {
    play.failures.launchPurchaseFlow = responseName;

    await expect(billing.purchase('pro')).rejects.toMatchObject({ code });
  });
});

describe('a change of tier', () => {
  it('replaces Plus with Pro immediately at the prorated price', async () => {
    play.purchases = [createPlayPurchase(PLUS, { purchaseToken: 'old' })];

    expect(await billing.purchase('pro')).toEqual(PRO_PURCHASED);
    expect(play.flows[0]?.replacement).toEqual({
      oldProductId: PLUS,
      oldPurchaseToken: 'old',
      mode: 'CHARGE_PRORATED_PRICE',
    });
  });

  it('keeps Pro until renewal after a downgrade', async () => {
    play.purchases = [createPlayPurchase(PRO)];

    expect(await billing.purchase('plus')).toEqual({ status: 'deferred' });
    expect(await billing.getEntitlement()).toEqual({
      ...PRO_ENTITLEMENT,
      purchaseId: 'flow:1',
    });
  });

  it('acknowledges the token that a downgrade issues', async () => {
    play.purchases = [createPlayPurchase(PRO)];

    await billing.purchase('plus');

    expect(play.acknowledgedTokens).toEqual(['flow:1']);
  });

  it('replaces a suspended subscription at the full price', async () => {
    play.purchases = [createPlayPurchase(PRO, { isSuspended: true })];

    expect(await billing.purchase('plus')).toMatchObject({ tier: 'plus' });
    expect(play.flows[0]?.replacement?.mode).toBe('CHARGE_FULL_PRICE');
  });
});

describe('restore', () => {
  it('returns the active subscription', async () => {
    play.purchases = [createPlayPurchase(PRO)];

    expect(await billing.restore()).toEqual(PRO_ENTITLEMENT);
  });

  it('returns null without one', async () => {
    expect(await billing.restore()).toBeNull();
  });
});

describe('a purchase completed outside the app', () => {
  const purchases = [createPlayPurchase(PRO, { isAcknowledged: false })];

  it('is acknowledged without a subscriber', async () => {
    await play.emitPurchases(purchases);

    expect(play.purchases).toMatchObject([{ isAcknowledged: true }]);
  });

  it('notifies a listener until it unsubscribes', async () => {
    const listener = jest.fn();
    const unsubscribe = billing.subscribe(listener);

    await play.emitPurchases(purchases);
    unsubscribe();
    await play.emitPurchases(purchases);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

it("opens Play's subscription center to manage a subscription", async () => {
  await billing.openSubscriptionManagement();

  expect(play.isSubscriptionCenterOpen).toBe(true);
});
