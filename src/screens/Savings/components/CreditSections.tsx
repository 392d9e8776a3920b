import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCard } from '../../../components/EmptyCard';
import { LockedBlock } from '../../../components/LockedBlock';
import {
  OverviewList,
  type OverviewRow,
} from '../../../components/OverviewList';
import { SectionLabel } from '../../../components/SectionLabel';
import type { MonthIndex } from '../../../engine/calendar';
import type { CreditList } from '../../../engine/creditList';
import { useFormatter } from '../../../hooks/useFormatter';
import { CreditRow } from './CreditRow';

const SECTIONS = ['earned', 'upcoming'] as const;

interface CreditSectionsProps {
  readonly month: MonthIndex;
  /** Null if the tier locks the month. */
  readonly credits: CreditList | null;
  readonly overview: ReactNode;
}

function createRows(credits: CreditList): OverviewRow[] {
  return SECTIONS.flatMap(section =>
    credits[section].map((entry, index, entries) => ({
      key: entry.credit.id,
      element: (
        <CreditRow
          entry={entry}
          section={section}
          index={index}
          sectionLength={entries.length}
        />
      ),
    })),
  );
}

export function CreditSections({
  month,
  credits,
  overview,
}: CreditSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatMonth } = useFormatter();
  const rows = useMemo(
    () => (credits === null ? [] : createRows(credits)),
    [credits],
  );
  const title = t('savings.earned.title');

  return (
    <OverviewList
      overview={overview}
      heading={
        <>
          {credits === null ? (
            <LockedBlock
              feature="fullHistory"
              title={title}
              description={t('savings.earned.locked')}
            />
          ) : (
            <SectionLabel
              label={title}
              icon="check-circle"
              iconColor="success"
              detail={formatCount(credits.earned.length)}
            />
          )}
          {credits?.earned.length === 0 && (
            <EmptyCard
              message={t('savings.earned.none', { month: formatMonth(month) })}
            />
          )}
        </>
      }
      rows={rows}
    />
  );
}
