import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemInput } from '../../engine/records';
import type { ItemState } from '../../engine/replay';
import { useAddItem } from '../../hooks/useAddItem';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCommand } from '../../hooks/useCommand';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useNotice } from '../../hooks/useNotice';
import type { RootNavigation } from '../../navigation/types';
import { deleteItem, editItem } from '../../store/commands/itemCommands';
import { selectCurrency } from '../../store/selectors/dataSelectors';
import { selectItemState } from '../../store/selectors/itemSelectors';
import { useItemFields, type ItemFields } from './useItemFields';

interface ItemForm {
  readonly fields: ItemFields;
  /** Undefined for a new item and once the item is deleted. */
  readonly itemState: ItemState | undefined;
  readonly isDeletedElsewhere: boolean;
  /** True once the item is saved or deleted. */
  isCommitted(): boolean;
  saveItem(input: ItemInput): void;
  removeItem(): void;
}

export function useItemForm(itemId: string | undefined): ItemForm {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const runCommand = useCommand();
  const tryAddItem = useAddItem();
  const showNotice = useNotice();
  // A ref, because a second tap and the discard guard both read it before the next render.
  const isCommittedRef = useRef(false);

  const defaultCurrency = useAppSelector(selectCurrency);
  const itemState = useAppSelector(state =>
    itemId === undefined ? undefined : selectItemState(state, itemId),
  );
  // Keeps the fields filled if sync deletes the item while the form is open.
  const lastItemState = useLastDefined(itemState);
  const fields = useItemFields(
    lastItemState,
    itemState?.item.currency ?? defaultCurrency,
  );

  return {
    fields,
    itemState,
    isDeletedElsewhere: itemId !== undefined && itemState === undefined,
    isCommitted: () => isCommittedRef.current,
    saveItem(input: ItemInput): void {
      if (isCommittedRef.current) {
        return;
      }
      isCommittedRef.current = itemState
        ? runCommand(editItem(itemState.item.id, input)).ok
        : tryAddItem(input);
      if (isCommittedRef.current) {
        navigation.goBack();
      }
    },
    removeItem(): void {
      if (itemState && runCommand(deleteItem(itemState.item.id)).ok) {
        const { name } = itemState.item;
        showNotice({ message: t('itemForm.delete.done', { name }) });
        isCommittedRef.current = true;
        navigation.popToTop();
      }
    },
  };
}
