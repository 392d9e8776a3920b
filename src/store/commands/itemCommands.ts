import {
  applyItemDeletion,
  applyItemEdit,
  createItemLedger,
} from '../../engine/itemChanges';
import type { ItemInput } from '../../engine/records';
import { selectCurrency } from '../selectors/dataSelectors';
import { selectCanAddItem } from '../selectors/tierSelectors';
import type { Command } from '../types';
import { commitData, commitLedger } from './commit';

export type AddItemResult =
  | { readonly status: 'added'; readonly itemId: string }
  | { readonly status: 'limitReached' };

export function addItem(
  input: ItemInput,
  templateId: string | null = null,
): Command<AddItemResult> {
  return (dispatch, getState, { services }) => {
    if (!selectCanAddItem(getState())) {
      return { status: 'limitReached' };
    }
    const currency = selectCurrency(getState());
    const ledger = createItemLedger(
      { ...input, currency, templateId },
      services.clock.now(),
      services.createId,
    );
    dispatch(commitData(({ ledgers }) => ({ ledgers: [...ledgers, ledger] })));
    return { status: 'added', itemId: ledger.itemId };
  };
}

export function editItem(itemId: string, changes: Partial<ItemInput>): Command {
  return (dispatch, _getState, { services }) =>
    dispatch(
      commitLedger(itemId, (ledger, now) =>
        applyItemEdit(ledger, changes, now, services.createId),
      ),
    );
}

export function deleteItem(itemId: string): Command {
  return commitLedger(itemId, applyItemDeletion);
}
