import type { DeviceState, Settings } from '../../database/rootSchema';
import { findLedger } from '../../engine/ledger';
import type { Ledger } from '../../engine/records';
import type { WatchTap } from '../../engine/watch/messages';
import type { AppData } from '../../repositories/DataRepository';
import type { DataState } from '../slices/dataSlice';
import type { RootState } from '../types';

export function selectStorageStatus(state: RootState): DataState['status'] {
  return state.data.status;
}

/** Throws until storage has opened, so that nothing can treat an unread store as empty. */
export function selectData({ data }: RootState): AppData {
  if (data.status !== 'ready') {
    throw new Error(
      `Data was read while the storage status is "${data.status}"`,
    );
  }
  return data.value;
}

export function selectLedgers(state: RootState): readonly Ledger[] {
  return selectData(state).ledgers;
}

export function selectLedger(
  state: RootState,
  itemId: string,
): Ledger | undefined {
  return findLedger(selectLedgers(state), itemId);
}

export function selectDeviceState(state: RootState): DeviceState {
  return selectData(state).device;
}

export function selectSettings(state: RootState): Settings {
  return selectDeviceState(state).settings;
}

export function selectCurrency(state: RootState): string {
  return selectSettings(state).currency;
}

export function selectHeldUses(state: RootState): readonly WatchTap[] {
  return selectDeviceState(state).heldUses;
}

export function selectHasCorruptionNotice(state: RootState): boolean {
  return selectDeviceState(state).hasCorruptionNotice;
}
