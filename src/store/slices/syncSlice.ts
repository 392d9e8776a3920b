import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncErrorCode } from '../../services/SyncStore';

export type SyncFailure =
  | { readonly reason: SyncErrorCode | 'storageFailed' }
  | { readonly reason: 'accountChanged'; readonly accountId: string };

/** Never persisted. What must survive a restart is in `DeviceState.sync`. */
export interface SyncActivity {
  readonly isRunning: boolean;
  /** Of the last finished sync or access request. */
  readonly failure: SyncFailure | null;
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState: (): SyncActivity => ({ isRunning: false, failure: null }),
  reducers: {
    syncStarted: (state): SyncActivity => ({ ...state, isRunning: true }),
    syncEnded: (
      _state,
      action: PayloadAction<SyncFailure | null>,
    ): SyncActivity => ({ isRunning: false, failure: action.payload }),
  },
});

export const { syncStarted, syncEnded } = syncSlice.actions;
