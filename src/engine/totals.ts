import type { Money } from './records';

export function putCurrencyFirst<Element extends Pick<Money, 'currency'>>(
  elements: readonly Element[],
  currency: string,
): Element[] {
  return [...elements].sort(
    (left, right) =>
      Number(right.currency === currency) - Number(left.currency === currency),
  );
}

/** Puts `mainCurrency` first, and gives zero in that currency if `totals` is empty. */
export function orderTotals(
  totals: readonly Money[],
  mainCurrency: string,
): Money[] {
  return totals.length === 0
    ? [{ amount: 0, currency: mainCurrency }]
    : putCurrencyFirst(totals, mainCurrency);
}
