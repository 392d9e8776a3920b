import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SavingsChart } from '../../../components/charts/SavingsChart';
import { Columns } from '../../../components/Columns';
import { LockedBlock } from '../../../components/LockedBlock';
import type { ItemState } from '../../../engine/replay';
import { useLayout } from '../../../hooks/useLayout';
import { useItemDetails } from '../useItemDetails';
import { CalendarCard } from './CalendarCard';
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

  return (
    <Columns
      isSideBySide={isWide}
      first={
        <>
          <StatusCard itemState={itemState} />
          {figures === null && (
            <LockedBlock
              feature="itemStats"
              title={t('itemDetails.figures.title')}
              description={t('itemDetails.figures.locked')}
            />
          )}
          {figures && <ItemFigureTiles figures={figures} />}
          {trend && (
            <SavingsChart
              trend={trend}
              selectedMonth={month}
              firstMonth={bounds.firstMonth}
              onSelectMonth={setMonth}
            />
          )}
        </>
      }
      second={
        <CalendarCard
          calendar={calendar}
          month={month}
          bounds={bounds}
          onChange={setMonth}
        />
      }
    />
  );
}
