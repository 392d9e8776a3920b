import { CURRENCY_CODES } from '../templates/currencies';

/** Replaces each recognized sign, code or word until all of them are removed. */
const PLACEHOLDER = '¤';

const LOCAL_CURRENCY_WORDS =
  'dollar dollars euro euros pound pounds yen yuan won rupee rupees peso pesos ' +
  'kr zł zl kč kc ft lei fr sfr rs rp rm r tl ksh đ руб р грн лв дин 円 元 원 บาท रु';

const CURRENCY_WORDS: ReadonlySet<string> = new Set([
  ...CURRENCY_CODES.map(code => code.toLowerCase()),
  ...LOCAL_CURRENCY_WORDS.split(' '),
]);

/** `€`, `US$`, `R$`, `$ CA`. The `k` of `5k$` is not a region and does not match. */
const CURRENCY_SIGN = /(?:[A-Z]{2}|[ACRS])?\p{Sc}(?: ?[A-Z]{2}(?![A-Za-z]))?/gu;
/** In `₹.500` and `S/.12` the period belongs to the sign, unlike in `$.50`. */
const SIGN_WITH_PERIOD = /^(?:₹|S\/)\./;
const WORD = /[\p{L}\p{M}]+\.?/gu;
const CENT_SIGN = /[¢￠]/;

function replaceCurrencyWord(word: string): string {
  const isCurrency = CURRENCY_WORDS.has(word.toLowerCase().replace('.', ''));
  return isCurrency ? PLACEHOLDER : word;
}

/**
 * Removes currency signs, codes and abbreviations around a normalized number.
 * Anything that could change the amount, such as `k` or `¢`, stays in the result.
 */
export function removeCurrency(text: string, localSymbol: string): string {
  if (CENT_SIGN.test(text)) {
    return text;
  }
  // Removing a lone `$` first would leave the region of `US$` behind.
  const withoutLocalSymbol = /^\p{Sc}$/u.test(localSymbol)
    ? text
    : text.replace(/\D+/g, affix =>
        affix.trim() === localSymbol ? ` ${PLACEHOLDER} ` : affix,
      );
  return (
    withoutLocalSymbol
      .replace(SIGN_WITH_PERIOD, PLACEHOLDER)
      .replace(CURRENCY_SIGN, PLACEHOLDER)
      .replace(WORD, replaceCurrencyWord)
      // In `12€50` the sign is the decimal mark.
      .replace(/^([\d ]*\d)¤(\d{2})(?= |$)/, '$1.$2')
      .replace(/^[¤ ]*([-(]?)[¤ ]*/, '$1')
      .replace(/[¤ ]+(\)?)$/, '$1')
  );
}
