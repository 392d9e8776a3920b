import { createTimeZone } from '../../../dev/fakes/createTimeZone';
import { getMonthRange } from '../../../src/engine/calendar';
import { listCredits, type CreditEntry } from '../../../src/engine/creditList';
import { createItemState, JANUARY_2027 } from '../../support/createItemState';

const JANUARY_RANGE = getMonthRange(JANUARY_2027, createTimeZone('UTC'));

function getDate({ credit }: CreditEntry) {
  return new Date(credit.earnedAt).toISOString().slice(0, 10);
}

test('lists earned credits by the month in which the cooldown ended, newest first', () => {
  const states = [
    createItemState(['2026-12-01', '2026-12-28']),
    createItemState(['2027-01-05']),
  ];

  expect(listCredits(states, JANUARY_RANGE).earned.map(getDate)).toEqual([
    '2027-01-12',
    '2027-01-04',
  ]);
});

test('lists running cooldowns as upcoming, soonest first', () => {
  const states = [
    createItemState(['2027-01-20']),
    createItemState(['2027-01-16']),
  ];

  expect(listCredits(states, JANUARY_RANGE).upcoming.map(getDate)).toEqual([
    '2027-01-23',
    '2027-01-27',
  ]);
});

test('omits a running cooldown that ends in the next month', () => {
  const state = createItemState(['2027-01-28'], { now: '2027-01-29' });

  expect(listCredits([state], JANUARY_RANGE)).toEqual({
    earned: [],
    upcoming: [],
  });
});
