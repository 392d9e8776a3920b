import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ItemGauge } from '../../../components/ItemGauge';
import { Touchable } from '../../../components/Touchable';
import type { Item } from '../../../engine/records';
import type { ItemState } from '../../../engine/replay';
import { useCountdown } from '../../../hooks/useCountdown';
import { useFormatter } from '../../../hooks/useFormatter';
import { useGaugeLabel } from '../../../hooks/useGaugeLabel';
import { useServices } from '../../../hooks/useServices';
import { ITEM_ACTIONS } from './itemActions';
import { GAUGE_SIZE, styles } from './ItemRow.styles';
import { ItemRowText } from './ItemRowText';
import type { RowLayout } from './useRowLayout';

interface ItemRowProps {
  readonly itemState: ItemState;
  readonly layout: RowLayout;
  onOpenMenu(item: Item): void;
}

export const ItemRow = memo(function ItemRowView({
  itemState,
  layout,
  onOpenMenu,
}: ItemRowProps): ReactElement {
  const { item, cooldownEndsAt, cooldownSeconds, costPerUse } = itemState;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { formatFrequency, formatMoney } = useFormatter();
  const remainingMs = useCountdown(cooldownEndsAt);
  const gaugeLabel = useGaugeLabel(item.name, remainingMs);
  const terms = t('home.row.terms', {
    cost: formatMoney({ amount: costPerUse, currency: item.currency }),
    frequency: formatFrequency(cooldownSeconds),
  });
  const isStacked = layout === 'stacked';
  const params = { itemId: item.id };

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
        aria-label={`${gaugeLabel}, ${terms}`}
        accessibilityHint={t('home.row.hint')}
        accessibilityActions={ITEM_ACTIONS.map(({ route, labelKey }) => ({
          name: route,
          label: t(labelKey),
        }))}
        onAccessibilityAction={runAccessibilityAction}
        onPress={() => navigation.navigate('UseItem', params)}
        onLongPress={openItemForm}
        style={[styles.row, isStacked && styles.stackedRow]}
      >
        <ItemGauge
          emoji={item.emoji}
          remainingMs={remainingMs}
          cooldownSeconds={cooldownSeconds}
          size={GAUGE_SIZE}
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
