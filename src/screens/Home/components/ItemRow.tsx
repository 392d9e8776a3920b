import { useNavigation } from '@react-navigation/native';
import {
  memo,
  useEffect,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ItemGauge } from '../../../components/ItemGauge';
import { Touchable } from '../../../components/Touchable';
import type { Item } from '../../../engine/records';
import type { ItemState } from '../../../engine/replay';
import { useCountdown } from '../../../hooks/useCountdown';
import { useGaugeLabel } from '../../../hooks/useGaugeLabel';
import { useServices } from '../../../hooks/useServices';
import { useTermsLabel } from '../../../hooks/useTermsLabel';
import { ITEM_ACTIONS } from './itemActions';
import { CONDENSED_GAUGE_SIZE, GAUGE_SIZE, styles } from './ItemRow.styles';
import { ItemRowText } from './ItemRowText';
import type { RowLayout } from './useRowLayout';

interface ItemRowProps {
  readonly itemState: ItemState;
  readonly layout: RowLayout;
  /** Shared by all rows: the id of the item whose sheet is open. */
  readonly openItemIdRef: RefObject<string | null>;
  onOpenMenu(item: Item): void;
}

export const ItemRow = memo(function ItemRowView({
  itemState,
  layout,
  openItemIdRef,
  onOpenMenu,
}: ItemRowProps): ReactElement {
  const { item, cooldownEndsAt, cooldownSeconds, costPerUse } = itemState;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const remainingMs = useCountdown(cooldownEndsAt);
  const gaugeLabel = useGaugeLabel(item.name, remainingMs);
  const terms = useTermsLabel(
    { amount: costPerUse, currency: item.currency },
    cooldownSeconds,
  );
  const isStacked = layout === 'stacked';
  const isCondensed = layout === 'compact' || layout === 'narrow';
  const params = { itemId: item.id };

  // A row that changes column remounts, so the closing sheet cannot return the focus to it.
  const rowRef = useRef<View>(null);
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (openItemIdRef.current === item.id) {
          openItemIdRef.current = null;
          rowRef.current?.focus();
        }
      }),
    [item.id, navigation, openItemIdRef],
  );

  function openUseSheet(): void {
    openItemIdRef.current = item.id;
    navigation.navigate('UseItem', params);
  }

  function openItemForm(): void {
    haptics.playEffect('selection');
    navigation.navigate('ItemForm', params);
  }

  function runAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    const action = ITEM_ACTIONS.find(
      ({ route }) => route === nativeEvent.actionName,
    );
    if (action) {
      navigation.navigate(action.route, params);
    }
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        ref={rowRef}
        aria-label={`${gaugeLabel}, ${terms}`}
        accessibilityHint={t('home.row.hint')}
        accessibilityActions={ITEM_ACTIONS.map(({ route, labelKey }) => ({
          name: route,
          label: t(labelKey),
        }))}
        onAccessibilityAction={runAccessibilityAction}
        onPress={openUseSheet}
        onLongPress={openItemForm}
        style={[
          styles.row,
          isCondensed && styles.condensedRow,
          isStacked && styles.stackedRow,
        ]}
      >
        <ItemGauge
          emoji={item.emoji}
          remainingMs={remainingMs}
          cooldownSeconds={cooldownSeconds}
          size={isCondensed ? CONDENSED_GAUGE_SIZE : GAUGE_SIZE}
        />
        <ItemRowText
          name={item.name}
          terms={terms}
          endsAt={cooldownEndsAt}
          remainingMs={remainingMs}
          layout={layout}
        />
      </Touchable>
      <View style={[styles.menuButton, isStacked && styles.stackedMenuButton]}>
        <IconButton
          icon="dots-vertical"
          color="textSecondary"
          accessibilityLabel={t('home.row.menu', { name: item.name })}
          onPress={() => onOpenMenu(item)}
        />
      </View>
    </Card>
  );
});
