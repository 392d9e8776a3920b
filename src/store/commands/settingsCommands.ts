import type { Settings } from '../../database/rootSchema';
import { applyItemEdit } from '../../engine/itemChanges';
import type { Command } from '../types';
import { commitData } from './commit';

export function updateSettings(changes: Partial<Settings>): Command {
  return commitData(({ device }) => ({
    device: { ...device, settings: { ...device.settings, ...changes } },
  }));
}

/** Sets the currency of new items, and relabels existing ones without converting amounts. */
export function relabelCurrency(currency: string): Command {
  return (dispatch, _getState, { services }) =>
    dispatch(
      commitData(({ ledgers, device }, now) => ({
        ledgers: ledgers.map(ledger =>
          applyItemEdit(ledger, { currency }, now, services.createId),
        ),
        device: { ...device, settings: { ...device.settings, currency } },
      })),
    );
}
