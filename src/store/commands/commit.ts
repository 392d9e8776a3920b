import type { DeviceState } from '../../database/rootSchema';
import { findLedger, replaceLedger } from '../../engine/ledger';
import type { Ledger, Timestamp } from '../../engine/records';
import type { AppData } from '../../repositories/DataRepository';
import { selectData } from '../selectors/dataSelectors';
import { dataStored } from '../slices/dataSlice';
import type { Command } from '../types';

/** The only write path: stores the change atomically, and then shows it. */
export function commitData(
  getChanges: (data: AppData, now: Timestamp) => Partial<AppData>,
): Command {
  return (dispatch, getState, { services, repository }) => {
    const now = services.clock.now();
    const current = selectData(getState());
    const data = { ...current, ...getChanges(current, now) };
    if (data.ledgers !== current.ledgers || data.device !== current.device) {
      repository.saveData(data);
      dispatch(dataStored({ data, now }));
    }
  };
}

/** Does nothing if `itemId` is unknown. */
export function commitLedger(
  itemId: string,
  updateLedger: (ledger: Ledger, now: Timestamp) => Ledger,
): Command {
  return commitData(({ ledgers }, now) => {
    const ledger = findLedger(ledgers, itemId);
    return ledger
      ? { ledgers: replaceLedger(ledgers, updateLedger(ledger, now)) }
      : {};
  });
}

export function commitDeviceState(changes: Partial<DeviceState>): Command {
  return commitData(({ device }) => ({ device: { ...device, ...changes } }));
}
