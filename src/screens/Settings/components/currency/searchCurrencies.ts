import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { CURRENCY_CODES } from '../../../../engine/templates/currencies';
import { normalizeTerms } from '../../../../utils/normalizeTerms';

export interface Currency {
  readonly code: string;
  /** The English name in Unicode CLDR. */
  readonly name: string;
  readonly symbol: string;
}

interface IndexEntry extends Currency {
  /** The normalized words of the code and the name. */
  readonly nameWords: readonly string[];
  /** `nameWords`, and those of the countries that use the currency. */
  readonly allWords: readonly string[];
}

function splitWords(text: string): string[] {
  return normalizeTerms(text).split(' ').filter(Boolean);
}

function listCountryNames(code: string): string[] {
  return Object.values(countries)
    .filter(country => country.currency.some(used => used === code))
    .flatMap(country => [country.name, ...(country.alias ?? [])]);
}

const SEARCH_INDEX: readonly IndexEntry[] = Object.entries(currencies)
  .filter(([code]) => CURRENCY_CODES.includes(code))
  .map(([code, { name, symbol }]) => {
    const nameWords = splitWords(`${code} ${name}`);
    const countryWords = listCountryNames(code).flatMap(splitWords);
    const allWords = [...nameWords, ...countryWords];
    return { code, name, symbol, nameWords, allWords };
  });

function matchesPrefixes(
  words: readonly string[],
  prefixes: readonly string[],
): boolean {
  return (
    prefixes.length > 0 &&
    prefixes.every(prefix => words.some(word => word.startsWith(prefix)))
  );
}

/**
 * Returns matches of the exact code or symbol, then of the name, then of a country. Within
 * each group `preferredCodes` come first, and the rest follow by code. A blank query matches all.
 */
export function searchCurrencies(
  queryText: string,
  preferredCodes: readonly string[],
): Currency[] {
  const preferred = preferredCodes.flatMap(code =>
    SEARCH_INDEX.filter(entry => entry.code === code),
  );
  const entries = [...new Set([...preferred, ...SEARCH_INDEX])];
  const query = queryText.trim();
  if (query === '') {
    return entries;
  }

  const prefixes = splitWords(query);
  const matches = [
    ...entries.filter(
      ({ code, symbol }) => code === query.toUpperCase() || symbol === query,
    ),
    ...entries.filter(entry => matchesPrefixes(entry.nameWords, prefixes)),
    ...entries.filter(entry => matchesPrefixes(entry.allWords, prefixes)),
  ];
  return [...new Set(matches)];
}
