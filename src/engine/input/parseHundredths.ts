import type { Hundredths } from '../records';
import {
  HUNDREDTHS_PER_UNIT,
  MAX_FRACTION_DIGITS,
  type NumberFormat,
} from './costFormat';
import { createFailure, createSuccess, type ParseResult } from './parseResult';

export type NumberError =
  | 'notNumber'
  | 'negative'
  | 'ambiguous'
  | 'invalidGrouping'
  | 'tooManyDecimals';

const NEGATIVE_NUMBER = /^-[\d.,' ]+$|^[\d.,' ]+-$|^\([\d.,' ]+\)$/;
const UNSIGNED_NUMBER = /^[\d.,' ]+$/;
/** The only shape in which a mark can be either a group mark or a decimal mark. */
const SINGLE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;
const MARK_BEFORE_LONG_GROUP = /^(?:[1-9]\d*)?([.,])\d{3,}$/;
const GROUP_SIZE = 3;

const INTEGER_PATTERNS: readonly RegExp[] = [
  /^\d*$/,
  /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/,
  // Indian grouping: 10,00,000.
  /^[1-9]\d?([.,' ])(?:\d{2}\1)+\d{3}$/,
];

function isGroupMark(mark: string, format: NumberFormat): boolean {
  return format.fractionDigits === 0
    ? mark !== format.decimalMark
    : mark === format.groupMark;
}

/** Returns the integer and fraction parts of `text`, either of which may be empty. */
function splitAtDecimalMark(
  text: string,
  format: NumberFormat,
): [integer: string, fraction: string] {
  const markIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const mark = text.charAt(markIndex);
  const isInteger =
    markIndex === -1 ||
    text.indexOf(mark) !== markIndex ||
    (SINGLE_GROUP.test(text) && isGroupMark(mark, format));
  return isInteger
    ? [text, '']
    : [text.slice(0, markIndex), text.slice(markIndex + 1)];
}

/** Detects `1.250` where it may mean both 1250 and 1.25. */
function isAmbiguous(text: string, format: NumberFormat): boolean {
  const mark = text.charAt(text.length - GROUP_SIZE - 1);
  if (!SINGLE_GROUP.test(text) || isGroupMark(mark, format)) {
    return false;
  }
  if (mark !== format.decimalMark) {
    return true;
  }
  return format.fractionDigits < GROUP_SIZE && text.endsWith('0');
}

/** Detects `1,0000` and `1000,000`, whose zeros would be dropped if they were read as decimals. */
function hasMisplacedGroupMark(text: string, format: NumberFormat): boolean {
  const mark = MARK_BEFORE_LONG_GROUP.exec(text)?.[1];
  return (
    mark !== undefined &&
    mark !== format.decimalMark &&
    !SINGLE_GROUP.test(text)
  );
}

/** Parses the output of `normalizeNumberText` with integer arithmetic only. */
export function parseHundredths(
  text: string,
  format: NumberFormat,
): ParseResult<Hundredths, NumberError> {
  if (!/\d/.test(text)) {
    return createFailure('notNumber');
  }
  if (!UNSIGNED_NUMBER.test(text)) {
    return createFailure(NEGATIVE_NUMBER.test(text) ? 'negative' : 'notNumber');
  }
  if (isAmbiguous(text, format)) {
    return createFailure('ambiguous');
  }
  if (hasMisplacedGroupMark(text, format)) {
    return createFailure('invalidGrouping');
  }

  const [integer, fraction] = splitAtDecimalMark(text, format);
  const isValidInteger = INTEGER_PATTERNS.some(regex => regex.test(integer));
  if (!isValidInteger || /\D/.test(fraction)) {
    return createFailure('invalidGrouping');
  }

  const significantFraction = fraction.replace(/0+$/, '');
  const maxDigits = Math.min(format.fractionDigits, MAX_FRACTION_DIGITS);
  if (significantFraction.length > maxDigits) {
    return createFailure('tooManyDecimals');
  }
  return createSuccess(
    Number(integer.replace(/\D/g, '')) * HUNDREDTHS_PER_UNIT +
      Number(significantFraction.padEnd(MAX_FRACTION_DIGITS, '0')),
  );
}
