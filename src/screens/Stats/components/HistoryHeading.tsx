import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCard } from '../../../components/EmptyCard';
import { LockedBlock } from '../../../components/LockedBlock';
import { SectionLabel } from '../../../components/SectionLabel';
import { useFormatter } from '../../../hooks/useFormatter';
import type { MonthStats } from '../../../store/selectors/statsSelectors';

interface HistoryHeadingProps {
  readonly stats: MonthStats;
}

export function HistoryHeading({
  stats: { month, history },
}: HistoryHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatMonth } = useFormatter();
  const title = t('stats.history.title');
  if (history === null) {
    return (
      <LockedBlock
        feature="fullHistory"
        title={title}
        description={t('stats.history.locked')}
      />
    );
  }

  return (
    <>
      <SectionLabel
        label={title}
        icon="history"
        detail={formatCount(history.length)}
      />
      {history.length === 0 && (
        <EmptyCard message={t('stats.noUses', { month: formatMonth(month) })} />
      )}
    </>
  );
}
