import {
  getGaugeFraction,
  getTickDelay,
  splitTimeLeft,
} from '../../../src/engine/countdown';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '../../../src/engine/timeUnits';

test.each([
  [7 * MS_PER_DAY - 5000, '7 day'],
  [2 * MS_PER_DAY + 4 * MS_PER_HOUR + 30 * MS_PER_MINUTE, '2 day, 4 hour'],
  [MS_PER_DAY + 5 * MS_PER_MINUTE, '1 day'],
  [MS_PER_HOUR + 1, '1 hour, 1 minute'],
  [MS_PER_HOUR, '1 hour'],
  [42 * MS_PER_MINUTE + 9001, '42 minute, 10 second'],
  [1, '1 second'],
  [0, ''],
])('splitTimeLeft(%d) is "%s"', (remainingMs, expected) => {
  expect(
    splitTimeLeft(remainingMs)
      .map(({ count, unit }) => `${count} ${unit}`)
      .join(', '),
  ).toBe(expected);
});

test.each([
  [MS_PER_DAY, MS_PER_MINUTE],
  [MS_PER_HOUR + 1500, 1500],
  [MS_PER_HOUR, 1000],
  [250, 250],
])('getTickDelay(%d) is %d', (remainingMs, expected) => {
  expect(getTickDelay(remainingMs)).toBe(expected);
});

test.each([
  [-MS_PER_DAY, 1],
  [0, 1],
  [45 * MS_PER_MINUTE, 0.25],
  [MS_PER_DAY, 0],
])('the gauge of a 1-hour cooldown at %d ms is %d', (now, expected) => {
  expect(
    getGaugeFraction(
      { cooldownEndsAt: MS_PER_HOUR, cooldownSeconds: 3600 },
      now,
    ),
  ).toBe(expected);
});
