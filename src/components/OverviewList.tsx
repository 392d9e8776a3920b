import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { ListCell } from './ListCell';
import { styles } from './OverviewList.styles';

/** About four rows beyond each edge. New rows render every mounted cell again. */
const DRAW_DISTANCE = 250;

/** `key` stays off `element`, which would otherwise remount when FlashList recycles its cell. */
export interface OverviewRow {
  readonly key: string;
  readonly element: ReactElement;
}

interface OverviewListProps {
  /** A series of cards. */
  readonly overview: ReactNode;
  readonly heading: ReactNode;
  /** Only those near the viewport are mounted. */
  readonly rows: readonly OverviewRow[];
  readonly footer?: ReactElement | null;
  onScrollBeginDrag?(): void;
}

function renderCell({ item }: ListRenderItemInfo<OverviewRow>): ReactElement {
  return item.element;
}

function getCellKey({ key }: OverviewRow): string {
  return key;
}

function getCellType(_row: OverviewRow, index: number): string {
  return index === 0 ? 'header' : 'row';
}

/** A list with an overview above it, or in a column beside it in a wide window. */
export function OverviewList({
  overview,
  heading,
  rows,
  footer,
  onScrollBeginDrag,
}: OverviewListProps): ReactElement {
  const { isWide } = useLayout();
  const listRef = useRef<FlashListRef<OverviewRow>>(null);
  useScrollToTop(listRef);

  // A cell, because FlashList mounts a viewport of rows under a `ListHeaderComponent` of any height.
  const header = (
    <View style={styles.header}>
      {!isWide && overview}
      {heading}
    </View>
  );

  return (
    <View style={styles.columns}>
      {isWide && (
        <ScrollView
          style={styles.column}
          contentContainerStyle={styles.overview}
        >
          {overview}
        </ScrollView>
      )}
      <View style={styles.column}>
        <FlashList
          ref={listRef}
          data={[{ key: 'header', element: header }, ...rows]}
          CellRendererComponent={ListCell}
          renderItem={renderCell}
          keyExtractor={getCellKey}
          getItemType={getCellType}
          drawDistance={DRAW_DISTANCE}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListFooterComponent={footer}
          onScrollBeginDrag={onScrollBeginDrag}
        />
      </View>
    </View>
  );
}
