import { StyleSheet } from 'react-native';
import type { Cells } from '../../../hooks/useTextFit';
import { tokens } from '../../../theme';

const { spacing } = tokens;

/** What is left for the cost beside the emoji, the date and the badge. */
export const INLINE_COST_CELL: Cells = { count: 1, inset: 290 };
/** Fits `$00.00`, so that the badges of most rows line up. */
const MIN_COST_WIDTH = 56;

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.smd,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.smd,
  },
  emoji: { paddingTop: spacing.xs },
  body: { flex: 1, gap: spacing.xxs },
  fill: { flex: 1 },
  inlineSummary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  stackedSummary: { gap: spacing.xs },
  inlineOutcome: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  narrowOutcome: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  stackedOutcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  cost: { alignItems: 'flex-end', minWidth: MIN_COST_WIDTH, maxWidth: '100%' },
  note: { fontStyle: 'italic' },
});
