import { EMOJI_GROUPS } from '../../../src/screens/ItemForm/emoji/emojiCatalog';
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

describe('EMOJI_GROUPS', () => {
  test('starts with every suggestion', () => {
    expect(EMOJI_GROUPS[0]?.entries).toHaveLength(SUGGESTED_EMOJI.size);
  });

  test('has no empty group', () => {
    expect(EMOJI_GROUPS.filter(group => !group.entries.length)).toEqual([]);
  });
});
