import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthStepper } from '../../components/MonthStepper';
import { OverviewLayout } from '../../components/OverviewLayout';
import { Screen } from '../../components/Screen';
import { EmptyStats } from './components/EmptyStats';
import { HistoryList } from './components/HistoryList';
import { MonthCharts } from './components/MonthCharts';
import { MonthTotals } from './components/MonthTotals';
import { styles } from './StatsScreen.styles';
import { useStats } from './useStats';

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const { stats, delayedStats, setMonth } = useStats();
  const { month, bounds, summary, hasLogs } = stats;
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
        <MonthStepper
          month={month}
          bounds={bounds}
          style={styles.stepper}
          onChange={setMonth}
        />
      }
    >
      <OverviewLayout
        overview={
          <>
            <MonthTotals month={month} summary={summary} />
            {delayedStats && (
              <MonthCharts stats={delayedStats} onSelectMonth={setMonth} />
            )}
          </>
        }
        renderList={header => (
          <HistoryList
            stats={delayedStats}

            header={header}
          />
        )}
      />
    </Screen>
  );
}
