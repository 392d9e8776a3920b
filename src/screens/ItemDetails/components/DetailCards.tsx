import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SavingsChart } from '../../../components/charts/SavingsChart';
import type { ItemState } from '../../../engine/replay';
import { useIsFirstFrame } from '../../../hooks/useIsFirstFrame';
import { useLayout } from '../../../hooks/useLayout';
import { useItemDetails } from '../useItemDetails';
import { CalendarCard } from './CalendarCard';
import { styles } from './DetailCards.styles';
import { ItemFigureTiles } from './ItemFigureTiles';
import { StatusCard } from './StatusCard';

interface DetailCardsProps {
  readonly itemState: ItemState;
}

export function DetailCards({ itemState }: DetailCardsProps): ReactElement {
  const { isWide } = useLayout();
  const isFirstFrame = useIsFirstFrame();
  const { month, bounds, figures, trend, calendar, setMonth } =
    useItemDetails(itemState);
  const columnStyle = [styles.stack, isWide && styles.column];

  return (
    <View style={isWide ? styles.columns : styles.stack}>
      <View style={columnStyle}>
        <StatusCard itemState={itemState} />
        {!isFirstFrame && <ItemFigureTiles figures={figures} />}
        {!isFirstFrame && trend && (
          <SavingsChart
            trend={trend}
            selectedMonth={month}
            firstMonth={bounds.firstMonth}
            onSelectMonth={setMonth}
          />
        )}
      </View>
      <View style={columnStyle}>
        {!isFirstFrame && (
          <CalendarCard
            calendar={calendar}
            month={month}
            bounds={bounds}
            onChange={setMonth}
          />
        )}
      </View>
    </View>
  );
}
