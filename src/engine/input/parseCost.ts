import { MAX_COST } from '../limits';
import type { Hundredths } from '../records';
import { MAX_NUMBER_TEXT_LENGTH, type CostFormat } from './costFormat';
import { normalizeNumberText } from './normalizeNumberText';
import { parseHundredths, type NumberError } from './parseHundredths';
import { createFailure, type ParseResult } from './parseResult';
import { removeCurrency } from './removeCurrency';

export type CostError = NumberError | 'empty' | 'tooLong' | 'tooLarge';
export type CostResult = ParseResult<Hundredths, CostError>;

const BLANK_NUMBER = /^[.,]?$/;
/** Price tags mark a whole amount as `12,-`, `12.–`, `12:-` or `500/-`. */
const WHOLE_AMOUNT_SUFFIX = /[.,:/]-{1,2}$/;

/** Parses a typed or pasted cost into exact hundredths. */
export function parseCost(text: string, format: CostFormat): CostResult {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) {
    return createFailure('tooLong');
  }
  const numberText = removeCurrency(normalizeNumberText(text), format.symbol);
  if (BLANK_NUMBER.test(numberText)) {
    return createFailure('empty');
  }
  const result = parseHundredths(
    numberText.replace(WHOLE_AMOUNT_SUFFIX, ''),
    format,
  );
  return result.isValid && result.value > MAX_COST
    ? createFailure('tooLarge')
    : result;
}
