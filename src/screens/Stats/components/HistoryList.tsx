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
import { ListCell } from '../../../components/ListCell';
import type { HistoryEntry } from '../../../engine/history';
import { useDeleteEntry } from '../../../hooks/useDeleteEntry';
import type { MonthStats } from '../../../store/selectors/statsSelectors';
import { HistoryHeading } from './HistoryHeading';
import { styles } from './HistoryList.styles';
import { HistoryRow } from './HistoryRow';
import { SwipeToDelete } from './SwipeToDelete';
import { useHasInlineCosts } from './useHasInlineCosts';
import type { OpenRowRef } from './useSwipeReveal';

/** About four rows beyond each edge. A change of month renders every mounted row again. */
const DRAW_DISTANCE = 250;

interface HistoryListProps {
  /** Null shows only `header`. */
  readonly stats: MonthStats | null;
  /** Scrolls with the list, above its heading. */
  readonly header: ReactNode;
}

function getEntryKey({ log }: HistoryEntry): string {
  return log.id;
}

export function HistoryList({ stats, header }: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const deleteEntry = useDeleteEntry();
  const openRowRef: OpenRowRef = useRef(null);
  const listRef = useRef<FlashListRef<HistoryEntry>>(null);
  useScrollToTop(listRef);
  const entryCount = stats?.history?.length ?? 0;
  const hasInlineCosts = useHasInlineCosts(stats?.history ?? []);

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
              {...entry}
              isCostInline={hasInlineCosts}
              isDisabled={isRevealed}
              onDelete={deleteEntry}
            />
          )}
        </SwipeToDelete>
      </CardSegment>
    ),
    [deleteEntry, entryCount, hasInlineCosts],
  );

  return (
    <FlashList
      ref={listRef}
      data={stats?.history}
      CellRendererComponent={ListCell}
      renderItem={renderEntry}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getEntryKey}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      onScrollBeginDrag={() => openRowRef.current?.()}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {stats && <HistoryHeading stats={stats} />}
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
