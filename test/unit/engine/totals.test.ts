import { orderTotals } from '../../../src/engine/totals';

test('puts mainCurrency first and keeps the order of the rest', () => {
  const totals = ['EUR', 'JPY', 'USD'].map(currency => ({
    amount: 100,
    currency,
  }));

  expect(orderTotals(totals, 'USD').map(total => total.currency)).toEqual([
    'USD',
    'EUR',
    'JPY',
  ]);
});

test('gives zero in mainCurrency without totals', () => {
  expect(orderTotals([], 'JPY')).toEqual([{ amount: 0, currency: 'JPY' }]);
});
