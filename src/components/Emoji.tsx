import type { ReactElement } from 'react';
import { AppText } from './AppText';

const EMOJI_PRESENTATION_SELECTOR = '\uFE0F';
const LINE_HEIGHT_RATIO = 1.25;

interface EmojiProps {
  readonly emoji: string;
  /** Font size in points. It is a picture, so the system's text size does not enlarge it. */
  readonly size: number;
}

/** Decorative: screen readers skip it. */
export function Emoji({ emoji, size }: EmojiProps): ReactElement {
  // A single UTF-16 unit, such as U+2615, can otherwise render as a monochrome glyph.
  const text = emoji.length === 1 ? emoji + EMOJI_PRESENTATION_SELECTOR : emoji;
  return (
    <AppText
      aria-hidden
      maxFontSizeMultiplier={1}
      isCentered
      style={{ fontSize: size, lineHeight: size * LINE_HEIGHT_RATIO }}
    >
      {text}
    </AppText>
  );
}
