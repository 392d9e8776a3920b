import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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

const CELL_ANIMATIONS = {
  layout: LinearTransition.duration(tokens.duration.glide),
  entering: FadeIn.duration(tokens.duration.glide),
};

interface ItemSectionsProps {
  readonly sections: Sections;
  onOpenMenu(item: Item): void;
}

export const ItemSections = memo(function ItemSectionsView({
  sections,
  onOpenMenu,
}: ItemSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const rowLayout = useRowLayout();
  const openItemIdRef = useRef<string | null>(null);
  const { formatCount } = useFormatter();
  const isMotionReduced = useReducedMotion();
  const isLongList =
    sections.ready.length + sections.cooling.length > MAX_ANIMATED_ROW_COUNT;
  const animations =
    isMotionReduced || isLongList ? undefined : CELL_ANIMATIONS;

  function renderCell(key: string, content: ReactElement): ReactElement {
    return (
      <Animated.View key={key} {...animations}>
        {content}
      </Animated.View>
    );
  }

  function renderSection(name: keyof Sections): ReactElement[] {
    const itemStates = sections[name];
    const heading = (
      <SectionLabel
        {...SECTION_ICONS[name]}
        label={t(`common.${name}`)}
        detail={formatCount(itemStates.length)}
      />
    );
    const rows = itemStates.map(itemState =>
      renderCell(
        itemState.item.id,
        <ItemRow
          itemState={itemState}
          layout={rowLayout}
          openItemIdRef={openItemIdRef}
          onOpenMenu={onOpenMenu}
        />,
      ),
    );
    const emptyRow = renderCell(
      `${name}-empty`,
      <EmptyCard message={t(`home.emptySection.${name}`)} />,
    );
    return [
      renderCell(name, heading),
      ...(rows.length > 0 ? rows : [emptyRow]),
    ];
  }

  // In one column all cells are siblings, so a row that changes section moves instead of remounting.
  return (
    <LayoutAnimationConfig skipEntering>
      {isWide ? (
        <Columns
          isSideBySide
          first={renderSection('ready')}
          second={renderSection('cooling')}
        />
      ) : (
        <View style={styles.cells}>
          {[...renderSection('ready'), ...renderSection('cooling')]}
        </View>
      )}
    </LayoutAnimationConfig>
  );
});
