import { createStyles } from '../../../theme';

export const useStyles = createStyles(
  ({ borderWidth, colors, radius, spacing }) => ({
    columns: { flexDirection: 'row', gap: spacing.md },
    column: { flex: 1 },
    cells: { gap: spacing.sm },
    emptyMessage: {
      padding: spacing.md,
      borderWidth: borderWidth.thin,
      borderColor: colors.track,
      borderRadius: radius.card,
    },
  }),
);
