import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Emoji } from '../../../components/Emoji';
import { SectionLabel } from '../../../components/SectionLabel';
import { Touchable } from '../../../components/Touchable';
import type { EmojiEntry } from '../emoji/emojiCatalog';
import { COLUMN_COUNT, EMOJI_SIZE, useStyles } from './EmojiGrid.styles';

/** Fills the sheet. The list then mounts half a screen more on each side. */
const INITIAL_ROW_COUNT = 9;
const WINDOW_SIZE = 2;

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
  const listRef = useRef<FlatList<EmojiEntry>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [entries]);

  // FlashList would fill the sheet in five passes, measuring after each.
  return (
    <FlatList
      ref={listRef}
      data={entries}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      numColumns={COLUMN_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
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
