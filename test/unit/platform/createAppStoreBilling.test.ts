import { FREE_ENTITLEMENT } from '../../../src/engine/entitlement';
import { createAppStoreBilling } from '../../../src/platform/ios/createAppStoreBilling';
import { PRODUCT_IDS, type Billing } from '../../../src/services/Billing';
import {
  createEntitlement,
  createTransaction,
  EXPIRES_AT,
  FakeStoreKitModule,
} from '../../support/FakeStoreKitModule';

let storeKit: FakeStoreKitModule;
let billing: Billing;

beforeEach(() => {
  storeKit = new FakeStoreKitModule();
  billing = createAppStoreBilling(storeKit);
});

describe('getProducts', () => {
  it('returns Plus, then Pro, at the store prices', async () => {
    expect(await billing.getProducts()).toEqual([
      { tier: 'plus', displayPrice: '1,99 €' },
      { tier: 'pro', displayPrice: '3,99 €' },
    ]);
  });

  it('rejects as unreachable when a product is missing', async () => {
    storeKit.products.pop();

    await expect(billing.getProducts()).rejects.toMatchObject({
      code: 'unreachable',
      message: expect.stringContaining(PRODUCT_IDS.plus),
    });
  });
});

describe('getEntitlement', () => {
  it('returns the free tier without a subscription', async () => {
    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it('returns a cancelled subscription that is still paid for', async () => {
    storeKit.entitlements = [
      createEntitlement('plus', { willAutoRenew: false }),
    ];

    expect(await billing.getEntitlement()).toEqual({
      tier: 'plus',
      expiresAt: EXPIRES_AT,
      willRenew: false,
      nextTier: null,
      purchaseId: 'transaction-plus',
    });
  });

  it.each([
    ['a renewal', 'pro', { nextProductId: PRODUCT_IDS.pro }],
    ['a downgrade', 'plus', { nextProductId: PRODUCT_IDS.plus }],
    [
      'a cancelled subscription',
      null,
      { nextProductId: PRODUCT_IDS.plus, willAutoRenew: false },
    ],
    [
      'a grace period',
      null,
      { nextProductId: PRODUCT_IDS.pro, gracePeriodEndsAt: EXPIRES_AT + 1 },
    ],
  ])('reports %s as nextTier=%s', async (_description, nextTier, renewal) => {
    storeKit.entitlements = [createEntitlement('pro', renewal)];

    expect(await billing.getEntitlement()).toMatchObject({
      tier: 'pro',
      nextTier,
    });
  });

  it('returns the higher of two subscriptions', async () => {
    storeKit.entitlements = [
      createEntitlement('plus'),
      createEntitlement('pro'),
    ];

    expect(await billing.getEntitlement()).toMatchObject({ tier: 'pro' });
  });

  it.each([
    ['unverified', { isVerified: false }],
    ['revoked', { revokedAt: EXPIRES_AT - 1 }],
    ['upgraded', { isUpgraded: true }],
    ['for another product', { productId: 'app.bide.other' }],
  ])('ignores a transaction that is %s', async (_description, overrides) => {
    storeKit.entitlements = [
      { transaction: createTransaction('pro', overrides) },
    ];

    expect(await billing.getEntitlement()).toMatchObject({ tier: 'free' });
  });

  it('extends the expiry to the end of a grace period', async () => {
    const gracePeriodEndsAt = Date.UTC(2027, 1, 24);
    storeKit.entitlements = [createEntitlement('pro', { gracePeriodEndsAt })];

    expect(await billing.getEntitlement()).toMatchObject({
      expiresAt: gracePeriodEndsAt,
    });
  });

  it('grants an upgrade whose transaction has not arrived', async () => {
    storeKit.entitlements = [
      createEntitlement('plus', { nextProductId: PRODUCT_IDS.pro }),
    ];

    expect(await billing.getEntitlement()).toMatchObject({ tier: 'pro' });
  });

  it('ignores unverified renewal information', async () => {
    storeKit.entitlements = [
      createEntitlement('plus', {
        nextProductId: PRODUCT_IDS.pro,
        isVerified: false,
      }),
    ];

    expect(await billing.getEntitlement()).toMatchObject({ tier: 'plus' });
  });

  it('returns a locally known subscription while offline', async () => {
    storeKit.entitlements = [createEntitlement('pro')];
    storeKit.failures.getProducts = 'networkError';

    expect(await billing.getEntitlement()).toMatchObject({ tier: 'pro' });
  });

  it('returns a subscription that StoreKit omits for a moment at renewal', async () => {
    storeKit.entitlements = [createEntitlement('pro')];
    jest.spyOn(storeKit, 'getCurrentEntitlements').mockResolvedValueOnce([]);

    expect(await billing.getEntitlement()).toMatchObject({ tier: 'pro' });
  });

  it('rejects instead of returning the free tier while offline', async () => {
    storeKit.failures.getProducts = 'networkError';

    await expect(billing.getEntitlement()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  it('finishes only the verified transactions that arrived outside the app', async () => {
    const unverified = createTransaction('pro', { isVerified: false });
    storeKit.unfinishedTransactions = [createTransaction('plus'), unverified];

    await billing.getEntitlement();

    expect(storeKit.unfinishedTransactions).toEqual([unverified]);
  });

  it('never prompts for credentials', async () => {
    await billing.getEntitlement();

    expect(storeKit.calls).not.toContain('syncWithAppStore');
  });
});

describe('restore', () => {
  it('returns a subscription that only the App Store knew', async () => {
    storeKit.unsyncedEntitlements = [createEntitlement('pro')];

    expect(await billing.restore()).toMatchObject({ tier: 'pro' });
  });

  it('returns null without a subscription', async () => {
    expect(await billing.restore()).toBeNull();
  });

  it('returns the local subscription when the prompt is cancelled', async () => {
    storeKit.entitlements = [createEntitlement('plus')];
    storeKit.failures.syncWithAppStore = 'userCancelled';

    expect(await billing.restore()).toMatchObject({ tier: 'plus' });
  });

  it('rejects while offline', async () => {
    storeKit.failures.syncWithAppStore = 'networkError';

    await expect(billing.restore()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});

it('opens the subscription management sheet', async () => {
  await billing.openSubscriptionManagement();

  expect(storeKit.calls).toEqual(['showManageSubscriptions']);
});

it('notifies a listener when the management sheet closes', async () => {
  const listener = jest.fn();
  billing.subscribe(listener);

  await billing.openSubscriptionManagement();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('notifies a listener until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);

  storeKit.changes.notifyListeners();
  unsubscribe();
  storeKit.changes.notifyListeners();

  expect(listener).toHaveBeenCalledTimes(1);
});
