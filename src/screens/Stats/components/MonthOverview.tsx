import type { ReactElement } from 'react';
import { SavingsChart } from '../../../components/charts/SavingsChart';
import { getUseCount } from '../../../engine/ranking';
import type { Stats } from '../useStats';
import { CategoryComplianceCard } from './CategoryComplianceCard';
import { ItemComplianceCard } from './ItemComplianceCard';
import { MonthTotals } from './MonthTotals';

interface MonthOverviewProps {
  readonly stats: Stats;
}

export function MonthOverview({
  stats: { month, summary, trends, setMonth },
}: MonthOverviewProps): ReactElement {
  return (
    <>
      <MonthTotals month={month} summary={summary} />
      {trends.map(trend => (
        <SavingsChart
          key={trend.currency}
          trend={trend}
          selectedMonth={month}
          hasCurrencyInTitle={trends.length > 1}
          onSelectMonth={setMonth}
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
