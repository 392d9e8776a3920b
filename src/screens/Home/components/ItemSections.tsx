import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList, ListRenderItemInfo } from 'react-native';
import Animated, {
  FadeIn,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';
import { Columns } from '../../../components/Columns';
import { EmptyCard } from '../../../components/EmptyCard';
import { SectionLabel } from '../../../components/SectionLabel';
import type { Item } from '../../../engine/records';
import type { Sections } from '../../../engine/sections';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { tokens } from '../../../theme';
import { ItemRow } from './ItemRow';
import { styles } from './ItemSections.styles';
import { useRowLayout } from './useRowLayout';

const SECTION_ICONS = {
  ready: { icon: 'check-circle', iconColor: 'success' },
  cooling: { icon: 'snowflake', iconColor: 'accent' },
} as const;

/** One move animates every row between its two positions, most of them off screen in a longer list. */
const MAX_ANIMATED_ROW_COUNT = 12;

/** Fills a tall phone. The list then mounts one more screen of cells on each side. */
const INITIAL_CELL_COUNT = 10;
const WINDOW_SIZE = 3;

const CELL_ANIMATIONS = {
  layout: LinearTransition.duration(tokens.duration.glide),
  entering: FadeIn.duration(tokens.duration.glide),
};

interface ItemSectionsProps {
  readonly sections: Sections;
  /** Scrolls with the list. */
  readonly header: ReactElement;
  onOpenMenu(item: Item): void;
}

function renderCell({
  item: cell,
}: ListRenderItemInfo<ReactElement>): ReactElement {
  return cell;
}

export function ItemSections({
  sections,
  header,
  onOpenMenu,
}: ItemSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const rowLayout = useRowLayout();
  const openItemIdRef = useRef<string | null>(null);
  const listRef = useRef<FlatList<ReactElement>>(null);
  useScrollToTop(listRef);
  const { formatCount } = useFormatter();
  const isMotionReduced = useReducedMotion();
  const isLongList =
    sections.ready.length + sections.cooling.length > MAX_ANIMATED_ROW_COUNT;
  const animations =
    isMotionReduced || isLongList ? undefined : CELL_ANIMATIONS;

  function createCells(name: keyof Sections): ReactElement[] {
    const rows = sections[name].map(itemState => (
      <ItemRow
        key={itemState.item.id}
        itemState={itemState}
        layout={rowLayout}
        openItemIdRef={openItemIdRef}
        onOpenMenu={onOpenMenu}
      />
    ));
    const heading = (
      <SectionLabel
        key={name}
        {...SECTION_ICONS[name]}
        label={t(`common.${name}`)}
        detail={formatCount(rows.length)}
      />
    );
    const emptyRow = (
      <EmptyCard
        key={`${name}-empty`}
        message={t(`home.emptySection.${name}`)}
      />
    );
    return [heading, ...(rows.length > 0 ? rows : [emptyRow])];
  }

  function renderColumn(name: keyof Sections): ReactElement[] {
    return createCells(name).map(cell => (
      <Animated.View key={cell.key} {...animations}>
        {cell}
      </Animated.View>
    ));
  }

  // In one column all cells are siblings, so a row that changes section moves instead of remounting.
  // Two columns are the same list's footer, so that resizing the window keeps the header mounted.
  return (
    <Animated.FlatList
      ref={listRef}
      data={isWide ? [] : [...createCells('ready'), ...createCells('cooling')]}
      renderItem={renderCell}
      itemLayoutAnimation={animations?.layout}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={WINDOW_SIZE}
      // Android would detach a row while it glides off screen.
      removeClippedSubviews={false}
      contentContainerStyle={[styles.list, !isWide && styles.aboveAddButton]}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      CellRendererComponentStyle={styles.cell}
      ListFooterComponent={
        isWide ? (
          <LayoutAnimationConfig skipEntering>
            <Columns
              isSideBySide
              first={renderColumn('ready')}
              second={renderColumn('cooling')}
            />
          </LayoutAnimationConfig>
        ) : null
      }
    />
  );
}
