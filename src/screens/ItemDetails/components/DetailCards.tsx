import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { SavingsChart } from '../../../components/charts/SavingsChart';
import { LockedBlock } from '../../../components/LockedBlock';
import { MonthStepper } from '../../../components/MonthStepper';
import type { ItemState } from '../../../engine/replay';
import { useLayout } from '../../../hooks/useLayout';
import { useItemDetails } from '../useItemDetails';
import { CalendarGrid } from './CalendarGrid';
import { styles } from './DetailCards.styles';
import { ItemFigureTiles } from './ItemFigureTiles';
import { StatusCard } from './StatusCard';

interface DetailCardsProps {
  readonly itemState: ItemState;
}

export function DetailCards({ itemState }: DetailCardsProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { month, bounds, figures, trend, calendar, setMonth } =
    useItemDetails(itemState);
  const columnStyle = [styles.stack, isWide && styles.column];

  return (
    <View style={isWide ? styles.columns : styles.stack}>
      <View style={columnStyle}>
        <StatusCard itemState={itemState} />
        {figures ? (
          <ItemFigureTiles figures={figures} />
        ) : (
          <LockedBlock
            feature="itemStats"
            title={t('itemDetails.figures.title')}
            description={t('itemDetails.figures.locked')}
          />
        )}
        {trend && (
          <SavingsChart
            trend={trend}
            selectedMonth={month}
            onSelectMonth={setMonth}
          />
        )}
      </View>
      <View style={columnStyle}>
        <Card isPadded={false} style={styles.calendarCard}>
          <MonthStepper month={month} bounds={bounds} onChange={setMonth} />
          {calendar && <CalendarGrid calendar={calendar} />}
        </Card>
        {calendar === null && (
          <LockedBlock
            feature="fullHistory"
            title={t('itemDetails.calendar.title')}
            description={t('itemDetails.calendar.locked')}
          />
        )}
      </View>
    </View>
  );
}
