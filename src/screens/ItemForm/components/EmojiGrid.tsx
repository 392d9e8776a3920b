import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Emoji } from '../../../components/Emoji';
import { ListCell } from '../../../components/ListCell';
import { SectionLabel } from '../../../components/SectionLabel';
import { Touchable } from '../../../components/Touchable';
import type { EmojiEntry } from '../emoji/emojiCatalog';
import { COLUMN_COUNT, EMOJI_SIZE, useStyles } from './EmojiGrid.styles';

interface EmojiGridProps {
  readonly title: string;
  readonly entries: readonly EmojiEntry[];
  readonly selectedEmoji: string;
  onSelect(emoji: string): void;
}

function EmojiGridList({
  title,
  entries,
  selectedEmoji,
  onSelect,
}: EmojiGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlashListRef<EmojiEntry>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [entries]);

  return (
    <FlashList
      ref={listRef}
      data={entries}
      CellRendererComponent={ListCell}
      numColumns={COLUMN_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<SectionLabel label={title} />}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <AppText color="textSecondary" style={styles.emptyMessage}>
          {t('itemForm.emoji.noResultsHint')}
        </AppText>
      }
      renderItem={({ item: { emoji, name } }) => {
        const isSelected = emoji === selectedEmoji;
        return (
          <Touchable
            aria-label={
              isSelected ? t('itemForm.emoji.selected', { name }) : name
            }
            onPress={() => onSelect(emoji)}
            style={[styles.cell, isSelected && styles.selectedCell]}
          >
            <Emoji emoji={emoji} size={EMOJI_SIZE} />
          </Touchable>
        );
      }}
    />
  );
}

/** Memoized so that a keystroke renders the search field without waiting for the grid. */
export const EmojiGrid = memo(EmojiGridList);
