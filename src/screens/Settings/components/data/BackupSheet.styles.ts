import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  buttons: { gap: spacing.sm },
  summary: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  summaryRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  progress: { paddingVertical: spacing.lg },
  progressBar: {
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
}));
