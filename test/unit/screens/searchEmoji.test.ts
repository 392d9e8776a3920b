import {
  EMOJI_GROUP_IDS,
  getGroupEmoji,
} from '../../../src/screens/ItemForm/emoji/emojiCatalog';
import { searchEmoji } from '../../../src/screens/ItemForm/emoji/searchEmoji';
import { SUGGESTED_EMOJI } from '../../../src/screens/ItemForm/emoji/suggestedEmoji';

function getMatches(query: string) {
  return searchEmoji(query).map(entry => entry.emoji);
}

describe('searchEmoji', () => {
  test.each([
    ['coffee', '☕'],
    ['Café', '☕'],
    ['takeout', '🥡'],
    ['clothes', '👕'],
    ['piz', '🍕'],
    ['burgers', '🍔'],
    ['ice cream', '🍦'],
    ['video games', '🎮'],
    ['t-shirt', '👕'],
    ['car', '🚗'],
    ['overpriced sushi', '🍣'],
  ])('ranks a fitting emoji in the first rows for %j', (query, expected) => {
    expect(getMatches(query).slice(0, 12)).toContain(expected);
  });

  test('offers an emoji typed on the keyboard', () => {
    expect(getMatches('nails 💅🏽')).toEqual(['💅🏽']);
  });

  test('omits emoji that older phones cannot draw', () => {
    expect(getMatches('jellyfish')).not.toContain('🪼');
  });

  test.each(['qqqq', '.*(', 'a'.repeat(100)])('finds nothing for %j', query => {
    expect(getMatches(query)).toEqual([]);
  });
});

describe('getGroupEmoji', () => {
  test('finds every suggestion in the catalog', () => {
    expect(getGroupEmoji('suggested')).toHaveLength(SUGGESTED_EMOJI.size);
  });

  test.each(EMOJI_GROUP_IDS)('returns emoji for %s', groupId => {
    expect(getGroupEmoji(groupId)).not.toEqual([]);
  });
});
