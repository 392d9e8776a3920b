import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../../components/figures/FigureRow';
import type { MonthIndex } from '../../../engine/calendar';
import { getComplianceRate, type PeriodSummary } from '../../../engine/summary';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSavingsFigure } from '../../../hooks/useSavingsFigure';

interface MonthTotalsProps {
  readonly month: MonthIndex;
  readonly summary: PeriodSummary;
}

export function MonthTotals({
  month,
  summary,
}: MonthTotalsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCount, formatPercent } = useFormatter();
  const savingsFigure = useSavingsFigure(summary);
  return (
    <FigureRow
      variant="headline"
      figures={[
        {
          ...savingsFigure,
          onPress: () => navigation.navigate('Savings', { month }),
        },
        {
          label: t('stats.totals.compliance'),
          values: [formatPercent(getComplianceRate(summary))],
          caption: t('stats.useCounts', {
            kept: formatCount(summary.keptCount),
            broken: formatCount(summary.brokenCount),
          }),
          color: 'accent',
        },
      ]}
    />
  );
}
