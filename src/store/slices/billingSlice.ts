import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PaidTier } from '../../engine/tiers';

/** The tier being purchased, or a restore. */
export type BillingCall = PaidTier | 'restore';

/** Never persisted. In the store because a call outlives the screen that started it. */
export interface BillingActivity {
  readonly activeCall: BillingCall | null;
}

export const billingSlice = createSlice({
  name: 'billing',
  initialState: (): BillingActivity => ({ activeCall: null }),
  reducers: {
    billingCallStarted: (
      _state,
      action: PayloadAction<BillingCall>,
    ): BillingActivity => ({ activeCall: action.payload }),
    billingCallEnded: (): BillingActivity => ({ activeCall: null }),
  },
});

export const { billingCallStarted, billingCallEnded } = billingSlice.actions;
