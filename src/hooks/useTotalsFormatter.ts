import type { Money } from '../engine/records';
import { orderTotals } from '../engine/totals';
import { selectCurrency } from '../store/selectors/dataSelectors';
import { useAppSelector } from './useAppSelector';
import { useFormatter } from './useFormatter';

/** Returns `formatTotals`, which gives one text per currency, and at least one. */
export function useTotalsFormatter(): (totals: readonly Money[]) => string[] {
  const { formatMoney } = useFormatter();
  const currency = useAppSelector(selectCurrency);
  return totals => orderTotals(totals, currency).map(formatMoney);
}
