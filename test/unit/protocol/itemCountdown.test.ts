import { createCountdown } from '../../../dev/watch/core/itemCountdown';
import { getGaugeFraction } from '../../../src/engine/countdown';
import { FIXTURE_DEFAULTS, readFixture } from '../../support/protocolFixtures';

test.each(readFixture('timeLeft'))(
  'time left: $name',
  ({ remainingMs, secondsText, minutesText, spokenText }) => {
    const item = { ...FIXTURE_DEFAULTS.item, cooldownEndsAt: remainingMs };

    expect(createCountdown(item, 0, 'seconds')).toMatchObject({
      shortText: secondsText,
      spokenText,
    });
    expect(createCountdown(item, 0, 'minutes').shortText).toBe(minutesText);
  },
);

test.each(readFixture('gauge'))(
  'the gauge is $name',
  ({ cooldownSeconds, remainingMs, gaugeFraction }) => {
    const countdown = { cooldownSeconds, cooldownEndsAt: remainingMs };

    expect(getGaugeFraction(countdown, 0)).toBe(gaugeFraction);
  },
);
