import type { Entitlement } from '../engine/entitlement';
import type { PaidTier } from '../engine/tiers';
import type { Subscribable } from './Subscribable';

/** Monthly auto-renewing subscriptions, with the same ids in both stores. */
export const PRODUCT_IDS: Readonly<Record<PaidTier, string>> = {
  plus: 'app.bide.plus.monthly',
  pro: 'app.bide.pro.monthly',
};

export interface Product {
  readonly tier: PaidTier;
  /** The monthly price as the store formats it. */
  readonly displayPrice: string;
}

export type PurchaseResult =
  | ({ readonly status: 'purchased' } & Entitlement)
  /** `pending` awaits approval or payment. `deferred` is a downgrade that starts at renewal. */
  | { readonly status: 'pending' | 'deferred' | 'cancelled' };

/** `unavailable`: no store on this device. `unreachable`: retryable. `refused`: declined. */
export type BillingErrorCode = 'unavailable' | 'unreachable' | 'refused';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, detail: string) {
    super(`Billing failed with code=${code}: ${detail}`);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** Rejects with `BillingError`. Notifies when a purchase changes outside `purchase`. */
export interface Billing extends Subscribable {
  getProducts(): Promise<readonly Product[]>;
  purchase(tierId: PaidTier): Promise<PurchaseResult>;
  /** May prompt for credentials. Returns null when no subscription is active. */
  restore(): Promise<Entitlement | null>;
  /** Never prompts. Returns the free tier when no subscription is active. */
  getEntitlement(): Promise<Entitlement>;
  openSubscriptionManagement(): Promise<void>;
}
