import { countCharacters } from '../engine/input/parseText';
import { i18n } from '../locales/i18n';

/** `7/40`, or `Over 40` for text that is too long to count. */
export function formatCharacterCount(text: string, max: number): string {
  const length = countCharacters(text);
  return length === null
    ? i18n.t('input.counterOverflow', { max })
    : i18n.t('input.counter', { length, max });
}
