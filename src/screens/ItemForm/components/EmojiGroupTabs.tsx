import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { EMOJI_GROUP_IDS, type EmojiGroupId } from '../emoji/emojiCatalog';
import { useStyles } from './EmojiGroupTabs.styles';

const GROUP_ICONS: Readonly<Record<EmojiGroupId, IconName>> = {
  suggested: 'star-outline',
  food_drink: 'food-outline',
  objects: 'tshirt-crew-outline',
  activities: 'basketball',
  travel_places: 'car-outline',
  smileys_emotion: 'emoticon-outline',
  people_body: 'hand-wave-outline',
  animals_nature: 'paw-outline',
  symbols: 'shape-outline',
  flags: 'flag-outline',
};

interface EmojiGroupTabsProps {
  readonly selectedId: EmojiGroupId;
  onSelect(groupId: EmojiGroupId): void;
}

export function EmojiGroupTabs({
  selectedId,
  onSelect,
}: EmojiGroupTabsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View role="tablist" style={styles.tabs}>
        {EMOJI_GROUP_IDS.map(groupId => {
          const isSelected = groupId === selectedId;
          return (
            <Touchable
              key={groupId}
              role="tab"
              aria-label={t(`itemForm.emoji.groups.${groupId}`)}
              aria-selected={isSelected}
              onPress={() => onSelect(groupId)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon
                name={GROUP_ICONS[groupId]}
                color={isSelected ? 'onAccent' : 'textSecondary'}
              />
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
