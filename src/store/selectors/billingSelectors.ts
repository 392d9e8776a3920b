import { getSubscriptionStatus } from '../../engine/subscriptionStatus';
import type { PaidTier } from '../../engine/tiers';
import type { BillingCall } from '../slices/billingSlice';
import type { RootState } from '../types';
import { createAppSelector } from './createAppSelector';
import { selectNow } from './environmentSelectors';
import { selectEntitlement } from './tierSelectors';

export function selectActiveBillingCall(state: RootState): BillingCall | null {
  return state.billing.activeCall;
}

export const selectSubscriptionStatus = createAppSelector(
  [selectEntitlement, selectNow],
  getSubscriptionStatus,
);

/** The tier that replaces the current one at the next renewal, if any. */
export function selectScheduledTier(state: RootState): PaidTier | null {
  const status = selectSubscriptionStatus(state);
  return status.kind === 'changing' ? status.nextTier : null;
}
