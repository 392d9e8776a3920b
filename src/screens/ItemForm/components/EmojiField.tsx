import { lazy, Suspense, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { EmojiTile } from '../../../components/EmojiTile';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { useStyles } from './EmojiField.styles';

// The emoji data is large, so it is evaluated when the picker first opens.
const EmojiPicker = lazy(async () => ({
  default: (await import('./EmojiPicker')).EmojiPicker,
}));

interface EmojiFieldProps {
  readonly emoji: string;
  onChange(emoji: string): void;
}

export function EmojiField({ emoji, onChange }: EmojiFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectEmoji(selectedEmoji: string): void {
    onChange(selectedEmoji);
    setIsPickerOpen(false);
  }

  return (
    <View>
      <Touchable
        aria-label={t('itemForm.emoji.change', { emoji })}
        onPress={openPicker}
        style={styles.button}
      >
        <EmojiTile emoji={emoji} size="large" />
        <View style={styles.editBadge}>
          <Icon name="pencil" size="sm" color="onAccent" />
        </View>
      </Touchable>
      <Sheet
        isOpen={isPickerOpen}
        isScrollable={false}
        title={t('itemForm.emoji.title')}
        onClose={() => setIsPickerOpen(false)}
      >
        <Suspense>
          <EmojiPicker selectedEmoji={emoji} onSelect={selectEmoji} />
        </Suspense>
      </Sheet>
    </View>
  );
}
