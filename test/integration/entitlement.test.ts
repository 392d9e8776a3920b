import { START_TIME } from '../../dev/fakes/FakeClock';
import { MS_PER_DAY } from '../../src/engine/timeUnits';
import {
  purchaseTier,
  refreshEntitlement,
  restorePurchases,
} from '../../src/store/commands/billingCommands';
import { selectSubscriptionStatus } from '../../src/store/selectors/billingSelectors';
import { selectTier } from '../../src/store/selectors/tierSelectors';
import { deferCall } from '../support/deferCall';
import { startTestApp, type TestApp } from '../support/TestApp';

const CACHE_TTL_MS = 7 * MS_PER_DAY;
const BILLING_PERIOD_MS = 30 * MS_PER_DAY;

let app: TestApp;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startTestApp();
});

function getTier() {
  return selectTier(app.getState());
}

function getStatus() {
  return selectSubscriptionStatus(app.getState());
}

function getSnapshotTiers() {
  const { watch, widgets } = app.services;
  return [watch, widgets].map(({ state }) => JSON.parse(state.snapshot!).tier);
}

async function restartAfter(durationMs: number) {
  app.services.clock.advanceTimeSilently(durationMs);
  await app.restart();
}

async function scheduleDowngrade(storeName: 'appStore' | 'googlePlay') {
  app.services.billing.setState({ storeName });
  await app.runCommand(purchaseTier('pro'));
  await app.runCommand(purchaseTier('plus'));
}

describe.each(['appStore', 'googlePlay'] as const)(
  'Pro from %s while offline',
  storeName => {
    beforeEach(async () => {
      app.services.billing.setState({ storeName });
      await app.runCommand(purchaseTier('pro'));
      app.services.billing.setMode('unreachable');
    });

    test.each([
      ['1 ms before seven days', 'pro', CACHE_TTL_MS - 1],
      ['at seven days', 'free', CACHE_TTL_MS],
      ['with the clock set back under seven days', 'pro', 1 - CACHE_TTL_MS],
      ['with the clock set back seven days', 'free', -CACHE_TTL_MS],
    ])('%s the tier is %s', async (_name, expected, offsetMs) => {
      await restartAfter(offsetMs);

      expect(getTier()).toBe(expected);
    });

    test('a failed query does not extend the seven days', async () => {
      await restartAfter(CACHE_TTL_MS - MS_PER_DAY);
      await restartAfter(MS_PER_DAY);

      expect(getStatus()).toEqual({ kind: 'unverified', tier: 'pro' });
    });

    test('the tier returns on foreground once the store answers', async () => {
      await restartAfter(CACHE_TTL_MS);
      app.services.billing.setMode('normal');
      app.services.lifecycle.reenterForeground();
      await jest.advanceTimersByTimeAsync(0);

      expect(getTier()).toBe('pro');
    });
  },
);

describe('the subscription status', () => {
  test('has the renewal date that the App Store reports', async () => {
    await app.runCommand(purchaseTier('plus'));

    expect(getStatus()).toEqual({
      kind: 'renewing',
      tier: 'plus',
      periodEnd: START_TIME + BILLING_PERIOD_MS,
    });
  });

  test('has no date on Google Play', async () => {
    app.services.billing.setState({ storeName: 'googlePlay' });
    await app.runCommand(purchaseTier('plus'));

    expect(getStatus()).toEqual({
      kind: 'renewing',
      tier: 'plus',
      periodEnd: null,
    });
  });

  test('has no date once the renewal date passes offline', async () => {
    await app.runCommand(purchaseTier('plus'));
    await restartAfter(BILLING_PERIOD_MS - MS_PER_DAY);
    app.services.billing.setMode('unreachable');
    await app.advanceTime(MS_PER_DAY);

    expect(getStatus()).toEqual({
      kind: 'renewing',
      tier: 'plus',
      periodEnd: null,
    });
  });

  test('is free once a cancelled subscription ends offline', async () => {
    await app.runCommand(purchaseTier('plus'));
    app.services.billing.cancelRenewal();
    await restartAfter(BILLING_PERIOD_MS - MS_PER_DAY);
    app.services.billing.setMode('unreachable');
    await app.advanceTime(MS_PER_DAY);

    expect(getStatus()).toEqual({ kind: 'free' });
  });
});

