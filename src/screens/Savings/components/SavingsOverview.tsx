import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { FigureRow } from '../../../components/figures/FigureRow';
import type { Figure } from '../../../components/figures/FigureTile';
import { MonthStepper } from '../../../components/MonthStepper';
import type { MonthIndex } from '../../../engine/calendar';
import { getUseCount } from '../../../engine/summary';
import { useSavingsFigure } from '../../../hooks/useSavingsFigure';
import { useTotalsFormatter } from '../../../hooks/useTotalsFormatter';
import type { MonthSavings } from '../../../store/selectors/statsSelectors';

interface SavingsOverviewProps {
  readonly savings: MonthSavings;
  onChangeMonth(month: MonthIndex): void;
}

export function SavingsOverview({
  savings: { month, bounds, summary },
  onChangeMonth,
}: SavingsOverviewProps): ReactElement {
  const { t } = useTranslation();
  const formatTotals = useTotalsFormatter();
  const saved = useSavingsFigure(summary);
  const spent: Figure = {
    label: t('savings.spent.title'),
    values: formatTotals(summary.spent),
    caption: t('savings.spent.caption', { count: getUseCount(summary) }),
  };
  const upcoming: Figure = {
    label: t('savings.upcoming.total'),
    values: formatTotals(summary.upcoming),
    caption: t('savings.upcoming.caption'),
    color: 'accent',
  };

  return (
    <>
      <Card isPadded={false}>
        <MonthStepper month={month} bounds={bounds} onChange={onChangeMonth} />
      </Card>
      <FigureRow variant="display" figures={[saved]} />
      <FigureRow
        variant="title"
        figures={month === bounds.lastMonth ? [spent, upcoming] : [spent]}
      />
      <Banner
        icon="information-outline"
        tone="accent"
        message={t('savings.method')}
      />
    </>
  );
}
