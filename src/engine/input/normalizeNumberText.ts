const DIGIT_COUNT = 10;
const DECIMAL_DIGIT = /\p{Nd}/u;

const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  // Direction marks and zero-width characters.
  [/\p{Cf}/gu, ''],
  [/\s+/g, ' '],
  // Arabic, full-width and ideographic punctuation.
  [/[\u066b\uff0e\u3002]/g, '.'],
  [/[\u060c\uff0c\u3001\u2e41]/g, ','],
  // The Arabic thousands separator and apostrophes only ever group digits.
  [/[\u066c\u2018\u2019\u02bc\u00b4\uff07]/g, "'"],
  [/[\u2010-\u2015\u2212\uff0d]/g, '-'],
];

/** Unicode encodes the digits of every script as consecutive runs of 0 to 9. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) {
    runStart -= 1;
  }
  return String((codePoint - runStart) % DIGIT_COUNT);
}

/**
 * Converts digits, separators, dashes and spaces to ASCII.
 * NFKC normalization is unsuitable: it would turn `5²` into `52`.
 */
export function normalizeNumberText(text: string): string {
  let normalized = text.replace(/\p{Nd}/gu, convertToAsciiDigit);
  for (const [pattern, replacement] of REPLACEMENTS) {
    normalized = normalized.replace(pattern, replacement);
  }
  return normalized.trim();
}
