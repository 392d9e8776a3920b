import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthStepper } from '../../components/MonthStepper';
import { OverviewLayout } from '../../components/OverviewLayout';
import { Screen } from '../../components/Screen';
import { EmptyStats } from './components/EmptyStats';
import { HistoryList } from './components/HistoryList';
import { MonthOverview } from './components/MonthOverview';
import { useStats } from './useStats';

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const stats = useStats();
  const { month, bounds, history, hasLogs, setMonth } = stats;
  const title = t('common.tabs.Stats');

  if (!hasLogs) {
    return (
      <Screen title={title}>
        <EmptyStats />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      isScrollable={false}
      headerActions={
        <MonthStepper month={month} bounds={bounds} onChange={setMonth} />
      }
    >
      <OverviewLayout
        overview={<MonthOverview stats={stats} />}
        renderList={header => (
          <HistoryList month={month} entries={history} header={header} />
        )}
      />
    </Screen>
  );
}