describe('a purchase', () => {
  test('is not overwritten by a query that started before it', async () => {
    const releaseQuery = deferCall(app.services.billing, 'getEntitlement');
    const query = app.runCommand(refreshEntitlement());
    await app.runCommand(purchaseTier('pro'));
    releaseQuery();
    await query;

    expect(getTier()).toBe('pro');
  });

  test.each([
    'pending',
    'cancelled',
    'refused',
    'unreachable',
    'unavailable',
  ] as const)('that is %s unlocks nothing', async mode => {
    app.services.billing.setMode(mode);

    expect(await app.runCommand(purchaseTier('pro'))).toBe(mode);
    expect(getTier()).toBe('free');
  });

  test('that could not be cached unlocks at the next launch', async () => {
    app.services.storage.failWritesFrom(1);
    expect(await app.runCommand(purchaseTier('pro'))).toBe('storageFailed');

    app.services.storage.clearFailures();
    await app.restart();
    expect(getTier()).toBe('pro');
  });

  test('of a lower tier takes effect at renewal', async () => {
    await app.runCommand(purchaseTier('pro'));
    expect(await app.runCommand(purchaseTier('plus'))).toBe('deferred');
    expect(getTier()).toBe('pro');

    await restartAfter(BILLING_PERIOD_MS);
    expect(getTier()).toBe('plus');
  });
});

describe.each([
  ['appStore', START_TIME + BILLING_PERIOD_MS],
  ['googlePlay', null],
] as const)('a downgrade on %s', (storeName, periodEnd) => {
  beforeEach(() => scheduleDowngrade(storeName));

  test.each(['normal', 'unreachable'] as const)(
    'is still scheduled after a relaunch with the store %s',
    async mode => {
      app.services.billing.setMode(mode);
      await restartAfter(MS_PER_DAY);

      expect(getStatus()).toEqual({
        kind: 'changing',
        tier: 'pro',
        nextTier: 'plus',
        periodEnd,
      });
    },
  );

  test('is superseded by a cancellation in the store', async () => {
    app.services.billing.cancelRenewal();
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus()).toEqual({ kind: 'ending', tier: 'pro', periodEnd });
  });
});

describe('a downgrade', () => {
  test('that is revoked in the App Store leaves Pro renewing', async () => {
    await scheduleDowngrade('appStore');
    app.services.billing.changeRenewal('pro');
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus()).toMatchObject({ kind: 'renewing', tier: 'pro' });
  });

  test('takes effect on its date with the app open and offline', async () => {
    await scheduleDowngrade('appStore');
    await restartAfter(BILLING_PERIOD_MS - 1);
    app.services.billing.setMode('unreachable');
    app.services.clock.advanceTimeSilently(1);
    await jest.advanceTimersByTimeAsync(1);

    expect(getStatus()).toMatchObject({ kind: 'renewing', tier: 'plus' });
  });

  test('on another Google Play device makes the renewal unknown', async () => {
    app.services.billing.setState({ storeName: 'googlePlay' });
    await app.runCommand(purchaseTier('pro'));
    app.services.billing.changeRenewal('plus');
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus()).toMatchObject({ kind: 'renewalUnknown', tier: 'pro' });
  });

  test('does not apply to a later Google Play purchase of Pro', async () => {
    await scheduleDowngrade('googlePlay');
    app.services.billing.setTier('pro');
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus()).toMatchObject({ kind: 'renewalUnknown', tier: 'pro' });
  });

  test('succeeds although the query after it fails', async () => {
    await app.runCommand(purchaseTier('pro'));
    jest
      .spyOn(app.services.billing, 'getEntitlement')
      .mockRejectedValueOnce(new Error('simulated failure'));

    expect(await app.runCommand(purchaseTier('plus'))).toBe('deferred');
  });
});

describe('a restore', () => {
  beforeEach(() => app.runCommand(purchaseTier('pro')));

  test('that finds nothing ends a cached subscription', async () => {
    app.services.billing.setState({ subscription: null });

    expect(await app.runCommand(restorePurchases())).toBe('notFound');
    expect(getTier()).toBe('free');
  });

  test('that fails keeps the cached subscription', async () => {
    app.services.billing.setMode('unreachable');

    expect(await app.runCommand(restorePurchases())).toBe('unreachable');
    expect(getTier()).toBe('pro');
  });
});

describe('the watch and widget snapshots', () => {
  test('follow a purchase without an explicit reconcile', async () => {
    await app.runtime.store.dispatch(purchaseTier('pro'));
    await jest.advanceTimersByTimeAsync(0);

    expect(getSnapshotTiers()).toEqual(['pro', 'pro']);
  });

  test('follow a cache that expires with the app open', async () => {
    await app.runCommand(purchaseTier('pro'));
    app.services.billing.setMode('unreachable');
    await app.advanceTime(CACHE_TTL_MS - 1);
    app.services.clock.advanceTimeSilently(1);
    await jest.advanceTimersByTimeAsync(1);

    expect(getSnapshotTiers()).toEqual(['free', 'free']);
  });
});

test('an active subscription outlasts seven days with the app open and online', async () => {
  await app.runCommand(purchaseTier('pro'));
  await app.advanceTime(CACHE_TTL_MS + MS_PER_DAY);
  await jest.advanceTimersByTimeAsync(0);

  expect(getTier()).toBe('pro');
});
