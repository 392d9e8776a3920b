import keywordsByEmoji from 'emojilib';
import unicodeGroups from 'unicode-emoji-json/data-by-group.json';
import { SUGGESTED_EMOJI } from './suggestedEmoji';

export interface EmojiEntry {
  readonly emoji: string;
  readonly name: string;
}

export interface CatalogEntry extends EmojiEntry {
  readonly groupId: string;
  /** Terms that mark the emoji as a first choice for a temptation. Usually empty. */
  readonly suggestedFor: string;
  readonly keywords: readonly string[];
}

/** All but the first are Unicode's groups, with those that suit purchases first. */
export const EMOJI_GROUP_IDS = [
  'suggested',
  'food_drink',
  'objects',
  'activities',
  'travel_places',
  'smileys_emotion',
  'people_body',
  'animals_nature',
  'symbols',
  'flags',
] as const;

export type EmojiGroupId = (typeof EMOJI_GROUP_IDS)[number];

/** Every supported iOS version draws Emoji 13, as does Android from version 11. */
const MAX_EMOJI_VERSION = 13;

export const EMOJI_CATALOG: readonly CatalogEntry[] = unicodeGroups.flatMap(
  group =>
    group.emojis
      .filter(entry => Number(entry.emoji_version) <= MAX_EMOJI_VERSION)
      .map(({ emoji, name }) => ({
        emoji,
        name,
        groupId: group.slug,
        suggestedFor: SUGGESTED_EMOJI.get(emoji) ?? '',
        keywords: keywordsByEmoji[emoji] ?? [],
      })),
);

const ENTRIES_BY_EMOJI = new Map(
  EMOJI_CATALOG.map(entry => [entry.emoji, entry]),
);

export function getGroupEmoji(groupId: EmojiGroupId): EmojiEntry[] {
  return groupId === 'suggested'
    ? [...SUGGESTED_EMOJI.keys()].flatMap(
        emoji => ENTRIES_BY_EMOJI.get(emoji) ?? [],
      )
    : EMOJI_CATALOG.filter(entry => entry.groupId === groupId);
}
