import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { DataRepository } from '../repositories/DataRepository';
import type { Services } from '../services/Services';
import type { BillingActivity } from './slices/billingSlice';
import type { DataState } from './slices/dataSlice';
import type { Environment } from './slices/environmentSlice';
import type { SyncActivity } from './slices/syncSlice';

export interface RootState {
  readonly billing: BillingActivity;
  readonly data: DataState;
  readonly environment: Environment;
  readonly sync: SyncActivity;
}

export interface CommandContext {
  readonly services: Services;
  readonly repository: DataRepository;
}

/** A command returns only once its write is stored, and otherwise throws `StorageWriteError`. */
export type Command<Result = void> = ThunkAction<
  Result,
  RootState,
  CommandContext,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<
  RootState,
  CommandContext,
  UnknownAction
>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
