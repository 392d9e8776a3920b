import { useTranslation } from 'react-i18next';
import type { Figure } from '../components/figures/FigureTile';
import type { PeriodSummary } from '../engine/summary';
import { useFormatter } from './useFormatter';
import { useTotalsFormatter } from './useTotalsFormatter';

export function useSavingsFigure({
  saved,
  creditCount,
}: Pick<PeriodSummary, 'saved' | 'creditCount'>): Figure {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const formatTotals = useTotalsFormatter();
  return {
    label: t('stats.totals.savings'),
    values: formatTotals(saved),
    caption: t('stats.creditCount', {
      count: creditCount,
      total: formatCount(creditCount),
    }),
    color: 'success',
  };
}
