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

it('buys the product of the requested tier', async () => {
  storeKit.purchaseResult = { status: 'pending' };

  await billing.purchase('pro');

  expect(storeKit.purchasedProductIds).toEqual([PRODUCT_IDS.pro]);
});

it('grants a purchase before the current entitlements list it', async () => {
  storeKit.purchaseResult = {
    status: 'success',
    transaction: createTransaction('plus'),
  };

  expect(await billing.purchase('plus')).toEqual({
    status: 'purchased',
    tier: 'plus',
    expiresAt: EXPIRES_AT,
    willRenew: true,
    nextTier: null,
    purchaseId: 'transaction-plus',
  });
});

it('finishes a verified purchase', async () => {
  storeKit.purchaseResult = {
    status: 'success',
    transaction: createTransaction('plus'),
  };

  await billing.purchase('plus');

  expect(storeKit.unfinishedTransactions).toEqual([]);
});

it('finishes an earlier transaction before it buys', async () => {
  storeKit.unfinishedTransactions = [createTransaction('plus')];
  storeKit.purchaseResult = { status: 'pending' };

  await billing.purchase('plus');

  expect(storeKit.calls.slice(-2)).toEqual(['finishTransaction', 'purchase']);
});

it('refuses an unverified purchase and leaves it unfinished', async () => {
  const transaction = createTransaction('pro', { isVerified: false });
  storeKit.purchaseResult = { status: 'success', transaction };

  await expect(billing.purchase('pro')).rejects.toMatchObject({
    code: 'refused',
  });
  expect(storeKit.unfinishedTransactions).toEqual([transaction]);
});

it('grants an upgrade at once', async () => {
  storeKit.entitlements = [createEntitlement('plus')];
  storeKit.purchaseResult = {
    status: 'success',
    transaction: createTransaction('pro'),
  };

  expect(await billing.purchase('pro')).toMatchObject({
    status: 'purchased',
    tier: 'pro',
  });
});

it('reports an upgrade that StoreKit has not confirmed as pending', async () => {
  storeKit.purchaseResult = {
    status: 'success',
    transaction: createTransaction('plus'),
  };

  expect(await billing.purchase('pro')).toEqual({ status: 'pending' });
});

it('defers a downgrade until renewal', async () => {
  storeKit.entitlements = [
    createEntitlement('pro', { nextProductId: PRODUCT_IDS.plus }),
  ];
  storeKit.purchaseResult = {
    status: 'success',
    transaction: createTransaction('pro'),
  };

  expect(await billing.purchase('plus')).toEqual({ status: 'deferred' });
});

it.each([
  ['pending', 'pending'],
  ['userCancelled', 'cancelled'],
] as const)('reports the result %s as %s', async (status, expectedStatus) => {
  storeKit.purchaseResult = { status };

  expect(await billing.purchase('plus')).toEqual({ status: expectedStatus });
});

it('reports a thrown cancellation as cancelled', async () => {
  storeKit.failures.purchase = 'userCancelled';

  expect(await billing.purchase('plus')).toEqual({ status: 'cancelled' });
});

it.each([
  ['networkError', 'unreachable'],
  ['systemError', 'unreachable'],
  ['purchaseError', 'refused'],
  ['notAvailableInStorefront', 'unavailable'],
])('maps the error %s to %s', async (nativeCode, expectedCode) => {
  storeKit.failures.purchase = nativeCode;

  await expect(billing.purchase('plus')).rejects.toMatchObject({
    name: 'BillingError',
    code: expectedCode,
  });
});
