import keywordsByEmoji from 'emojilib';
import unicodeGroups from 'unicode-emoji-json/data-by-group.json';
import { SUGGESTED_EMOJI } from './suggestedEmoji';

export interface EmojiEntry {
  readonly emoji: string;
  readonly name: string;
  /** Terms that mark the emoji as a first choice for a temptation. Usually empty. */
  readonly suggestedFor: string;
  readonly keywords: readonly string[];
}

const UNICODE_GROUP_IDS = [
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

export type EmojiGroupId = 'suggested' | (typeof UNICODE_GROUP_IDS)[number];

/** Every supported iOS version draws Emoji 13, as does Android from version 11. */
const MAX_EMOJI_VERSION = 13;

function loadUnicodeGroup(groupId: EmojiGroupId): EmojiEntry[] {
  return unicodeGroups
    .flatMap(group => (group.slug === groupId ? group.emojis : []))
    .filter(entry => Number(entry.emoji_version) <= MAX_EMOJI_VERSION)
    .map(({ emoji, name }) => ({
      emoji,
      name,
      suggestedFor: SUGGESTED_EMOJI.get(emoji) ?? '',
      keywords: keywordsByEmoji[emoji] ?? [],
    }));
}

const UNICODE_GROUPS = UNICODE_GROUP_IDS.map(id => ({
  id,
  entries: loadUnicodeGroup(id),
}));

export const ALL_EMOJI: readonly EmojiEntry[] = UNICODE_GROUPS.flatMap(
  group => group.entries,
);

function loadSuggestions(): EmojiEntry[] {
  const entriesByEmoji = new Map(ALL_EMOJI.map(entry => [entry.emoji, entry]));
  return [...SUGGESTED_EMOJI.keys()].flatMap(
    emoji => entriesByEmoji.get(emoji) ?? [],
  );
}

interface EmojiGroup {
  readonly id: EmojiGroupId;
  readonly entries: readonly EmojiEntry[];
}

export const EMOJI_GROUPS: readonly EmojiGroup[] = [
  { id: 'suggested', entries: loadSuggestions() },
  ...UNICODE_GROUPS,
];
