import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { normalizeTerms } from '../../../utils/normalizeTerms';
import {
  EMOJI_CATALOG,
  type CatalogEntry,
  type EmojiEntry,
} from './emojiCatalog';

interface IndexEntry {
  readonly entry: CatalogEntry;
  /** Words with a space before and after each, so that `includes` finds word boundaries. */
  readonly primaryTerms: string;
  readonly allTerms: string;
}

const MAX_QUERY_LENGTH = 60;
const WORD_SUFFIXES = ['', 's', 'es'] as const;
/** Less than one point, so that it only breaks ties. */
const SUGGESTION_BONUS = 0.5;
const EMOJI_CHARACTER = /[\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}\u20e3]/u;

let searchIndex: readonly IndexEntry[] | undefined;

function createIndexEntry(entry: CatalogEntry): IndexEntry {
  const primaryTerms = ` ${normalizeTerms(`${entry.name} ${entry.suggestedFor}`)} `;
  const allTerms = `${primaryTerms}${normalizeTerms(entry.keywords.join(' '))} `;
  return { entry, primaryTerms, allTerms };
}

/** Lets the user choose any emoji from their own keyboard, skin tones included. */
function findTypedEmoji(query: string): EmojiEntry[] {
  return [...new Set(splitGraphemes(query))]
    .filter(grapheme => EMOJI_CHARACTER.test(grapheme))
    .map(emoji => ({ emoji, name: emoji }));
}

/** Reduces `clothes` to `cloth` and `shoes` to `shoe`, and leaves `dress` unchanged. */
function removePluralSuffix(word: string): string {
  return word.replace(/^(\w{5,})es$/, '$1').replace(/^(\w{2,}[^s])s$/, '$1');
}

/** Returns 0 for no match. Whole words outrank prefixes, and names outrank keywords. */
function scoreWord(
  { primaryTerms, allTerms }: IndexEntry,
  stem: string,
): number {
  if (!allTerms.includes(` ${stem}`)) {
    return 0;
  }
  const wholeWordMatches = [primaryTerms, allTerms].filter(terms =>
    WORD_SUFFIXES.some(suffix => terms.includes(` ${stem}${suffix} `)),
  );
  return 1 + wholeWordMatches.length;
}

/** Returns the emoji that match the most words of `query`, best match first. */
export function searchEmoji(query: string): EmojiEntry[] {
  if (query.length > MAX_QUERY_LENGTH) {
    return [];
  }
  if (EMOJI_CHARACTER.test(query)) {
    return findTypedEmoji(query);
  }

  searchIndex ??= EMOJI_CATALOG.map(createIndexEntry);
  const words: string[] = normalizeTerms(query).match(/\w+/g) ?? [];
  const stems = words.map(removePluralSuffix);
  const matches = searchIndex.map(indexEntry => {
    const scores = stems.map(stem => scoreWord(indexEntry, stem));
    const suggestionBonus =
      indexEntry.entry.suggestedFor === '' ? 0 : SUGGESTION_BONUS;
    return {
      entry: indexEntry.entry,
      wordCount: scores.filter(score => score > 0).length,
      score: scores.reduce((sum, score) => sum + score, suggestionBonus),
    };
  });
  const maxWordCount = Math.max(1, ...matches.map(match => match.wordCount));
  return matches
    .filter(match => match.wordCount === maxWordCount)
    .sort((left, right) => right.score - left.score)
    .map(match => match.entry);
}
