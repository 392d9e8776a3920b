import { MAX_COOLDOWN_SECONDS, MIN_COOLDOWN_SECONDS } from '../limits';
import { getCooldownSeconds, type CooldownUnit } from './cooldownLength';
import {
  HUNDREDTHS_PER_UNIT,
  MAX_FRACTION_DIGITS,
  MAX_NUMBER_TEXT_LENGTH,
  type NumberFormat,
} from './costFormat';
import { normalizeNumberText } from './normalizeNumberText';
import { parseHundredths } from './parseHundredths';
import { createFailure, createSuccess, type ParseResult } from './parseResult';

type CooldownError = 'empty' | 'notNumber' | 'tooShort' | 'tooLong';
export type CooldownResult = ParseResult<number, CooldownError>;

/** Parses a custom count of `unit`, such as `10` or `1.5`, into seconds. */
export function parseCooldown(
  text: string,
  unit: CooldownUnit,
  { decimalMark, groupMark }: Omit<NumberFormat, 'fractionDigits'>,
): CooldownResult {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) {
    return createFailure('notNumber');
  }
  const normalized = normalizeNumberText(text);
  if (normalized === '') {
    return createFailure('empty');
  }
  const result = parseHundredths(normalized, {
    decimalMark,
    groupMark,
    fractionDigits: MAX_FRACTION_DIGITS,
  });
  if (!result.isValid) {
    return createFailure(
      result.error === 'negative' ? 'tooShort' : 'notNumber',
    );
  }

  const count = result.value / HUNDREDTHS_PER_UNIT;
  const seconds = getCooldownSeconds({ count, unit });
  if (seconds < MIN_COOLDOWN_SECONDS) {
    return createFailure('tooShort');
  }
  return seconds > MAX_COOLDOWN_SECONDS
    ? createFailure('tooLong')
    : createSuccess(seconds);
}
