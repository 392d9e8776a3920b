import type { HistoryEntry } from '../../../engine/history';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTextFit } from '../../../hooks/useTextFit';
import { INLINE_COST_CELL } from './HistoryRow.styles';

/** Whether the highest cost fits beside its badge. One result serves all rows, so that they line up. */
export function useHasInlineCosts(entries: readonly HistoryEntry[]): boolean {
  const { formatMoney } = useFormatter();
  const canFitText = useTextFit();
  if (entries.length === 0) {
    return true;
  }
  const { item, log } = entries.reduce((highest, entry) =>
    entry.log.actualCost > highest.log.actualCost ? entry : highest,
  );
  const cost = formatMoney({ amount: log.actualCost, currency: item.currency });
  return canFitText([cost], 'bodyStrong', INLINE_COST_CELL);
}
