import { CURRENCY_CODES } from '../../../src/engine/templates/currencies';
import { searchCurrencies } from '../../../src/screens/Settings/components/currency/searchCurrencies';

function searchCodes(query: string, preferredCodes: string[] = []) {
  return searchCurrencies(query, preferredCodes).map(({ code }) => code);
}

test('a blank query lists every circulating currency by code', () => {
  expect(searchCodes(' ')).toEqual(CURRENCY_CODES);
});

test.each([
  [' eur ', 'EUR'],
  ['yen', 'JPY'],
  ['franc swiss', 'CHF'],
  ['icelandic krona', 'ISK'],
  ['Germany', 'EUR'],
  ['united kingdom', 'GBP'],
  ['₹', 'INR'],
  ['mad', 'MAD'],
])('"%s" finds %s first', (query, expected) => {
  expect(searchCodes(query)[0]).toBe(expected);
});

test('preferred currencies lead the matches, once each', () => {
  expect(searchCodes('dollar', ['USD', 'EUR', 'USD']).slice(0, 2)).toEqual([
    'USD',
    'AUD',
  ]);
});

test.each(['zzz', '.*', '🍜'])('"%s" matches nothing', query => {
  expect(searchCodes(query)).toEqual([]);
});
