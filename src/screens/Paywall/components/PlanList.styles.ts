import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ borderWidth, colors, spacing }) => ({
  list: { gap: spacing.smd },
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  card: {
    padding: spacing.md - borderWidth.thick,
    paddingTop: spacing.smd,
    borderWidth: borderWidth.thick,
    borderColor: colors.card,
  },
  highlightedCard: { borderColor: colors.accent },
}));
