import { memo, type ReactElement } from 'react';
import { SavingsChart } from '../../../components/charts/SavingsChart';
import type { MonthIndex } from '../../../engine/calendar';
import { getUseCount } from '../../../engine/summary';
import type { MonthStats } from '../../../store/selectors/statsSelectors';
import { CategoryComplianceCard } from './CategoryComplianceCard';
import { ItemComplianceCard } from './ItemComplianceCard';

interface MonthChartsProps {
  readonly stats: MonthStats;
  onSelectMonth(month: MonthIndex): void;
}

function MonthChartsView({
  stats: { month, bounds, summary, trends },
  onSelectMonth,
}: MonthChartsProps): ReactElement {
  return (
    <>
      {trends.map(trend => (
        <SavingsChart
          key={trend.currency}
          trend={trend}
          selectedMonth={month}
          firstMonth={bounds.firstMonth}
          hasCurrencyInTitle={trends.length > 1}
          onSelectMonth={onSelectMonth}
        />
      ))}
      {getUseCount(summary) > 0 && (
        <>
          <ItemComplianceCard items={summary.items} />
          <CategoryComplianceCard items={summary.items} />
        </>
      )}
    </>
  );
}

export const MonthCharts = memo(MonthChartsView);
