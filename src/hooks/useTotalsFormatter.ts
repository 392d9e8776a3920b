import type { Money } from '../engine/records';
import { selectSettings } from '../store/selectors/dataSelectors';
import { useAppSelector } from './useAppSelector';
import { useFormatter } from './useFormatter';

/** Returns `formatTotals`: one text per currency, or zero in the user's currency if there is none. */
export function useTotalsFormatter(): (totals: readonly Money[]) => string[] {
  const { formatMoney } = useFormatter();
  const currency = useAppSelector(state => selectSettings(state).currency);
  return totals =>
    (totals.length > 0 ? totals : [{ amount: 0, currency }]).map(formatMoney);
}
