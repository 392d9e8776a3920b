import { parseName, parseNote } from '../../../src/engine/input/parseText';

const FAMILY = '👨‍👩‍👧‍👦';
const TOO_LONG = { isValid: false, error: 'tooLong' };

describe('parseName', () => {
  test('counts a joined emoji as one of the 40 characters', () => {
    const name = 'a'.repeat(39) + FAMILY;
    expect(parseName(name)).toEqual({ isValid: true, value: name });
  });

  test('rejects 41 characters', () => {
    expect(parseName('a'.repeat(40) + FAMILY)).toEqual(TOO_LONG);
  });

  test('trims before counting', () => {
    const name = 'a'.repeat(40);
    expect(parseName(` ${name}\n`)).toEqual({ isValid: true, value: name });
  });

  test('replaces pasted line breaks with a space', () => {
    expect(parseName('Fancy\r\ncoffee')).toEqual({
      isValid: true,
      value: 'Fancy coffee',
    });
  });

  test.each(["Ben & Jerry's", '{{count}}', '=1+1', 'Кофе ☕'])(
    'preserves %j',
    name => {
      expect(parseName(name)).toEqual({ isValid: true, value: name });
    },
  );

  test.each(['', ' \u3000', '\u200b\u200d', '\ufe0f', '\u3164'])(
    'rejects the invisible name %j',
    name => {
      expect(parseName(name)).toEqual({ isValid: false, error: 'empty' });
    },
  );

  test('rejects one grapheme of more than 4,000 code units', () => {
    expect(parseName('a' + '\u0301'.repeat(4000))).toEqual(TOO_LONG);
  });
});

describe('parseNote', () => {
  test('parses a blank note to null', () => {
    expect(parseNote(' \n')).toEqual({ isValid: true, value: null });
  });

  test('preserves inner line breaks', () => {
    expect(parseNote('a\nb ')).toEqual({ isValid: true, value: 'a\nb' });
  });

  test('accepts 200 joined emoji', () => {
    const note = FAMILY.repeat(200);
    expect(parseNote(note)).toEqual({ isValid: true, value: note });
  });

  test('rejects 201 characters', () => {
    expect(parseNote('a'.repeat(201))).toEqual(TOO_LONG);
  });
});
