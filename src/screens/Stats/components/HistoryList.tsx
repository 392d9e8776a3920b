import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CardSegment } from '../../../components/CardSegment';
import { EmptyCard } from '../../../components/EmptyCard';
import { LockedBlock } from '../../../components/LockedBlock';
import { SectionLabel } from '../../../components/SectionLabel';
import type { MonthIndex } from '../../../engine/calendar';
import type { HistoryEntry } from '../../../engine/history';
import { useDeleteEntry } from '../../../hooks/useDeleteEntry';
import { useFormatter } from '../../../hooks/useFormatter';
import { styles } from './HistoryList.styles';
import { HistoryRow } from './HistoryRow';
import { SwipeToDelete } from './SwipeToDelete';
import type { OpenRowRef } from './useSwipeReveal';

interface HistoryListProps {
  readonly month: MonthIndex;
  /** Null if the tier locks the month. */
  readonly entries: readonly HistoryEntry[] | null;
  /** Scrolls with the list, above its heading. */
  readonly header: ReactNode;
}

function getEntryKey({ log }: HistoryEntry): string {
  return log.id;
}

export function HistoryList({
  month,
  entries,
  header,
}: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatMonth } = useFormatter();
  const deleteEntry = useDeleteEntry();
  const openRowRef: OpenRowRef = useRef(null);
  const listRef = useRef<FlashListRef<HistoryEntry>>(null);
  useScrollToTop(listRef);
  const entryCount = entries?.length ?? 0;

  const renderEntry = useCallback<ListRenderItem<HistoryEntry>>(
    ({ item: entry, index }) => (
      <CardSegment isFirst={index === 0} isLast={index === entryCount - 1}>
        <SwipeToDelete
          rowId={entry.log.id}
          openRowRef={openRowRef}
          onDelete={() => deleteEntry(entry)}
        >
          {isRevealed => (
            <HistoryRow
              entry={entry}
              isDisabled={isRevealed}
              onDelete={deleteEntry}
            />
          )}
        </SwipeToDelete>
      </CardSegment>
    ),
    [deleteEntry, entryCount],
  );

  const title = t('stats.history.title');
  return (
    <FlashList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      onScrollBeginDrag={() => openRowRef.current?.()}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {entries === null ? (
            <LockedBlock
              feature="fullHistory"
              title={title}
              description={t('stats.history.locked')}
            />
          ) : (
            <SectionLabel
              label={title}
              icon="history"
              detail={formatCount(entryCount)}
            />
          )}
          {entries?.length === 0 && (
            <EmptyCard
              message={t('stats.noUses', { month: formatMonth(month) })}
            />
          )}
        </View>
      }
      ListFooterComponent={
        entryCount > 0 ? (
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
    />
  );
}
