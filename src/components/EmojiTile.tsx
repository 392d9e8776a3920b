import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, useTheme, type Tone } from '../theme';
import { Emoji } from './Emoji';
import { EMOJI_SIZES, styles } from './EmojiTile.styles';

interface EmojiTileProps {
  readonly emoji: string;
  readonly size: keyof typeof EMOJI_SIZES;
  readonly tone?: Tone;
}

/** An emoji on a tint. Decorative: screen readers skip it. */
export function EmojiTile({
  emoji,
  size,
  tone = 'accent',
}: EmojiTileProps): ReactElement {
  const backgroundColor = useTheme().colors[TONES[tone].tint];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor }]}>
      <Emoji emoji={emoji} size={EMOJI_SIZES[size]} />
    </View>
  );
}
