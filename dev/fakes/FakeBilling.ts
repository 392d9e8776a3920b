import {
  FREE_ENTITLEMENT,
  type Entitlement,
} from '../../src/engine/entitlement';
import type { Timestamp } from '../../src/engine/records';
import { compareTiers, type PaidTier, type Tier } from '../../src/engine/tiers';
import { MS_PER_DAY } from '../../src/engine/timeUnits';
import {
  BillingError,
  type Billing,
  type BillingErrorCode,
  type Product,
  type PurchaseResult,
} from '../../src/services/Billing';
import type { Clock } from '../../src/services/Clock';
import { simulateLatency } from './simulateLatency';
import { StatefulFake } from './StatefulFake';

/** `pending` and `cancelled` apply to `purchase`; `refused` to `purchase` and `restore`. */
export type BillingMode = 'normal' | 'pending' | 'cancelled' | BillingErrorCode;

interface Subscription {
  readonly tier: PaidTier;
  readonly periodEnd: Timestamp;
  /** The tier from `periodEnd` onwards. `free` means that it does not renew. */
  readonly renewalTier: Tier;
}

interface BillingState {
  mode: BillingMode;
  latencyMs: number;
  /** Google Play reports no expiry date and no deferred downgrade. */
  storeName: 'appStore' | 'googlePlay';
  subscription: Subscription | null;
  /** The tier of a purchase that awaits approval. */
  pendingTier: PaidTier | null;
}

const BILLING_PERIOD_MS = 30 * MS_PER_DAY;
const PRODUCTS: readonly Product[] = [
  { tier: 'plus', displayPrice: '$1.99' },
  { tier: 'pro', displayPrice: '$3.99' },
];

/** Its state is the store account's, so it is independent of the app's storage and its failures. */
export class FakeBilling extends StatefulFake<BillingState> implements Billing {
  readonly calls: (keyof Billing)[] = [];
  private readonly clock: Clock;

  constructor(clock: Clock) {
    super({
      mode: 'normal',
      latencyMs: 0,
      storeName: 'appStore',
      subscription: null,
      pendingTier: null,
    });
    this.clock = clock;
  }

  async getProducts(): Promise<readonly Product[]> {
    await this.beginCall('getProducts');
    return PRODUCTS;
  }

  async purchase(tierId: PaidTier): Promise<PurchaseResult> {
    await this.beginCall('purchase');
    this.assertNotRefused();
    if (this.state.mode === 'cancelled') {
      return { status: 'cancelled' };
    }
    if (this.state.mode === 'pending') {
      this.setState({ pendingTier: tierId });
      return { status: 'pending' };
    }
    if (compareTiers(tierId, this.getTier()) < 0) {
      this.setRenewalTier(tierId);
      return { status: 'deferred' };
    }
    this.replaceSubscription(tierId);
    return { status: 'purchased', ...this.readEntitlement(), nextTier: tierId };
  }

  async restore(): Promise<Entitlement | null> {
    await this.beginCall('restore');
    this.assertNotRefused();
    return this.getTier() === 'free' ? null : this.readEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.beginCall('getEntitlement');
    return this.readEntitlement();
  }

  async openSubscriptionManagement(): Promise<void> {
    await this.beginCall('openSubscriptionManagement');
  }

  getTier(): Tier {
    return this.readEntitlement().tier;
  }

  /** Simulates a change made outside the app, and notifies the app. */
  setTier(tier: Tier): void {
    this.replaceSubscription(tier);
    this.notifyListeners();
  }

  setMode(mode: BillingMode): void {
    this.setState({ mode });
  }

  setLatency(latencyMs: number): void {
    this.setState({ latencyMs });
  }

  expireSubscription(): void {
    this.setTier('free');
  }

  /** Simulates choosing the next period's tier in the store's own UI, and notifies the app. */
  changeRenewal(renewalTier: Tier): void {
    this.setRenewalTier(renewalTier);
    this.notifyListeners();
  }

  /** Keeps the tier until the end of the paid period. */
  cancelRenewal(): void {
    this.changeRenewal('free');
  }

  approvePendingPurchase(): void {
    if (this.state.pendingTier === null) {
      throw new Error('Cannot approve a purchase: pendingTier is null');
    }
    this.setTier(this.state.pendingTier);
  }

  private async beginCall(method: keyof Billing): Promise<void> {
    this.calls.push(method);
    await simulateLatency(this.state.latencyMs);
    const { mode } = this.state;
    if (mode === 'unavailable' || mode === 'unreachable') {
      throw new BillingError(mode, `simulated failure of ${method}`);
    }
  }

  private assertNotRefused(): void {
    if (this.state.mode === 'refused') {
      throw new BillingError('refused', 'simulated refusal');
    }
  }

  private replaceSubscription(tier: Tier): void {
    const periodEnd = this.clock.now() + BILLING_PERIOD_MS;
    this.setState({
      subscription:
        tier === 'free' ? null : { tier, periodEnd, renewalTier: tier },
      pendingTier: null,
    });
  }

  private setRenewalTier(renewalTier: Tier): void {
    const active = this.getActiveSubscription();
    this.setState({ subscription: active && { ...active, renewalTier } });
  }

  /** Applies the renewals that are due by the clock. */
  private getActiveSubscription(): Subscription | null {
    const { subscription } = this.state;
    const now = this.clock.now();
    if (subscription === null || now < subscription.periodEnd) {
      return subscription;
    }
    const { renewalTier, periodEnd } = subscription;
    if (renewalTier === 'free') {
      return null;
    }
    const renewalCount = Math.floor((now - periodEnd) / BILLING_PERIOD_MS) + 1;
    return {
      tier: renewalTier,
      renewalTier,
      periodEnd: periodEnd + renewalCount * BILLING_PERIOD_MS,
    };
  }

  /** Differs after each purchase or plan change, but not after a renewal, like Play's token. */
  private getPurchaseId(): string | null {
    const { subscription } = this.state;
    return (
      subscription &&
      `${subscription.tier}:${subscription.renewalTier}:${subscription.periodEnd}`
    );
  }

  private readEntitlement(): Entitlement {
    const active = this.getActiveSubscription();
    if (active === null) {
      return FREE_ENTITLEMENT;
    }
    const { tier, periodEnd, renewalTier } = active;
    const isGooglePlay = this.state.storeName === 'googlePlay';
    const isNextTierHidden = isGooglePlay && tier === 'pro';
    return {
      tier,
      expiresAt: isGooglePlay ? null : periodEnd,
      willRenew: renewalTier !== 'free',
      nextTier: renewalTier === 'free' || isNextTierHidden ? null : renewalTier,
      purchaseId: this.getPurchaseId(),
    };
  }
}
