import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthStepper } from '../../components/MonthStepper';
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
      <HistoryList
        stats={delayedStats}
        overview={
          <>
            <MonthTotals month={month} summary={summary} />
            <MonthCharts stats={delayedStats} onSelectMonth={setMonth} />
          </>
        }
      />
    </Screen>
  );
}
