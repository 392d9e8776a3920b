import { createTimeZone } from '../../../dev/fakes/createTimeZone';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  SECONDS_PER_DAY,
} from '../../../src/engine/timeUnits';
import { createFormatter } from '../../../src/utils/createFormatter';

const NOW = Date.parse('2027-01-21T09:41Z');
const JANUARY_2027 = 2027 * 12;

function createTestFormatter({
  locale = 'en-US',
  uses24HourClock = true,
  zoneId = 'UTC',
} = {}) {
  const zone = createTimeZone(zoneId);
  return createFormatter({ locale, uses24HourClock, zone });
}

const formatter = createTestFormatter();

describe('numbers', () => {
  test.each([
    [125000, 'USD', '$1,250.00', '$1,250', '1250.00'],
    [650, 'USD', '$6.50', '$6.50', '6.50'],
    [50000, 'JPY', '¥500', '¥500', '500'],
    [650, 'JPY', '¥6.50', '¥6.50', '6.50'],
  ])('formats %i %s', (amount, currency, full, short, editable) => {
    expect(formatter.formatMoney({ amount, currency })).toBe(full);
    expect(formatter.formatShortMoney({ amount, currency })).toBe(short);
    expect(formatter.formatEditableAmount({ amount, currency })).toBe(editable);
  });

  test.each([
    ['en-US', 'USD', '$'],
    ['de-DE', 'EUR', '€'],
    ['en-US', 'CHF', 'CHF'],
  ])('finds the symbol in %s of %s', (locale, currency, expected) => {
    const { getCurrencySymbol } = createTestFormatter({ locale });
    expect(getCurrencySymbol(currency)).toBe(expected);
  });

  test.each([
    [86, '86%'],
    [0, '0%'],
    [null, '—'],
  ])('formats the percentage %s', (percent, expected) => {
    expect(formatter.formatPercent(percent)).toBe(expected);
  });
});

describe('durations', () => {
  test.each([
    [7 * MS_PER_DAY, '7d', '7 days'],
    [52 * MS_PER_HOUR, '2d 4h', '2 days 4 hours'],
    [61_000, '1m 1s', '1 minute 1 second'],
  ])('formats %i ms left', (remainingMs, short, spoken) => {
    expect(formatter.formatTimeLeft(remainingMs)).toBe(short);
    expect(formatter.formatSpokenTimeLeft(remainingMs)).toBe(spoken);
  });

  test.each([
    [7, '1 week', 'every week'],
    [14, '2 weeks', 'every 2 weeks'],
    [30, '1 month', 'every month'],
    [1.5, '36 hours', 'every 36 hours'],
  ])('formats a cooldown of %d days', (days, length, frequency) => {
    expect(formatter.formatCooldown(days * SECONDS_PER_DAY)).toBe(length);
    expect(formatter.formatFrequency(days * SECONDS_PER_DAY)).toBe(frequency);
  });

  test.each([
    [5000, '1 minute'],
    [59.7 * MS_PER_MINUTE, '1 hour'],
    [30 * MS_PER_HOUR, '30 hours'],
    [9.4 * MS_PER_DAY, '9 days'],
  ])('approximates %d ms', (durationMs, expected) => {
    expect(formatter.formatApproximateDuration(durationMs)).toBe(expected);
  });
});

describe('dates', () => {
  test.each([
    ['2027-01-21T10:23Z', 'Today 10:23', '10:23 today'],
    ['2027-01-22T00:05Z', 'Fri 00:05', '00:05 tomorrow'],
    ['2027-01-27T13:41Z', 'Wed 13:41', 'Wednesday 13:41'],
    ['2027-01-28T08:00Z', 'Jan 28', 'Jan 28'],
    ['2028-01-02T08:00Z', 'Jan 2, 2028', 'Jan 2, 2028'],
  ])('describes an end at %s', (isoDate, label, phrase) => {
    expect(formatter.formatEndLabel(Date.parse(isoDate), NOW)).toBe(label);
    expect(formatter.formatEndPhrase(Date.parse(isoDate), NOW)).toBe(phrase);
  });

  test.each([
    ['America/New_York', 'Jan 31, 15:00'],
    ['Asia/Tokyo', 'Feb 1, 05:00'],
  ])('formats an instant in %s', (zoneId, expected) => {
    const { formatDateTime } = createTestFormatter({ zoneId });
    expect(formatDateTime(Date.parse('2027-01-31T20:00Z'), NOW)).toBe(expected);
  });

  test('uses the 12-hour clock when the device does', () => {
    const { formatTime } = createTestFormatter({ uses24HourClock: false });
    expect(formatTime(Date.parse('2027-01-21T00:05Z'))).toMatch(/^12:05\sAM$/);
  });

  test('uses Gregorian years in a locale with another default calendar', () => {
    const { formatMonthYear } = createTestFormatter({ locale: 'th-TH' });
    expect(formatMonthYear(JANUARY_2027)).toContain('2027');
  });

  test('names a month index independently of the zone', () => {
    const { formatMonth } = createTestFormatter({ zoneId: 'Pacific/Honolulu' });
    expect(formatMonth(JANUARY_2027)).toBe('January');
  });

  test('counts weekdays from Sunday', () => {
    expect(formatter.formatWeekday(0, 'long')).toBe('Sunday');
  });
});
