import { useNavigation } from '@react-navigation/native';
import { useFlashListContext } from '@shopify/flash-list';
import { memo, useLayoutEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Emoji } from '../../../components/Emoji';
import type { ItemSummary } from '../../../engine/summary';
import { tokens } from '../../../theme';
import { ComplianceBar } from './ComplianceBar';

interface ItemBarsProps {
  readonly rankedItems: readonly ItemSummary[];
  readonly maxBarCount: number;
}

function ItemBarsView({
  rankedItems,
  maxBarCount,
}: ItemBarsProps): ReactElement {
  const navigation = useNavigation();
  const shownItems = rankedItems.slice(0, maxBarCount);

  // Moves the History rows in the frame in which this card's height changes.
  const list = useFlashListContext();
  useLayoutEffect(() => list?.layout(), [list, maxBarCount]);

  return (
    <View>
      {shownItems.map(summary => {
        const { id, name, emoji } = summary.state.item;
        return (
          <ComplianceBar
            key={id}
            label={name}
            leading={<Emoji emoji={emoji} size={tokens.iconSize.sm} />}
            counts={summary}
            onPress={() => navigation.navigate('ItemDetails', { itemId: id })}
          />
        );
      })}
    </View>
  );
}

export const ItemBars = memo(ItemBarsView);
