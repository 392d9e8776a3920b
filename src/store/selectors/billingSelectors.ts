import { getSubscriptionStatus } from '../../engine/subscriptionStatus';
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
