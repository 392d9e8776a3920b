import { getUseCount, type UseCounts } from './summary';

/** Omits summaries without uses. Most used first, then most kept. */
export function rankByUseCount<Summary extends UseCounts>(
  summaries: readonly Summary[],
): Summary[] {
  return summaries
    .filter(summary => getUseCount(summary) > 0)
    .sort(
      (left, right) =>
        getUseCount(right) - getUseCount(left) ||
        right.keptCount - left.keptCount,
    );
}
