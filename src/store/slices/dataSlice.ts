import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { Timestamp } from '../../engine/records';
import type { AppData } from '../../repositories/DataRepository';

export type StorageFailure = 'unreadable' | 'corrupt' | 'newerFormat';

export type DataState =
  | { readonly status: 'loading' | StorageFailure; readonly value: null }
  | { readonly status: 'ready'; readonly value: AppData };

/** Mirrors what the repository has stored, and changes only after it has. */
export const dataSlice = createSlice({
  name: 'data',
  initialState: (): DataState => ({ status: 'loading', value: null }),
  reducers: {
    // A shallow freeze stops Immer from walking and deep-freezing every log.
    dataStored: (
      _state,
      action: PayloadAction<{ data: AppData; now: Timestamp }>,
    ): DataState => freeze({ status: 'ready', value: action.payload.data }),
    loadFailed: (_state, action: PayloadAction<StorageFailure>): DataState => ({
      status: action.payload,
      value: null,
    }),
  },
});

export const { dataStored, loadFailed } = dataSlice.actions;
