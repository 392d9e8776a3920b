import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { ListCell } from '../../../../components/ListCell';
import { SearchField } from '../../../../components/SearchField';
import { useDelayedValue } from '../../../../hooks/useDelayedValue';
import { usePreferences } from '../../../../hooks/usePreferences';
import { CurrencyOption } from './CurrencyOption';
import { styles } from './CurrencyPicker.styles';
import { searchCurrencies, type Currency } from './searchCurrencies';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'JPY'];

interface CurrencyPickerProps {
  readonly selectedCode: string;
  onSelect(code: string): void;
}

export function CurrencyPicker({
  selectedCode,
  onSelect,
}: CurrencyPickerProps): ReactElement {
  const { t } = useTranslation();
  const deviceCode = usePreferences().currency;
  const listRef = useRef<FlashListRef<Currency>>(null);
  const [query, setQuery] = useState('');
  const delayedQuery = useDelayedValue(query);
  const matches = useMemo(
    () =>
      searchCurrencies(delayedQuery, [
        selectedCode,
        deviceCode,
        ...COMMON_CODES,
      ]),
    [delayedQuery, selectedCode, deviceCode],
  );

  const renderOption = useCallback<ListRenderItem<Currency>>(
    ({ item: currency }) => (
      <CurrencyOption
        currency={currency}
        isSelected={currency.code === selectedCode}
        onPress={() => onSelect(currency.code)}
      />
    ),
    [onSelect, selectedCode],
  );

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <>
      <SearchField
        label={t('settings.currency.search')}
        placeholder={t('settings.currency.searchPlaceholder')}
        value={query}
        onChangeText={changeQuery}
      />
      {matches.length === 0 ? (
        <AppText role="status" color="textSecondary" style={styles.note}>
          {t('settings.currency.noResults')}
        </AppText>
      ) : (
        <View
          role="radiogroup"
          aria-label={t('settings.currency.title')}
          style={styles.options}
        >
          <FlashList
            ref={listRef}
            data={matches}
            CellRendererComponent={ListCell}
            keyExtractor={currency => currency.code}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            ListFooterComponent={
              <AppText
                variant="caption"
                color="textSecondary"
                isCentered
                style={styles.note}
              >
                {t('settings.currency.credit')}
              </AppText>
            }
            renderItem={renderOption}
          />
        </View>
      )}
    </>
  );
}
