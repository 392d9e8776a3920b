import { getCooldownLength } from '../../../src/engine/input/cooldownLength';
import { parseCooldown } from '../../../src/engine/input/parseCooldown';
import {
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
} from '../../../src/engine/timeUnits';

const FORMAT = { decimalMark: '.', groupMark: ',' };

describe('parseCooldown', () => {
  test.each([
    ['1', 'hour', SECONDS_PER_HOUR],
    ['1,5', 'day', 36 * SECONDS_PER_HOUR],
    [' ２ ', 'week', 14 * SECONDS_PER_DAY],
    ['12', 'month', 360 * SECONDS_PER_DAY],
    ['8,760', 'hour', 365 * SECONDS_PER_DAY],
  ] as const)('parses %j of unit %s', (text, unit, value) => {
    expect(parseCooldown(text, unit, FORMAT)).toEqual({ isValid: true, value });
  });

  test.each([
    ['', 'day', 'empty'],
    ['two', 'day', 'notNumber'],
    ['0', 'day', 'tooShort'],
    ['-3', 'day', 'tooShort'],
    ['0.99', 'hour', 'tooShort'],
    ['366', 'day', 'tooLong'],
    ['13', 'month', 'tooLong'],
  ] as const)('rejects %j of unit %s as %s', (text, unit, error) => {
    expect(parseCooldown(text, unit, FORMAT)).toEqual({
      isValid: false,
      error,
    });
  });
});

describe('getCooldownLength', () => {
  test.each([
    [90 * SECONDS_PER_DAY, 3, 'month'],
    [14 * SECONDS_PER_DAY, 2, 'week'],
    [365 * SECONDS_PER_DAY, 365, 'day'],
    [36 * SECONDS_PER_HOUR, 36, 'hour'],
    [1.5 * SECONDS_PER_HOUR, 1.5, 'hour'],
  ])('expresses %i seconds as %d of unit %s', (seconds, count, unit) => {
    expect(getCooldownLength(seconds)).toEqual({ count, unit });
  });
});
