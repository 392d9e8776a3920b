import { createTimeZone } from '../../../dev/fakes/createTimeZone';
import type { ItemState } from '../../../src/engine/replay';
import {
  getSavingsTrends,
  getTrendEndMonth,
} from '../../../src/engine/savingsTrend';
import { createItemState, JANUARY_2027 } from '../../support/createItemState';

function getAmounts(states: ItemState[]) {
  return getSavingsTrends(states, JANUARY_2027, createTimeZone('UTC')).map(
    ({ currency, months }) => [currency, months.map(({ amount }) => amount)],
  );
}

describe('getSavingsTrends', () => {
  test('gives six months, oldest first, with 0 where nothing was saved', () => {
    const state = createItemState(['2026-08-01', '2026-08-10', '2027-01-01']);

    expect(getAmounts([state])).toEqual([['USD', [5000, 0, 0, 0, 0, 2500]]]);
  });

  test('never adds across currencies', () => {
    const states = [
      createItemState(['2027-01-01']),
      createItemState(['2027-01-01'], { currency: 'JPY', costPerUse: 50_000 }),
    ];

    expect(getAmounts(states)).toEqual([
      ['JPY', [0, 0, 0, 0, 0, 50_000]],
      ['USD', [0, 0, 0, 0, 0, 2500]],
    ]);
  });

  test('omits a currency whose savings are all older', () => {
    expect(getAmounts([createItemState(['2026-07-01'])])).toEqual([]);
  });
});

describe('getTrendEndMonth', () => {
  test.each([
    [0, 0],
    [5, 0],
    [6, 6],
    [11, 6],
    [12, 12],
  ])(
    'a month %i back is in the trend that ends %i back',
    (monthOffset, expectedOffset) => {
      expect(getTrendEndMonth(JANUARY_2027 - monthOffset, JANUARY_2027)).toBe(
        JANUARY_2027 - expectedOffset,
      );
    },
  );
});
