import { lazy, Suspense, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/AppText';
import { ListRow } from '../../../../components/ListRow';
import { Sheet } from '../../../../components/Sheet';
import { useAppSelector } from '../../../../hooks/useAppSelector';
import { useCommand } from '../../../../hooks/useCommand';
import { useRuntime } from '../../../../hooks/useRuntime';
import type { ItemState } from '../../../../engine/replay';
import { updateSettings } from '../../../../store/commands/settingsCommands';
import { selectCurrency } from '../../../../store/selectors/dataSelectors';
import { selectItemStates } from '../../../../store/selectors/itemSelectors';
import { RelabelDialog } from './RelabelDialog';

// The currency and country data is evaluated when the picker first opens.
const CurrencyPicker = lazy(async () => ({
  default: (await import('./CurrencyPicker')).CurrencyPicker,
}));

export function CurrencyRow(): ReactElement {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const runCommand = useCommand();
  const currency = useAppSelector(selectCurrency);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [itemsToRelabel, setItemsToRelabel] = useState<readonly ItemState[]>(
    [],
  );

  function changeCurrency(code: string): void {
    if (runCommand(updateSettings({ currency: code })).ok) {
      const itemStates = selectItemStates(store.getState());
      setItemsToRelabel(
        itemStates.filter(({ item }) => item.currency !== code),
      );
      setIsPickerOpen(false);
    }
  }

  return (
    <>
      <ListRow
        icon="cash-multiple"
        title={t('settings.currency.title')}
        subtitle={t('settings.currency.detail')}
        trailing={<AppText color="textSecondary">{currency}</AppText>}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      <Sheet
        isOpen={isPickerOpen}
        isScrollable={false}
        title={t('settings.currency.title')}
        onClose={() => setIsPickerOpen(false)}
      >
        <Suspense>
          <CurrencyPicker selectedCode={currency} onSelect={changeCurrency} />
        </Suspense>
      </Sheet>
      <RelabelDialog
        currency={currency}
        itemStates={itemsToRelabel}
        onClose={() => setItemsToRelabel([])}
      />
    </>
  );
}
