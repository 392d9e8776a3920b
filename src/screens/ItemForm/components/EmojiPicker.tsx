import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../components/SearchField';
import { useDelayedValue } from '../../../hooks/useDelayedValue';
import { getGroupEmoji, type EmojiGroupId } from '../emoji/emojiCatalog';
import { searchEmoji } from '../emoji/searchEmoji';
import { EmojiGrid } from './EmojiGrid';
import { EmojiGroupTabs } from './EmojiGroupTabs';

interface EmojiPickerProps {
  readonly selectedEmoji: string;
  onSelect(emoji: string): void;
}

export function EmojiPicker({
  selectedEmoji,
  onSelect,
}: EmojiPickerProps): ReactElement {
  const { t } = useTranslation();
  const [selectedGroupId, setSelectedGroupId] =
    useState<EmojiGroupId>('suggested');
  const groupId = useDelayedValue(selectedGroupId);
  const [queryText, setQueryText] = useState('');
  const query = useDelayedValue(queryText.trim());
  const isSearching = query !== '';
  const entries = useMemo(
    () => (query === '' ? getGroupEmoji(groupId) : searchEmoji(query)),
    [query, groupId],
  );

  return (
    <>
      <SearchField
        label={t('itemForm.emoji.search')}
        value={queryText}
        onChangeText={setQueryText}
      />
      {!isSearching && (
        <EmojiGroupTabs
          selectedId={selectedGroupId}
          onSelect={setSelectedGroupId}
        />
      )}
      <EmojiGrid
        title={
          isSearching
            ? t('itemForm.emoji.results', { count: entries.length })
            : t(`itemForm.emoji.groups.${groupId}`)
        }
        entries={entries}
        selectedEmoji={selectedEmoji}
        onSelect={onSelect}
      />
    </>
  );
}
