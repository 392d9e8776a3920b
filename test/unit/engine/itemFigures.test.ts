import { getItemFigures } from '../../../src/engine/itemFigures';
import { MS_PER_DAY } from '../../../src/engine/timeUnits';
import { createItemState } from '../../support/createItemState';

function getFigures(useDates: string[]) {
  return getItemFigures(createItemState(useDates));
}

test('the total counts neither a broken nor a running cooldown', () => {
  expect(
    getFigures(['2026-03-01', '2026-03-02', '2026-12-01', '2027-01-20']),
  ).toMatchObject({
    saved: { amount: 5000, currency: 'USD' },
    creditCount: 2,
  });
});

test('a broken use ends the current streak and keeps the best', () => {
  const { streaks } = getFigures([
    '2026-12-01',
    '2026-12-10',
    '2026-12-11',
    '2026-12-20',
  ]);

  expect(streaks).toEqual({ current: 1, best: 2 });
});

test('one long pause does not change the usual wait', () => {
  const { usualWaitMs } = getFigures([
    '2026-01-01',
    '2026-12-01',
    '2026-12-08',
    '2026-12-17',
  ]);

  expect(usualWaitMs).toBe(9 * MS_PER_DAY);
});

test('the usual wait of two intervals is their mean', () => {
  expect(
    getFigures(['2026-12-01', '2026-12-08', '2026-12-17']).usualWaitMs,
  ).toBe(8 * MS_PER_DAY);
});

test.each([[[]], [['2027-01-01']]])('uses %j have no usual wait', useDates => {
  expect(getFigures(useDates).usualWaitMs).toBeNull();
});
