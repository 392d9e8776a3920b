import { countGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_NAME_GRAPHEMES, MAX_NOTE_GRAPHEMES } from '../limits';
import { MAX_TEXT_LENGTH } from '../recordSchemas';
import { createFailure, createSuccess, type ParseResult } from './parseResult';

export type NameResult = ParseResult<string, 'empty' | 'tooLong'>;
export type NoteResult = ParseResult<string | null, 'tooLong'>;

/** Anything but white space, control and format characters, lone marks and blank fillers. */
const VISIBLE_CHARACTER =
  /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

/** Counts the graphemes of trimmed `text`, or returns null above `MAX_TEXT_LENGTH`. */
export function countCharacters(text: string): number | null {
  const trimmed = text.trim();
  return trimmed.length > MAX_TEXT_LENGTH ? null : countGraphemes(trimmed);
}

function exceedsLimit(text: string, maxGraphemes: number): boolean {
  const count = countCharacters(text);
  return count === null || count > maxGraphemes;
}

export function parseName(text: string): NameResult {
  if (exceedsLimit(text, MAX_NAME_GRAPHEMES)) {
    return createFailure('tooLong');
  }
  if (!VISIBLE_CHARACTER.test(text)) {
    return createFailure('empty');
  }
  // A single-line field displays pasted line breaks and tabs as spaces.
  return createSuccess(text.trim().replace(/[\t\n\r\u2028\u2029]+/g, ' '));
}

/** A blank note parses to null. */
export function parseNote(text: string): NoteResult {
  if (exceedsLimit(text, MAX_NOTE_GRAPHEMES)) {
    return createFailure('tooLong');
  }
  return createSuccess(VISIBLE_CHARACTER.test(text) ? text.trim() : null);
}
