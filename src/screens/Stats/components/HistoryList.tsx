import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { CardSegment } from '../../../components/CardSegment';
import {
  OverviewList,
  type OverviewRow,
} from '../../../components/OverviewList';
import { useDeleteEntry } from '../../../hooks/useDeleteEntry';
import type { MonthStats } from '../../../store/selectors/statsSelectors';
import { HistoryHeading } from './HistoryHeading';
import { styles } from './HistoryList.styles';
import { HistoryRow } from './HistoryRow';
import { SwipeToDelete } from './SwipeToDelete';
import { useHasInlineCosts } from './useHasInlineCosts';
import type { OpenRowRef } from './useSwipeReveal';

interface HistoryListProps {
  readonly stats: MonthStats;
  readonly overview: ReactNode;
}

export function HistoryList({
  stats,
  overview,
}: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const deleteEntry = useDeleteEntry();
  const openRowRef: OpenRowRef = useRef(null);
  const { history } = stats;
  const hasInlineCosts = useHasInlineCosts(history ?? []);

  const rows = useMemo(
    () =>
      (history ?? []).map((entry, index, entries): OverviewRow => ({
        key: entry.log.id,
        element: (
          <CardSegment
            isFirst={index === 0}
            isLast={index === entries.length - 1}
          >
            <SwipeToDelete
              rowId={entry.log.id}
              openRowRef={openRowRef}
              onDelete={() => deleteEntry(entry)}
            >
              {isRevealed => (
                <HistoryRow
                  {...entry}
                  isCostInline={hasInlineCosts}
                  isDisabled={isRevealed}
                  onDelete={deleteEntry}
                />
              )}
            </SwipeToDelete>
          </CardSegment>
        ),
      })),
    [deleteEntry, hasInlineCosts, history],
  );

  return (
    <OverviewList
      overview={overview}
      heading={<HistoryHeading stats={stats} />}
      rows={rows}
      footer={
        rows.length > 0 ? (
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            style={styles.footer}
          >
            {t('stats.history.footer')}
          </AppText>
        ) : null
      }
      onScrollBeginDrag={() => openRowRef.current?.()}
    />
  );
}
