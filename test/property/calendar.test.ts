import fc from 'fast-check';
import { createTimeZone } from '../../dev/fakes/createTimeZone';
import { getMonthIndex, getMonthRange } from '../../src/engine/calendar';

test('a month range starts and ends exactly where Intl changes month', () => {
  const property = fc.property(
    fc.constantFrom(
      'UTC',
      'America/New_York',
      'America/Asuncion',
      'America/Havana',
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
    ),
    fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2035, 0) }),
    (timeZone, at) => {
      const zone = createTimeZone(timeZone);
      const { format } = new Intl.DateTimeFormat('en', {
        timeZone,
        year: 'numeric',
        month: 'numeric',
      });
      const { start, end } = getMonthRange(getMonthIndex(at, zone), zone);
      const isSameMonth = [start - 1, start, end - 1, end].map(
        time => format(time) === format(at),
      );
      expect(isSameMonth).toEqual([false, true, true, false]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each([
  ['skipped', 'America/Asuncion', '2023-10-01T01:00:00-03:00'],
  ['repeated', 'America/Havana', '2026-11-01T00:00:00-04:00'],
])(
  'a month whose first midnight is %s starts at its first instant',
  (_case, timeZone, firstInstant) => {
    const zone = createTimeZone(timeZone);
    const expected = Date.parse(firstInstant);
    expect(getMonthRange(getMonthIndex(expected, zone), zone).start).toBe(
      expected,
    );
  },
);
