import { rankByUseCount } from '../../../src/engine/ranking';

test('orders by use count, then by kept count', () => {
  const halfKept = { keptCount: 1, brokenCount: 1 };
  const allKept = { keptCount: 2, brokenCount: 0 };
  const mostUsed = { keptCount: 0, brokenCount: 3 };

  expect(rankByUseCount([halfKept, allKept, mostUsed])).toEqual([
    mostUsed,
    allKept,
    halfKept,
  ]);
});

test('omits summaries without uses', () => {
  expect(rankByUseCount([{ keptCount: 0, brokenCount: 0 }])).toEqual([]);
});
